import { STATUS_LABELS, type FieldValue, type LatLng, type TaskStatus } from '../../domain';
import { formatCoordinates } from '../utils/format';
import type { Records } from './sync';
import { pathsOf, type HistoryItem } from './taskHistory';
import { dueText } from './taskText';
import { objectText, valueText } from './valueText';

const nameOf = (id: unknown, records: Records) => records.get('user', String(id))?.name ?? 'Someone';

const PROPERTIES: Record<string, { label: string; text?: (value: unknown, records: Records) => string }> = {
  title: { label: 'the title' },
  description: { label: 'the description' },
  address: { label: 'the address' },
  priority: { label: 'the priority' },
  rejectReason: { label: 'the reason' },
  assigneeId: { label: 'the assignee', text: nameOf },
  status: { label: 'the status', text: (value) => STATUS_LABELS[value as TaskStatus] },
  dueAt: { label: 'the due date', text: (value) => dueText(value as string) },
  location: { label: 'the location', text: (value) => formatCoordinates(value as LatLng) },
  serviceObjectId: { label: 'the Service Object', text: (id, records) => objectText(String(id), records) },
};

function editText(path: string, { values = {}, previous }: HistoryItem['details'], records: Records): string {
  const value = values[path];
  const def = path.startsWith('fields.') ? records.get('fieldDef', path.slice('fields.'.length)) : undefined;
  const { label = def?.label ?? 'a field', text: write = String } = PROPERTIES[path] ?? {};
  if (value === undefined) return `removed ${label}`;
  if (def && value === null && previous && !(path in previous)) return `added the field ${label}`;
  const text =
    value === null ? '' : def ? valueText(def, value as FieldValue, records) : write(value, records);
  return text ? `set ${label} to “${text}”` : `cleared ${label}`;
}

export function sentenceOf(item: HistoryItem, records: Records): string {
  const who = nameOf(item.userId, records);
  const { values = {}, mediaId } = item.details;
  const edits = () =>
    pathsOf(item)
      .map((path) => editText(path, item.details, records))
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
