import { addPhoto, openDevice } from '../support/memoryDevice';
import { countOf, deviceWithTask, reopen, until } from '../support/syncedDevice';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const attemptsOf = (engine) => engine.status.entries[0].attempts;

function hold(path) {
  let release;
  world.server.fail('held', { path, until: new Promise((resolve) => (release = resolve)) });
  return release;
}

test('retries come after 5 s, 30 s and 5 min, then every 15 min, and never sooner', async () => {
  const { engine, move, clock } = await deviceWithTask(world);
  world.server.fail('refusing', { status: 503, path: '/outbox' });
  await move('accepted');
  await engine.push();
  for (const [index, wait] of [5_000, 30_000, 300_000, 900_000, 900_000, 900_000].entries()) {
    expect(engine.status.nextRetryAt - clock.now()).toBe(wait);
    clock.advance(wait - 1);
    await engine.sync();
    expect(attemptsOf(engine)).toBe(index + 1);
    clock.advance(1);
    await until(engine, (status) => attemptsOf(engine) === index + 2 && status.nextRetryAt !== null);
  }
});

test.each([
  ['Sync now', (engine) => engine.syncNow()],
  ['the system reporting a connection', (engine) => engine.hintConnection(true)],
  ['a pull that gets through again', (engine) => engine.sync()],
])('%s skips the wait', async (_name, trigger) => {
  const { engine, move } = await deviceWithTask(world);
  world.server.fail('unreachable');
  await move('accepted');
  await engine.sync();
  expect(engine.status).toMatchObject({ offline: true, pending: 1, nextRetryAt: expect.any(Number) });
  world.server.heal();
  trigger(engine);
  await until(engine, ({ pending, offline }) => pending === 0 && !offline);
  expect(engine.status.nextRetryAt).toBeNull();
});

test('field case 8: after a cold start with no signal, sending starts by itself', async () => {
  const first = await deviceWithTask(world, { status: 'inProgress' });
  world.server.fail('unreachable');
  const device = await reopen(world, first);
  const { engine, clock } = device;
  expect(device.shown().status).toBe('inProgress');
  engine.setForeground(true);
  await addPhoto(device, device.task.id);
  await until(engine, ({ offline, nextRetryAt }) => offline && nextRetryAt !== null);

  world.server.heal();
  clock.advance(15_000);
  await until(engine, ({ pending, offline }) => pending === 0 && !offline);
  expect((await world.dispatcher.pull()).media).toHaveLength(1);
});

test('it pulls at once in the foreground, then every 15 s, and not in the background', async () => {
  const { engine, clock } = await deviceWithTask(world);
  const pullsAfter = async (step) => {
    const before = countOf(world.server, 'GET /sync');
    step();
    await new Promise(setImmediate);
    await until(engine, ({ pulling }) => !pulling);
    return countOf(world.server, 'GET /sync') - before;
  };
  expect(await pullsAfter(() => engine.setForeground(true))).toBe(1);
  expect(await pullsAfter(() => clock.advance(14_999))).toBe(0);
  expect(await pullsAfter(() => clock.advance(1))).toBe(1);
  engine.setForeground(false);
  expect(await pullsAfter(() => clock.advance(60_000))).toBe(0);
});

test('a write is sent by itself, and a pull follows it', async () => {
  const { engine, move, clock, records } = await deviceWithTask(world);
  await move('accepted');
  await until(engine, ({ pending }) => pending === 0);
  clock.advance(1_000);
  await until(engine, () => records.all('event').length === 2);
  expect(records.all('event')[1].type).toBe('accepted');
});

test('a new task arrives during a long upload', async () => {
  const device = await deviceWithTask(world, { status: 'inProgress' });
  const { engine, records, clock } = device;
  const next = await world.addTask();
  const release = hold('/media');
  const photo = await addPhoto(device, device.task.id);
  const syncing = engine.sync();
  clock.advance(1_500);
  expect(await syncing).toBe(true);
  expect([records.get('task', next.id).status, records.get('media', photo).uploadState]).toEqual([
    'new',
    'uploading',
  ]);
  release();
  expect(await engine.syncNow()).toBe(true);
});

test('a new task arrives during a retry wait', async () => {
  const { engine, records, move } = await deviceWithTask(world);
  const next = await world.addTask();
  world.server.fail('refusing', { status: 503, path: '/outbox' });
  await move('accepted');
  await engine.push();
  await engine.sync();
  expect([records.get('task', next.id).status, attemptsOf(engine)]).toEqual(['new', 1]);
});

test('on a slow server it pushes, then pulls, and impatient taps send nothing twice', async () => {
  const { engine, move, shown } = await deviceWithTask(world);
  world.server.fail('slow', { ms: 30 });
  world.server.requests.length = 0;
  await move('accepted');
  await move('inProgress');
  expect([shown().status, engine.status.pending]).toEqual(['inProgress', 1]);
  expect(await Promise.all([1, 2, 3, 4].map(() => engine.syncNow()))).toEqual([true, true, true, true]);
  expect(world.server.requests.slice(0, 3)).toEqual(['POST /outbox', 'POST /outbox', 'GET /sync']);
  expect(countOf(world.server, 'POST /outbox')).toBe(2);
  expect(countOf(world.server, 'GET /sync')).toBeLessThanOrEqual(2);
});

test('a reply that comes after the engine stopped writes nothing', async () => {
  const { engine, writes, storage } = await openDevice(world.server, world.worker);
  const task = await world.addTask();
  await engine.syncNow();
  const release = hold('/');
  await writes.update('task', task, { status: 'accepted' });
  const syncing = engine.syncNow();
  await engine.stop();
  storage.values.clear();
  release();
  expect(await syncing).toBe(false);
  await expect(writes.update('task', task, { status: 'inProgress' })).rejects.toThrow('Not saved');
  expect(storage.values.size).toBe(0);
});
