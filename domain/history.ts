import { editsOf, readerOf, valuesByPath } from './changes';
import type { ChangesOf } from './outbox';
import type { Task, TaskEvent } from './records';

export type Happening = Pick<TaskEvent, 'type' | 'details'>;

/** What an edit adds to a task's history: on the server, and on screen while it waits to be sent. */
export function happeningsOf(task: Task, changes: ChangesOf['task']): Happening[] {
  const { status, rejectReason, assigneeId, mediaIds: _named, ...rest } = changes;
  const happenings: Happening[] = [];

  const edits = editsOf(status === 'rejected' ? rest : { ...rest, rejectReason });
  if (edits.length > 0) {
    const read = readerOf(task);
    const previous = valuesByPath(edits.map(({ path }) => ({ path, value: read(path) })));
    happenings.push({ type: 'edited', details: { values: valuesByPath(edits), previous } });
  }
  if (assigneeId) {
    happenings.push({
      type: 'reassigned',
      details: { values: { assigneeId }, previous: { assigneeId: task.assigneeId } },
    });
  }
  if (status && status !== 'new') {
    happenings.push({ type: status, details: status === 'rejected' ? { values: { rejectReason } } : {} });
  }
  return happenings;
}
