import {
  LIMITS,
  MESSAGES,
  centreOf,
  metresBetween,
  type LatLng,
  type LayerObject,
  type Media,
  type Task,
} from '../../../domain';
import { formatDistance } from '../../utils/format';
import type { Fix } from './types';

const OFF_SITE_M = 100;

export const fitsTime = (fix: Fix | null, takenAt: number): fix is Fix =>
  fix !== null && Math.abs(takenAt - fix.at) <= LIMITS.fixAgeMs;

export function geotagOf(
  fix: Fix | null,
  takenAt: number,
): Pick<Media, 'lat' | 'lng' | 'accuracyM' | 'mocked'> {
  if (!fitsTime(fix, takenAt)) return { lat: null, lng: null, accuracyM: null, mocked: null };
  return { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, mocked: fix.mocked };
}

/** A line or an area is no site: work anywhere along it would look far from its centre. */
export function siteOf(task: Task | undefined, serviceObject: LayerObject | undefined): LatLng | null {
  const geometry = serviceObject?.deleted ? undefined : serviceObject?.geometry;
  return task?.location ?? (geometry?.type === 'Point' ? centreOf(geometry) : null);
}

/** Where an item was taken, in words, and what a dispatcher should doubt about it. */
export function describePlace(
  { lat, lng, accuracyM, mocked }: Media,
  site: LatLng | null,
): { accuracy: string; distance?: string; doubt?: string } {
  if (lat === null || lng === null) return { accuracy: MESSAGES.noLocation };
  const metres = site ? metresBetween(site, { lat, lng }) : null;
  const far = metres !== null && metres - (accuracyM ?? 0) > OFF_SITE_M;
  return {
    accuracy: accuracyM === null ? 'Geotagged' : `±${formatDistance(accuracyM)}`,
    distance: metres === null ? undefined : `${formatDistance(metres)} from site`,
    doubt: mocked ? 'Mock location' : far ? 'Far from site' : undefined,
  };
}
