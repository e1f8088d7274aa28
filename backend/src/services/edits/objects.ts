import {
  BASE_TYPE,
  MESSAGES,
  Refusal,
  canEditObjects,
  editsOf,
  isFilled,
  mergeChanges,
  type ChangesOf,
  type DraftOf,
  type FieldEdit,
  type LayerObject,
  type Operation,
  type Update,
} from '../../../../domain';
import type { Stored } from '../../db/records';
import { FieldJudge } from './conflicts';
import { allow, asDeleted, demand, findLive, findTarget, newRecord, type Edit } from './context';
import { asStored, checkValue } from './values';

const allowEditing = ({ user }: Edit, { record }: Stored<'layer'>) =>
  allow(canEditObjects(user, record), `Your role cannot edit objects of the layer "${record.name}".`);

const storedAttributes = ({ record: { schema } }: Stored<'layer'>, sent: LayerObject['attributes'] = {}) =>
  Object.fromEntries(
    Object.entries(sent).map(([key, value]) => [
      key,
      asStored(
        schema.find((def) => def.key === key),
        value,
      ),
    ]),
  );

async function checkContent(
  edit: Edit,
  layer: Stored<'layer'>,
  { geometry, attributes = {} }: ChangesOf['object'],
) {
  const { name, geometryType, schema } = layer.record;
  demand(
    !geometry || BASE_TYPE[geometry.type] === geometryType,
    `geometry must be a ${geometryType} in "${name}".`,
  );
  const retired = new Map(layer.meta.retired);
  for (const [key, value] of Object.entries(attributes)) {
    const def = schema.find((each) => each.key === key);
    demand(def ?? retired.has(key), `attributes.${key} is not an attribute of the layer "${name}".`);
    if (!def) continue;
    demand(!def.required || isFilled(value), `${def.label} is required.`);
    await checkValue(edit, def, value);
  }
}

async function createObject(edit: Edit, draft: DraftOf['object']): Promise<LayerObject> {
  const layer = await findLive(edit, 'layer', draft.layerId);
  allowEditing(edit, layer);
  const blanks = Object.fromEntries(layer.record.schema.map(({ key }) => [key, null]));
  const attributes = storedAttributes(layer, draft.attributes);
  await checkContent(edit, layer, { ...draft, attributes: { ...blanks, ...attributes } });
  const object = await newRecord(edit, 'object', { ...draft, attributes });
  await edit.writer.put('object', object, { orgId: layer.orgId });
  return object;
}

const conflict = (message: string, record: LayerObject, lost: FieldEdit[]) =>
  new Refusal('conflict', message, { record, fields: lost.map(({ path }) => path) });

async function updateObject(
  edit: Edit,
  stored: Stored<'object'>,
  layer: Stored<'layer'>,
  update: Update<'object'>,
) {
  const { record: object, orgId, meta } = stored;
  // A deleted layer's objects may still be waiting their turn.
  if (object.deleted || layer.record.deleted)
    return conflict(MESSAGES.objectDeleted, { ...object, deleted: true }, editsOf(update.changes));

  const attributes = storedAttributes(layer, update.changes.attributes);
  const judge = new FieldJudge(object, meta.stamps, edit.deviceId, update);
  const { applied, lost } = judge.split<ChangesOf['object']>({ ...update.changes, attributes });
  demand(
    !applied.geometry || (applied.geometry.type === 'Point' && object.geometry.type === 'Point'),
    'geometry can be changed only for single points.',
  );
  await checkContent(edit, layer, applied);

  const changed = editsOf(applied).length > 0;
  const next = changed
    ? { ...mergeChanges(object, applied), version: object.version + 1, updatedAt: edit.now }
    : object;
  judge.stamp(applied, next.version, edit.writer.epoch);
  await edit.writer.put('object', next, { orgId, meta: { stamps: judge.stamps } });
  return lost.length > 0 ? conflict('Someone else changed this object first.', next, lost) : next;
}

export const deletedObject = (object: LayerObject, now: string): LayerObject => ({
  ...asDeleted(object),
  updatedAt: now,
});

export async function editObject(edit: Edit, operation: Operation<'object'>): Promise<LayerObject | Refusal> {
  if (operation.action === 'create') return createObject(edit, operation.payload);
  const stored = await findTarget(edit, 'object', operation.payload.id);
  const layer = await findTarget(edit, 'layer', stored.record.layerId);
  allowEditing(edit, layer);
  if (operation.action === 'update') return updateObject(edit, stored, layer, operation.payload);

  if (stored.record.deleted) return stored.record;
  const deleted = deletedObject(stored.record, edit.now);
  await edit.writer.put('object', deleted, { orgId: stored.orgId });
  return deleted;
}
