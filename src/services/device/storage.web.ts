import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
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
