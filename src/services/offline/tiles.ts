import type { Bbox } from '../../../domain';

/** Street level, where the map opens on a task. Closer views enlarge these tiles. */
export const SAVED_ZOOM = 16;

export interface TileSource {
  templates: string[];
  vector: boolean;
  tileSize: number;
  minZoom: number;
  maxZoom: number;
  /** Rows count from the south. */
  tms: boolean;
  bounds?: Bbox;
}

const MERCATOR_LAT = 85.0511;
const EQUATOR_M = 2 * Math.PI * 6378137;

const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

export function overlapOf(a: Bbox, b: Bbox): Bbox | null {
  const both: Bbox = [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
  return both[0] <= both[2] && both[1] <= both[3] ? both : null;
}

function tileAt(lng: number, lat: number, z: number): [x: number, y: number] {
  const radians = (clamp(lat, -MERCATOR_LAT, MERCATOR_LAT) * Math.PI) / 180;
  const index = (fraction: number) => clamp(Math.floor(fraction * 2 ** z), 0, 2 ** z - 1);
  return [index((lng + 180) / 360), index((1 - Math.asinh(Math.tan(radians)) / Math.PI) / 2)];
}

/** The block of tiles that covers `bbox` at each zoom, widest view first. */
function blocksOf(source: TileSource, bbox: Bbox) {
  const covered = source.bounds ? overlapOf(bbox, source.bounds) : bbox;
  if (!covered) return [];
  const [west, south, east, north] = covered;
  // MapLibre's zooms are those of 512-pixel tiles, so it takes smaller tiles from a deeper level.
  const deepest = Math.min(source.maxZoom, Math.round(SAVED_ZOOM + Math.log2(512 / source.tileSize)));
  return Array.from({ length: deepest - source.minZoom + 1 }, (_, step) => {
    const z = source.minZoom + step;
    const [[left, top], [right, bottom]] = [tileAt(west, north, z), tileAt(east, south, z)];
    return { z, left, top, right, bottom };
  });
}

export const countTiles = (source: TileSource, bbox: Bbox): number =>
  blocksOf(source, bbox).reduce(
    (sum, { left, top, right, bottom }) => sum + (right - left + 1) * (bottom - top + 1),
    0,
  );

/** Saved tiles are found by address, so each must be spelled just as MapLibre GL JS will ask for it. */
function urlOf({ templates, tms }: TileSource, z: number, x: number, y: number, ratio: string): string {
  const fromSouth = 2 ** z - y - 1;
  const metres = (index: number) => index * (EQUATOR_M / 2 ** z) - EQUATOR_M / 2;
  const bit = (value: number, level: number) => (value >> (z - 1 - level)) & 1;
  const parts: Record<string, string | number> = {
    z,
    x,
    y: tms ? fromSouth : y,
    ratio,
    prefix: (x % 16).toString(16) + (y % 16).toString(16),
    quadkey: Array.from({ length: z }, (_, level) => bit(x, level) + 2 * bit(y, level)).join(''),
    'bbox-epsg-3857': [x, fromSouth, x + 1, fromSouth + 1].map(metres).join(','),
  };
  const template = templates[(x + y) % templates.length]!;
  return template.replace(/{([\w-]+)}/g, (whole, name: string) => String(parts[name] ?? whole));
}

/** `ratio` is `@2x` on a dense screen, and otherwise empty. */
export function tileUrls(source: TileSource, bbox: Bbox, ratio: string): string[] {
  const urls = [];
  for (const { z, left, top, right, bottom } of blocksOf(source, bbox))
    for (let x = left; x <= right; x++)
      for (let y = top; y <= bottom; y++) urls.push(urlOf(source, z, x, y, ratio));
  return urls;
}
