import {
  type AttributeDef,
  type CustomFieldDef,
  type DataTable,
  type EntityOf,
  type Layer,
} from '../../../../domain';
import {
  attributeRetypeProblem,
  fieldRetypeProblem,
  isRetyped,
  type SetupEntity,
} from '../../../../domain/setup';
import { firstRecord, scanRecords, type Stored } from '../../db/records';
import { demand, findReferenced, type Edit } from './context';

/** The ids that a choice may hold; undefined for any other type. */
async function choicesOf(edit: Edit, orgId: string, def: AttributeDef | CustomFieldDef) {
  demand(
    def.type !== 'choice' || def.directoryId,
    `${def.label} is a choice, so it needs a directory (directoryId).`,
  );
  if (!def.directoryId) return undefined;
  const { record } = await findReferenced(edit, 'directory', def.directoryId, orgId);
  return def.type === 'choice' ? new Set(record.items.map(({ id }) => id)) : undefined;
}

async function checkFieldDef(edit: Edit, def: CustomFieldDef, before?: Stored<'fieldDef'>): Promise<void> {
  await choicesOf(edit, def.orgId, def);
  demand(def.type !== 'dataObjects' || def.dataTableId, `${def.label} needs a data table (dataTableId).`);
  if (def.dataTableId) await findReferenced(edit, 'dataTable', def.dataTableId, def.orgId);

  if (!before || !isRetyped(before.record, def)) return;
  const filter = { orgId: def.orgId, mentioning: def.id, includeEnded: true };
  for await (const batch of scanRecords(edit.writer.db, 'task', filter)) {
    const problem = fieldRetypeProblem(
      def,
      batch.map(({ record }) => record),
    );
    demand(!problem, problem ?? '');
  }
}

async function checkLayer(edit: Edit, layer: Layer, before?: Stored<'layer'>): Promise<void> {
  const objects = { parentId: layer.id };
  if (before && before.record.geometryType !== layer.geometryType) {
    const object = await firstRecord(edit.writer.db, 'object', objects);
    demand(!object, `"${layer.name}" already has objects, so its geometryType cannot change.`);
  }

  // Objects keep the values of a removed attribute, so one that comes back meets them again.
  const retired = new Map(before?.meta.retired);
  const retyped: { def: AttributeDef; choices?: Set<string> }[] = [];
  for (const def of layer.schema) {
    const old = before?.record.schema.find(({ key }) => key === def.key);
    if (!isRetyped(old, def)) continue;
    const choices = await choicesOf(edit, layer.orgId, def);
    if (old || retired.has(def.key)) retyped.push({ def, choices });
  }
  if (retyped.length === 0) return;

  for await (const batch of scanRecords(edit.writer.db, 'object', objects)) {
    const records = batch.map(({ record }) => record);
    for (const { def, choices } of retyped) {
      const problem = attributeRetypeProblem(def, choices, records);
      demand(!problem, problem ?? '');
    }
  }
}

async function checkDataTable(edit: Edit, table: DataTable, before?: Stored<'dataTable'>): Promise<void> {
  const { record: layer } = await findReferenced(edit, 'layer', table.layerId, table.orgId);
  const moved = before !== undefined && before.record.layerId !== table.layerId;
  if (moved) {
    const def = await firstRecord(edit.writer.db, 'fieldDef', { orgId: table.orgId, mentioning: table.id });
    demand(!def, `The task field "${def?.label}" uses this table, so its layer cannot change.`);
  }
  // A column that the table already had may name what has gone since.
  const had = before && !moved ? before.record.columns : [];
  for (const { key, directoryId } of table.columns) {
    const old = had.find((def) => def.key === key);
    if (directoryId && directoryId !== old?.directoryId)
      await findReferenced(edit, 'directory', directoryId, table.orgId);
    demand(
      old ?? layer.schema.some((def) => def.key === key),
      `columns names "${key}", which the layer "${layer.name}" does not have.`,
    );
  }
}

/** Refuses a definition that points at nothing, or under which stored values would no longer make sense. */
export async function checkSetup<E extends SetupEntity>(
  edit: Edit,
  entity: E,
  record: EntityOf[E],
  before?: Stored<E>,
) {
  const checks: {
    [Each in SetupEntity]?: (edit: Edit, record: EntityOf[Each], before?: Stored<Each>) => Promise<void>;
  } = {
    fieldDef: checkFieldDef,
    layer: checkLayer,
    dataTable: checkDataTable,
  };
  await checks[entity]?.(edit, record, before);
}
