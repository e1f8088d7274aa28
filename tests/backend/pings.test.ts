import { keepPruningPings } from '../../backend/src/services/pings';
import { isPingDue } from '../../domain';
import { SITE } from '../support/crew';
import { testWorld } from '../support/testWorld';

const world = testWorld();
afterEach(() => jest.restoreAllMocks());
const now = Date.now();
const fix = (seconds, metres = 0) => ({
  ...SITE,
  lat: SITE.lat + metres / 111_195,
  at: new Date(now + seconds * 1000).toISOString(),
});

test('a ping is due after 2 minutes or 50 metres', () => {
  const due = [fix(119, 49), fix(120), fix(5, 51)].map((next) => isPingDue(fix(0), next));
  expect(due).toEqual([false, true, true]);
});

test('dispatchers get the newest ping by time, and nobody pings for another', async () => {
  const { worker, worker2, dispatcher } = world;
  const ping = async (from, sent) => (await from.http.post('/pings', { userId: worker.id, ...sent })).status;
  for (const sent of [fix(0), fix(0), fix(-60, 80), fix(3600, 500)])
    expect(await ping(worker, sent)).toBe(200);
  expect(await ping(worker2, fix(1))).toBe(403);
  expect((await dispatcher.pull()).positions).toEqual([{ id: worker.id, userId: worker.id, ...fix(0) }]);
  expect((await worker2.pull()).positions).toEqual([]);
});

test('a ping learns which of its tasks have ended, and nothing of other organizations’', async () => {
  const { worker, worker2, dispatcher, sysAdmin, addTask } = world;
  const going = [await addTask(), await addTask({ status: 'inProgress' })];
  const ended = [
    await addTask({ status: 'done' }),
    await dispatcher.update('task', await addTask(), { status: 'cancelled' }),
    await addTask({ assigneeId: worker2.id, status: 'inProgress' }),
  ].map(({ id }) => id);
  const taskIds = [...going.map(({ id }) => id), ...ended, crypto.randomUUID()];
  const ask = async ({ http, id }) => (await http.post('/pings', { userId: id, ...fix(0), taskIds })).data;

  const reply = await ask(worker);
  expect([reply.trackingEnabled, reply.endedTaskIds.sort()]).toEqual([false, ended.sort()]);
  expect((await dispatcher.pull()).positions[0]).not.toHaveProperty('taskIds');

  const other = await sysAdmin.create('organization', { name: 'Hillside Gas' });
  const stranger = await world.addUser('Olga Berg', 'worker', { orgId: other.id });
  expect((await ask(stranger)).endedTaskIds).toEqual([]);
});

test('a bad position is refused, and zero is a position', async () => {
  const { worker } = world;
  const send = async (change) =>
    (await worker.http.post('/pings', { userId: worker.id, ...fix(0), ...change })).data;
  for (const change of [{ lat: 91 }, { lng: null }, { at: 'yesterday' }, { taskIds: ['x'] }])
    expect((await send(change)).error).toBe('invalid');
  expect(await send({ lat: 0, lng: 0 })).toEqual({});
});

test('pings and last positions go after 30 days, also for someone who never pings again', async () => {
  const { worker, worker2, dispatcher, server } = world;
  const DAY = 24 * 60 * 60;
  for (const [from, days] of [
    [worker, 29],
    [worker2, 29],
    [worker2, 1],
    [worker2, 31],
  ])
    await from.http.post('/pings', { userId: from.id, ...fix(-days * DAY) });
  const kept = async () =>
    (await server.backend.db.selectFrom('pings').select('user_id').execute()).map((row) => row.user_id);
  expect(await kept()).toHaveLength(3);

  const hourly = jest.spyOn(globalThis, 'setInterval');
  const stop = await keepPruningPings(server.backend);
  const [[prune, every]] = hourly.mock.calls;
  expect([every, (await kept()).length]).toEqual([60 * 60_000, 3]);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(now + 2 * DAY * 1000);
  prune();
  await stop();
  expect(await kept()).toEqual([worker2.id]);
  expect((await dispatcher.pull()).positions.map(({ id }) => id)).toEqual([worker2.id]);

  clock.mockReturnValue(now + 40 * DAY * 1000);
  await server.restart();
  expect(await kept()).toEqual([]);
});
