import { isPingDue } from '../../domain';
import { SITE } from '../support/crew';
import { testWorld } from '../support/testWorld';

const world = testWorld();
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
