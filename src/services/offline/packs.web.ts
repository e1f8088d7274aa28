import { pause } from '../media/within';
import { browserTiles } from './browserTiles';
import { RESERVED_BYTES, storageFull, tilesUnreachable, type PackJob } from './packJob';
import { tileUrls } from './tiles';

const PARALLEL = 4;
const TIMEOUT_MS = 30_000;
const RETRY_WAITS_MS = [500, 2_000];
const FILES_PER_SPACE_CHECK = 50;

/** Fonts are left out: without them, MapLibre GL JS draws labels in the browser's own. */
function urlsOf({ baseMap: { documents, sprites, sources }, bbox }: PackJob): string[] {
  const ratio = devicePixelRatio > 1 ? '@2x' : '';
  const spriteFiles = sprites.flatMap((sprite) =>
    ['.json', '.png'].map((ending) => {
      const url = new URL(sprite);
      url.pathname += ratio + ending;
      return url.href;
    }),
  );
  const tiles = sources.flatMap((source) => tileUrls(source, bbox, ratio));
  return [...new Set([...documents, ...spriteFiles, ...tiles])];
}

/** Null where the map has nothing, as a tile server says of the open sea. */
async function fetchOnce(url: string, signal: AbortSignal): Promise<ArrayBuffer | null> {
  const reply = await fetch(url, {
    signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]),
  }).catch(() => Promise.reject(tilesUnreachable()));
  if (reply.status === 404 || reply.status === 204) return null;
  if (!reply.ok)
    throw new Error(`The map server refused the download (error ${reply.status}). Resume later.`);
  // A Wi-Fi login page, or a WMS server's error report, must not be kept as a tile.
  if (/html|xml/.test(reply.headers.get('Content-Type') ?? '')) throw tilesUnreachable();
  return reply.arrayBuffer().catch(() => Promise.reject(tilesUnreachable()));
}

async function fetchFile(url: string, signal: AbortSignal): Promise<ArrayBuffer | null> {
  for (const wait of RETRY_WAITS_MS) {
    try {
      return await fetchOnce(url, signal);
    } catch {
      if (signal.aborted) return null;
      await pause(wait);
    }
  }
  return fetchOnce(url, signal);
}

async function checkSpace(): Promise<void> {
  // Plain HTTP has no `storage`. A refused write is caught either way.
  const { quota = Infinity, usage = 0 } =
    (await (navigator.storage as StorageManager | undefined)?.estimate()) ?? {};
  if (quota - usage < RESERVED_BYTES) throw storageFull();
}

const sum = (sizes: Map<string, number>) => [...sizes.values()].reduce((total, bytes) => total + bytes, 0);

/** Resolves when every tile is stored, or the job is aborted. */
export async function fillPack(job: PackJob): Promise<void> {
  const stored = await browserTiles.sizes(job.areaId);
  const all = urlsOf(job);
  const missing = all.filter((url) => !stored.has(url));
  const failure = new AbortController();
  const signal = AbortSignal.any([job.signal, failure.signal]);
  let [bytes, done] = [sum(stored), all.length - missing.length];

  const queue = missing.entries();
  async function work(): Promise<void> {
    for (const [index, url] of queue) {
      if (index % FILES_PER_SPACE_CHECK === 0) await checkSpace();
      const data = await fetchFile(url, signal);
      if (signal.aborted) return;
      if (data) await browserTiles.write(job.areaId, url, data).catch(() => Promise.reject(storageFull()));
      job.onProgress(++done / all.length, (bytes += data?.byteLength ?? 0));
    }
  }
  await Promise.all(Array.from({ length: PARALLEL }, () => work().catch((error) => failure.abort(error))));
  failure.signal.throwIfAborted();
}

export const packBytes = async (areaId: string): Promise<number> => sum(await browserTiles.sizes(areaId));
export const removePack = browserTiles.remove;
export const removeAllPacks = browserTiles.clear;
