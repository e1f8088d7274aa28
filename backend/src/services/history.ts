import { v4 as uuid } from 'uuid';
import { audienceOf, type Happening, type Task } from '../../../domain';
import type { Edit } from './edits/context';

/** Adds to a task's history, for whoever holds the task as it now stands. */
export function addEvents(
  { writer, user, at, now }: Edit,
  task: Task,
  happenings: Happening[],
): Promise<void> {
  return writer.putAll(
    'event',
    happenings.map((happening) => ({
      record: { id: uuid(), taskId: task.id, userId: user.id, at, receivedAt: now, ...happening },
      orgId: task.orgId,
      audience: audienceOf(task),
    })),
  );
}
