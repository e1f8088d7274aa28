import { KINDS, type Directory, type EntityOf, type Task } from '../../../../domain';
import { findRecords, firstRecord, listRecords, scanRecords } from '../../db/records';
import { demand, type Edit } from './context';
import type { SetupEntity } from './setupRules';

const layersUsing = async ({ writer }: Edit, { id, orgId }: { id: string; orgId: string }) =>
  (await listRecords(writer.db, 'layer', { orgId, mentioning: id })).filter(({ schema }) =>
    schema.some(({ directoryId }) => directoryId === id),
  );

export async function isItemInUse(edit: Edit, directory: Directory, itemId: string): Promise<boolean> {
  const { db } = edit.writer;
  const { orgId } = directory;
  // History counts too: it shows the label of a value that was since replaced.
  for (const kind of ['task', 'event', 'object'] as const) {
    if (await firstRecord(db, kind, { orgId, mentioning: itemId, includeEnded: kind === 'task' }))
      return true;
  }
  return false;
}

async function openTaskNeeding(
  edit: Edit,
  orgId: string,
  defIds: Set<string>,
  layerId?: string,
): Promise<Task | undefined> {
  const { db } = edit.writer;
  for await (const batch of scanRecords(db, 'task', { orgId })) {
    const tasks = batch.map(({ record }) => record);
    const objects = layerId
      ? await findRecords(
          db,
          'object',
          tasks.flatMap((task) => task.serviceObjectId ?? []),
        )
      : [];
    const inLayer = new Set(
      objects.filter(({ record }) => record.layerId === layerId).map(({ record }) => record.id),
    );
    const task = tasks.find(
      ({ fields, serviceObjectId }) =>
        inLayer.has(serviceObjectId ?? '') || fields.some(({ defId }) => defIds.has(defId)),
    );
    if (task) return task;
  }
  return undefined;
}

/** Refuses a delete while an open task, a task field or a layer needs the record, naming it. */
export async function checkUnneeded(
  edit: Edit,
  entity: SetupEntity,
  record: EntityOf[SetupEntity],
): Promise<void> {
  const { db } = edit.writer;
  const { id, orgId } = record;
  const tables = entity === 'layer' ? await listRecords(db, 'dataTable', { orgId, mentioning: id }) : [];
  const sources = new Set([id, ...tables.filter(({ layerId }) => layerId === id).map((table) => table.id)]);
  const defs = (await listRecords(db, 'fieldDef', { orgId })).filter(
    (def) => sources.has(def.directoryId ?? '') || sources.has(def.dataTableId ?? ''),
  );
  const refusal = (needer: string) => `This ${KINDS[entity].noun} cannot be deleted: ${needer} needs it.`;

  const defIds = new Set([id, ...defs.map((def) => def.id)]);
  const task = await openTaskNeeding(edit, orgId, defIds, entity === 'layer' ? id : undefined);
  demand(!task, refusal(`the open task "${task?.title}"`));
  demand(!defs[0], refusal(`the task field "${defs[0]?.label}"`));
  const [layer] = entity === 'directory' ? await layersUsing(edit, record) : [];
  demand(!layer, refusal(`the layer "${layer?.name}"`));
}
