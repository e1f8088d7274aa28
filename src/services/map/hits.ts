import type { Feature } from 'geojson';
import { BASE_TYPE, GEOMETRY_TYPES, type LatLng } from '../../../domain';

/** As they lie on the map, from the top down. */
const KINDS = ['media', 'task', 'position', 'object'] as const;

export interface Hit {
  kind: (typeof KINDS)[number];
  id: string;
}

type Pixel = [number, number];
type Found = Pick<Feature, 'geometry' | 'properties'>;

/** Half of the smallest target that a thumb can hit. */
const REACH = 22;

const boxAround = ([x, y]: Pixel, reach: number): [Pixel, Pixel] => [
  [x - reach, y - reach],
  [x + reach, y + reach],
];

/** What a tap may mean, likeliest first: points before lines before areas, then what is right under it. */
export async function hitsAt(
  pixel: Pixel,
  featuresIn: (box: [Pixel, Pixel]) => Found[] | Promise<Found[]>,
): Promise<Hit[]> {
  const rings = await Promise.all([1, REACH].map((reach) => featuresIn(boxAround(pixel, reach))));
  const ranked = rings.flatMap((features, ring) =>
    features.flatMap(({ geometry, properties }) => {
      const { kind, id } = properties as Hit;
      if (!KINDS.includes(kind) || geometry.type === 'GeometryCollection') return [];
      return { kind, id, ring, shape: GEOMETRY_TYPES.indexOf(BASE_TYPE[geometry.type]) };
    }),
  );
  ranked.sort(
    (a, b) => a.shape - b.shape || a.ring - b.ring || KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind),
  );
  return [...new Map(ranked.map(({ kind, id }) => [id, { kind, id }])).values()];
}

const toCentimetres = (degrees: number) => Number(degrees.toFixed(7));

/** The world repeats sideways, so a tap can come with a longitude beyond 180. */
export const placeOfTap = ([lng, lat]: [number, number]): LatLng => ({
  lat: toCentimetres(lat),
  lng: toCentimetres(lng - 360 * Math.round(lng / 360)),
});
