import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  FilterSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Bbox, LatLng } from '../../../domain';
import type { Hit } from '../../services/map/hits';
import { markSource, type MapSource, type Viewpoint } from '../../services/map/scene';
import { colors } from '../../theme';

export interface MapCanvasProps {
  /** Layer objects lie lowest. The others stack in this order, so keep their list fixed and empty their data. */
  sources: readonly MapSource[];
  /** The map moves whenever this is a new object. */
  view: Viewpoint | null;
  /** `hits` is all that is within a thumb's reach, likeliest first. */
  onPress: (hits: Hit[], place: LatLng) => void;
  /** What is in view, at first and after each move. Longitudes may pass 180. */
  onBounds?: (bounds: Bbox) => void;
}

type Size = NonNullable<CircleLayerSpecification['paint']>['circle-radius'];
type StyleLayer = CircleLayerSpecification | FillLayerSpecification | LineLayerSpecification;

/** Empty, and first on every map. Objects go under its layers, so that areas never cover lines or points. */
export const CEILING = markSource('ceiling', null, colors.mapLand, 1);

export const ceilingOf = ({ kind }: MapSource, { type }: StyleLayer): string | undefined =>
  kind === 'object' ? `${CEILING.id}-${type}` : undefined;

const only = (...shapes: string[]): FilterSpecification => [
  'match',
  ['geometry-type'],
  shapes.flatMap((shape) => [shape, `Multi${shape}`]),
  true,
  false,
];

/** Objects shrink as the map zooms out, or a large layer would be one blot. */
const sized = ({ kind }: MapSource, size: number): Size =>
  kind === 'object' ? ['interpolate', ['linear'], ['zoom'], 10, size / 3, 15, size] : size;

function pointLayersOf(source: MapSource): CircleLayerSpecification[] {
  const { id, color, radius, look } = source;
  const circle = (name: string, paint: CircleLayerSpecification['paint']): CircleLayerSpecification => ({
    id: `${id}-${name}`,
    source: id,
    type: 'circle',
    filter: only('Point'),
    paint,
  });
  const dot = circle('circle', {
    'circle-color': ['to-color', ['coalesce', ['get', 'color'], color]],
    'circle-opacity': look === 'ring' ? 0 : 1,
    'circle-radius': sized(source, radius),
    'circle-stroke-color': look === 'ring' ? color : colors.surface,
    'circle-stroke-width': sized(source, 2),
  });
  if (look === 'pin')
    return [dot, circle('eye', { 'circle-color': colors.surface, 'circle-radius': radius / 3 })];
  if (look !== 'halo') return [dot];
  return [circle('halo', { 'circle-color': color, 'circle-opacity': 0.2, 'circle-radius': radius * 3 }), dot];
}

/** The style layers of a source, from the bottom up. None has text, which would need fonts from a server. */
export function styleLayersOf(source: MapSource): StyleLayer[] {
  const { id, color, shape, kind, look } = source;
  const fill: StyleLayer = {
    id: `${id}-fill`,
    source: id,
    type: 'fill',
    filter: only('Polygon'),
    paint: { 'fill-color': color, 'fill-opacity': look === 'ring' ? 0 : 0.15 },
  };
  const line: StyleLayer = {
    id: `${id}-line`,
    source: id,
    type: 'line',
    filter: only('LineString', 'Polygon'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': sized(source, kind && shape === 'polygon' ? 1 : 3) },
  };
  const points = pointLayersOf(source);
  return shape ? { point: points, line: [line], polygon: [fill, line] }[shape] : [fill, line, ...points];
}

export const tappableLayerIds = (sources: readonly MapSource[]): string[] =>
  sources.flatMap((source) => (source.kind ? styleLayersOf(source).map(({ id }) => id) : []));
