import {
  LIMITS,
  boundsOf,
  positionsOf,
  type Bbox,
  type LayerObject,
  type OfflineArea,
} from '../../../domain';
import { formatBytes } from '../../utils/format';
import type { BaseMap } from './baseMap';
import { countTiles, overlapOf } from './tiles';

// Assumed sizes of a 512-pixel tile. The limit is held against real sizes during the download.
const RASTER_TILE_BYTES = 100 * 1024;
const VECTOR_TILE_BYTES = 50 * 1024;

export const estimateTileBytes = ({ sources }: BaseMap, bbox: Bbox): number =>
  sources.reduce((sum, source) => {
    const each = source.vector ? VECTOR_TILE_BYTES : RASTER_TILE_BYTES * (source.tileSize / 512) ** 2;
    return sum + countTiles(source, bbox) * each;
  }, 0);

// A record keeps its identity until it changes, so moving a corner measures nothing twice.
const measured = new WeakMap<LayerObject, { bounds: Bbox; bytes?: number }>();

/** What the objects that reach into `bbox` take as stored. */
export function objectBytes(objects: readonly LayerObject[], bbox: Bbox): number {
  let sum = 0;
  for (const object of objects) {
    if (object.deleted) continue;
    let known = measured.get(object);
    if (!known) measured.set(object, (known = { bounds: boundsOf(positionsOf(object.geometry))! }));
    if (overlapOf(known.bounds, bbox)) sum += known.bytes ??= JSON.stringify(object).length;
  }
  return sum;
}

export const totalBytes = (areas: readonly OfflineArea[]): number =>
  areas.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

export const roomLeft = (areas: readonly OfflineArea[]): number =>
  Math.max(0, LIMITS.offlineBytes - totalBytes(areas));

/** Why an area of this size cannot join the others, if it cannot. */
export function whyTooLarge(bytes: number, others: readonly OfflineArea[]): string | null {
  const left = roomLeft(others);
  if (bytes <= left) return null;
  const remedy = others.length > 0 ? 'Draw a smaller one, or delete another area.' : 'Draw a smaller one.';
  return `This area needs about ${formatBytes(bytes)}, and ${formatBytes(left)} is left. ${remedy}`;
}
