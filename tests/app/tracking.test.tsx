import {
  deliver,
  gps,
  isTracking,
  located,
  moveApp,
  resetGps,
  timeAt,
  trackingOptions,
} from '../support/native/gps';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { MOST_QUEUED } from '../../src/services/tracking/trail';
import { deviceOf } from '../support/crew';
import { kill, launch, launchAs, openTab, phoneWorld, press, setAirplaneMode } from '../support/native/phone';

const world = phoneWorld();
beforeEach(resetGps);

const until = (tracking) => waitFor(() => expect(isTracking()).toBe(tracking));
const toggle = () => press('Background tracking', 'switch');
const switchIs = (checked) => screen.findByRole('switch', { name: 'Background tracking', checked });
const queue = async () => JSON.parse((await AsyncStorage.getItem('pings')) ?? '[]');

async function received() {
  const rows = await world.server.backend.db.selectFrom('pings').select('at').orderBy('at').execute();
  return rows.map(({ at }) => new Date(Number(at)).toISOString());
}

async function turnOn() {
  await openTab('Settings');
  await toggle();
  await press('Turn on');
}

async function launchEnabled() {
  Object.assign(gps, { foreground: 'granted', background: 'granted' });
  await world.worker.update('user', world.worker.user, { trackingEnabled: true });
  await launchAs(world.worker);
}

/** A worker on a task, being tracked. */
async function launchTracked() {
  const task = await world.addTask({ status: 'inProgress' });
  await launchEnabled();
  await until(true);
  return task;
}

/** Ends the app, and loads its entry file anew as the system does for a position, with no screen. */
async function closeApp() {
  await kill();
  moveApp('background');
  jest.requireMock('expo-task-manager').tasks.clear();
  const device = ['expo-task-manager', 'expo-location', 'expo-secure-store', 'expo-constants', 'axios'];
  const kept = [...device, 'react-native', '@react-native-async-storage/async-storage'].map((name) => [
    name,
    require(name),
  ]);
  jest.isolateModules(() => {
    for (const [name, module] of kept) jest.doMock(name, () => module);
    jest.doMock('expo', () => ({ registerRootComponent() {} }));
    jest.doMock('../../App', () => null);
    require('../../index');
  });
}

describe('the switch', () => {
  test('is off at first, warns about the battery, and tracks only once turned on', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    const ask = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    await world.addTask({ status: 'inProgress' });
    await launchAs(world.worker);
    await openTab('Settings');
    await switchIs(false);
    await toggle();
    await screen.findByText(/drains the battery faster.*will ask for your location/s);
    await press('Cancel');
    expect([gps.foreground, isTracking()]).toEqual(['unasked', false]);

    await turnOn();
    await until(true);
    expect(trackingOptions()).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.anything(),
    });
    expect(ask.mock.calls.flat()).toEqual(
      Platform.OS === 'android' ? ['android.permission.POST_NOTIFICATIONS'] : [],
    );
    await waitFor(async () => expect((await world.worker.pull()).user.trackingEnabled).toBe(true));
    expect(screen.queryAllByText('Open settings').length).toBe(0);

    await toggle();
    await until(false);
  });

  test('stays off when location is refused, and leads to the settings', async () => {
    gps.answer = { foreground: 'denied' };
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await launchAs(world.worker);
    await turnOn();
    await screen.findByText(/Allow it in the phone’s settings/);
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    await switchIs(false);
    expect(gps.background).toBe('unasked');

    gps.foreground = 'granted';
    moveApp('active');
    await waitFor(() => expect(screen.queryAllByText('Open settings').length).toBe(0));
  });

  test('explains each lesser access, and looks again when the app returns', async () => {
    gps.answer = { background: 'denied' };
    await world.addTask({ status: 'inProgress' });
    await launchAs(world.worker);
    await turnOn();
    await screen.findByText(/may stop when the app is closed/);
    await until(true);

    for (const [change, advice, tracking] of [
      [{ precise: false }, /only roughly/, true],
      [{ switchedOn: false }, /switched off on this phone/, false],
      [{ foreground: 'denied' }, /Allow it in the phone’s settings/, false],
    ]) {
      Object.assign(gps, change);
      moveApp('active');
      await screen.findAllByText(advice);
      await until(tracking);
    }
    await screen.findByText('Tracking is not running');
  });

  test('turned on from another device, asks for this phone’s permission', async () => {
    await world.worker.update('user', world.worker.user, { trackingEnabled: true });
    await world.addTask({ status: 'inProgress' });
    await launchAs(world.worker);
    await screen.findByText('Tracking is not running');
    await openTab('Settings');
    await press('Allow location');
    await until(true);
  });
});

test('offline, it runs from Start to Complete, and its pings arrive later without counting as uploads', async () => {
  await world.addTask({ status: 'accepted' });
  await launchEnabled();
  await press(/Inspect hydrant/);
  await setAirplaneMode(true);
  expect(isTracking()).toBe(false);

  await press('Start');
  await until(true);
  await deliver(located(0), located(119, 49), located(120, 49));
  await deliver(located(125, 98), located(126, 400, -1));
  await deliver(located(130, 100));
  await press('Complete');
  await until(false);
  await screen.findAllByText(/\b1 pending upload/);
  expect(await received()).toEqual([]);

  await setAirplaneMode(false);
  await waitFor(async () => expect(await received()).toEqual([0, 120, 130].map(timeAt)));
  await waitFor(async () => expect(await queue()).toEqual([]));
});

test('it starts again each time the app comes to the front', async () => {
  await launchTracked();
  const { starts } = gps;
  moveApp('background');
  moveApp('active');
  await waitFor(() => expect(gps.starts).toBe(starts + 1));
});

test('a blocked user’s tracking stops and their pings are erased', async () => {
  await launchTracked();
  world.server.fail('unreachable', { path: '/pings' });
  await deliver(located(0));
  expect(await queue()).toHaveLength(1);
  await world.admin.update('user', (await world.worker.pull()).user, { blocked: true });
  moveApp('active');
  await screen.findByText(/Your account is blocked/);
  expect([isTracking(), await queue(), await AsyncStorage.getItem('tracking')]).toEqual([false, [], null]);
});

describe('with the app closed', () => {
  test('pings go on by the same rule, and a long silence keeps only the newest', async () => {
    await launchTracked();
    await deliver(located(0));
    await closeApp();
    await deliver(located(60), located(121));
    expect(await received()).toEqual([0, 121].map(timeAt));

    await setAirplaneMode(true);
    await deliver(...Array.from({ length: MOST_QUEUED + 5 }, (_, n) => located(122 + n, 60 * (n + 1))));
    const kept = await queue();
    expect([kept.length, kept[0].at]).toEqual([MOST_QUEUED, timeAt(127)]);

    await setAirplaneMode(false);
    await deliver(located(3000));
    expect((await world.dispatcher.pull()).positions).toMatchObject([{ at: timeAt(3000) }]);
    expect(isTracking()).toBe(true);
  });

  const user = async () => (await world.worker.pull()).user;
  test.each([
    ['a cancellation', (task) => world.dispatcher.update('task', task, { status: 'cancelled' })],
    ['a reassignment', (task) => world.dispatcher.update('task', task, { assigneeId: world.worker2.id })],
    ['a block', async () => world.admin.update('user', await user(), { blocked: true })],
    [
      'turning it off elsewhere',
      async () =>
        (await deviceOf(world.server, await user())).update('user', await user(), { trackingEnabled: false }),
    ],
  ])('%s stops it at the next ping', async (_cause, happen) => {
    const task = await launchTracked();
    await closeApp();
    await happen(task);
    await deliver(located(0));
    expect(isTracking()).toBe(false);
  });

  test('a switch and a Start that are still unsent do not stop it, nor does a Wi-Fi login page', async () => {
    await world.addTask({ status: 'accepted' });
    await launchAs(world.worker);
    await screen.findByText('Inspect hydrant');
    world.server.fail('unreachable', { path: '/outbox' });
    await turnOn();
    await switchIs(true);
    await openTab('Tasks');
    await press(/Inspect hydrant/);
    await press('Start');
    await until(true);
    await closeApp();

    world.server.fail('portal', { path: '/pings', status: 401, times: 1 });
    await deliver(located(0));
    await deliver(located(120));
    expect([isTracking(), await received()]).toEqual([true, [0, 120].map(timeAt)]);

    moveApp('active');
    launch();
    await screen.findByText('Inspect hydrant');
    expect(isTracking()).toBe(true);
  });
});
