import type { Feature, FeatureCollection } from 'geojson';
import {
  boundsOf,
  centreOf,
  positionsOf,
  type Bbox,
  type Geometry,
  type GeometryType,
  type LatLng,
  type Layer,
  type LayerObject,
  type Media,
  type Position,
  type Task,
  type WorkerPosition,
} from '../../../domain';
import { colors, statusColors } from '../../theme';
import { markColors } from '../../theme/mapColors';
import type { Hit } from './hits';

/** One set of features, as both the phone's map and the browser's draw it. */
export interface MapSource {
  id: string;
  data: FeatureCollection;
  color: string;
  radius: number;
  /** How points are drawn; a plain dot without it. */
  look?: 'pin' | 'halo' | 'ring';
  /** The one kind of shape that it holds, where that is known. */
  shape?: GeometryType;
  /** What a tap on a feature picks. Without it, taps pass through. */
  kind?: Hit['kind'];
}

type Padding = Record<'top' | 'right' | 'bottom' | 'left', number>;

export const evenPadding = (size: number): Padding => ({ top: size, right: size, bottom: size, left: size });

export type Viewpoint = { center: [number, number]; zoom: number } | { bounds: Bbox; padding?: Padding };

export const WORLD = { center: [0, 20], zoom: 1 } satisfies Viewpoint;

/** Clears the controls that float over a map. */
const FIT_PADDING = evenPadding(80);

export const paddingOf = (view: Viewpoint): Padding =>
  'bounds' in view ? (view.padding ?? FIT_PADDING) : evenPadding(0);

/** In degrees: about 200 m. Fitting less than this would zoom past all context. */
const SMALLEST_SPAN = 0.002;

export const viewOf = ({ lat, lng }: LatLng): Viewpoint => ({ center: [lng, lat], zoom: 16 });

function viewOfAll(positions: readonly Position[]): Viewpoint | null {
  const bounds = boundsOf(positions);
  if (!bounds) return null;
  const [west, south, east, north] = bounds;
  return Math.max(east - west, north - south) < SMALLEST_SPAN
    ? viewOf({ lat: (south + north) / 2, lng: (west + east) / 2 })
    : { bounds };
}

const viewOfPlaces = (places: readonly LatLng[]) => viewOfAll(places.map(({ lat, lng }) => [lng, lat]));

export const viewOfShape = (geometry: Geometry): Viewpoint => viewOfAll(positionsOf(geometry))!;

export const pointAt = ({ lat, lng }: LatLng): Geometry => ({ type: 'Point', coordinates: [lng, lat] });

export const placeOfMedia = ({ lat, lng }: Media): LatLng | null =>
  lat === null || lng === null ? null : { lat, lng };

export function viewOfWork(tasks: readonly Task[], media: readonly Media[]): Viewpoint | null {
  const ids = new Set(tasks.map(({ id }) => id));
  return viewOfPlaces([
    ...tasks.flatMap(({ location }) => location ?? []),
    ...media.flatMap((item) => (ids.has(item.taskId) && placeOfMedia(item)) || []),
  ]);
}

export function viewOfObjects(objects: readonly LayerObject[], layers: readonly Layer[]): Viewpoint | null {
  const ids = new Set(layers.map(({ id }) => id));
  const shown = objects.filter(({ layerId, deleted }) => ids.has(layerId) && !deleted);
  return viewOfPlaces(shown.map(({ geometry }) => centreOf(geometry)));
}

export const feature = (geometry: Geometry, properties: (Hit & { color?: string }) | null): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

export const collection = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

const pinSource = (id: string, kind: Hit['kind'], pins: Feature[]) =>
  ({ id, kind, shape: 'point', data: collection(pins) }) as const;

export function taskSource(tasks: readonly Task[]): MapSource {
  const pins = tasks.flatMap(({ id, location, status }) =>
    location ? feature(pointAt(location), { kind: 'task', id, color: statusColors[status] }) : [],
  );
  return { ...pinSource('tasks', 'task', pins), color: colors.info, radius: 12, look: 'pin' };
}

export function mediaSource(media: readonly Media[]): MapSource {
  const pins = media.flatMap((item) => {
    const place = placeOfMedia(item);
    return place ? feature(pointAt(place), { kind: 'media', id: item.id }) : [];
  });
  return { ...pinSource('media', 'media', pins), color: markColors.media, radius: 5 };
}

export function workerSource(positions: readonly WorkerPosition[]): MapSource {
  const pins = positions.map((each) => feature(pointAt(each), { kind: 'position', id: each.id }));
  return { ...pinSource('workers', 'position', pins), color: markColors.worker, radius: 7, look: 'halo' };
}

export function markSource(
  id: string,
  geometry: Geometry | null,
  color: string,
  radius: number,
  look?: MapSource['look'],
): MapSource {
  return { id, data: collection(geometry ? [feature(geometry, null)] : []), color, radius, look };
}
