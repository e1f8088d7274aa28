import axios from 'axios';
import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { Refusal, movesFor } from '../../domain';
import { NotSaved } from '../../src/services/sync';
import { seedCrew } from '../support/crew';
import { manualClock, memoryStorage, openDevice } from '../support/memoryDevice';
import { startStandIn } from '../support/standIn';

const STEPS = 40;
const overNetwork = axios.getAdapter('http');

function dice(seed) {
  let throws = 0;
  const next = () => createHash('md5').update(`${seed}/${throws++}`).digest().readUInt32LE() / 2 ** 32;
  return { chance: (odds) => next() < odds, pick: (list) => list[Math.floor(next() * list.length)] };
}

/** Loses requests and replies, and answers in the server's place, until the world heals. */
const badNetwork = (random, world) => async (config) => {
  const fault = !world.healed && random.chance(0.3) && random.pick(['request', 'reply', 'portal', 'proxy']);
  if (fault === 'portal') return { status: 200, data: '<html>Log in</html>', headers: {}, config };
  if (fault === 'proxy')
    throw new axios.AxiosError('Bad gateway', '', config, null, { status: 502, data: '' });
  if (!fault) return overNetwork(config);
  if (fault === 'reply') await overNetwork(config).catch(() => undefined);
  throw new axios.AxiosError('Network Error');
};

/** Once `writesLeft` runs out nothing more is stored, as if the app had been killed there. */
function mortal(disk) {
  const life = { writesLeft: Infinity };
  const guard =
    (write) =>
    (...args) =>
      life.writesLeft-- > 0 ? write(...args) : Promise.reject(new Error('killed'));
  return Object.assign(life, { ...disk, set: guard(disk.set), remove: guard(disk.remove) });
}

/** One random write. Returns a text that it alone carries, if it has one. */
async function act(random, { engine, records, writes }, { workers, defId }) {
  const { user } = engine.status;
  const mark = randomUUID();
  const task = random.pick(records.all('task'));
  const assigneeId = random.pick(workers);
  if (user.role !== 'worker' && (!task || random.chance(0.25))) {
    const draft = {
      id: randomUUID(),
      title: 'Job',
      address: mark,
      assigneeId,
      dueAt: '2030-01-01T00:00:00Z',
    };
    // Long enough that the cache spans several chunks.
    await writes.create('task', { ...draft, description: 'x'.repeat(9_000), fields: [{ defId }] });
    return mark;
  }
  if (!task) return undefined;
  if (random.chance(0.55)) {
    await writes.update('task', task, { fields: [{ defId, value: mark }] });
    return mark;
  }
  const status = random.pick(movesFor(user, task));
  const reassigns = user.role !== 'worker' && random.chance(0.7);
  await writes.update(
    'task',
    task,
    reassigns ? { assigneeId } : { status, ...(status === 'rejected' && { rejectReason: 'No access' }) },
  );
  return undefined;
}

const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

async function check(devices, saved, crew) {
  const { tasks, events } = await crew.dispatcher.pull();
  const held = [
    ...tasks.map(({ address }) => address),
    ...events.flatMap(({ details }) => Object.values(details.values ?? {})),
  ];
  for (const [mark, device] of saved) {
    const refused = device.engine.status.entries.filter(
      ({ state, item }) => state === 'refused' && JSON.stringify(item).includes(mark),
    );
    assert.equal(
      held.filter((value) => value === mark).length + refused.length,
      1,
      'a saved write must be held exactly once',
    );
  }
  for (const { engine, records, person } of devices) {
    const view = await person.pull();
    assert.equal(engine.status.pending, 0, 'queues must be empty');
    assert.deepEqual(byId(records.all('task')), byId(view.tasks), "a device must equal the server's view");
    assert.deepEqual(byId(records.all('event')), byId(view.events), 'so must its history');
    assert.ok(
      records.all('user').every(({ orgId }) => orgId === crew.orgId),
      "nobody may hold another organization's data",
    );
  }
}

/** Runs real engines against the real backend under random faults, heals, and throws if anything was lost or doubled. */
export async function simulate(seed) {
  const random = dice(seed);
  const server = await startStandIn();
  const crew = await seedCrew(server);
  const other = await crew.sysAdmin.create('organization', { name: 'Other' });
  await crew.addUser('Olga Petrov', 'worker', { orgId: other.id });
  const { id: defId } = await crew.admin.create('fieldDef', { label: 'Notes', type: 'text' });
  const world = { healed: false, workers: [crew.worker.id, crew.worker2.id], defId };
  const devices = [crew.worker, crew.worker2, crew.dispatcher, crew.admin].map((person) => ({
    person,
    disk: memoryStorage(),
  }));

  async function boot(device) {
    await device.engine?.stop();
    const defaults = { adapter: badNetwork(dice(`${seed}/${random.pick([...Array(1000).keys()])}`), world) };
    Object.assign(
      device,
      await openDevice(server, device.person, {
        storage: mortal(device.disk),
        clock: manualClock(),
        defaults,
      }),
    );
  }

  const saved = new Map();
  try {
    for (const device of devices) await boot(device);
    for (let step = 0; step < STEPS; step++) {
      const device = random.pick(devices);
      device.disk.full = random.chance(0.08);
      if (random.chance(0.15)) device.storage.writesLeft = random.pick([0, 1, 2, 3, 4]);
      if (random.chance(0.05)) device.clock.wall = random.pick([0, 4e12]);
      if (random.chance(0.02)) await server.restart();
      if (random.chance(0.6)) await device.engine.syncNow();
      try {
        const mark = await act(random, device, world);
        if (mark) saved.set(mark, device);
      } catch (error) {
        if (!(error instanceof NotSaved || error instanceof Refusal)) throw error;
      }
      await device.engine.push();
      if (device.storage.writesLeft <= 0) await boot(device);
    }

    world.healed = true;
    for (const device of devices) {
      device.disk.full = false;
      await boot(device);
    }
    // Sending, then delivery receipts, then the pull that shows those.
    for (let round = 0; round < 3; round++) for (const { engine } of devices) await engine.syncNow();
    await check(devices, saved, crew);
  } finally {
    for (const { engine } of devices) await engine?.stop();
    await server.close();
  }
}
