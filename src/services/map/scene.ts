import type { Feature, FeatureCollection } from 'geojson';
import {
  boundsOf,
  centreOf,
  type Bbox,
  type Geometry,
  type LatLng,
  type Layer,
  type LayerObject,
  type Media,
  type Task,
  type WorkerPosition,
} from '../../../domain';
import { colors, statusColors } from '../../theme';

export interface Hit {
  kind: 'task' | 'media' | 'object' | 'position';
  id: string;
}

/** One set of features, as both the phone's map and the browser's draw it. */
export interface MapSource {
  id: string;
  data: FeatureCollection;
  color: string;
  radius: number;
  /** What a tap on a feature picks. Without it, taps pass through. */
  kind?: Hit['kind'];
}

export type Viewpoint = { center: [number, number]; zoom: number } | { bounds: Bbox };

export const WORLD = { center: [0, 20], zoom: 1 } satisfies Viewpoint;
export const FIT_PADDING = { top: 80, right: 60, bottom: 60, left: 60 };
/** In degrees: about 200 m. Fitting less than this would zoom past all context. */
const SMALLEST_SPAN = 0.002;

export const viewOf = ({ lat, lng }: LatLng): Viewpoint => ({ center: [lng, lat], zoom: 16 });

function viewOfAll(places: readonly LatLng[]): Viewpoint | null {
  const bounds = boundsOf(places.map(({ lat, lng }) => [lng, lat]));
  if (!bounds) return null;
  const [west, south, east, north] = bounds;
  return Math.max(east - west, north - south) < SMALLEST_SPAN
    ? viewOf({ lat: (south + north) / 2, lng: (west + east) / 2 })
    : { bounds };
}

export const pointAt = ({ lat, lng }: LatLng): Geometry => ({ type: 'Point', coordinates: [lng, lat] });

export const placeOfMedia = ({ lat, lng }: Media): LatLng | null =>
  lat === null || lng === null ? null : { lat, lng };

export function viewOfWork(tasks: readonly Task[], media: readonly Media[]): Viewpoint | null {
  const ids = new Set(tasks.map(({ id }) => id));
  return viewOfAll([
    ...tasks.flatMap(({ location }) => location ?? []),
    ...media.flatMap((item) => (ids.has(item.taskId) && placeOfMedia(item)) || []),
  ]);
}

export function viewOfObjects(objects: readonly LayerObject[], layers: readonly Layer[]): Viewpoint | null {
  const ids = new Set(layers.map(({ id }) => id));
  return viewOfAll(
    objects.flatMap(({ layerId, deleted, geometry }) =>
      ids.has(layerId) && !deleted ? centreOf(geometry) : [],
    ),
  );
}

const feature = (geometry: Geometry, properties: Feature['properties']): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});
const collection = (features: Feature[]): FeatureCollection => ({ type: 'FeatureCollection', features });

export function taskSource(tasks: readonly Task[]): MapSource {
  const pins = tasks.flatMap(({ id, location, status }) =>
    location ? feature(pointAt(location), { id, color: statusColors[status] }) : [],
  );
  return { id: 'tasks', kind: 'task', data: collection(pins), color: colors.info, radius: 11 };
}

export function mediaSource(media: readonly Media[]): MapSource {
  const pins = media.flatMap((item) => {
    const place = placeOfMedia(item);
    return place ? feature(pointAt(place), { id: item.id }) : [];
  });
  return { id: 'media', kind: 'media', data: collection(pins), color: colors.amber, radius: 6 };
}

export function workerSource(positions: readonly WorkerPosition[]): MapSource {
  const pins = positions.map((position) => feature(pointAt(position), { id: position.id }));
  return { id: 'workers', kind: 'position', data: collection(pins), color: colors.primaryDark, radius: 8 };
}

export function markSource(id: string, geometry: Geometry | null, color: string, radius: number): MapSource {
  return { id, data: collection(geometry ? [feature(geometry, {})] : []), color, radius };
}

const LAYER_COLORS = [colors.primaryLight, colors.info, colors.warningFill, colors.purple, colors.error];
// A layer's list keeps its identity until one of its objects changes, so an edit rebuilds one layer.
const built = new WeakMap<readonly LayerObject[], FeatureCollection>();

export function layerSource(layerId: string, objects: readonly LayerObject[], index: number): MapSource {
  const data =
    built.get(objects) ??
    collection(objects.flatMap(({ id, geometry, deleted }) => (deleted ? [] : feature(geometry, { id }))));
  built.set(objects, data);
  return { id: layerId, kind: 'object', data, color: LAYER_COLORS[index % LAYER_COLORS.length]!, radius: 6 };
}
