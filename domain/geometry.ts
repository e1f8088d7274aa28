import { z } from 'zod';

const between = (limit: number) => {
  const message = `must be a number from -${limit} to ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message);
};

export const latSchema = between(90);
export const lngSchema = between(180);
export const latLngSchema = z.object({ lat: latSchema, lng: lngSchema });
export type LatLng = z.infer<typeof latLngSchema>;

const position = z.tuple([lngSchema, latSchema], z.number());
const line = z.array(position).min(2, 'needs at least 2 positions');
const polygon = z.array(z.array(position).min(4, 'needs at least 4 positions')).min(1);

export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(position).min(1) }),
  z.object({ type: z.literal('LineString'), coordinates: line }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(line).min(1) }),
  z.object({ type: z.literal('Polygon'), coordinates: polygon }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) }),
]);
export type Geometry = z.infer<typeof geometrySchema>;
export type Position = z.infer<typeof position>;

export const GEOMETRY_TYPES = ['point', 'line', 'polygon'] as const;
export type GeometryType = (typeof GEOMETRY_TYPES)[number];

/** The kind of layer that holds each GeoJSON type. */
export const BASE_TYPE: Record<Geometry['type'], GeometryType> = {
  Point: 'point',
  MultiPoint: 'point',
  LineString: 'line',
  MultiLineString: 'line',
  Polygon: 'polygon',
  MultiPolygon: 'polygon',
};

/** West, south, east, north. */
export const bboxSchema = z.tuple([lngSchema, latSchema, lngSchema, latSchema]);
export type Bbox = z.infer<typeof bboxSchema>;

export function positionsOf(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
    case 'LineString':
      return geometry.coordinates;
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.flat();
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
  }
}

export function boundsOf(positions: Iterable<Position>): Bbox | null {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of positions) {
    west = Math.min(west, lng);
    east = Math.max(east, lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return west === Infinity ? null : [west, south, east, north];
}

/** A place on the object to point at: its middle vertex for a line, else the middle of its bounds. */
export function centreOf(geometry: Geometry): LatLng {
  const positions = positionsOf(geometry);
  const middle = positions.length >> 1;
  const onLine = BASE_TYPE[geometry.type] === 'line' && positions.length > 2;
  const [west, south, east, north] = boundsOf(onLine ? positions.slice(middle, middle + 1) : positions)!;
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

const EARTH_RADIUS_M = 6_371_008.8;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function metresBetween(a: LatLng, b: LatLng): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
