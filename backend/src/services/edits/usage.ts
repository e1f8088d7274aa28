import type { Directory, EntityOf } from '../../../../domain';
import { deleteProblem, type SetupEntity } from '../../../../domain/setup';
import { findRecords, listRecords, scanRecords, type ScanFilter } from '../../db/records';
import { demand, type Edit } from './context';

const QUOTED_ID = /(?<=")[\da-f-]{36}(?=")/gi;

/** Those of a directory's items that a task, its history or an object holds. */
export async function itemsInUse({ writer }: Edit, { id, orgId }: Directory, itemIds: string[]) {
  const used = new Set<string>();
  if (itemIds.length === 0) return used;
  const wanted = new Set(itemIds);
  const mentioning = itemIds.length === 1 ? itemIds[0] : undefined;
  const layers = await listRecords(writer.db, 'layer', { orgId, mentioning: id });
  const places: ['task' | 'event' | 'object', ScanFilter][] = [
    ['task', { orgId, includeEnded: true }],
    // History shows the label of a value that was since replaced.
    ['event', { orgId }],
    ...layers.map((layer): ['object', ScanFilter] => ['object', { parentId: layer.id }]),
  ];
  for (const [kind, filter] of places) {
    for await (const batch of scanRecords(writer.db, kind, { ...filter, mentioning })) {
      for (const [found] of JSON.stringify(batch).matchAll(QUOTED_ID)) if (wanted.has(found)) used.add(found);
      if (used.size === wanted.size) return used;
    }
  }
  return used;
}

/** Refuses a delete while an open task, a task field or a layer needs the record, naming it. */
export async function checkUnneeded(
  { writer: { db } }: Edit,
  entity: SetupEntity,
  { id, orgId }: EntityOf[SetupEntity],
): Promise<void> {
  const openTasks = await listRecords(db, 'task', { orgId });
  const layerIds = new Map<string, string>();
  const objectIds = entity === 'layer' ? openTasks.flatMap((task) => task.serviceObjectId ?? []) : [];
  while (objectIds.length > 0) {
    for (const { record } of await findRecords(db, 'object', objectIds.splice(0, 1_000)))
      layerIds.set(record.id, record.layerId);
  }
  const problem = deleteProblem(entity, id, {
    layers: await listRecords(db, 'layer', { orgId }),
    tables: await listRecords(db, 'dataTable', { orgId }),
    fields: await listRecords(db, 'fieldDef', { orgId }),
    openTasks,
    layerIdOf: (objectId) => layerIds.get(objectId),
  });
  demand(!problem, problem ?? '');
}
