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

export interface Feature {
  /** Its place in the file, from 1. */
  place: number;
  id: unknown;
  geometry: Geometry;
  properties: Record<string, unknown>;
}

export interface Skip {
  place: number;
  reason: string;
}

const WGS84 = /(CRS:?84h?|EPSG\D.*\b(4326|4979))$|^EPSG:(4326|4979)$/i;
const EXPORT_AGAIN = 'Export it again as WGS84 (EPSG:4326).';

const crs = z.object({ properties: z.record(z.string(), z.unknown()) }).nullish();
const fileSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('FeatureCollection'), crs, features: z.array(z.unknown()) }),
  z.looseObject({ type: z.literal('Feature'), crs }),
]);
const featureSchema = z.object({
  type: z.literal('Feature'),
  id: z.unknown().optional(),
  geometry: z.looseObject({ type: z.string() }).nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Refusal(
      'invalid',
      error instanceof SyntaxError
        ? 'The file is not GeoJSON: it is not complete, valid JSON.'
        : 'The file is not UTF-8 text. Save it as GeoJSON with the UTF-8 encoding.',
    );
  }
}

const OUT_OF_RANGE = 'Coordinates are not WGS84 longitude and latitude.';

function readFeature(raw: unknown, place: number): Feature | Skip {
  const feature = featureSchema.safeParse(raw).data;
  if (!feature) return { place, reason: 'Not a GeoJSON feature.' };
  if (!feature.geometry) return { place, reason: 'No geometry.' };
  if (!Object.hasOwn(BASE_TYPE, feature.geometry.type))
    return { place, reason: 'Not a point, line or polygon.' };
  const { data: geometry, error } = geometrySchema.safeParse(feature.geometry);
  if (geometry) return { place, id: feature.id, geometry, properties: feature.properties ?? {} };
  const outside = error.issues.some((issue) => 'origin' in issue && issue.origin === 'number');
  return { place, reason: outside ? OUT_OF_RANGE : 'The geometry is empty or malformed.' };
}

/** The usable features of a file and why the others are not. Refuses a file that is wrong as a whole. */
export function readGeoJson(bytes: Uint8Array): { features: Feature[]; skips: Skip[] } {
  const file = fileSchema.safeParse(parseJson(bytes)).data;
  demand(file, 'The file is not GeoJSON: it holds no FeatureCollection or Feature.');
  if (file.crs) {
    const { name, code, href } = file.crs.properties;
    const projection = String(name ?? href ?? `EPSG:${String(code)}`).slice(0, 200);
    demand(WGS84.test(projection), `The file uses the projection ${projection}. ${EXPORT_AGAIN}`);
  }
  const all = file.type === 'Feature' ? [file] : file.features;
  demand(all.length > 0, 'The file holds no features.');
  if (all.length > IMPORT_LIMITS.features) throw new Refusal('too_large', IMPORT_LIMIT_TEXT);

  const read = all.map((raw, at) => readFeature(raw, at + 1));
  const features = read.filter((each) => 'geometry' in each);
  const skips = read.filter((each) => 'reason' in each);
  // In a projected file, the few positions near its origin would pass for degrees.
  demand(
    skips.filter(({ reason }) => reason === OUT_OF_RANGE).length <= features.length,
    `The file's coordinates are not longitude and latitude, so it uses another projection. ${EXPORT_AGAIN}`,
  );
  return { features, skips };
}
