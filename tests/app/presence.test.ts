import { moveApp, resetGps } from '../support/native/gps';
import * as Network from 'expo-network';
import { watchPresence } from '../../src/services/device/presence';
import { deviceWithTask, until } from '../support/syncedDevice';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const WIFI = { type: 'WIFI', isInternetReachable: false };
let device, unwatch;

/** One change waits for its retry, on a clock that stands still. */
beforeEach(async () => {
  resetGps();
  Network.setConnected(true, WIFI);
  device = await deviceWithTask(world);
  unwatch = watchPresence(device.engine);
  await device.engine.sync();
});
afterEach(async () => {
  unwatch();
  await device.engine.stop();
});

async function failOnce(where = {}) {
  world.server.fail('unreachable', where);
  await device.move('accepted');
  await device.engine.sync();
  await device.engine.push();
  world.server.heal();
}

test('work that failed in a pocket goes as soon as the app is opened', async () => {
  moveApp('background');
  await failOnce({ path: '/outbox' });
  expect(device.engine.status).toMatchObject({ pending: 1, offline: false });
  moveApp('active');
  await until(device.engine, ({ pending }) => pending === 0);
});

test('the wait is kept while the network stays the same, and skipped once it reaches the internet', async () => {
  await failOnce();
  Network.setConnected(true, WIFI);
  await device.engine.push();
  expect(device.engine.status).toMatchObject({ pending: 1, offline: true });
  Network.setConnected(true, { ...WIFI, isInternetReachable: true });
  await until(device.engine, ({ pending }) => pending === 0);
});
