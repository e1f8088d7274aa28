import { memoryStorage, openDevice } from '../support/memoryDevice';
import { deviceWithTask, reopen } from '../support/syncedDevice';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const atOffice = async () => (await world.dispatcher.pull()).tasks[0];

test('a task reaches its worker, and their completion reaches the office', async () => {
  const { engine, records, move } = await deviceWithTask(world);
  for (const status of ['accepted', 'inProgress', 'done']) await move(status);
  expect(await engine.syncNow()).toBe(true);

  const office = await world.dispatcher.pull();
  expect(office.tasks).toMatchObject([{ status: 'done', version: 4, deliveredAt: expect.any(String) }]);
  expect(office.events.map(({ type }) => type)).toEqual(['created', 'accepted', 'inProgress', 'done']);
  expect(records.all('task')).toEqual(office.tasks);
});

test('a task is delivered only once the device has stored it', async () => {
  const storage = Object.assign(memoryStorage(), { full: true });
  const { engine, shown } = await deviceWithTask(world, {}, { storage });
  expect([shown().status, (await atOffice()).deliveredAt]).toEqual(['new', null]);
  storage.full = false;
  await engine.syncNow();
  expect((await atOffice()).deliveredAt).toEqual(expect.any(String));
});

test('a receipt that was lost is repeated after a restart, and never counts as pending', async () => {
  world.server.fail('unreachable', { path: '/tasks/delivered' });
  const device = await deviceWithTask(world);
  expect([device.engine.status.pending, (await atOffice()).deliveredAt]).toEqual([0, null]);
  world.server.heal();
  await (await reopen(world, device)).engine.syncNow();
  expect(await atOffice()).toMatchObject({ version: 1, deliveredAt: expect.any(String) });
});

test("neither the dispatcher's device nor a copy from an earlier assignment delivers a task", async () => {
  let task = await world.addTask();
  await (await openDevice(world.server, world.dispatcher)).engine.syncNow();
  const receipt = { tasks: [{ id: task.id, version: task.version }] };
  await world.worker2.http.post('/tasks/delivered', receipt);
  expect((await atOffice()).deliveredAt).toBeNull();

  for (const { id } of [world.worker2, world.worker])
    task = await world.dispatcher.update('task', task, { assigneeId: id });
  expect((await world.worker.http.post('/tasks/delivered', receipt)).status).toBe(200);
  expect((await atOffice()).deliveredAt).toBeNull();
});

test('only a task that is newly given to the worker is announced', async () => {
  await world.addTask({ title: 'Before the first sync' });
  const { engine } = await openDevice(world.server, world.worker);
  const announced = [];
  engine.assigned.listen((tasks) => announced.push(...tasks.map(({ title }) => title)));
  await engine.syncNow();
  const mine = await world.addTask({ title: 'New' });
  const theirs = await world.addTask({ title: 'Handed over', assigneeId: world.worker2.id });
  await engine.syncNow();
  await world.dispatcher.update('task', mine, { priority: 'high' });
  await world.dispatcher.update('task', theirs, { assigneeId: world.worker.id });
  await engine.syncNow();
  expect(announced).toEqual(['New', 'Handed over']);
});

test('a change of role replaces the cache, on disk too, and keeps the outbox', async () => {
  const theirs = await world.addTask({ assigneeId: world.worker2.id });
  const { engine, records, storage, move, shown } = await deviceWithTask(world);
  const setRole = (role) => world.admin.update('user', world.worker.user, { role });
  await setRole('dispatcher');
  await engine.syncNow();
  expect([engine.status.user.role, records.all('task').length]).toEqual(['dispatcher', 2]);

  await setRole('worker');
  world.server.fail('refusing', { status: 503, path: '/outbox', times: 1 });
  await move('accepted');
  await engine.push();
  expect(await engine.sync()).toBe(true);
  expect([records.all('task').length, shown().status, engine.status.pending]).toEqual([1, 'accepted', 1]);
  const stored = [...storage.values.values()].join();
  for (const secret of [theirs.id, world.worker2.user.email]) expect(stored).not.toContain(secret);
});

test('a pull that brings nothing leaves every list as it was, so no screen redraws', async () => {
  const { engine, records, move } = await deviceWithTask(world);
  await move('accepted');
  await engine.syncNow();
  const lists = () => [engine.status.entries, engine.status.user, records.all('task'), records.all('event')];
  const before = lists();
  await engine.syncNow();
  lists().forEach((list, index) => expect(list).toBe(before[index]));
});
