import { createHash } from 'node:crypto';
import { v4 as uuid } from 'uuid';
import {
  BASE_TYPE,
  LIMITS,
  canAdminister,
  canSeeOrganization,
  type ImportReport,
  type LayerObject,
  type User,
} from '../../../../domain';
import { findRecord, findRecords, listRecords } from '../../db/records';
import type { Db } from '../../db/schema';
import { write } from '../../db/writer';
import type { Backend } from '../backend';
import { allow, demand, notFound } from '../edits/context';
import { attributesOf, columnsFor } from './attributes';
import { readGeoJson, type Feature, type Skip } from './geojson';

const BATCH = 1_000;
const PLACES_SHOWN = 10;

/** The layer, if `user` may fill it. */
export async function findLayerToFill(db: Db, user: User, layerId: string) {
  allow(canAdminister(user), 'Only administrators can import into a layer.');
  const layer = await findRecord(db, 'layer', layerId);
  if (!layer || layer.record.deleted || !canSeeOrganization(user, layer.orgId)) throw notFound('layer');
  return layer;
}

/** Ids follow from content, so a retry finds its objects. Equal features of one file are numbered apart. */
function idMaker(layerId: string) {
  const seen = new Map<string, number>();
  return ({ id, geometry, properties }: Feature) => {
    const sorted = Object.entries(properties).sort(([a], [b]) => (a < b ? -1 : 1));
    const content = createHash('sha256')
      .update(JSON.stringify([layerId, id, geometry, sorted]))
      .digest('base64');
    const copy = seen.get(content) ?? 0;
    seen.set(content, copy + 1);
    return uuid({ random: createHash('sha256').update(`${content}/${copy}`).digest() });
  };
}

function byReason(skips: Skip[]): ImportReport['skipped'] {
  const groups = new Map<string, ImportReport['skipped'][number]>();
  for (const { reason, place } of skips) {
    const group = groups.get(reason) ?? { reason, count: 0, features: [] };
    groups.set(reason, group);
    if (++group.count <= PLACES_SHOWN) group.features.push(place);
  }
  return [...groups.values()];
}

/** Adds a GeoJSON file's features to a layer, in one transaction. */
export function importLayer(
  { db }: Backend,
  user: User,
  layerId: string,
  file: Uint8Array,
): Promise<ImportReport> {
  const { features, skips } = readGeoJson(file);
  return write(db, async (writer) => {
    const { record: layer, orgId, meta } = await findLayerToFill(writer.db, user, layerId);
    const fitting: Feature[] = [];
    for (const feature of features) {
      const type = BASE_TYPE[feature.geometry.type];
      if (type === layer.geometryType) fitting.push(feature);
      else skips.push({ place: feature.place, reason: `A ${type}, in a ${layer.geometryType} layer.` });
    }
    if (fitting.length === 0 && features[0]) {
      const type = BASE_TYPE[features[0].geometry.type];
      demand(
        false,
        `The file holds ${type}s, but "${layer.name}" is a ${layer.geometryType} layer. Import it into a ${type} layer.`,
      );
    }

    const columns = columnsFor(layer.schema, fitting, await listRecords(writer.db, 'directory', { orgId }));
    const idOf = idMaker(layer.id);
    const updatedAt = new Date().toISOString();
    let [loaded, alreadyLoaded] = [0, 0];
    for (let start = 0; start < fitting.length; start += BATCH) {
      const batch = fitting.slice(start, start + BATCH).map((feature) => ({ feature, id: idOf(feature) }));
      const stored = await findRecords(
        writer.db,
        'object',
        batch.map(({ id }) => id),
      );
      const known = new Set(stored.map(({ record }) => record.id));
      const entries: { record: LayerObject; orgId: string }[] = [];
      for (const { feature, id } of batch) {
        if (known.has(id)) continue;
        const { place, geometry } = feature;
        const attributes = attributesOf(feature, columns);
        if (typeof attributes === 'string') {
          skips.push({ place, reason: attributes });
          continue;
        }
        const record = { id, version: 1, layerId: layer.id, geometry, attributes, deleted: false, updatedAt };
        if (Buffer.byteLength(JSON.stringify(record)) <= LIMITS.recordBytes) entries.push({ record, orgId });
        else
          skips.push({ place, reason: `Larger than ${LIMITS.recordBytes / 1000} kB. Simplify the shape.` });
      }
      await writer.putAll('object', entries);
      loaded += entries.length;
      alreadyLoaded += known.size;
    }

    const added = loaded > 0 ? columns.slice(layer.schema.length).map(({ def }) => def) : [];
    if (added.length > 0) {
      const next = { ...layer, schema: [...layer.schema, ...added], version: layer.version + 1 };
      await writer.put('layer', next, { orgId, meta });
    }
    return {
      loaded,
      alreadyLoaded,
      skipped: byReason(skips),
      addedAttributes: added.map(({ label }) => label),
    };
  });
}
