import type { LatLng } from '../../../domain';
import type { Hit, MapSource, Viewpoint } from '../../services/map/scene';
import { colors } from '../../theme';

export interface MapCanvasProps {
  /** From the bottom up. */
  sources: readonly MapSource[];
  /** The map moves whenever this is a new object. */
  view: Viewpoint | null;
  onPress: (hit: Hit | null, place: LatLng) => void;
}

type Shape = 'Point' | 'LineString' | 'Polygon';
const only = (...shapes: Shape[]): ['match', ['geometry-type'], string[], true, false] => [
  'match',
  ['geometry-type'],
  shapes.flatMap((shape) => [shape, `Multi${shape}`]),
  true,
  false,
];

export const bottomLayerId = (source: MapSource): string => `${source.id}-fill`;

/** The style layers of a source, from the bottom up. None has text, which would need fonts from a server. */
export function styleLayersOf(source: MapSource) {
  const { id, color, radius } = source;
  const ownColor: ['to-color', ['coalesce', ['get', string], string]] = [
    'to-color',
    ['coalesce', ['get', 'color'], color],
  ];
  return [
    {
      id: bottomLayerId(source),
      source: id,
      type: 'fill' as const,
      filter: only('Polygon'),
      paint: { 'fill-color': color, 'fill-opacity': 0.2 },
    },
    {
      id: `${id}-line`,
      source: id,
      type: 'line' as const,
      filter: only('LineString', 'Polygon'),
      paint: { 'line-color': color, 'line-width': radius / 2 },
    },
    {
      id: `${id}-point`,
      source: id,
      type: 'circle' as const,
      filter: only('Point'),
      paint: {
        'circle-color': ownColor,
        'circle-radius': radius,
        'circle-stroke-color': colors.surface,
        'circle-stroke-width': 2,
      },
    },
  ];
}
