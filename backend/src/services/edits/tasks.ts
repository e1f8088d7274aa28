import {
  LIMITS,
  MESSAGES,
  Refusal,
  audienceOf,
  canDispatch,
  checkTaskEdit,
  editsOf,
  happeningsOf,
  isAssigneeMove,
  isClosed,
  recordAfterChanges,
  valuesByPath,
  type ChangesOf,
  type CustomFieldDef,
  type CustomFieldValue,
  type DraftOf,
  type FieldEdit,
  type Task,
  type Update,
} from '../../../../domain';
import { departureId, findRecord, findRecords } from '../../db/records';
import { addEvents } from '../history';
import { FieldJudge } from './conflicts';
import { allow, demand, findReferenced, findTarget, newRecord, notFound, type Edit } from './context';
import { asStored, checkValue } from './values';

type Changes = ChangesOf['task'];
type Defs = Map<string, CustomFieldDef>;

const WORKER_FIELDS = ['status', 'rejectReason', 'mediaIds', 'fields'];
/** These only make sense with the status move that they came with. */
const STATUS_FIELDS = ['status', 'rejectReason', 'mediaIds'];

/** The definitions of the task's fields, and of those that an edit sends. */
async function loadDefs(edit: Edit, task: Task, sent: CustomFieldValue[] = []): Promise<Defs> {
  const ids = new Set([...task.fields, ...sent].map(({ defId }) => defId));
  const found = await findRecords(edit.writer.db, 'fieldDef', [...ids]);
  return new Map(found.filter(({ orgId }) => orgId === task.orgId).map(({ record }) => [record.id, record]));
}

const storedFields = <Field extends CustomFieldValue>(fields: Field[], defs: Defs) =>
  fields.map((field) => ({ ...field, value: asStored(defs.get(field.defId), field.value) }));

async function checkReferences(edit: Edit, orgId: string, set: Changes, defs: Defs) {
  if (set.assigneeId) await findReferenced(edit, 'user', set.assigneeId, orgId);
  if (set.serviceObjectId) {
    // It may be deleted: the task then says so.
    const object = await findTarget(edit, 'object', set.serviceObjectId);
    if (object.orgId !== orgId) throw notFound('object');
  }
  for (const { defId, value, removed } of set.fields ?? []) {
    if (removed) continue;
    const def = defs.get(defId);
    if (!def || def.deleted) throw notFound('fieldDef');
    await checkValue(edit, def, value);
  }
}

export async function createTask(edit: Edit, draft: DraftOf['task']): Promise<Task> {
  allow(canDispatch(edit.user), 'Only dispatchers and administrators create tasks.');
  const task = await newRecord(edit, 'task', draft);
  const defs = await loadDefs(edit, task);
  task.fields = storedFields(task.fields, defs);
  await checkReferences(edit, task.orgId, task, defs);
  await edit.writer.put('task', task, { orgId: task.orgId, audience: task.assigneeId });
  await addEvents(edit, task, [{ type: 'created', details: { values: { assigneeId: task.assigneeId } } }]);
  return task;
}

/** Tells the worker who lost the task, and hands its history to the one who gained it. */
async function moveAudience({ writer }: Edit, before: Task, after: Task): Promise<void> {
  const [from, to] = [audienceOf(before), audienceOf(after)];
  if (from === to) return;
  if (from)
    await writer.put('departure', after, {
      id: departureId(after.id, from),
      orgId: after.orgId,
      audience: from,
    });
  if (to) await writer.drop('departure', departureId(after.id, to));
  await writer.moveChildren(after.id, to);
}

/** Which edits lose: all of them where the task was taken away, otherwise field by field. */
function losingRule(task: Task, changes: Changes, judge: FieldJudge, handedOver: boolean) {
  if (handedOver) return () => true;
  if (isClosed(task) && judge.overtaken('status')) return judge.differs;
  const statusLoses =
    changes.status !== undefined && judge.conflicts({ path: 'status', value: changes.status });
  return (each: FieldEdit) => (statusLoses && STATUS_FIELDS.includes(each.path)) || judge.conflicts(each);
}

async function applyChanges(edit: Edit, task: Task, changes: Changes, defs: Defs): Promise<Task> {
  const next = {
    ...recordAfterChanges('task', task, changes, edit.at),
    version: task.version + 1,
    updatedAt: edit.now,
  };
  demand(next.fields.length <= LIMITS.taskFields, `fields must have at most ${LIMITS.taskFields} entries.`);
  checkTaskEdit(edit.user, task, next, (id) => defs.get(id));
  await checkReferences(edit, task.orgId, changes, defs);
  if (next.assigneeId === edit.user.id) next.deliveredAt ??= edit.now;
  return next;
}

export async function updateTask(
  edit: Edit,
  { id, changes, ...base }: Update<'task'>,
): Promise<Task | Refusal> {
  const { user, writer } = edit;
  const { record: task, orgId, meta } = await findTarget(edit, 'task', id);
  const dispatches = canDispatch(user);
  const isFieldWork = !dispatches || (changes.status !== undefined && isAssigneeMove(changes.status));
  const assigned = task.assigneeId === user.id;
  const departure =
    isFieldWork && !assigned ? await findRecord(writer.db, 'departure', departureId(id, user.id)) : undefined;
  allow(!isFieldWork || assigned || departure !== undefined, 'Only the assignee can work on this task.');
  allow(
    dispatches ||
      (Object.keys(changes).every((name) => WORKER_FIELDS.includes(name)) &&
        changes.status !== 'cancelled' &&
        !changes.fields?.some((field) => field.removed)),
    'Only a dispatcher can change that.',
  );

  const defs = await loadDefs(edit, task, changes.fields);
  if (changes.fields) changes = { ...changes, fields: storedFields(changes.fields, defs) };
  const judge = new FieldJudge(task, meta.stamps, edit.deviceId, base);
  const handedOver = isFieldWork && (!assigned || judge.overtaken('assigneeId'));
  const { applied, lost } = judge.split(changes, losingRule(task, changes, judge, handedOver));

  let next = task;
  if (editsOf(applied).length > 0) {
    next = await applyChanges(edit, task, applied, defs);
    judge.stamp(
      next.status === task.status ? applied : { ...applied, status: next.status },
      next.version,
      writer.epoch,
    );
    await moveAudience(edit, task, next);
  }
  await writer.put('task', next, { orgId, audience: audienceOf(next), meta: { stamps: judge.stamps } });
  const happenings = happeningsOf(task, applied);
  if (lost.length > 0) happenings.push({ type: 'conflict', details: { values: valuesByPath(lost) } });
  await addEvents(edit, next, happenings);

  // A former assignee sees the task as it stood when it left them, not what others did since.
  const record = !dispatches && departure ? departure.record : next;
  if (lost.length === 0) return record;
  return new Refusal('conflict', MESSAGES.taskChanged, { record, fields: lost.map(({ path }) => path) });
}
