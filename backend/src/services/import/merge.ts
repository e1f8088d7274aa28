import {
  BASE_TYPE,
  LIMITS,
  centreOf,
  editsOf,
  isFilled,
  mergeChanges,
  metresBetween,
  sameValue,
  type ImportIds,
  type Layer,
  type LayerObject,
} from '../../../../domain';
import { findRecords, type Meta, type Stored } from '../../db/records';
import type { Db } from '../../db/schema';
import type { Writer } from '../../db/writer';
import { FieldJudge } from '../edits/conflicts';
import { attributesOf, type Column } from './attributes';
import type { Feature } from './geojson';
import type { Identities, Keyed } from './identity';

/** All imports count as one device, so a file overwrites what a file set and never what a person did. */
const DEVICE = 'import';
const SAME_PLACE_M = 100;

export interface Mapping {
  layer: Layer;
  columns: Column[];
  identities: Identities;
}

/** What one feature does to the layer. */
export type Outcome = { place: number } & (
  | { result: 'skipped'; reason: string }
  | { result: 'alreadyLoaded'; keptEdits: number }
  | { result: 'loaded' | 'updated'; keptEdits: number; record: LayerObject; meta?: Meta }
);

type Values = LayerObject['attributes'];

function compare(
  { record, meta }: Stored<'object'>,
  { geometry }: Feature,
  values: Values,
  columns: Column[],
) {
  const filled = columns.flatMap(({ def, property }) => (property === undefined ? [] : def.key));
  const attributes = Object.fromEntries(filled.map((key) => [key, values[key] ?? null]));
  const judge = new FieldJudge(record, meta.stamps, DEVICE, {});
  const { applied, lost } = judge.split<Partial<LayerObject>>({ geometry, attributes });
  return { judge, applied, lost, differs: editsOf(applied).length > 0 };
}

async function storedById(db: Db, ids: (string | undefined)[]) {
  const found = await findRecords(
    db,
    'object',
    ids.filter((id) => id !== undefined),
  );
  return new Map<string | undefined, Stored<'object'>>(found.map((each) => [each.record.id, each]));
}

function valuesOf(feature: Feature, { layer, columns }: Mapping): Values | string {
  const type = BASE_TYPE[feature.geometry.type];
  return type === layer.geometryType
    ? attributesOf(feature, columns)
    : `A ${type}, in a ${layer.geometryType} layer.`;
}

/** The first feature that has an object's id but may be another thing: two exports both count 1, 2, 3. */
export async function firstStranger(db: Db, batch: Keyed[], mapping: Mapping): Promise<Feature | undefined> {
  const numbered = batch.filter(({ id = '' }) => /^\d+$/.test(id));
  const ids = numbered.map((feature) => mapping.identities.idOf(feature));
  const known = await storedById(db, ids);
  return numbered.find((feature, at) => {
    const stored = known.get(ids[at]);
    const values = stored && valuesOf(feature, mapping);
    if (!stored || typeof values !== 'object' || sameValue(stored.record.geometry, feature.geometry))
      return false;
    const { geometry, attributes } = compare(stored, feature, values, mapping.columns).applied;
    return (
      geometry &&
      (attributes || metresBetween(centreOf(geometry), centreOf(stored.record.geometry)) > SAME_PLACE_M)
    );
  });
}

function problemOf(record: LayerObject, columns: Column[]): string | undefined {
  const missing = columns.find(({ def }) => def.required && !isFilled(record.attributes[def.key]));
  if (missing) return `${missing.def.label} is required.`;
  return Buffer.byteLength(JSON.stringify(record)) > LIMITS.recordBytes
    ? `Larger than ${LIMITS.recordBytes / 1000} kB. Simplify the shape.`
    : undefined;
}

function outcomeOf(
  feature: Feature,
  values: Values,
  id: string,
  stored: Stored<'object'> | undefined,
  { layer, columns }: Mapping,
  { updatedAt, epoch }: { updatedAt: string; epoch: string },
): Outcome {
  const { place, geometry } = feature;
  if (!stored) {
    const record = {
      id,
      version: 1,
      layerId: layer.id,
      geometry,
      attributes: values,
      deleted: false,
      updatedAt,
    };
    return { place, result: 'loaded', keptEdits: 0, record };
  }
  const same = sameValue(stored.record.geometry, geometry) && sameValue(stored.record.attributes, values);
  if (same || stored.record.deleted) return { place, result: 'alreadyLoaded', keptEdits: 0 };
  const { judge, applied, lost, differs } = compare(stored, feature, values, columns);
  if (!differs) return { place, result: 'alreadyLoaded', keptEdits: lost.length };
  const record = { ...mergeChanges(stored.record, applied), version: stored.record.version + 1, updatedAt };
  judge.stamp(applied, record.version, epoch);
  return { place, result: 'updated', keptEdits: lost.length, record, meta: { stamps: judge.stamps } };
}

/** Decides a batch against what the layer holds now. It writes nothing. */
export async function decide(
  { db, epoch }: Writer,
  batch: Keyed[],
  mapping: Mapping,
  ids: ImportIds,
): Promise<Outcome[]> {
  const { identities, columns } = mapping;
  const entries = batch.map((feature) => ({
    feature,
    values: valuesOf(feature, mapping),
    id: identities.idOf(feature),
  }));
  if (ids === 'add') {
    const taken = await storedById(
      db,
      entries.map(({ id }) => id),
    );
    for (const entry of entries) {
      const stored = taken.get(entry.id);
      if (
        stored &&
        typeof entry.values === 'object' &&
        compare(stored, entry.feature, entry.values, columns).differs
      )
        entry.id = undefined;
    }
  }
  const objectIds = entries.map(({ feature, id }) => id ?? identities.byContent(feature));
  const known = await storedById(db, objectIds);
  const now = { updatedAt: new Date().toISOString(), epoch };
  return entries.map(({ feature, values }, at) => {
    const { place } = feature;
    if (typeof values === 'string') return { place, result: 'skipped', reason: values };
    const outcome = outcomeOf(feature, values, objectIds[at]!, known.get(objectIds[at]), mapping, now);
    const reason = 'record' in outcome && problemOf(outcome.record, columns);
    return reason ? { place, result: 'skipped', reason } : outcome;
  });
}
