import { randomUUID } from 'node:crypto';
import { PAGE } from '../../backend/src/services/sync';
import { feature, fileOf, sendFile } from '../support/geojson';
import { addPointLayer } from '../support/syncedDevice';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const idsOf = (records) => records.map(({ id }) => id).sort();

test('a first pull, with or without `since`, carries the envelope; the next one carries nothing', async () => {
  const task = await world.addTask();
  for (const path of ['/sync', '/sync?since=']) {
    const { status, data } = await world.worker.http.get(path);
    expect([status, data.more, data.reset, data.user, data.tasks]).toEqual([
      200,
      false,
      false,
      world.worker.user,
      [task],
    ]);
    expect(new Date(data.serverTime).toISOString()).toBe(data.serverTime);
    const next = (await world.worker.http.get('/sync', { params: { since: data.cursor } })).data;
    expect([next.more, next.reset, next.user.id]).toEqual([false, false, world.worker.id]);
    expect(Object.values(next).filter(Array.isArray).flat()).toEqual([]);
  }
});

test("a worker gets their own tasks and colleagues' names; nobody gets another organization's", async () => {
  const mine = await world.addTask();
  const theirs = await world.addTask({ assigneeId: world.worker2.id });
  await addPointLayer(world, 1);
  const other = await world.sysAdmin.create('organization', { name: 'Hillside Gas' });
  const stranger = await world.addUser('Olga Petrov', 'admin', { orgId: other.id });

  const seen = await world.worker.pull();
  expect([idsOf(seen.tasks), seen.events.map(({ taskId }) => taskId), seen.objects.length]).toEqual([
    [mine.id],
    [mine.id],
    1,
  ]);
  expect(seen.users.filter(({ email, role }) => email ?? role)).toEqual([world.worker.user]);
  expect(idsOf((await world.dispatcher.pull()).tasks)).toEqual(idsOf([mine, theirs]));
  const lists = Object.values(await stranger.pull()).filter(Array.isArray);
  expect(idsOf(lists.flat())).toEqual(idsOf([other, stranger]));
  expect((await world.sysAdmin.pull()).organizations).toHaveLength(2);
});

test('a cancelled task is removed for its worker alone, and a deleted object comes as deleted', async () => {
  const [valve] = await addPointLayer(world, 1);
  const task = await world.addTask();
  const [worker, office] = [await world.worker.pull(), await world.dispatcher.pull()];
  await world.dispatcher.update('task', task, { status: 'cancelled' });
  await world.admin.remove('object', valve);
  const objects = [{ id: valve.id, deleted: true }];
  const removed = [{ kind: 'task', id: task.id }];
  expect(await world.worker.pull(worker.cursor)).toMatchObject({ tasks: [], events: [], removed, objects });
  expect(await world.dispatcher.pull(office.cursor)).toMatchObject({
    tasks: [{ status: 'cancelled' }],
    removed: [],
    objects,
  });
});

test('a task that left and came back between two pulls is not removed', async () => {
  let task = await world.addTask();
  const { cursor } = await world.worker.pull();
  for (const { id } of [world.worker2, world.worker])
    task = await world.dispatcher.update('task', task, { assigneeId: id });
  expect(await world.worker.pull(cursor)).toMatchObject({ tasks: [task], removed: [] });
});

test('pages are compressed, bring tasks first, and miss nothing that changes between them', async () => {
  const objects = await addPointLayer(world, 12_000);
  const older = await world.addTask();
  const options = { headers: { 'Accept-Encoding': 'gzip' }, responseType: 'arraybuffer', decompress: false };
  expect((await world.worker.http.get('/sync', options)).headers['content-encoding']).toBe('gzip');

  const first = (await world.worker.http.get('/sync')).data;
  expect([first.more, first.tasks]).toEqual([true, [older]]);
  const newer = await world.addTask();
  const edited = await world.admin.update('object', objects[0], { attributes: { state: 'Shut' } });
  const second = (await world.worker.http.get('/sync', { params: { since: first.cursor } })).data;
  expect(second.tasks).toEqual([newer]);

  const pages = [first, second, await world.worker.pull(second.cursor)];
  const held = new Map(pages.flatMap((page) => page.objects ?? []).map((object) => [object.id, object]));
  expect([held.size, held.get(edited.id)]).toEqual([objects.length, edited]);
});

test('large records are cut into pages by their bytes, and each comes once', async () => {
  const features = Array.from({ length: 250 }, (_, number) => feature({ number, note: 'x'.repeat(10_000) }));
  await sendFile(world.admin, { id: randomUUID() }, fileOf(features), { name: 'Notes' });
  const numbers = [];
  for (let page = { cursor: '', more: true }; page.more;) {
    page = (await world.worker.http.get('/sync', { params: { since: page.cursor } })).data;
    expect(JSON.stringify(page.objects).length).toBeLessThan(PAGE.bytes);
    numbers.push(...page.objects.map(({ attributes }) => attributes.number));
  }
  expect(numbers.sort((a, b) => a - b)).toEqual([...features.keys()]);
});

test('a client that pulls while others write skips no change', async () => {
  let writing = true;
  const writes = Promise.all(Array.from({ length: 30 }, () => world.addTask())).finally(
    () => (writing = false),
  );
  const seen = [];
  for (let cursor = '', last = false; !last;) {
    last = !writing;
    const page = await world.worker.pull(cursor);
    seen.push(...page.tasks);
    cursor = page.cursor;
  }
  expect(idsOf(seen)).toEqual(idsOf(await writes));
});

test("a cursor that is unknown, or from another scope, gets a reset with the caller's whole view", async () => {
  const task = await world.addTask();
  const foreign = (await world.dispatcher.pull()).cursor;
  for (const since of [foreign, '0', '2027-01-01T00:00:00Z'])
    expect(await world.worker.pull(since)).toMatchObject({ reset: true, tasks: [task] });
});
