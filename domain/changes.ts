import type { Entity, EntityOf } from './kinds';
import type { ChangesOf } from './outbox';

type Plain = Record<string, unknown>;

/** Lists that merge entry by entry, with the property that tells entries apart. */
const LIST_KEYS: Partial<Record<string, string>> = {
  fields: 'defId',
  items: 'id',
  schema: 'key',
  columns: 'key',
};

/** One thing that an edit sets. `value` is undefined where it removes an entry. */
export interface FieldEdit {
  /** `title`, `fields.<defId>`, `attributes.<key>` and so on. */
  path: string;
  value: unknown;
}

/** Equality of JSON values, whatever the order of their keys. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const keys = Object.keys(a);
  return (
    keys.length === Object.keys(b).length &&
    keys.every((key) => sameValue((a as Plain)[key], (b as Plain)[key]))
  );
}

function mergeList(list: Plain[], patches: Plain[], key: string): Plain[] {
  const merged = new Map(list.map((entry) => [entry[key], entry]));
  for (const { removed, ...patch } of patches) {
    if (removed) merged.delete(patch[key]);
    else merged.set(patch[key], { ...merged.get(patch[key]), ...patch });
  }
  return [...merged.values()];
}

export function mergeChanges<Value extends object>(record: Value, changes: object): Value {
  const merged = { ...record } as Plain;
  for (const [name, value] of Object.entries(changes) as [string, unknown][]) {
    if (value === undefined) continue;
    const key = LIST_KEYS[name];
    if (key) merged[name] = mergeList(merged[name] as Plain[], value as Plain[], key);
    else if (name === 'attributes') merged[name] = { ...(merged[name] as Plain), ...(value as Plain) };
    else merged[name] = value;
  }
  return merged as Value;
}

const entryValue = (list: string, entry: Plain | undefined) =>
  !entry || entry.removed ? undefined : list === 'fields' ? (entry.value ?? null) : entry;

/** The part of `changes` whose edits pass `keep`. */
export function filterChanges<Changes extends object>(
  changes: Changes,
  keep: (edit: FieldEdit) => boolean,
): Changes {
  const kept: Plain = {};
  for (const [name, value] of Object.entries(changes) as [string, unknown][]) {
    if (value === undefined) continue;
    const key = LIST_KEYS[name];
    if (key) {
      const entries = (value as Plain[]).filter((entry) =>
        keep({ path: `${name}.${String(entry[key])}`, value: entryValue(name, entry) }),
      );
      if (entries.length > 0) kept[name] = entries;
    } else if (name === 'attributes') {
      const entries = Object.entries(value as Plain).filter(([each, to]) =>
        keep({ path: `${name}.${each}`, value: to }),
      );
      if (entries.length > 0) kept[name] = Object.fromEntries(entries);
    } else if (keep({ path: name, value })) {
      kept[name] = value;
    }
  }
  return kept as Changes;
}

export function editsOf(changes: object): FieldEdit[] {
  const edits: FieldEdit[] = [];
  filterChanges(changes, (edit) => edits.push(edit) > 0);
  return edits;
}

export const valuesByPath = (edits: FieldEdit[]): Plain =>
  Object.fromEntries(edits.map((e) => [e.path, e.value]));

/** Reads a record by field path. A missing attribute is null; a missing list entry is undefined. */
export function readerOf(record: object): (path: string) => unknown {
  const values = new Map(editsOf(record).map(({ path, value }) => [path, value]));
  return (path) => (values.has(path) || !path.startsWith('attributes.') ? values.get(path) : null);
}

/** `changes` without whatever `record` already says. */
export function effectiveChanges<Changes extends object>(record: object, changes: Changes): Changes {
  const read = readerOf(record);
  return filterChanges(changes, ({ path, value }) => !sameValue(read(path), value));
}

/** The changes that turn `before` into a form's `draft`, which holds its lists whole. */
export function changesBetween<E extends Entity>(before: object, draft: Partial<EntityOf[E]>): ChangesOf[E] {
  const changes: Plain = { ...draft };
  for (const [name, value] of Object.entries(changes)) {
    const key = LIST_KEYS[name];
    if (!key || !value) continue;
    const kept = new Set((value as Plain[]).map((entry) => entry[key]));
    const gone = ((before as Plain)[name] as Plain[]).filter((entry) => !kept.has(entry[key]));
    changes[name] = [...(value as Plain[]), ...gone.map((entry) => ({ [key]: entry[key], removed: true }))];
  }
  return effectiveChanges(before, changes) as ChangesOf[E];
}
