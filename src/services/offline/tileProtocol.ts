import { addProtocol, type RequestParameters, type RequestTransformFunction } from 'maplibre-gl';
import { browserTiles } from './browserTiles';

const SCHEME = 'stored';
/** How long a style's newer version is waited for, before the saved one is drawn. */
const PATIENCE_MS = 1_500;

async function fetchData(url: string, signal: AbortSignal): Promise<ArrayBuffer> {
  const reply = await fetch(url, { signal });
  if (reply.ok) return reply.arrayBuffer();
  throw Object.assign(new Error(`The map server answered ${reply.status}.`), { status: reply.status });
}

async function load(url: string, type: RequestParameters['type'], signal: AbortSignal): Promise<ArrayBuffer> {
  const saved = await browserTiles.read(url).catch(() => undefined);
  if (saved && type !== 'json') return saved;
  if (saved)
    return fetchData(url, AbortSignal.any([signal, AbortSignal.timeout(PATIENCE_MS)])).catch(() => saved);
  try {
    return await fetchData(url, signal);
  } catch (error) {
    if (signal.aborted || type !== 'image' || (await browserTiles.isEmpty())) throw error;
    // Only a 404 makes MapLibre go on to a wider tile, which an area may hold.
    throw Object.assign(new Error('This tile is in no offline area.'), { status: 404 });
  }
}

addProtocol(SCHEME, async ({ url, type }, { signal }) => {
  const data = await load(url.slice(`${SCHEME}://`.length), type, signal);
  return { data: type === 'json' ? (JSON.parse(new TextDecoder().decode(data)) as object) : data };
});

/** For the browser's map: draws from offline areas what they hold, and fetches the rest. */
export const throughStoredTiles: RequestTransformFunction = (url) => ({
  url: /^https?:/.test(url) ? `${SCHEME}://${url}` : url,
});
