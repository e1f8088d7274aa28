import {
  isFilled,
  typeProblem,
  type AttributeDef,
  type CustomFieldDef,
  type DataTable,
  type EntityOf,
  type Layer,
} from '../../../../domain';
import { firstRecord } from '../../db/records';
import { demand, findReferenced, type Edit } from './context';

export type SetupEntity = 'layer' | 'dataTable' | 'directory' | 'fieldDef';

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

async function checkFieldDef(edit: Edit, def: CustomFieldDef, before?: CustomFieldDef): Promise<void> {
  await choicesOf(edit, def.orgId, def);
  demand(def.type !== 'dataObjects' || def.dataTableId, `${def.label} needs a data table (dataTableId).`);
  if (def.dataTableId) await findReferenced(edit, 'dataTable', def.dataTableId, def.orgId);

  if (
    !before ||
    (['type', 'directoryId', 'dataTableId'] as const).every((name) => before[name] === def[name])
  )
    return;
  const filter = { orgId: def.orgId, mentioning: def.id, includeEnded: true };
  const task = await firstRecord(edit.writer.db, 'task', filter, ({ fields }) =>
    fields.some(({ defId, value }) => defId === def.id && isFilled(value)),
  );
  demand(
    !task,
    `The task "${task?.title}" holds a value for ${def.label}, so its type cannot change. Add a new field.`,
  );
}

async function checkLayer(edit: Edit, layer: Layer, before?: Layer): Promise<void> {
  const objects = { parentId: layer.id };
  if (before && before.geometryType !== layer.geometryType) {
    const object = await firstRecord(edit.writer.db, 'object', objects);
    demand(!object, `"${layer.name}" already has objects, so its geometryType cannot change.`);
  }

  const retyped: { def: AttributeDef; choices?: Set<string> }[] = [];
  for (const def of layer.schema) {
    const old = before?.schema.find(({ key }) => key === def.key);
    if (old?.type === def.type && old.directoryId === def.directoryId) continue;
    retyped.push({ def, choices: await choicesOf(edit, layer.orgId, def) });
  }
  if (!before || retyped.length === 0) return;

  // Objects keep the values of a removed attribute, so a new attribute may meet some too.
  await firstRecord(edit.writer.db, 'object', objects, ({ attributes }) => {
    for (const { def, choices } of retyped) {
      const value = attributes[def.key];
      const fits = !isFilled(value) || (!typeProblem(def, value) && (choices?.has(String(value)) ?? true));
      demand(
        fits,
        `${def.label} cannot be of type ${def.type}: an object holds "${String(value).slice(0, 80)}" there.`,
      );
    }
    return false;
  });
}

async function checkDataTable(edit: Edit, table: DataTable, before?: DataTable): Promise<void> {
  const { record: layer } = await findReferenced(edit, 'layer', table.layerId, table.orgId);
  const moved = before !== undefined && before.layerId !== table.layerId;
  if (moved) {
    const def = await firstRecord(edit.writer.db, 'fieldDef', { orgId: table.orgId, mentioning: table.id });
    demand(!def, `The task field "${def?.label}" uses this table, so its layer cannot change.`);
  }
  for (const { key, directoryId } of table.columns) {
    if (directoryId) await findReferenced(edit, 'directory', directoryId, table.orgId);
    const known = [...layer.schema, ...(before && !moved ? before.columns : [])];
    demand(
      known.some((def) => def.key === key),
      `columns names "${key}", which the layer "${layer.name}" does not have.`,
    );
  }
}

/** Refuses a definition that points at nothing, or under which stored values would no longer make sense. */
export async function checkSetup<E extends SetupEntity>(
  edit: Edit,
  entity: E,
  record: EntityOf[E],
  before?: EntityOf[E],
) {
  const checks: {
    [Each in SetupEntity]?: (edit: Edit, record: EntityOf[Each], before?: EntityOf[Each]) => Promise<void>;
  } = {
    fieldDef: checkFieldDef,
    layer: checkLayer,
    dataTable: checkDataTable,
  };
  await checks[entity]?.(edit, record, before);
}
