import { manualClock, memoryStorage, openDevice } from '../support/memoryDevice';
import { memoryBrowser } from '../support/memoryTabs';

/** Lets every device run as far as it can without the network. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

const never = () => new Promise(() => {});

/** The disk as one run of the app sees it. The app dies just before or just after its last write. */
function mortal(disk, life) {
  const guard =
    (write) =>
    async (...args) => {
      if (life.dead) return never();
      if (life.writesLeft-- > 0) return write(...args);
      life.dead = true;
      if (life.lastWriteLands) await write(...args).catch(() => undefined);
      return never();
    };
  return { ...disk, set: guard(disk.set), remove: guard(disk.remove) };
}

/** A phone has one copy of the app. A browser has two tabs on plain HTTP, where they cannot take turns. */
export function devicesOf({ people }, net) {
  return Object.entries(people).map(([name, person]) => {
    const browser = name === 'dispatcher' ? memoryBrowser({ locks: false, post: net.post }) : undefined;
    const device = {
      name,
      person,
      browser,
      disk: memoryStorage(),
      files: new Map(),
      online: true,
      seen: new Set(),
    };
    device.apps = Array.from({ length: browser ? 2 : 1 }, () => ({ device, clock: { wall: 1.8e12 } }));
    return device;
  });
}

/** Starts the app, killing the run before it. */
export async function boot({ office, net, random, sabotage }, app) {
  const { device } = app;
  if (app.life) app.life.dead = true;
  app.peers?.close();
  const life = { dead: false, writesLeft: Infinity };
  const disk = mortal(device.disk, life);
  const storage = sabotage.storage?.(disk) ?? disk;
  const peers = device.browser?.openTab(storage);
  const clock = Object.assign(manualClock(), { wall: app.clock.wall });
  const defaults = { adapter: net.adapter(() => device.online && !life.dead) };
  const options = { storage, peers, clock, defaults, files: device.files, newId: random.id };
  Object.assign(app, { life, peers }, await openDevice(office, device.person, options));
  app.engine.setForeground(true);
}
