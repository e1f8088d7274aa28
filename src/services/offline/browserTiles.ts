import { clear, createStore, delMany, keys, promisifyRequest, set } from 'idb-keyval';

/** The address comes first for the map to look up, and the size is there to add up without reading tiles. */
type TileKey = [url: string, areaId: string, bytes: number];

const store = createStore('field-survey-tiles', 'tiles');

const keysOf = async (areaId: string) => (await keys<TileKey>(store)).filter(([, id]) => id === areaId);

/** The map files of offline areas, in the browser's storage. */
export const browserTiles = {
  /** From whichever area holds it. */
  read: (url: string): Promise<ArrayBuffer | undefined> =>
    store('readonly', (tiles) => promisifyRequest(tiles.get(IDBKeyRange.bound([url], [url, []])))),
  write: (areaId: string, url: string, data: ArrayBuffer): Promise<void> =>
    set([url, areaId, data.byteLength] satisfies TileKey, data, store),
  /** Bytes by address. */
  sizes: async (areaId: string) => new Map((await keysOf(areaId)).map(([url, , bytes]) => [url, bytes])),
  isEmpty: async () => !(await store('readonly', (tiles) => promisifyRequest(tiles.openKeyCursor()))),
  remove: async (areaId: string): Promise<void> => delMany(await keysOf(areaId), store),
  clear: (): Promise<void> => clear(store),
};
