import { z } from 'zod';
import {
  BASE_TYPE,
  IMPORT_LIMITS,
  IMPORT_LIMIT_TEXT,
  Refusal,
  geometrySchema,
  type Geometry,
} from '../../../../domain';
import { demand } from '../edits/context';
import { streamFeatures } from './jsonStream';
import type { Skips } from './skips';

export interface Feature {
  /** Its place in the file, from 1. */
  place: number;
  id?: string;
  geometry: Geometry;
  properties: Record<string, unknown>;
}

const WGS84 = /(CRS:?84h?|EPSG\D.*\b(4326|4979))$|^EPSG:(4326|4979)$/i;
const EXPORT_AGAIN = 'Export it again as WGS84 (EPSG:4326).';
const OUT_OF_RANGE = 'Coordinates are not WGS84 longitude and latitude.';
/** Where QGIS and ArcGIS put a feature's id when they do not write `id`. */
const ID_PROPERTY = /^(id|fid|objectid|globalid)$/i;

const crsSchema = z.object({ properties: z.record(z.string(), z.unknown()) });

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function checkProjection(crs: unknown): void {
  if (crs == null) return;
  const { name, code, href } = crsSchema.safeParse(crs).data?.properties ?? { name: crs };
  const named = name ?? href ?? `EPSG:${String(code)}`;
  const projection = (typeof named === 'string' ? named : JSON.stringify(named)).slice(0, 200);
  demand(WGS84.test(projection), `The file uses the projection ${projection}. ${EXPORT_AGAIN}`);
}

/** Reprojection leaves edges such as 180.00000000000006. */
function snapToEdges(coordinates: unknown): unknown {
  if (!Array.isArray(coordinates)) return coordinates;
  return coordinates.map((value: unknown, axis) => {
    if (typeof value !== 'number') return snapToEdges(value);
    const edge = [180, 90][axis] ?? Infinity;
    return Math.abs(value) > edge && Math.abs(value) < edge + 1e-6 ? Math.sign(value) * edge : value;
  });
}

function readGeometry(raw: unknown): Geometry | string {
  if (raw == null) return 'No geometry.';
  if (!isObject(raw) || !Object.hasOwn(BASE_TYPE, String(raw.type))) return 'Not a point, line or polygon.';
  const plain = geometrySchema.safeParse(raw).data;
  if (plain) return plain;
  const { data, error } = geometrySchema.safeParse({ ...raw, coordinates: snapToEdges(raw.coordinates) });
  if (data) return data;
  const outside = error.issues.some((issue) => 'origin' in issue && issue.origin === 'number');
  if (outside) return OUT_OF_RANGE;
  const notNumber = error.issues.some(
    (issue) => issue.code === 'invalid_type' && issue.expected === 'number',
  );
  return notNumber
    ? 'A coordinate is missing, or is not a plain number.'
    : 'The geometry is empty or malformed.';
}

/** The feature, or why it is skipped. */
function readFeature(raw: unknown, place: number): Feature | string {
  if (!isObject(raw) || raw.type !== 'Feature') return 'Its "type" is not "Feature".';
  const geometry = readGeometry(raw.geometry);
  if (typeof geometry === 'string') return geometry;
  // PHP writes an empty object as a list.
  const none = raw.properties == null || (Array.isArray(raw.properties) && raw.properties.length === 0);
  const properties = none ? {} : raw.properties;
  if (!isObject(properties)) return 'Its properties are not a set of named values.';
  const id = raw.id ?? properties[Object.keys(properties).find((name) => ID_PROPERTY.test(name)) ?? 'id'];
  const usable = typeof id === 'number' || (typeof id === 'string' && id !== '');
  return { place, id: usable ? String(id) : undefined, geometry, properties };
}

/** Yields a file's usable features and notes the others. Refuses a file that is wrong as a whole. */
export async function* readGeoJson(
  chunks: AsyncIterable<Uint8Array>,
  skips: Skips,
): AsyncGenerator<Feature[]> {
  const members: Record<string, unknown> = {};
  let [places, usable] = [0, 0];
  const read = (raws: unknown[]) =>
    raws.flatMap((raw) => {
      const feature = readFeature(raw, ++places);
      if (typeof feature === 'string') skips.add(places, feature);
      else usable += 1;
      return typeof feature === 'string' ? [] : feature;
    });

  for await (const raws of streamFeatures(chunks, members)) {
    checkProjection(members.crs);
    if (places + raws.length > IMPORT_LIMITS.features) throw new Refusal('too_large', IMPORT_LIMIT_TEXT);
    yield read(raws);
  }
  if (members.type === 'Feature') yield read([members]);
  else
    demand(
      members.type === 'FeatureCollection',
      'The file is not GeoJSON: it holds no FeatureCollection or Feature.',
    );

  demand(places > 0, 'The file holds no features.');
  // In a projected file, the few positions near its origin would pass for degrees.
  demand(
    skips.countOf(OUT_OF_RANGE) <= usable,
    `The file's coordinates are not longitude and latitude, so it uses another projection. ${EXPORT_AGAIN}`,
  );
}
