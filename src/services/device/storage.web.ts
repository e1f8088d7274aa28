import { createStore, delMany, getMany, keys, promisifyRequest, set } from 'idb-keyval';
import { lazy } from '../../utils/lazy';
import type { KeyValueStore } from '../sync';

// IndexedDB, because AsyncStorage's web version stops at 5 MB.
const store = createStore('field-survey', 'values');

export const deviceStorage: KeyValueStore = {
  keys: () => keys<string>(store),
  getMany: async (names) =>
    (await getMany<string | undefined>([...names], store)).map((value) => value ?? null),
  set: (key, value) => set(key, value, store),
  remove: (names) => delMany([...names], store),
};

/** Asks the browser, once, not to clear the site's data when the disk runs low. Plain HTTP cannot ask. */
export const protectStorage: () => void = lazy(async () => {
  await (navigator.storage as StorageManager | undefined)?.persist().catch(() => undefined);
});

/** Writes only while `guard` holds `expected`. One transaction checks and writes, so no tab comes between. */
export function fencedStorage(guard: string, expected: string): KeyValueStore {
  const ifHeld = (write: (values: IDBObjectStore) => void) =>
    store('readwrite', (values) => {
      const reading = values.get(guard);
      reading.onsuccess = () => reading.result === expected && write(values);
      return promisifyRequest<void>(values.transaction);
    });
  return {
    ...deviceStorage,
    set: (key, value) => ifHeld((values) => values.put(value, key)),
    remove: (names) => ifHeld((values) => names.forEach((name) => values.delete(name))),
  };
}
