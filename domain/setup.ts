import { KINDS } from './kinds';
import type { AttributeDef, CustomFieldDef, DataTable, Layer, LayerObject, Task } from './records';
import { isFilled, typeProblem } from './values';

// The forms apply these rules before they queue a change, and the server again when it arrives.

export type SetupEntity = 'layer' | 'dataTable' | 'directory' | 'fieldDef';

/** An organization's records that are not deleted. */
export interface Dependents {
  layers: readonly Layer[];
  tables: readonly DataTable[];
  fields: readonly CustomFieldDef[];
  openTasks: readonly Task[];
  layerIdOf: (objectId: string) => string | undefined;
}

function neederOf(id: string, { layers, tables, fields, openTasks, layerIdOf }: Dependents) {
  // A layer's tables go with it, so whatever needs them needs the layer.
  const going = new Set([id, ...tables.filter(({ layerId }) => layerId === id).map((table) => table.id)]);
  const users = fields.filter((def) => going.has(def.directoryId ?? '') || going.has(def.dataTableId ?? ''));
  const defIds = new Set([id, ...users.map((def) => def.id)]);
  const task = openTasks.find(
    ({ fields: values, serviceObjectId }) =>
      values.some(({ defId }) => defIds.has(defId)) || (serviceObjectId && layerIdOf(serviceObjectId) === id),
  );
  if (task) return `the open task "${task.title}"`;
  if (users[0]) return `the task field "${users[0].label}"`;
  const layer = layers.find(({ schema }) => schema.some(({ directoryId }) => directoryId === id));
  return layer && `the layer "${layer.name}"`;
}

/** Why a record cannot be deleted, naming what needs it. */
export function deleteProblem(entity: SetupEntity, id: string, dependents: Dependents): string | undefined {
  const needer = neederOf(id, dependents);
  return needer && `This ${KINDS[entity].noun} cannot be deleted: ${needer} needs it.`;
}

type Typed = Pick<CustomFieldDef, 'type' | 'directoryId'> & Partial<Pick<CustomFieldDef, 'dataTableId'>>;

export const isRetyped = (before: Typed | undefined, after: Typed): boolean =>
  (['type', 'directoryId', 'dataTableId'] as const).some((name) => before?.[name] !== after[name]);

/** Why an attribute cannot take its new type. `choices` are the item ids of a choice's directory. */
export function attributeRetypeProblem(
  def: AttributeDef,
  choices: ReadonlySet<string> | undefined,
  objects: readonly LayerObject[],
): string | undefined {
  const misfit = objects.find(({ attributes: { [def.key]: value } }) => {
    return isFilled(value) && (typeProblem(def, value) || choices?.has(String(value)) === false);
  });
  if (!misfit) return undefined;
  const value = String(misfit.attributes[def.key]).slice(0, 80);
  return `${def.label} cannot be of type ${def.type}: an object holds "${value}" there. Add a new attribute.`;
}

export function fieldRetypeProblem(
  def: Pick<CustomFieldDef, 'id' | 'label'>,
  tasks: readonly Task[],
): string | undefined {
  const task = tasks.find(({ fields }) =>
    fields.some(({ defId, value }) => defId === def.id && isFilled(value)),
  );
  return (
    task &&
    `The task "${task.title}" holds a value for ${def.label}, so its type cannot change. Add a new field.`
  );
}
