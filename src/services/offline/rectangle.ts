import { boundsOf, metresBetween, type Bbox, type Geometry, type LatLng } from '../../../domain';
import { formatDistance } from '../../utils/format';

export const bboxOf = (corners: readonly LatLng[]): Bbox | null =>
  corners.length < 2 ? null : boundsOf(corners.map(({ lng, lat }) => [lng, lat]));

/** From the south-west, anticlockwise, so that each lies two places from its opposite. */
export const cornersOf = ([west, south, east, north]: Bbox): LatLng[] => [
  { lng: west, lat: south },
  { lng: east, lat: south },
  { lng: east, lat: north },
  { lng: west, lat: north },
];

/** Two taps set opposite corners. Each later tap moves the nearest of the four. */
export function withTap(corners: readonly LatLng[], tap: LatLng): readonly LatLng[] {
  const bbox = bboxOf(corners);
  // A double tap on the first corner makes no rectangle.
  if (!bbox) return corners[0] && metresBetween(corners[0], tap) >= 1 ? [corners[0], tap] : [tap];
  const four = cornersOf(bbox);
  const distances = four.map((corner) => metresBetween(corner, tap));
  return [four[(distances.indexOf(Math.min(...distances)) + 2) % 4]!, tap];
}

/** The opposite corners of what a map shows, which may reach past the date line. */
export const cornersOfView = ([west, south, east, north]: Bbox): LatLng[] => {
  const turns = Math.round((west + east) / 720) * 360;
  return [
    { lng: Math.max(-180, west - turns), lat: south },
    { lng: Math.min(180, east - turns), lat: north },
  ];
};

const positionOf = ({ lng, lat }: LatLng): [number, number] => [lng, lat];

export const pointsAt = (places: readonly LatLng[]): Geometry | null =>
  places.length > 0 ? { type: 'MultiPoint', coordinates: places.map(positionOf) } : null;

export function outlinesOf(boxes: readonly Bbox[]): Geometry | null {
  const rings = boxes.map(cornersOf).map((four) => [[...four, four[0]!].map(positionOf)]);
  return rings.length > 0 ? { type: 'MultiPolygon', coordinates: rings } : null;
}

/** "2.4 km × 900 m". */
export function formatExtent([west, south, east, north]: Bbox): string {
  const [lat, lng] = [(south + north) / 2, (west + east) / 2];
  const width = 2 * metresBetween({ lat, lng: west }, { lat, lng });
  return `${formatDistance(width)} × ${formatDistance(metresBetween({ lat: south, lng }, { lat: north, lng }))}`;
}
