import { LIMITS } from '../../domain';
import { addPhoto, openDevice } from '../support/memoryDevice';
import { addPointLayer, countOf, deviceWithTask, reopen, until, withTask } from '../support/syncedDevice';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const textField = async (label = 'Notes') =>
  (await world.admin.create('fieldDef', { label, type: 'text' })).id;

test('field case 1: with each first reply dropped, a photo and a completion arrive once', async () => {
  const device = await deviceWithTask(world, { status: 'inProgress' });
  for (const path of ['/media', '/outbox']) world.server.fail('replyLost', { path, times: 1 });
  await addPhoto(device, device.task.id);
  await device.move('done');
  for (let retry = 0; retry < 2; retry++) {
    await device.engine.push();
    device.clock.advance(5_000);
  }
  await device.engine.push();

  expect(['POST /media', 'POST /outbox'].map((request) => countOf(world.server, request) > 1)).toEqual([
    true,
    true,
  ]);
  const { tasks, events, media } = await world.dispatcher.pull();
  expect([media.length, tasks[0].version]).toEqual([1, device.task.version + 1]);
  expect(events.slice(3).map(({ type }) => type)).toEqual(['mediaAdded', 'done']);
  expect([device.states(), device.engine.status.pending]).toEqual([['sent', 'sent'], 0]);
});

test('field case 2: an attribute edit stays on screen while only /outbox fails', async () => {
  const [valve] = await addPointLayer(world, 1);
  const { engine, records, writes } = await deviceWithTask(world);
  await world.admin.update('object', valve, { attributes: { name: 'Main valve' } });
  world.server.fail('portal', { path: '/outbox', status: 500 });
  await writes.update('object', valve, { attributes: { state: 'Leaking' } });

  const both = { name: 'Main valve', state: 'Leaking' };
  expect(await engine.syncNow()).toBe(false);
  expect([records.get('object', valve.id).attributes, engine.status.pending]).toEqual([both, 1]);
  expect(engine.status.entries[0].problem).toBe('The server is not working right now (error 500).');
  world.server.heal();
  expect(await engine.syncNow()).toBe(true);
  expect((await world.dispatcher.pull()).objects[0].attributes).toEqual(both);
});

test('field case 3: three completions with photos survive a kill, and arrive in order', async () => {
  for (let count = 0; count < 2; count++) await world.addTask({ status: 'inProgress' });
  const device = await deviceWithTask(world, { status: 'inProgress' });
  world.server.fail('unreachable');
  const tasks = device.records.all('task');
  for (const task of tasks) {
    await addPhoto(device, task.id);
    await withTask(device, task).move('done');
  }

  const { engine, records, files } = await reopen(world, device);
  await until(engine, ({ loaded }) => loaded === 'all');
  expect(records.all('task').map(({ status }) => status)).toEqual(['done', 'done', 'done']);
  expect(records.all('media').map(({ localUri }) => files.has(localUri))).toEqual([true, true, true]);
  expect(engine.status.pending).toBe(6);

  world.server.heal();
  const { cursor } = await world.dispatcher.pull();
  expect(await engine.syncNow()).toBe(true);
  const office = await world.dispatcher.pull(cursor);
  expect(office.events.map(({ taskId, type }) => [taskId, type])).toEqual(
    tasks.flatMap(({ id }) => [
      [id, 'mediaAdded'],
      [id, 'done'],
    ]),
  );
  expect(office.tasks.flatMap(({ mediaIds }) => mediaIds)).toEqual(office.media.map(({ id }) => id));
});

test('field case 12: a clock that jumps to 1970 changes neither order nor retries', async () => {
  const { engine, records, move, clock } = await deviceWithTask(world, { status: 'accepted' });
  world.server.fail('refusing', { status: 503, path: '/outbox' });
  await move('inProgress');
  await engine.push();
  clock.wall = 0;
  await move('done');
  world.server.heal();
  const next = await world.addTask();
  clock.advance(5_000);
  await until(engine, ({ pending }) => pending === 0 && !!records.get('task', next.id));

  const done = (await world.dispatcher.pull()).events.find(({ type }) => type === 'done');
  expect(done.at).toBe('1970-01-01T00:00:00.000Z');
  expect(Date.parse(done.receivedAt)).toBeGreaterThan(Date.parse(next.createdAt) - 1);
});

test('the banner counts files plus records, however many changes each has', async () => {
  const defId = await textField();
  const device = await deviceWithTask(world, { status: 'inProgress', fields: [{ defId }] });
  world.server.fail('unreachable');
  await addPhoto(device, device.task.id);
  for (const value of ['a', 'ab', 'abc']) await device.edit({ fields: [{ defId, value }] });
  await device.move('done');
  expect([device.engine.status.pending, device.states().length]).toEqual([2, 5]);
});

test('a double tap makes one item, also on a task that has just left the device', async () => {
  const { engine, writes, move, task, states } = await deviceWithTask(world);
  await Promise.all([move('accepted'), move('accepted')]);
  await engine.syncNow();
  expect(states()).toEqual(['sent']);

  const [accepted] = (await world.dispatcher.pull()).tasks;
  await world.dispatcher.update('task', accepted, { status: 'cancelled' });
  await engine.syncNow();
  await Promise.all([1, 2].map(() => writes.update('task', accepted, { status: 'inProgress' })));
  await engine.syncNow();
  expect(engine.status.entries).toMatchObject([
    { state: 'sent' },
    { state: 'overridden', subject: task.title },
  ]);
});

test('an item that was attempted is never altered by a later edit', async () => {
  const defId = await textField();
  const { engine, edit } = await deviceWithTask(world, { fields: [{ defId }] });
  world.server.fail('replyLost', { path: '/outbox', times: 1 });
  await edit({ fields: [{ defId, value: 'first' }] });
  await engine.push();
  const attempted = JSON.stringify(engine.status.entries[0].item);
  await edit({ fields: [{ defId, value: 'second' }] });
  expect(await engine.syncNow()).toBe(true);

  expect(JSON.stringify(engine.status.entries[0].item)).toBe(attempted);
  const { events } = await world.dispatcher.pull();
  expect(events.slice(1).map(({ details }) => details.values[`fields.${defId}`])).toEqual([
    'first',
    'second',
  ]);
});

test.each([
  [400, 'invalid'],
  [403, 'forbidden'],
  [404, 'not_found'],
  [409, 'conflict'],
  [413, 'too_large'],
  [415, 'unsupported_media'],
])('%i %s is final: undone on screen, kept with its reason, and the queue goes on', async (status, error) => {
  const other = await world.addTask();
  const device = await deviceWithTask(world);
  world.server.fail('refusing', { status, body: { error, message: 'No.' }, path: '/outbox', times: 1 });
  await device.move('accepted');
  await withTask(device, other).move('accepted');
  await device.engine.push();

  const { shown, engine } = await reopen(world, device);
  expect([shown().status, engine.records.get('task', other.id).status]).toEqual(['new', 'accepted']);
  expect(engine.status.entries).toMatchObject([
    { state: error === 'conflict' ? 'overridden' : 'refused', problem: 'No.', subject: device.task.title },
    { state: 'sent' },
  ]);
});

test.each([
  ['a portal page', 'portal', { status: 200 }],
  ["a portal's 401", 'portal', { status: 401 }],
  ["a proxy's 404", 'portal', { status: 404 }],
  ["a proxy's 413", 'portal', { status: 413 }],
  ["a gateway's own JSON", 'refusing', { status: 400, body: { error: 'Bad Request', message: 'No.' } }],
  ['a 200 that is not a record', 'refusing', { status: 200, body: { ok: true } }],
  ['rate_limited', 'refusing', { status: 429, body: { error: 'rate_limited', message: 'Wait.' } }],
  ['no_access', 'refusing', { status: 403, body: { error: 'no_access', message: 'No.' } }],
  ['unavailable', 'refusing', { status: 503 }],
])('%s keeps the item at the head, and nothing overtakes it', async (_name, mode, options) => {
  const { engine, move, shown, refusals } = await deviceWithTask(world);
  world.server.fail(mode, { ...options, path: '/outbox' });
  await move('accepted');
  await move('inProgress');
  expect(await engine.syncNow()).toBe(false);
  expect(engine.status.entries).toMatchObject([{ state: 'waiting' }, { state: 'waiting', attempts: 0 }]);
  expect(shown().status).toBe('inProgress');
  expect(refusals).not.toContain('unauthorized');
});

test("a proxy's size limit is named, since only an administrator can lift it", async () => {
  const { engine, move } = await deviceWithTask(world);
  world.server.fail('portal', { status: 413, path: '/outbox' });
  await move('accepted');
  await engine.push();
  expect(engine.status.entries[0].problem).toMatch(/proxy .* Tell your administrator/);
});

test('a confirmed edit stays on screen until a pull brings it, across a restart too', async () => {
  const device = await deviceWithTask(world);
  world.server.fail('unreachable', { path: '/sync' });
  await device.move('accepted');
  await device.engine.push();
  expect([device.states(), device.shown().status]).toEqual([['sent'], 'accepted']);
  expect((await reopen(world, device)).shown().status).toBe('accepted');
});

test('a refused completion can be sent again once its cause is gone, or dismissed', async () => {
  const { engine, move, edit, shown, task, states } = await deviceWithTask(world, { status: 'inProgress' });
  const { id: defId } = await world.admin.create('fieldDef', {
    label: 'Depth',
    type: 'number',
    required: true,
  });
  await world.dispatcher.update('task', task, { fields: [{ defId }] });
  await move('done');
  await engine.syncNow();
  const [{ key, problem }] = engine.status.entries;
  expect([shown().status, problem]).toEqual(['inProgress', 'Fill in the required fields first: Depth.']);

  await edit({ fields: [{ defId, value: 0 }] });
  await Promise.all([engine.retry(key), engine.retry(key), engine.dismiss(key)]);
  expect(await engine.syncNow()).toBe(true);
  expect([shown().status, states()]).toEqual(['done', ['sent', 'sent']]);
});

test('a failed photo blocks Complete until it is removed, and its file goes with it', async () => {
  const device = await deviceWithTask(world, { status: 'inProgress' });
  world.server.fail('refusing', { status: 413, path: '/media' });
  const id = await addPhoto(device, device.task.id);
  await device.engine.push();
  await expect(device.move('done')).rejects.toThrow('Retry or remove it first');
  expect(device.files.size).toBe(1);
  await device.engine.dismiss(id);
  await device.move('done');
  expect([device.files.size, device.shown().mediaIds]).toEqual([0, []]);
});

test('a change too large to store safely is refused before it is queued', async () => {
  const { engine, edit } = await deviceWithTask(world);
  const value = '水'.repeat(LIMITS.textLength);
  const fields = Array.from({ length: 25 }, () => ({ defId: crypto.randomUUID(), value }));
  await expect(edit({ fields })).rejects.toThrow('at most 600 kB');
  expect(engine.status.entries).toEqual([]);
});

test('a dispatcher creates, edits and reassigns a task offline, with no conflict', async () => {
  const { engine, writes, records } = await openDevice(world.server, world.dispatcher);
  await engine.syncNow();
  world.server.fail('unreachable');
  const draft = {
    id: crypto.randomUUID(),
    title: 'Leak',
    assigneeId: world.worker.id,
    dueAt: '2030-01-01T00:00:00Z',
  };
  await writes.create('task', draft);
  for (const changes of [{ title: 'Big leak' }, { title: 'Burst' }, { assigneeId: world.worker2.id }])
    await writes.update('task', records.get('task', draft.id), changes);
  world.server.heal();
  expect(await engine.syncNow()).toBe(true);
  expect(new Set(engine.status.entries.map(({ state }) => state))).toEqual(new Set(['sent']));
  expect((await world.worker2.pull()).tasks).toMatchObject([{ title: 'Burst', status: 'new' }]);
});
