import {
  STATUS_LABELS,
  happeningsOf,
  type FieldValue,
  type Happening,
  type LatLng,
  type Task,
  type TaskEvent,
  type TaskStatus,
} from '../../domain';
import { formatDateTime } from '../utils/dates';
import { formatCoordinates } from '../utils/format';
import { isWaiting, operationOf, type Entry, type Records } from './sync';
import { objectText, valueText } from './valueText';

export type HistoryItem = Happening & Pick<TaskEvent, 'id' | 'userId' | 'at'> & { unsent?: boolean };

const nameOf = (id: unknown, records: Records) => records.get('user', String(id))?.name ?? 'Someone';

const PROPERTIES: Record<string, { label: string; text?: (value: unknown, records: Records) => string }> = {
  title: { label: 'the title' },
  description: { label: 'the description' },
  address: { label: 'the address' },
  priority: { label: 'the priority' },
  rejectReason: { label: 'the reason' },
  assigneeId: { label: 'the assignee', text: nameOf },
  status: { label: 'the status', text: (value) => STATUS_LABELS[value as TaskStatus] },
  dueAt: { label: 'the due date', text: (value) => formatDateTime(value as string) },
  location: { label: 'the location', text: (value) => formatCoordinates(value as LatLng) },
  serviceObjectId: { label: 'the Service Object', text: (id, records) => objectText(String(id), records) },
};

function editText(path: string, value: unknown, records: Records): string {
  const def = path.startsWith('fields.') ? records.get('fieldDef', path.slice('fields.'.length)) : undefined;
  const { label = def?.label ?? 'a field', text: write = String } = PROPERTIES[path] ?? {};
  if (value === undefined) return `removed ${label}`;
  const text =
    value === null ? '' : def ? valueText(def, value as FieldValue, records) : write(value, records);
  return text ? `set ${label} to “${text}”` : `left ${label} empty`;
}

const pathsOf = ({ details }: Happening) =>
  Object.keys({ ...details.previous, ...details.values }).filter((path) => path !== 'mediaIds');

export function sentenceOf(item: HistoryItem, records: Records): string {
  const who = nameOf(item.userId, records);
  const { values = {}, mediaId } = item.details;
  const edits = () =>
    pathsOf(item)
      .map((path) => editText(path, values[path], records))
      .join(', ');
  switch (item.type) {
    case 'created':
      return `${who} created the task for ${nameOf(values.assigneeId, records)}.`;
    case 'reassigned':
      return `${who} reassigned the task to ${nameOf(values.assigneeId, records)}.`;
    case 'edited':
      return `${who} ${edits()}.`;
    case 'conflict':
      return `${who} ${edits() || 'made a change'}, but the task had changed, so this was not applied.`;
    case 'mediaAdded':
      return `${who} added a ${records.get('media', mediaId)?.type ?? 'photo or video'}.`;
    case 'rejected':
      return `${who} rejected the task: “${String(values.rejectReason)}”`;
    case 'inProgress':
      return `${who} started the task.`;
    case 'done':
      return `${who} completed the task.`;
    case 'accepted':
    case 'cancelled':
      return `${who} ${item.type} the task.`;
  }
}

function unsentItems(task: Task, entries: readonly Entry[], userId: string): HistoryItem[] {
  return entries.filter(isWaiting).flatMap((entry) => {
    const operation = operationOf(entry);
    if (operation?.entity !== 'task' || operation.payload.id !== task.id) return [];
    const happenings: Happening[] =
      operation.action === 'update'
        ? happeningsOf(task, operation.payload.changes)
        : [{ type: 'created', details: { values: { ...operation.payload } } }];
    const at = entry.item.createdAt;
    return happenings.map((each, index) => ({
      ...each,
      id: `${entry.key}.${index}`,
      userId,
      at,
      unsent: true,
    }));
  });
}

const SAME_TYPING_MS = 60_000;

/** Fields save while they are typed, so one entry can be several edits. */
const continues = (item: HistoryItem, next: HistoryItem | undefined) =>
  item.type === 'edited' &&
  next?.type === 'edited' &&
  next.userId === item.userId &&
  Math.abs(Date.parse(next.at) - Date.parse(item.at)) < SAME_TYPING_MS &&
  pathsOf(next).join() === pathsOf(item).join();

/** Newest first, in the order that the server got them, with this device's unsent changes on top. */
export function historyOf(
  task: Task,
  events: readonly TaskEvent[],
  entries: readonly Entry[],
  userId: string,
): HistoryItem[] {
  const received = [...events].sort((a, b) => Date.parse(a.receivedAt) - Date.parse(b.receivedAt));
  const all = [...received, ...unsentItems(task, entries, userId)];
  return all.filter((item, index) => !continues(item, all[index + 1])).reverse();
}
