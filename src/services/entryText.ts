import {
  KINDS,
  STATUS_LABELS,
  editsOf,
  type FieldEdit,
  type FieldValue,
  type LatLng,
  type TaskStatus,
} from '../../domain';
import { formatBytes, formatCoordinates } from '../utils/format';
import { captureOf, operationOf, targetOf, type Entry, type Records } from './sync';
import { dueText } from './taskText';
import { objectText, valueText } from './valueText';

export interface EntryValue {
  path: string;
  label: string;
  text: string;
  /** Another device's value stands in its place. */
  lost: boolean;
}

const ACTIONS = { create: 'New', update: 'Changed', delete: 'Deleted' };

const LABELS: Partial<Record<string, string>> = {
  assigneeId: 'Assignee',
  dueAt: 'Due date',
  rejectReason: 'Reason',
  serviceObjectId: 'Service Object',
  geometry: 'Shape',
  items: 'Item',
  schema: 'Attribute',
  columns: 'Column',
};

/** "trackingEnabled" as "Tracking enabled". */
const spelledOut = (name: string) =>
  name.charAt(0).toUpperCase() + name.slice(1).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

/** Bare ids mean nothing to a reader. */
const isReadable = ({ path }: FieldEdit) => path in LABELS || path.includes('.') || !/^id$|Ids?$/.test(path);

/** "Photo, 1.2 MB", "Changed task". */
function entryKind(entry: Entry): string {
  const capture = captureOf(entry);
  if (capture) return `${spelledOut(capture.type)}, ${formatBytes(capture.bytes)}`;
  const { action, entity } = operationOf(entry)!;
  return `${ACTIONS[action]} ${KINDS[entity].noun}`;
}

function plainText({ path, value }: FieldEdit, records: Records): string {
  if (value === null) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (path === 'status') return STATUS_LABELS[value as TaskStatus];
  if (path === 'dueAt') return dueText(value as string);
  if (path === 'location') return formatCoordinates(value as LatLng);
  if (path === 'assigneeId') return records.get('user', value as string)?.name ?? 'Someone else';
  if (path === 'serviceObjectId') return objectText(value as string, records);
  if (path === 'priority') return spelledOut(value as string);
  if (path === 'geometry') return 'Set on the map';
  if (Array.isArray(value)) return value.join(', ');
  if (typeof value === 'object') return (value as { label?: string }).label ?? 'Changed';
  return String(value);
}

/** What an outbox item sets, as the person entered it. */
function entryValues(entry: Entry, records: Records): EntryValue[] {
  const operation = operationOf(entry);
  if (!operation || operation.action === 'delete') return [];
  const creating = operation.action === 'create';
  const object = records.get('object', targetOf(entry).id) ?? (operation.payload as { layerId?: string });
  const attributes = [
    ...(records.get('layer', object.layerId)?.schema ?? []),
    ...records.all('dataTable').flatMap((table) => (table.layerId === object.layerId ? table.columns : [])),
  ];

  return editsOf(creating ? operation.payload : operation.payload.changes)
    .filter(isReadable)
    .flatMap((edit) => {
      const [name = '', ...rest] = edit.path.split('.');
      const key = rest.join('.');
      const def =
        name === 'attributes' ? attributes.find((each) => each.key === key) : records.get('fieldDef', key);
      let text = 'Removed';
      if (edit.value !== undefined)
        text = def ? valueText(def, edit.value as FieldValue, records) : plainText(edit, records);
      if (creating && !text) return [];
      const label = def?.label ?? LABELS[name] ?? spelledOut(name === 'attributes' ? key : name);
      return { path: edit.path, label, text: text || 'Empty', lost: !!entry.lostFields?.includes(edit.path) };
    });
}

/** What the banner counts as one: a file, or all the changes to one record, oldest first. */
export type Upload = [first: Entry, ...later: Entry[]];

export function uploadsOf(waiting: readonly Entry[]): Upload[] {
  const uploads = new Map<string, Upload>();
  for (const entry of waiting) {
    const { id } = targetOf(entry);
    if (!uploads.get(id)?.push(entry)) uploads.set(id, [entry]);
  }
  return [...uploads.values()];
}

export const uploadKind = (upload: Upload): string => [...new Set(upload.map(entryKind))].join(' · ');

/** The last value of each field that an upload sets. */
export function uploadValues(upload: Upload, records: Records): EntryValue[] {
  const values = upload.flatMap((entry) => entryValues(entry, records));
  return [...new Map(values.map((value) => [value.path, value])).values()];
}
