import {
  IMPORT_IDS_UNCLEAR,
  Refusal,
  sameValue,
  type ImportOptions,
  type ImportReport,
  type Layer,
  type User,
} from '../../../../domain';
import { firstRecord, listRecords, type Stored } from '../../db/records';
import type { Db } from '../../db/schema';
import { write } from '../../db/writer';
import type { Backend } from '../backend';
import { demand } from '../edits/context';
import { columnsFor } from './attributes';
import { readGeoJson } from './geojson';
import { Identities } from './identity';
import { decide, firstStranger, type Mapping } from './merge';
import { Skips } from './skips';
import { Spool } from './spool';
import { Survey } from './survey';
import { findLayerToFill } from './target';

async function planFor(db: Db, stored: Stored<'layer'>, survey: Survey, skips: Skips) {
  const { record, orgId } = stored;
  const { commonest } = survey;
  const geometryType = record.version === 0 ? commonest : record.geometryType;
  demand(geometryType, `No feature of the file can be loaded. ${skips.list()[0]?.reason}`);
  const types = survey.typesOf(geometryType);
  demand(
    types || !commonest,
    `The file holds ${commonest}s, but "${record.name}" is a ${geometryType} layer. Import it into a ${commonest} layer.`,
  );
  const plan = columnsFor(stored, types ?? new Map(), await listRecords(db, 'directory', { orgId }));
  return { ...plan, layer: { ...record, geometryType, schema: [...record.schema, ...plan.added] } };
}

async function checkIds(db: Db, spool: Spool, mapping: Mapping): Promise<void> {
  if (!(await firstRecord(db, 'object', { parentId: mapping.layer.id, includeEnded: true }))) return;
  for await (const batch of spool.batches()) {
    const stranger = await firstStranger(db, batch, mapping);
    demand(
      !stranger,
      `Feature no. ${stranger?.place} has the id ${stranger?.id}, as does an object of the layer in another place. ${IMPORT_IDS_UNCLEAR}`,
    );
  }
}

const shapeOf = ({ geometryType, schema }: Layer) => ({ geometryType, schema });

/**
 * Loads a GeoJSON file into a layer. Nothing is written until the whole file has been read and accepted.
 * It then goes in short transactions, so that others can write meanwhile; sending it again finishes a broken-off run.
 */
export async function importLayer(
  { db }: Backend,
  user: User,
  layerId: string,
  options: ImportOptions,
  file: AsyncIterable<Uint8Array>,
): Promise<ImportReport> {
  await findLayerToFill(db, user, layerId, options);
  const [skips, survey, identities] = [new Skips(), new Survey(), new Identities(layerId)];
  const spool = await Spool.open();
  try {
    for await (const features of readGeoJson(file, skips)) {
      for (const feature of features) survey.add(feature);
      await spool.add(features.map((feature) => identities.key(feature)));
    }
    const before = await findLayerToFill(db, user, layerId, options);
    const { layer, columns, added, ignored } = await planFor(db, before, survey, skips);
    const mapping = { layer, columns, identities };
    if (!options.ids) await checkIds(db, spool, mapping);

    const counts = { loaded: 0, updated: 0, alreadyLoaded: 0, keptEdits: 0 };
    for await (const batch of spool.batches()) {
      const outcomes = await write(db, async (writer) => {
        const { record, orgId, meta } = await findLayerToFill(writer.db, user, layerId, options);
        const ready = record.version > 0 && sameValue(shapeOf(record), shapeOf(layer));
        if (!ready && !sameValue(shapeOf(record), shapeOf(before.record)))
          throw new Refusal('unavailable', 'The layer was changed while the file was loading.');

        const decided = await decide(writer, batch, mapping, options.ids);
        const entries = decided.flatMap((each) => ('record' in each ? { ...each, orgId } : []));
        if (!ready && entries.length > 0)
          await writer.put(
            'layer',
            { ...record, ...shapeOf(layer), version: record.version + 1 },
            { orgId, meta },
          );
        await writer.putAll('object', entries);
        return decided;
      });
      for (const outcome of outcomes) {
        if (outcome.result === 'skipped') skips.add(outcome.place, outcome.reason);
        else {
          counts[outcome.result] += 1;
          counts.keptEdits += outcome.keptEdits;
        }
      }
    }
    const wrote = counts.loaded + counts.updated > 0;
    demand(
      wrote || counts.alreadyLoaded > 0 || layer.version > 0,
      `No feature of the file can be loaded. ${skips.list()[0]?.reason}`,
    );
    const addedAttributes = wrote ? added.map(({ label }) => label) : [];
    return { ...counts, skipped: skips.list(), addedAttributes, ignoredProperties: ignored };
  } finally {
    await spool.close();
  }
}
