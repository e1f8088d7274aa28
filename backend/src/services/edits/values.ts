import {
  isFilled,
  typeProblem,
  type AttributeDef,
  type CustomFieldDef,
  type FieldValue,
} from '../../../../domain';
import { findRecords } from '../../db/records';
import { demand, findTarget, nextVersion, notFound, type Edit } from './context';

async function checkChoice(edit: Edit, label: string, directoryId: string, itemId: string): Promise<void> {
  const { record, orgId, meta } = await findTarget(edit, 'directory', directoryId);
  if (record.items.some((item) => item.id === itemId)) return;
  const removedLabel = new Map(meta.retired).get(itemId);
  demand(removedLabel, `${label} must be an item of the directory "${record.name}".`);
  // A phone that was offline chose it before it was removed, so it is in use after all.
  const items = [{ id: itemId, label: removedLabel, active: false }];
  await edit.writer.put('directory', nextVersion('directory', record, { items }), { orgId, meta });
}

async function checkObjects(edit: Edit, label: string, dataTableId: string, ids: string[]): Promise<void> {
  const table = await findTarget(edit, 'dataTable', dataTableId);
  const objects = (await findRecords(edit.writer.db, 'object', ids)).filter(
    ({ orgId }) => orgId === table.orgId,
  );
  demand(new Set(ids).size === ids.length, `${label} lists an object twice.`);
  if (objects.length < ids.length) throw notFound('object');
  demand(
    objects.every(({ record }) => record.layerId === table.record.layerId),
    `${label} takes only objects of the table "${table.record.name}".`,
  );
}

/** A choice holds an id, so it is stored in lower case like every other id. */
export const asStored = <Value extends FieldValue>(
  def: CustomFieldDef | AttributeDef | undefined,
  value: Value,
) => (def?.type === 'choice' && typeof value === 'string' ? value.toLowerCase() : value);

/** Refuses a value that its task field or layer attribute cannot hold. */
export async function checkValue(
  edit: Edit,
  def: CustomFieldDef | AttributeDef,
  value: FieldValue,
): Promise<void> {
  const problem = typeProblem(def, value);
  demand(!problem, problem ?? '');
  if (!isFilled(value)) return;
  if (def.type === 'choice' && def.directoryId)
    await checkChoice(edit, def.label, def.directoryId, value as string);
  if (def.type === 'dataObjects' && def.dataTableId)
    await checkObjects(edit, def.label, def.dataTableId, value as string[]);
}
