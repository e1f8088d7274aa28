import type { AttributeDef, DataTable, Layer, LayerObject } from '../../domain';
import { matcherFor, searchKey } from '../utils/text';

/** The layer's own definitions, since a table's copy is as old as its last save. */
export const columnsOf = (table: DataTable, layer: Layer): AttributeDef[] =>
  table.columns.flatMap(({ key }) => layer.schema.find((def) => def.key === key) ?? []);

/** Works a value out once an object, so that an edit or a page of a sync costs only what it changed. */
function perObject<Value>(compute: (object: LayerObject) => Value): (object: LayerObject) => Value {
  const known = new WeakMap<LayerObject, Value>();
  return (object) => {
    if (!known.has(object)) known.set(object, compute(object));
    return known.get(object)!;
  };
}

// Compares with `<` as people order names, "Valve 2" before "Valve 10", at a fraction of a collator's cost.
const naturalKey = (text: string) => searchKey(text).replace(/\d+/g, (digits) => digits.padStart(16, '0'));

const LAST = '\uffff';

/** Orders a table's rows by its first column, empty ones last, and searches all its columns. */
export function rowFinder(
  columns: readonly AttributeDef[],
  textOf: (object: LayerObject, column: AttributeDef) => string,
) {
  const [first] = columns;
  const rankOf = perObject((object) => {
    const value = first && object.attributes[first.key];
    if (first?.type === 'number') return typeof value === 'number' ? value : Infinity;
    return (first?.type === 'date' ? value : first && naturalKey(textOf(object, first))) || LAST;
  });
  // Dates and choices repeat, and spelling one out costs far more than looking it up.
  const readers = columns.map((column) => {
    const texts = new Map<unknown, string>();
    return (object: LayerObject) => {
      if (column.type === 'text') return textOf(object, column);
      const value = object.attributes[column.key];
      if (!texts.has(value)) texts.set(value, textOf(object, column));
      return texts.get(value);
    };
  });
  const wordsOf = perObject((object) => searchKey(readers.map((read) => read(object)).join(' ')));
  return {
    sorted: (objects: readonly LayerObject[]): LayerObject[] =>
      objects
        .map((object) => ({ object, rank: rankOf(object) }))
        .sort((a, b) => (a.rank < b.rank ? -1 : a.rank > b.rank ? 1 : 0))
        .map(({ object }) => object),
    matching(objects: readonly LayerObject[], query: string): readonly LayerObject[] {
      const matches = matcherFor(query);
      return query.trim() ? objects.filter((object) => matches(wordsOf(object))) : objects;
    },
  };
}
