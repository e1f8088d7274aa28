import fs from 'node:fs';
import { openDevice } from '../support/memoryDevice';
import { testWorld } from '../support/testWorld';

const world = testWorld({ onDisk: true });

test('after a restore the device resets, keeps its lost work readable, and can send it again', async () => {
  const { server } = world;
  const file = server.backend.settings.database.sqlite;
  const task = await world.addTask();
  await server.restart(async () => fs.copyFileSync(file, `${file}.copy`));

  const { engine, records, writes, refusals } = await openDevice(server, world.worker);
  await engine.syncNow();
  await writes.update('task', task, { status: 'accepted' });
  await engine.syncNow();
  await server.restart(async () => fs.copyFileSync(`${file}.copy`, file));

  await engine.syncNow();
  expect(records.get('task', task.id).status).toBe('new');
  expect(engine.status.entries).toMatchObject([{ state: 'lost' }]);
  await engine.retry(engine.status.entries[0].key);
  expect(await engine.syncNow()).toBe(true);
  expect((await world.dispatcher.pull()).tasks[0].status).toBe('accepted');
  expect(refusals).toEqual([]);
});
