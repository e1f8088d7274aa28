import { randomUUID } from 'node:crypto';
import { itemOf } from '../support/client';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const edit = (person, task, changes) =>
  person.send('task.update', { id: task.id, baseVersion: task.version, changes });

test('conflicts are per field: the rest of the edit applies', async () => {
  const task = await world.addTask();
  await world.admin.update('task', task, { title: 'First' });
  const { status, data } = await edit(world.dispatcher, task, { title: 'Second', priority: 'high' });
  expect([status, data.fields]).toEqual([409, ['title']]);
  expect(data.record).toMatchObject({ title: 'First', priority: 'high' });
});

test('copies of one item that arrive together apply once', async () => {
  const task = await world.addTask();
  const item = itemOf('task.update', { id: task.id, baseVersion: 1, changes: { status: 'accepted' } });
  const replies = await Promise.all([1, 2, 3].map(() => world.worker.http.post('/outbox', item)));
  expect(replies.map(({ data }) => data.record.version)).toEqual([2, 2, 2]);
});

test('the rules of a task hold on the server', async () => {
  const def = await world.admin.create('fieldDef', { label: 'Pressure', type: 'number', required: true });
  const fresh = await world.addTask();
  const started = await world.addTask({ status: 'inProgress', fields: [{ defId: def.id }] });
  const answers = [
    await edit(world.worker, fresh, { status: 'done' }),
    await edit(world.worker, fresh, { status: 'rejected' }),
    await edit(world.worker, fresh, { title: 'Mine' }),
    await edit(world.worker2, fresh, { status: 'accepted' }),
    await edit(world.dispatcher, fresh, { status: 'accepted' }),
    await edit(world.worker, started, { status: 'done' }),
    await edit(world.worker, started, { status: 'done', fields: [{ defId: def.id, value: 0 }] }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([400, 400, 403, 403, 403, 400, 200]);
  expect(answers[5].data.message).toContain('Pressure');
});

test('a reassigned task starts again, and moves with its history', async () => {
  const task = await world.addTask({ status: 'inProgress' });
  const [before, before2] = [await world.worker.pull(), await world.worker2.pull()];
  await world.dispatcher.update('task', task, { assigneeId: world.worker2.id });
  expect((await world.worker.pull(before.cursor)).removed).toEqual([{ kind: 'task', id: task.id }]);
  const { tasks, events } = await world.worker2.pull(before2.cursor);
  expect(tasks).toMatchObject([{ status: 'new', deliveredAt: null }]);
  expect(events.map(({ type }) => type)).toEqual(['created', 'accepted', 'inProgress', 'reassigned']);
  expect((await edit(world.worker, task, { status: 'done' })).status).toBe(409);
});

test('another organization sees and reaches nothing, and a worker gets only names', async () => {
  const task = await world.addTask();
  const other = await world.sysAdmin.create('organization', { name: 'Hillside Gas' });
  const stranger = await world.addUser('Olga Petrov', 'admin', { orgId: other.id });
  const seen = await stranger.pull();
  expect([seen.tasks.length, seen.users.length, seen.organizations.length]).toEqual([0, 1, 1]);
  expect((await edit(stranger, task, { title: 'Taken' })).status).toBe(404);
  const draft = { id: randomUUID(), title: 'Theirs', dueAt: task.dueAt, assigneeId: world.worker.id };
  expect((await stranger.send('task.create', draft)).status).toBe(404);
  expect(
    (await stranger.send('user.update', { id: stranger.id, changes: { role: 'sysAdmin' } })).status,
  ).toBe(403);
  expect((await world.worker.pull()).users.filter(({ email }) => email)).toMatchObject([
    { id: world.worker.id },
  ]);
});

test('what a task uses is not deleted from under it', async () => {
  const items = [
    { id: randomUUID(), label: 'Good' },
    { id: randomUUID(), label: 'Poor' },
  ];
  const directory = await world.admin.create('directory', { name: 'Condition', items });
  const def = await world.admin.create('fieldDef', {
    label: 'State',
    type: 'choice',
    directoryId: directory.id,
  });
  const task = await world.addTask({ fields: [{ defId: def.id, value: items[0].id }] });
  const emptied = await world.admin.update('directory', directory, {
    items: items.map(({ id }) => ({ id, removed: true })),
  });
  expect(emptied.items).toEqual([{ ...items[0], active: false }]);
  await expect(world.admin.remove('directory', directory)).rejects.toThrow(task.title);
});

test('blocking refuses a token at once, and unblocking does not revive it', async () => {
  const errorNow = async () => (await world.worker.http.get('/sync')).data.error;
  await world.admin.update('user', world.worker.user, { blocked: true });
  expect(await errorNow()).toBe('blocked');
  await world.admin.update('user', world.worker.user, { blocked: false });
  expect(await errorNow()).toBe('unauthorized');
});
