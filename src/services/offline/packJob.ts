import type { Bbox } from '../../../domain';
import type { BaseMap } from './baseMap';

/** The download of one area's tiles. It goes on from what is already stored. */
export interface PackJob {
  areaId: string;
  bbox: Bbox;
  baseMap: BaseMap;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number, bytes: number) => void;
}

/** Maps never take the device's last space, which photos and unsent work need. */
export const RESERVED_BYTES = 100 * 1024 * 1024;

export const storageFull = () => new Error('This device’s storage is full. Free some space, then resume.');
export const tilesUnreachable = () =>
  new Error('The map server could not be reached. Resume when you have a connection.');
