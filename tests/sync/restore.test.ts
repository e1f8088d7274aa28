import fs from 'node:fs';
import { addPhoto, memoryStorage, openDevice, photoBytes } from '../support/memoryDevice';
import { memoryBrowser } from '../support/memoryTabs';
import { addPointLayer, deviceWithTask, reopen } from '../support/syncedDevice';
import { testWorld } from '../support/testWorld';

const world = testWorld({ onDisk: true });

/** Copies the stopped server's database. Resolves with the way to put that copy back. */
async function backUp() {
  const { server } = world;
  const file = server.backend.settings.database.sqlite;
  await server.restart(async () => fs.copyFileSync(file, `${file}.copy`));
  return () => server.restart(async () => fs.copyFileSync(`${file}.copy`, file));
}

test('after a restore the device resets, sends its photo again, and keeps its edits to send by hand', async () => {
  const device = await deviceWithTask(world);
  const restore = await backUp();
  await device.move('accepted');
  const photo = await addPhoto(device, device.task.id);
  await device.engine.syncNow();
  // However long ago the device believes that was.
  device.clock.wall = 4e12;
  await device.engine.syncNow();
  await restore();

  const { engine, shown, states, refusals } = await reopen(world, device);
  await engine.syncNow();
  expect([shown().status, states(), refusals]).toEqual(['new', ['lost', 'sent'], []]);
  const [lost] = engine.status.entries;
  expect(lost).toMatchObject({
    problem: expect.stringContaining('restored'),
    item: { payload: { changes: { status: 'accepted' } } },
  });
  await engine.retry(lost.key);
  expect(await engine.syncNow()).toBe(true);
  const { tasks, media } = await world.dispatcher.pull();
  expect([tasks[0].status, media.map(({ id }) => id)]).toEqual(['accepted', [photo]]);
});

test('work on a task newer than the backup stays readable, with its photo', async () => {
  const restore = await backUp();
  const device = await deviceWithTask(world, { status: 'inProgress' });
  const photo = await addPhoto(device, device.task.id);
  await device.move('done');
  await device.engine.syncNow();
  await restore();
  await device.engine.syncNow();

  const { engine, records, shown, files } = await reopen(world, device);
  const subject = device.task.title;
  expect(engine.status.entries).toMatchObject([
    { state: 'lost', subject },
    { state: 'refused', subject },
  ]);
  expect(shown()).toBeUndefined();
  expect(files.get(records.get('media', photo).localUri)).toEqual(await photoBytes(photo));
  await expect(engine.retry(engine.status.entries[0].key)).rejects.toThrow('is not on this device now');
});

test('a restore is noticed after the server has moved past the old cursor', async () => {
  const restore = await backUp();
  const { engine, records } = await deviceWithTask(world, { title: 'Undone' });
  await restore();
  for (let count = 0; count < 5; count++) await world.addTask({ title: 'Since' });
  await engine.syncNow();
  expect(records.all('task').map(({ title }) => title)).toEqual(Array(5).fill('Since'));
});

test.each([
  ['the last one', 0],
  ['one that the restore undid', 1],
])(
  'a waiting edit does not replace a value given after a restore, when its epoch is %s',
  async (_, restarts) => {
    const [valve] = await addPointLayer(world, 1);
    const restore = await backUp();
    if (restarts) await world.server.restart();
    const { engine, records, writes } = await openDevice(world.server, world.worker);
    await world.admin.update('object', valve, { attributes: { state: 'undone' } });
    await engine.syncNow();
    await restore();
    const rival = await world.admin.update('object', valve, { attributes: { state: 'newer' } });
    const seen = records.get('object', valve.id);
    expect(seen.version).toBe(rival.version);

    await writes.update('object', seen, { attributes: { state: 'mine', name: 'Renamed' } });
    await engine.syncNow();
    expect(engine.status.entries).toMatchObject([{ state: 'overridden', lostFields: ['attributes.state'] }]);
    expect(records.get('object', valve.id).attributes).toEqual({ state: 'newer', name: 'Renamed' });
  },
);

test('a plain restart resets nothing and calls nothing lost', async () => {
  const { engine, move, states, shown } = await deviceWithTask(world);
  await move('accepted');
  await engine.syncNow();
  const { cursor } = await world.worker.pull();
  const held = shown();
  await world.server.restart();
  await engine.syncNow();
  expect(shown()).toBe(held);
  expect([states(), (await world.worker.pull(cursor)).reset]).toEqual([['sent'], false]);
});

test("one tab's confirmation, stored late, does not hide the conflict that the other met after a restore", async () => {
  const [task, storage, messages] = [await world.addTask(), memoryStorage(), []];
  const browser = memoryBrowser({ post: (deliver) => messages.push(deliver) });
  const openTab = () =>
    openDevice(world.server, world.dispatcher, { storage, peers: browser.openTab(storage) });
  const restore = await backUp();
  const one = await openTab();
  await one.writes.update('task', task, { title: 'Mine' });
  storage.full = true;
  await one.engine.push();
  await restore();
  await world.admin.update('task', task, { title: 'Theirs' });
  const two = await openTab();
  await two.engine.push();

  storage.full = false;
  for (const { engine } of [one, two, one]) {
    await engine.syncNow();
    for (const deliver of messages.splice(0)) deliver();
    await new Promise(setImmediate);
  }
  for (const { engine } of [one, two, await openTab()])
    expect(engine.status.entries).toMatchObject([{ state: 'overridden', lostFields: ['title'] }]);
});
