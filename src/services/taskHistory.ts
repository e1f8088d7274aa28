import { happeningsOf, type Happening, type Task, type TaskEvent } from '../../domain';
import { captureOf, isWaiting, operationOf, type Entry } from './sync';

export type HistoryItem = Happening & Pick<TaskEvent, 'id' | 'userId' | 'at'> & { unsent?: boolean };

interface Device {
  userId: string;
  entries: readonly Entry[];
  syncedAt: number | null;
}

/** The paths that a happening set or removed. */
export const pathsOf = ({ details }: Happening): string[] =>
  Object.keys({ ...details.previous, ...details.values }).filter((path) => path !== 'mediaIds');

function happeningsIn(entry: Entry, task: Task): Happening[] {
  const capture = captureOf(entry);
  if (capture?.taskId === task.id) return [{ type: 'mediaAdded', details: { mediaId: capture.id } }];
  const operation = operationOf(entry);
  if (operation?.entity !== 'task' || operation.payload.id !== task.id) return [];
  return operation.action === 'update'
    ? happeningsOf(task, operation.payload.changes)
    : [{ type: 'created', details: { values: { ...operation.payload } } }];
}

/** This device's work that no pulled event tells of yet: still waiting, or made and sent since the last pull. */
function ownItems(task: Task, events: readonly TaskEvent[], { entries, syncedAt, userId }: Device) {
  const justSent = ({ state, item }: Entry) =>
    state === 'sent' && Date.parse(item.createdAt) > (syncedAt ?? 0);
  const told = (item: HistoryItem) =>
    events.some(({ type, at, details }) =>
      item.details.mediaId ? details.mediaId === item.details.mediaId : type === item.type && at === item.at,
    );
  return entries
    .filter((entry) => isWaiting(entry) || justSent(entry))
    .flatMap((entry) =>
      happeningsIn(entry, task).map((happening, index): HistoryItem => ({
        ...happening,
        id: `${entry.key}.${index}`,
        userId,
        at: entry.item.createdAt,
        unsent: isWaiting(entry),
      })),
    )
    .filter((item) => !told(item));
}

const SAME_TYPING_MS = 60_000;

/** A field is saved at each pause in typing, and those saves are one entry to a reader. */
function continues(item: HistoryItem, next: HistoryItem | undefined): boolean {
  if (item.type !== 'edited' || next?.type !== 'edited' || next.userId !== item.userId) return false;
  const [path, ...others] = new Set([...pathsOf(item), ...pathsOf(next)]);
  const soon = Math.abs(Date.parse(next.at) - Date.parse(item.at)) < SAME_TYPING_MS;
  return soon && others.length === 0 && !!path?.startsWith('fields.');
}

/** Newest first, in the order that the server got them, with this device's latest work on top. */
export function historyOf(task: Task, events: readonly TaskEvent[], device: Device): HistoryItem[] {
  const received = [...events].sort((a, b) => Date.parse(a.receivedAt) - Date.parse(b.receivedAt));
  const all = [...received, ...ownItems(task, events, device)];
  return all.filter((item, index) => !continues(item, all[index + 1])).reverse();
}
