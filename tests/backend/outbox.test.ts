import { randomUUID } from 'node:crypto';
import { clientFor, itemOf } from '../support/client';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const DUE = '2030-01-01T00:00:00.000Z';
const post = (person, item) => person.http.post('/outbox', item);
const edit = (person, task, changes) =>
  person.send('task.update', { id: task.id, baseVersion: task.version, changes });
const taskDraft = (extra) => ({
  id: randomUUID(),
  title: 'Leak',
  assigneeId: world.worker.id,
  dueAt: DUE,
  ...extra,
});

function expectRefusal({ status, data }, code, error, naming) {
  expect([status, data]).toEqual([code, { error, message: expect.stringContaining(naming) }]);
}

test('a minimal task gets its defaults, and the server fills what it owns whatever is sent', async () => {
  const owned = { status: 'done', version: 9, createdBy: world.admin.id, updatedAt: DUE };
  const draft = taskDraft({ dueAt: '2030-01-01T01:00:00+01:00', ...owned });
  const { status, data } = await world.dispatcher.send('task.create', draft);
  expect(status).toBe(200);
  expect(data.record).toMatchObject({
    id: draft.id,
    orgId: world.orgId,
    createdBy: world.dispatcher.id,
    status: 'new',
    version: 1,
    priority: 'normal',
    description: '',
    dueAt: DUE,
    location: null,
    serviceObjectId: null,
    rejectReason: null,
    fields: [],
  });
  expect(data.record.updatedAt).not.toBe(DUE);
  expect((await world.worker.pull()).tasks).toEqual([data.record]);
});

test('every other entity can be created from a minimal payload, updated with no version, and deleted', async () => {
  const { sysAdmin } = world;
  const layer = await sysAdmin.create('layer', { name: 'Valves', geometryType: 'point' });
  const drafts = {
    layer: { name: 'Pipes', geometryType: 'line' },
    dataTable: { name: 'Valves', layerId: layer.id },
    directory: { name: 'Condition' },
    fieldDef: { label: 'Notes', type: 'text' },
    user: { name: 'Noor Haddad', email: 'noor@example.org' },
    organization: { name: 'Hillside Gas' },
  };
  for (const [entity, draft] of Object.entries(drafts)) {
    const { id } = await sysAdmin.create(entity, draft);
    const changes = entity === 'fieldDef' ? { label: 'Renamed' } : { name: 'Renamed' };
    expect((await sysAdmin.send(`${entity}.update`, { id, changes })).data.record).toMatchObject(changes);
    const { cursor } = await sysAdmin.pull();
    await sysAdmin.remove(entity, { id });
    expect((await sysAdmin.pull(cursor)).removed).toMatchObject([{ kind: entity, id }]);
  }
});

test('copies of one item apply once and get one answer, together, later and after a restart', async () => {
  const task = await world.addTask();
  const item = itemOf('task.update', { id: task.id, baseVersion: 1, changes: { status: 'accepted' } });
  const replies = await Promise.all([1, 2, 3].map(() => post(world.worker, item)));
  await world.worker.update('task', task, { status: 'inProgress' });
  await world.server.restart();
  replies.push(await post(world.worker, item));
  expect(replies.map(({ data }) => [data.record.version, data.record.status])).toEqual(
    Array(4).fill([2, 'accepted']),
  );
  const { tasks, events } = await world.dispatcher.pull();
  expect([tasks[0].status, events.length]).toEqual(['inProgress', 3]);
});

test('a refusal is replayed too, so a delayed copy cannot succeed later', async () => {
  const task = await world.addTask();
  const early = itemOf('task.update', { id: task.id, baseVersion: 1, changes: { status: 'inProgress' } });
  const first = await post(world.worker, early);
  await world.worker.update('task', task, { status: 'accepted' });
  const again = await post(world.worker, early);
  expect([again.status, again.data]).toEqual([400, first.data]);
});

test("someone else's item id replays nothing of theirs", async () => {
  const item = itemOf('task.create', taskDraft());
  await post(world.dispatcher, item);
  expectRefusal(await post(world.worker2, item), 403, 'forbidden', 'dispatchers');
});

test('a malformed item is refused, naming the field, and changes nothing', async () => {
  const task = await world.addTask();
  const create = (extra) => itemOf('task.create', taskDraft(extra));
  const update = (changes, extra) =>
    itemOf('task.update', { id: task.id, baseVersion: 1, changes, ...extra });
  const { cursor } = await world.admin.pull();
  for (const [item, naming] of [
    [{ ...create(), id: '7' }, 'id'],
    [{ ...create(), createdAt: 'today' }, 'createdAt'],
    [{ ...create(), payload: null }, 'object'],
    [itemOf('task.delete', { id: task.id }), 'task.delete'],
    [create({ title: '  ' }), 'title'],
    [create({ dueAt: '2030-02-30T00:00:00Z' }), 'dueAt'],
    [create({ location: { lat: 91, lng: 0 } }), 'location.lat'],
    [create({ id: task.id }), 'already exists'],
    [update({ title: 'New' }, { baseVersion: undefined }), 'baseVersion'],
    [update({ priority: 'urgent' }), 'priority'],
    [update({ version: 7 }), 'version'],
  ]) {
    expectRefusal(await post(world.dispatcher, item), 400, 'invalid', naming);
  }
  expectRefusal(await post(world.dispatcher, create({ description: 'x'.repeat(3e6) })), 413, 'too_large', '');
  expectRefusal(await post(clientFor(world.server.url), create()), 401, 'unauthorized', '');
  expect((await world.admin.pull(cursor)).cursor).toBe(cursor);
});

test('the rules of a task hold on the server', async () => {
  const { worker, worker2, dispatcher } = world;
  const def = await world.admin.create('fieldDef', { label: 'Pressure', type: 'number', required: true });
  const fresh = await world.addTask();
  const started = await world.addTask({ status: 'inProgress', fields: [{ defId: def.id }] });
  const complete = (value) => edit(worker, started, { status: 'done', fields: [{ defId: def.id, value }] });

  expectRefusal(await edit(worker, fresh, { status: 'done' }), 400, 'invalid', 'from new to done');
  expectRefusal(
    await edit(worker, fresh, { status: 'rejected', rejectReason: ' ' }),
    400,
    'invalid',
    'reason',
  );
  expectRefusal(await edit(worker, fresh, { title: 'Mine' }), 403, 'forbidden', 'dispatcher');
  expectRefusal(await edit(worker, fresh, { status: 'cancelled' }), 403, 'forbidden', 'dispatcher');
  expectRefusal(await edit(worker2, fresh, { status: 'accepted' }), 403, 'forbidden', 'assignee');
  expectRefusal(await edit(dispatcher, fresh, { status: 'accepted' }), 403, 'forbidden', 'assignee');
  expectRefusal(await complete(null), 400, 'invalid', 'Pressure');
  expectRefusal(await complete('12'), 400, 'invalid', 'Pressure must be a number');
  const done = (await complete(0)).data.record;
  expect(done.status).toBe('done');
  expectRefusal(await edit(dispatcher, done, { status: 'cancelled' }), 400, 'invalid', 'read-only');
  expectRefusal(
    await edit(worker, done, { fields: [{ defId: def.id, value: 1 }] }),
    400,
    'invalid',
    'read-only',
  );
});

test('a rejected task can be cancelled or given to another, and a changed reason stays in history', async () => {
  const reject = async () =>
    world.worker.update('task', await world.addTask(), { status: 'rejected', rejectReason: 'Dog' });
  const one = await world.worker.update('task', await reject(), { rejectReason: 'Two dogs' });
  expect((await world.dispatcher.pull()).events.at(-1).details.values).toEqual({ rejectReason: 'Two dogs' });
  const handed = await world.dispatcher.update('task', one, { assigneeId: world.worker2.id });
  expect(handed).toMatchObject({ status: 'new', rejectReason: null });
  expect((await edit(world.dispatcher, await reject(), { status: 'cancelled' })).status).toBe(200);
});

test("a task's fields merge by key: null empties one, and only `removed` takes one off", async () => {
  const ids = [];
  for (const label of ['A', 'B', 'C'])
    ids.push((await world.admin.create('fieldDef', { label, type: 'text' })).id);
  const task = await world.addTask({ fields: ids.map((defId) => ({ defId, value: 'set' })) });
  const fields = [
    { defId: ids[0], value: null },
    { defId: ids[2], removed: true },
  ];
  expect((await world.dispatcher.update('task', task, { fields })).fields).toEqual([
    { defId: ids[0], value: null },
    { defId: ids[1], value: 'set' },
  ]);
});

test('values are checked by type, and a choice that was removed meanwhile still arrives', async () => {
  const item = { id: randomUUID(), label: 'Poor' };
  const directory = await world.admin.create('directory', { name: 'Condition', items: [item] });
  const state = await world.admin.create('fieldDef', {
    label: 'State',
    type: 'choice',
    directoryId: directory.id,
  });
  const day = await world.admin.create('fieldDef', { label: 'Day', type: 'date' });
  const task = await world.addTask({ fields: [{ defId: state.id }, { defId: day.id }] });
  const fill = (def, value) => edit(world.worker, task, { fields: [{ defId: def.id, value }] });
  await world.admin.update('directory', directory, { items: [{ id: item.id, removed: true }] });

  expectRefusal(await fill(day, '10.03.2027'), 400, 'invalid', 'YYYY-MM-DD');
  expectRefusal(await fill(state, 'Poor'), 400, 'invalid', 'Condition');
  expect([(await fill(day, '2027-03-10')).status, (await fill(state, item.id)).status]).toEqual([200, 200]);
  expect((await world.worker.pull()).directories[0].items).toEqual([{ ...item, active: false }]);
});

test('events keep the time on the device and the time received', async () => {
  const task = await world.addTask({ status: 'accepted' });
  const [createdAt, before] = ['2020-05-01T08:00:00.000Z', Date.now()];
  const item = itemOf('task.update', { id: task.id, baseVersion: 2, changes: { status: 'inProgress' } });
  expect((await post(world.worker, { ...item, createdAt })).data.record.startedAt).toBe(createdAt);
  const { at, receivedAt } = (await world.dispatcher.pull()).events.at(-1);
  expect([at, Date.parse(receivedAt) >= before]).toEqual([createdAt, true]);
});

test("another organization's records do not exist, whether edited or referred to", async () => {
  const task = await world.addTask();
  const def = await world.admin.create('fieldDef', { label: 'Notes', type: 'text' });
  const other = await world.sysAdmin.create('organization', { name: 'Hillside Gas' });
  const stranger = await world.addUser('Olga Petrov', 'admin', { orgId: other.id });
  const own = { assigneeId: stranger.id };
  expectRefusal(await edit(stranger, task, { title: 'Taken' }), 404, 'not_found', 'task');
  for (const extra of [{}, { ...own, orgId: world.orgId }, { ...own, fields: [{ defId: def.id }] }])
    expectRefusal(await stranger.send('task.create', taskDraft(extra)), 404, 'not_found', 'does not exist');
});
