import { PAGE } from '../../backend/src/services/sync';
import withStorageCap from '../../plugins/withStorageCap';
import { STORAGE_FORMAT } from '../../src/services/sync';
import { KEEP } from '../../src/services/sync/journal';
import { addPhoto, memoryStorage, openDevice } from '../support/memoryDevice';
import { addPointLayer, countOf, deviceWithTask, reopen, until, withTask } from '../support/syncedDevice';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const keysOf = ({ values }, prefix) => [...values.keys()].filter((key) => key.startsWith(prefix));

test('a write resolves, shows and is sent only once it is on disk', async () => {
  const storage = memoryStorage();
  const { engine, move, shown } = await deviceWithTask(world, {}, { storage });
  const { set } = storage;
  let finish;
  storage.set = (...args) => new Promise((resolve) => (finish = () => resolve(set(...args))));
  const saved = jest.fn();
  const saving = move('accepted').then(saved);
  await new Promise(setImmediate);
  await engine.push();
  expect([saved.mock.calls, shown().status, (await world.worker.pull()).tasks[0].status]).toEqual([
    [],
    'new',
    'new',
  ]);
  storage.set = set;
  finish();
  await saving;
  expect([shown().status, keysOf(storage, 'outbox:').length]).toEqual(['accepted', 1]);
  await engine.push();
});

test('field case 18: with storage full a completion is not saved, and earlier work is intact', async () => {
  const device = await deviceWithTask(world, { status: 'accepted' });
  world.server.fail('unreachable');
  await device.move('inProgress');
  await addPhoto(device, device.task.id);
  device.storage.full = true;
  await expect(device.move('done')).rejects.toThrow('Not saved');
  expect(device.shown().status).toBe('inProgress');

  const again = await reopen(world, device);
  expect([again.shown().status, again.engine.status.pending]).toEqual(['inProgress', 2]);
  world.server.heal();
  await again.engine.syncNow();
  expect(again.engine.status).toMatchObject({ pending: 0, storageFull: true });
  const { tasks, media } = await world.dispatcher.pull();
  expect([tasks[0].status, media.length]).toEqual(['inProgress', 1]);

  device.storage.full = false;
  await again.engine.syncNow();
  expect(again.engine.status.storageFull).toBe(false);
  expect((await reopen(world, again)).states()).toEqual(['sent', 'sent']);
});

test('a change that was not saved never arrives, though iOS keeps it and stores it with the next write', async () => {
  const device = await deviceWithTask(world, { status: 'accepted' });
  const { set } = device.storage;
  device.storage.set = (...args) => set(...args).then(() => Promise.reject(new Error('Disk is full')));
  await expect(device.move('inProgress')).rejects.toThrow('Not saved');
  device.storage.set = set;
  await (await reopen(world, device)).engine.syncNow();
  expect((await world.dispatcher.pull()).tasks[0].status).toBe('accepted');
});

test('the cursor is stored only after its data, whichever write is the last', async () => {
  const first = await deviceWithTask(world);
  await world.addTask({ status: 'accepted' });
  await addPointLayer(world, 2);
  for (let allowed = 0, cut = true; cut; allowed++) {
    const storage = memoryStorage();
    first.storage.values.forEach((value, key) => storage.values.set(key, value));
    let left = allowed;
    const set = (...args) => (left-- > 0 ? storage.set(...args) : Promise.reject(new Error('killed')));
    const dying = await openDevice(world.server, world.worker, { storage: { ...storage, set } });
    await dying.engine.syncNow();
    cut = left < 0;
    const { engine, records } = await reopen(world, { ...dying, storage });
    await engine.syncNow();
    expect(['task', 'event', 'layer', 'object'].map((kind) => records.all(kind).length)).toEqual([
      2, 3, 1, 2,
    ]);
  }
});

test.each([
  ['a cut chunk', (values, key) => values.set(key, '[{"id')],
  ['a chunk of the wrong shape', (values, key) => values.set(key, '[null]')],
  ['a missing chunk', (values, key) => values.delete(key)],
  ['a damaged cursor', (values) => values.set('cache:mark', '{')],
  [
    'another format',
    (values) => values.set('cache:mark', values.get('cache:mark').replace(/"format":\d+/, '"format":0')),
  ],
])('%s is pulled again, and spares the outbox', async (_name, damage) => {
  await world.addTask();
  const device = await deviceWithTask(world);
  world.server.fail('unreachable');
  await device.move('accepted');
  await device.engine.stop();
  damage(device.storage.values, keysOf(device.storage, 'cache:task')[0]);

  const { engine, records, shown } = await reopen(world, device);
  await until(engine, ({ loaded }) => loaded === 'all');
  // Not "synced", so the list does not claim that there are no tasks.
  expect(engine.status).toMatchObject({ pending: 1, syncedAt: null });
  world.server.heal();
  expect(await engine.syncNow()).toBe(true);
  expect([records.all('task').length, shown().status]).toEqual([2, 'accepted']);
});

test('the next page is asked for while the last is stored, and its failure loses neither', async () => {
  const objects = await addPointLayer(world, 1.5 * PAGE.rows);
  const device = await openDevice(world.server, world.worker);
  const asked = () => countOf(world.server, 'GET /sync');
  const [before, { set }] = [asked(), device.storage];
  device.storage.set = async (...args) => {
    while (asked() < before + 2) await new Promise(setImmediate);
    await set(...args);
  };
  world.server.fail('slow', { path: '/sync', ms: 0, times: 1 });
  world.server.fail('refusing', { path: '/sync', status: 503, times: 1 });
  expect(await device.engine.sync()).toBe(false);

  const { engine, records } = await reopen(world, device);
  expect(await engine.sync()).toBe(true);
  expect([asked() - before, records.all('object').length]).toEqual([3, objects.length]);
});

test('items of a newer format, or damaged, are counted and left as they are', async () => {
  const device = await deviceWithTask(world);
  world.server.fail('unreachable');
  await device.move('accepted');
  const [entry] = device.engine.status.entries;
  const strange = {
    'outbox:newer': JSON.stringify({ ...entry, key: 'newer', format: STORAGE_FORMAT + 1 }),
    'outbox:cut': '{"format":1,',
    'outbox:hollow': JSON.stringify({ format: STORAGE_FORMAT }),
  };
  for (const [key, text] of Object.entries(strange)) device.storage.values.set(key, text);
  const { engine, storage, states } = await reopen(world, device);
  world.server.heal();
  await engine.syncNow();
  expect([engine.status.unreadable, states()]).toEqual([3, ['sent']]);
  expect(Object.fromEntries(storage.values)).toMatchObject(strange);
});

test('only the newest confirmed media is kept on the device, and unsent media always', async () => {
  const device = await deviceWithTask(world, { status: 'inProgress' });
  const add = () => addPhoto(device, device.task.id, { bytes: KEEP.mediaBytes * 0.6 });
  const [, newer] = [await add(), await add()];
  await device.engine.push();
  world.server.fail('refusing', { status: 503, path: '/media' });
  const unsent = await add();
  await device.engine.syncNow();
  expect([...device.files.keys()]).toEqual([`${newer}.jpg`, `${unsent}.jpg`]);
  expect(device.records.all('media')).toHaveLength(3);
});

test('field case 19: with 50,000 points, tasks come first, values stay small and an edit writes little', async () => {
  const objects = await addPointLayer(world, 50_000);
  const task = await world.addTask();
  const objectsWhenTaskShows = async ({ engine, records }) => {
    await until(engine, () => !!records.get('task', task.id));
    return records.all('object').length;
  };
  const first = withTask(await openDevice(world.server, world.worker), task);
  const [early] = await Promise.all([objectsWhenTaskShows(first), first.engine.syncNow()]);
  expect(early).toBeLessThan(objects.length / 4);
  expect(Math.max(...[...first.storage.values.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(
    500_000,
  );

  world.server.fail('unreachable');
  let resume;
  const paused = new Promise((resolve) => (resume = resolve));
  const again = await reopen(world, first, { clock: { ...first.clock, breathe: () => paused } });
  const { engine, records, storage, writes } = again;
  expect([await objectsWhenTaskShows(again), engine.status.loaded]).toEqual([0, 'tasks']);
  await again.move('accepted');
  resume();
  await until(engine, ({ loaded }) => loaded === 'all');
  expect(records.all('object')).toHaveLength(objects.length);

  world.server.heal();
  await engine.syncNow();
  storage.written = 0;
  await writes.update('object', objects[25_000], { attributes: { state: 'Shut' } });
  expect(storage.written).toBeLessThan(1_000);
  expect(await engine.syncNow()).toBe(true);
  expect(storage.written).toBeLessThan(250_000);
});

test("the config plugin raises Android's storage cap, once", async () => {
  const key = 'AsyncStorage_db_size_in_MB';
  const { mods } = withStorageCap({ name: 'app', slug: 'app' }, { megabytes: 512 });
  const modResults = [{ type: 'property', key, value: '6' }];
  const result = await mods.android.gradleProperties({ modResults, modRequest: {} });
  expect(result.modResults).toEqual([{ type: 'property', key, value: '512' }]);
});
