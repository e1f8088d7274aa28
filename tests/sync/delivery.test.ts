import { openDevice } from '../support/memoryDevice';
import { testWorld } from '../support/testWorld';

const world = testWorld();

test('a task reaches its worker, and their completion reaches the office', async () => {
  const task = await world.addTask();
  const { engine, records, writes } = await openDevice(world.server, world.worker);
  expect(await engine.syncNow()).toBe(true);
  for (const status of ['accepted', 'inProgress', 'done'])
    await writes.update('task', records.get('task', task.id), { status });
  expect(await engine.syncNow()).toBe(true);

  const office = await world.dispatcher.pull();
  expect(office.tasks).toMatchObject([{ status: 'done', version: 4, deliveredAt: expect.any(String) }]);
  expect(office.events.map(({ type }) => type)).toEqual(['created', 'accepted', 'inProgress', 'done']);
  expect(records.all('task')).toEqual(office.tasks);
});
