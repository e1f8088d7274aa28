import {
  canAdminister,
  type ChangesOf,
  type Directory,
  type EntityOf,
  type Layer,
  type Operation,
} from '../../../../domain';
import type { SetupEntity } from '../../../../domain/setup';
import { listRecords, type Meta, type Stored } from '../../db/records';
import { allow, asDeleted, findLive, newRecord, nextVersion, type Edit } from './context';
import { checkSetup } from './setupRules';
import { checkUnneeded, itemsInUse } from './usage';

type SetupRecord = EntityOf[SetupEntity];

/** A removed directory item that is in use goes inactive instead. */
async function keepUsedItems(edit: Edit, directory: Directory, changes: ChangesOf['directory']) {
  const patches = changes.items ?? [];
  const held = new Set(directory.items.map(({ id }) => id));
  const going = patches.filter(({ id, removed }) => removed && held.has(id)).map(({ id }) => id);
  const used = await itemsInUse(edit, directory, going);
  const items = patches.map((item) => (used.has(item.id) ? { id: item.id, active: false } : item));
  return { ...changes, items };
}

function entriesOf(record: SetupRecord): [string, string][] {
  if ('items' in record) return record.items.map(({ id, label }) => [id, label]);
  return 'schema' in record ? record.schema.map(({ key, label }) => [key, label]) : [];
}

function withRetired({ record, meta }: Stored<SetupEntity>, next: SetupRecord): Meta {
  const retired = new Map([...(meta.retired ?? []), ...entriesOf(record)]);
  for (const [key] of entriesOf(next)) retired.delete(key);
  return { retired: [...retired] };
}

/** Tables are only views of a layer. Its objects follow in `emptyDeletedLayers`. */
async function deleteTables({ writer }: Edit, { id, orgId }: Layer): Promise<void> {
  const tables = await listRecords(writer.db, 'dataTable', { orgId, mentioning: id });
  const own = tables.filter(({ layerId }) => layerId === id);
  await writer.putAll(
    'dataTable',
    own.map((table) => ({ record: asDeleted(table), orgId })),
  );
}

/** Layers, data tables, directories and task fields. */
export async function editSetup(edit: Edit, operation: Operation<SetupEntity>): Promise<SetupRecord> {
  const { entity } = operation;
  const allowAdmins = () => allow(canAdminister(edit.user), 'Only administrators can change that.');
  const save = async (record: SetupRecord, meta?: Meta) => {
    await edit.writer.put(entity, record, { orgId: record.orgId, meta });
    return record;
  };

  if (operation.action === 'create') {
    allowAdmins();
    const record = await newRecord(edit, entity, operation.payload);
    await checkSetup(edit, entity, record);
    return save(record);
  }

  const stored = await findLive(edit, entity, operation.payload.id);
  const before = stored.record;
  allowAdmins();
  if (operation.action === 'delete') {
    await checkUnneeded(edit, entity, before);
    if (entity === 'layer') await deleteTables(edit, before as Layer);
    return save(asDeleted(before), stored.meta);
  }

  const changes =
    operation.entity === 'directory'
      ? await keepUsedItems(edit, before as Directory, operation.payload.changes)
      : operation.payload.changes;
  const next = nextVersion(entity, before, changes);
  await checkSetup(edit, entity, next, stored);
  return save(next, withRetired(stored, next));
}
