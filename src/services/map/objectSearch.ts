import { objectName, type Directory, type Layer, type LayerObject } from '../../../domain';
import { compareNames, matcherFor, searchKey } from '../../utils/text';
import type { Records } from '../sync';
import { valueText } from '../valueText';

export const MOST_RESULTS = 100;
const OBJECTS_PER_STEP = 100;

export interface SearchResult {
  /** The best matches, best first. */
  objects: LayerObject[];
  total: number;
}

interface Entry {
  object: LayerObject;
  name: string;
  text: string;
}

interface Match extends Entry {
  rank: number;
}

const indexes = new WeakMap<
  Layer,
  { directories: readonly Directory[]; entries: WeakMap<LayerObject, Entry> }
>();

/** An object's search text is made once, and again only when it, its layer or a directory changes. */
function indexOf(layer: Layer, records: Records): (object: LayerObject) => Entry {
  const directories = records.all('directory');
  if (indexes.get(layer)?.directories !== directories)
    indexes.set(layer, { directories, entries: new WeakMap() });
  const { entries } = indexes.get(layer)!;
  return (object) => {
    let entry = entries.get(object);
    if (!entry) {
      const values = layer.schema.map((def) => valueText(def, object.attributes[def.key], records));
      const name = searchKey(objectName(object, layer));
      entry = { object, name, text: searchKey([layer.name, ...values].join('\n')) };
      entries.set(object, entry);
    }
    return entry;
  };
}

// Shorter names are closer matches, and this puts "Valve 2" before "Valve 10" with no slow collator.
const compareMatches = (a: Match, b: Match) =>
  a.rank - b.rank || a.name.length - b.name.length || (a.name < b.name ? -1 : a.name > b.name ? 1 : 0);

/** Finds objects whose attributes hold every word of `query`. It yields often, so that the caller can pause. */
export function* searchObjects(
  query: string,
  layers: readonly Layer[],
  records: Records,
): Generator<void, SearchResult> {
  const phrase = searchKey(query).trim();
  const holdsWords = matcherFor(query);
  const rankOf = (name: string) =>
    name === phrase ? 0 : name.startsWith(phrase) ? 1 : holdsWords(name) ? 2 : 3;
  let best: Match[] = [];
  let [seen, total] = [0, 0];
  const trim = () => (best = best.sort(compareMatches).slice(0, MOST_RESULTS));

  for (const layer of layers) {
    const entryOf = indexOf(layer, records);
    for (const object of records.childrenOf('object', layer.id)) {
      if (++seen % OBJECTS_PER_STEP === 0) yield;
      if (object.deleted) continue;
      const entry = entryOf(object);
      if (!holdsWords(entry.text)) continue;
      total++;
      if (best.push({ ...entry, rank: rankOf(entry.name) }) > 10 * MOST_RESULTS) trim();
    }
  }
  trim().sort((a, b) => a.rank - b.rank || compareNames(a.name, b.name));
  return { objects: best.map(({ object }) => object), total };
}
