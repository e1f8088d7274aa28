import assert from 'node:assert/strict';
import { findRecord } from '../../backend/src/db/records';
import { PAGE } from '../../backend/src/services/sync';
import { photoBytes } from '../support/memoryDevice';
import { check, checkApp } from './checks';
import { boot, devicesOf, settle } from './devices';
import { dice } from './dice';
import { network } from './network';
import { work } from './work';

const STEPS = 120;
const FULL_PAGE = PAGE.rows;

/** Everything that can happen at a step, with how likely it is. */
const EVENTS = {
  work: [40, work],
  traffic: [105, ({ net }) => net.step()],
  wait: [10, ({ random }, app) => app.clock.advance(random.pick([1_000, 5_000, 30_000, 900_000]))],
  syncNow: [6, (_world, app) => void app.engine.syncNow()],
  signal: [
    5,
    ({ random }, { device }) => {
      device.online = random.chance(0.6);
      for (const { engine } of device.apps) engine.hintConnection(device.online);
    },
  ],
  focus: [3, (_world, { device, peers }) => device.browser && (device.browser.focused = peers)],
  kill: [
    7,
    ({ random }, { life }) =>
      Object.assign(life, { writesLeft: random.below(6), lastWriteLands: random.chance(0.5) }),
  ],
  storage: [5, ({ random }, { device }) => (device.disk.full = random.chance(0.4))],
  clockJump: [2, ({ random }, { clock }) => (clock.wall = random.pick([0, 1.8e12, 4e12]))],
  damage: [
    0.5,
    ({ random }, app) => {
      const { values } = app.device.disk;
      const key = random.pick([...values.keys()].filter((each) => each.startsWith('cache:')));
      if (!key) return;
      values.set(key, values.get(key).slice(0, 20));
      app.life.dead = true;
    },
  ],
  restart: [1, ({ net, office }) => (net.cutAll(), office.restart())],
  backup: [
    1.5,
    async (world) =>
      (world.backup = { tables: await world.office.backup(), versions: [...world.objectVersions] }),
  ],
  restore: [
    1,
    async (world) => {
      if (!world.backup) return;
      world.net.cutAll();
      await world.office.restore(world.backup.tables);
      const restoredText =
        world.backup.tables
          .flat()
          .map(({ body }) => body)
          .join() + (world.restoredText ?? '');
      Object.assign(world, { restored: true, restoredText, objectVersions: [...world.backup.versions] });
    },
  ],
};
const WEIGHTS = Object.fromEntries(Object.entries(EVENTS).map(([name, [weight]]) => [name, weight]));

/** Notes what the server did, whether or not the device hears of it. Objects have no history of their own. */
async function observe({ arrivals, objectVersions, office, sabotage }, { url, data }, send) {
  if (url === '/media') arrivals.add(data.get('id'));
  if (url !== '/outbox') return send();
  const { id, kind, payload } = JSON.parse(data);
  arrivals.add(id);
  await sabotage.beforeItem?.(office.db, id);
  const reply = await send();
  const stored = kind.startsWith('object.') && (await findRecord(office.db, 'object', payload.id));
  if (stored) objectVersions.push(stored.record);
  return reply;
}

async function drain({ net }) {
  for (let steps = 0; await settle().then(net.step); steps++)
    assert.ok(steps < 5_000, 'the traffic never ends');
}

/** Ends the faults. Nobody touches a device: its own schedule has to do the rest. */
async function heal(world, apps) {
  world.net.faultRate = 0;
  PAGE.rows = FULL_PAGE;
  for (const app of apps) {
    Object.assign(app.device, { online: true }).disk.full = false;
    app.life.writesLeft = Infinity;
  }
  for (const app of apps) if (app.life.dead) await boot(world, app);
  await drain(world);
  const head = async () =>
    (await world.office.db.selectFrom('installation').select('seq').executeTakeFirst()).seq;
  for (let round = 0, before; before !== (await head()); round++) {
    assert.ok(round < 8, 'the devices never come to rest');
    before = await head();
    for (const { clock } of apps) clock.advance(15 * 60_000);
    await drain(world);
  }
}

/** Runs real engines against the real backend under random faults, heals, and throws if a promise was broken. */
export async function simulate(office, seed, { sabotage = {}, trace = () => {} } = {}) {
  const random = dice(seed);
  const notes = { writes: 0, saved: [], notSaved: [], crashes: [], arrivals: new Set(), objectVersions: [] };
  const world = { office, random, sabotage, trace, crowded: random.chance(0.1), ...notes };
  const net = (world.net = network(office, random, (request, send) => observe(world, request, send)));
  net.trace = trace;
  world.devices = devicesOf(office, net);
  const apps = world.devices.flatMap((device) => device.apps);
  await Promise.all([office.reset(world.crowded), photoBytes('')]);

  try {
    for (const app of apps) await boot(world, app);
    // Mostly the day starts in the yard, with a signal.
    if (random.chance(0.8)) await drain(world);
    PAGE.rows = random.pick([3, 8, FULL_PAGE, FULL_PAGE]);
    net.faultRate = random.pick([0.05, 0.2, 0.4]);
    for (let step = 0; step < STEPS; step++) {
      const [name, app] = [random.weighted(WEIGHTS), random.pick(apps)];
      if (name !== 'traffic' && name !== 'work') trace(`${app.device.name}: ${name}`);
      await EVENTS[name][1](world, app);
      await settle();
      for (const each of apps) if (each.life.dead) await boot(world, each).then(settle);
    }
    await heal(world, apps);
    assert.deepEqual([...world.crashes, ...office.errors], [], 'something threw');
    const views = await check(world);

    // What is stored must say the same as what was in memory.
    for (const {
      apps: [app],
      person,
    } of world.devices) {
      app.device.online = false;
      await boot(world, app).then(settle);
      if (!app.device.browser) checkApp(app, views.get(person));
    }
    return world;
  } finally {
    PAGE.rows = FULL_PAGE;
  }
}
