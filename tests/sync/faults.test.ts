import { randomUUID } from 'node:crypto';
import { openDevice } from '../support/memoryDevice';
import { testWorld } from '../support/testWorld';

const world = testWorld();

async function deviceWith(draft) {
  const task = await world.addTask(draft);
  const device = await openDevice(world.server, world.worker);
  await device.engine.syncNow();
  const shown = () => device.records.get('task', task.id);
  return { ...device, task, shown, move: (status) => device.writes.update('task', shown(), { status }) };
}

test('field case 1: a lost reply applies the edit once', async () => {
  const { engine, move, task } = await deviceWith({ status: 'inProgress' });
  world.server.fail('replyLost', { path: '/outbox', times: 1 });
  await move('done');
  await engine.push();
  expect(engine.status.pending).toBe(1);
  expect(await engine.syncNow()).toBe(true);

  const { tasks, events } = await world.dispatcher.pull();
  expect(tasks[0].version).toBe(task.version + 1);
  expect(events.filter(({ type }) => type === 'done')).toHaveLength(1);
  expect(engine.status.entries.map(({ state }) => state)).toEqual(['sent']);
});

test('field case 2: an edit stays on screen while only /outbox fails, and retries on schedule', async () => {
  const { engine, move, shown, clock } = await deviceWith();
  world.server.fail('portal', { path: '/outbox', status: 500 });
  await move('accepted');
  await engine.push();
  for (const wait of [5_000, 30_000, 300_000, 900_000, 900_000]) {
    expect(engine.status.nextRetryAt - clock.now()).toBe(wait);
    clock.advance(wait);
    await engine.push();
  }
  expect(await engine.syncNow()).toBe(false);
  expect([shown().status, engine.status.pending]).toEqual(['accepted', 1]);
  world.server.heal();
  expect(await engine.syncNow()).toBe(true);
});

test('field cases 3 and 12: offline work survives a kill and a clock jump, and arrives in order', async () => {
  const { engine, move, storage, clock, task } = await deviceWith();
  world.server.fail('unreachable');
  await move('accepted');
  await move('inProgress');
  clock.wall = 0;
  await Promise.all([move('done'), move('done')]);
  await engine.stop();

  const again = await openDevice(world.server, world.worker, { storage });
  expect(again.records.get('task', task.id).status).toBe('done');
  expect(again.engine.status.entries).toHaveLength(3);
  world.server.heal();
  expect(await again.engine.syncNow()).toBe(true);
  expect((await world.dispatcher.pull()).tasks[0].status).toBe('done');
});

test.each([401, 403, 200])(
  'field case 16: a portal page with status %i is not the API speaking',
  async (status) => {
    const { engine, move, refusals } = await deviceWith();
    world.server.fail('portal', { status });
    await move('accepted');
    expect(await engine.syncNow()).toBe(false);
    expect([engine.status.pending, refusals]).toEqual([1, []]);
  },
);

test('field case 18: with storage full, a completion is not called saved', async () => {
  const { move, shown, storage } = await deviceWith({ status: 'inProgress' });
  storage.full = true;
  await expect(move('done')).rejects.toThrow('Not saved');
  expect(shown().status).toBe('inProgress');
});

test('work on a cancelled task goes to history, and the task leaves the phone', async () => {
  const { engine, move, shown, task } = await deviceWith({ status: 'inProgress' });
  await world.dispatcher.update('task', task, { status: 'cancelled' });
  await move('done');
  await engine.syncNow();
  expect(shown()).toBeUndefined();
  expect(engine.status.entries).toMatchObject([
    { state: 'overridden', subject: task.title, lostFields: expect.arrayContaining(['status']) },
  ]);
  expect((await world.dispatcher.pull()).events.at(-1)).toMatchObject({
    type: 'conflict',
    details: { values: { status: 'done' } },
  });
});

test('a large cache is stored in bounded chunks, and a damaged one spares the outbox', async () => {
  for (let count = 0; count < 40; count++) await world.addTask({ description: randomUUID().repeat(250) });
  const { engine, move, storage } = await deviceWith();
  await engine.syncNow();
  expect(Math.max(...[...storage.values.values()].map((text) => text.length))).toBeLessThan(100_000);

  storage.written = 0;
  await move('accepted');
  await engine.syncNow();
  expect(storage.written).toBeLessThan(110_000);

  world.server.fail('unreachable');
  await move('inProgress');
  await engine.stop();
  storage.values.set('cache:task:0', '[{"id');
  world.server.heal();
  const again = await openDevice(world.server, world.worker, { storage });
  expect(await again.engine.syncNow()).toBe(true);
  expect(again.records.all('task')).toHaveLength(41);
  expect(again.records.all('task').filter(({ status }) => status === 'inProgress')).toHaveLength(1);
});
