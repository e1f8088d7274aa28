import { deviceOf } from '../support/crew';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const edit = (person, task, changes) =>
  person.send('task.update', { id: task.id, baseVersion: task.version, changes });
const verdict = ({ status, data }) => [status, data.fields];
const WON = [200, undefined];
const lastEvent = async () => (await world.dispatcher.pull()).events.at(-1);

async function taskWithFields(status) {
  const defs = [];
  for (const label of ['Notes', 'Meter'])
    defs.push(await world.admin.create('fieldDef', { label, type: 'text' }));
  const [notes, meter] = defs.map(({ id }) => id);
  return {
    task: await world.addTask({ status, fields: [{ defId: notes }, { defId: meter }] }),
    notes,
    meter,
  };
}

test('conflicts are per field: the rest applies, and the losing value goes to history', async () => {
  const task = await world.addTask();
  await world.admin.update('task', task, { title: 'First' });
  const { status, data } = await edit(world.dispatcher, task, { title: 'Second', priority: 'high' });
  expect(status).toBe(409);
  expect(data).toMatchObject({
    error: 'conflict',
    message: 'Task changed by dispatcher',
    fields: ['title'],
    record: { title: 'First', priority: 'high', version: 3 },
  });
  const { type, userId, details } = await lastEvent();
  expect([type, userId, details.values]).toEqual(['conflict', world.dispatcher.id, { title: 'Second' }]);
});

test('each custom field is a field of its own, and a completion goes through beside a lost one', async () => {
  const { task, notes, meter } = await taskWithFields('inProgress');
  await world.dispatcher.update('task', task, { fields: [{ defId: notes, value: 'Theirs' }] });
  const fields = [notes, meter].map((defId) => ({ defId, value: 'Mine' }));
  const reply = await edit(world.worker, task, { fields, status: 'done' });
  expect(verdict(reply)).toEqual([409, [`fields.${notes}`]]);
  expect(reply.data.record).toMatchObject({
    status: 'done',
    fields: [{ value: 'Theirs' }, { value: 'Mine' }],
  });
});

test('a stale version alone is no conflict, nor is the same value', async () => {
  const task = await world.addTask();
  await world.admin.update('task', task, { title: 'Same', priority: 'low' });
  expect(verdict(await edit(world.worker, task, { status: 'accepted' }))).toEqual(WON);
  const same = await edit(world.dispatcher, task, { title: 'Same' });
  expect([same.status, same.data.record.version]).toEqual([200, 3]);
});

test("a device's own writes never conflict, but the same person's other device does", async () => {
  const task = await world.addTask();
  for (const title of ['One', 'Two'])
    expect(verdict(await edit(world.dispatcher, task, { title }))).toEqual(WON);
  const laptop = await deviceOf(world.server, world.dispatcher.user);
  expect(verdict(await edit(laptop, task, { title: 'Three' }))).toEqual([409, ['title']]);
  expect(verdict(await edit(laptop, { ...task, version: 3 }, { title: 'Three' }))).toEqual(WON);
  expect(verdict(await edit(world.dispatcher, task, { title: 'Four' }))).toEqual([409, ['title']]);
});

test('an edit that loses whole leaves the version alone, and its resend adds no second event', async () => {
  const task = await world.addTask();
  await world.admin.update('task', task, { title: 'First' });
  const first = await edit(world.dispatcher, task, { title: 'Second' });
  const again = await world.dispatcher.http.post('/outbox', JSON.parse(first.config.data));
  expect([again.status, again.data, first.data.record.version]).toEqual([409, first.data, 2]);
  expect((await world.dispatcher.pull()).events.filter(({ type }) => type === 'conflict')).toHaveLength(1);
});

test('a value for a field that was taken off the task does not bring the field back', async () => {
  const { task, notes } = await taskWithFields('inProgress');
  await world.dispatcher.update('task', task, { fields: [{ defId: notes, removed: true }] });
  const reply = await edit(world.worker, task, { fields: [{ defId: notes, value: 'Late' }] });
  expect([...verdict(reply), reply.data.record.fields.length]).toEqual([409, [`fields.${notes}`], 1]);
});

test.each([
  ['cancels', () => ({ status: 'cancelled' })],
  ['reassigns', () => ({ assigneeId: world.worker2.id })],
])('a dispatcher who %s a task that was completed meanwhile loses', async (_name, change) => {
  const task = await world.addTask({ status: 'inProgress' });
  await world.worker.update('task', task, { status: 'done' });
  const { status, data } = await edit(world.dispatcher, task, change());
  expect([status, data.record.status, data.record.assigneeId]).toEqual([409, 'done', world.worker.id]);
});

test('a rejection that loses takes its reason with it', async () => {
  const task = await world.addTask();
  await (await deviceOf(world.server, world.worker.user)).update('task', task, { status: 'accepted' });
  const reply = await edit(world.worker, task, { status: 'rejected', rejectReason: 'No key' });
  expect([reply.status, reply.data.record.rejectReason]).toEqual([409, null]);
  expect((await lastEvent()).details.values).toEqual({ status: 'rejected', rejectReason: 'No key' });
});

test('a reassigned task starts again, and moves with its values and history', async () => {
  let { task, notes } = await taskWithFields('inProgress');
  task = await world.worker.update('task', task, { fields: [{ defId: notes, value: 'Half done' }] });
  const [before, before2] = [await world.worker.pull(), await world.worker2.pull()];
  await world.dispatcher.update('task', task, { assigneeId: world.worker2.id });

  expect((await world.worker.pull(before.cursor)).removed).toEqual([{ kind: 'task', id: task.id }]);
  const { tasks, events } = await world.worker2.pull(before2.cursor);
  expect(tasks).toMatchObject([{ status: 'new', deliveredAt: null, startedAt: null, fields: task.fields }]);
  expect(events.map(({ type }) => type)).toEqual([
    'created',
    'accepted',
    'inProgress',
    'edited',
    'reassigned',
  ]);
  expect((await edit(world.worker2, tasks[0], { status: 'done' })).status).toBe(400);
  expect((await edit(world.worker2, tasks[0], { status: 'accepted' })).status).toBe(200);
});

test('work from an earlier assignment loses even when the task has come back', async () => {
  const task = await world.addTask({ status: 'inProgress' });
  let current = task;
  for (const { id } of [world.worker2, world.worker])
    current = await world.dispatcher.update('task', current, { assigneeId: id });
  expect(verdict(await edit(world.worker, task, { status: 'done' }))).toEqual([409, ['status']]);
  expect(verdict(await edit(world.worker, current, { status: 'accepted' }))).toEqual(WON);
});

test('a former assignee learns nothing of what happened to the task after it left them', async () => {
  const task = await world.addTask();
  const moved = await world.dispatcher.update('task', task, { assigneeId: world.worker2.id });
  await world.dispatcher.update('task', moved, { description: 'Gate code 4711' });
  for (const changes of [{ status: 'accepted' }, {}])
    expect((await edit(world.worker, task, changes)).data.record.description).toBe('');
});

test('each attribute of an object is a field of its own', async () => {
  const schema = ['name', 'state'].map((key) => ({ key, label: key, type: 'text' }));
  const draft = { name: 'Valves', geometryType: 'point', schema, editableRoles: ['worker'] };
  const layer = await world.admin.create('layer', draft);
  const geometry = { type: 'Point', coordinates: [0, 0] };
  const valve = await world.admin.create('object', { layerId: layer.id, geometry });
  await world.admin.update('object', valve, { attributes: { name: 'Theirs' } });
  const changes = { attributes: { name: 'Mine', state: 'Shut' } };
  const reply = await world.worker.send('object.update', { id: valve.id, baseVersion: 1, changes });
  expect(verdict(reply)).toEqual([409, ['attributes.name']]);
  expect(reply.data.record.attributes).toEqual({ name: 'Theirs', state: 'Shut' });
});
