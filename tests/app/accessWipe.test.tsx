import { screen, waitFor } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import { MESSAGES } from '../../domain';
import { accountsOf } from '../support/accounts';
import { kill, launch, launchAs, openTab, phoneWorld, press, setAirplaneMode } from '../support/native/phone';
import {
  breakStorage,
  engine,
  expectHomeOf,
  onPhone,
  settled,
  signedInId,
  statusesAtOffice,
  storedToken,
  withUnsentWork,
} from '../support/native/session';
import { sendFilesByUri } from '../support/native/uriForms';

const world = phoneWorld();
sendFilesByUri();
beforeEach(() => files.clear());
const { linkFor, preview, setBlocked, signOutAll, standingOf } = accountsOf(world);

function hold(path) {
  let release;
  world.server.fail('held', { path, times: 1, until: new Promise((resolve) => (release = resolve)) });
  const earlier = world.server.requests.length;
  const arrived = () =>
    waitFor(() =>
      expect(world.server.requests.slice(earlier).some((request) => request.endsWith(path))).toBe(true),
    );
  return { arrived, release };
}

function shoot() {
  files.set('file:///cache/shot', Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...new Array(64).fill(0)]));
  return { assets: [{ uri: 'file:///cache/shot', duration: null }] };
}

async function openTaskInProgress() {
  await world.addTask({ status: 'inProgress' });
  await launchAs(world.worker);
  await press(/^Inspect hydrant/);
}

async function expectWiped(message) {
  await screen.findByText(message);
  await settled();
  expect(await onPhone()).toEqual([]);
}

test.each([
  ['field case 15: blocking', () => setBlocked(world.worker), MESSAGES.blocked],
  ['"Sign out all devices"', () => signOutAll(world.worker), 'You were signed out. Sign in again.'],
])('%s wipes the phone at its next request, and counts what was unsent', async (_name, end, message) => {
  await withUnsentWork(world);
  await end();
  expect((await onPhone()).length).toBeGreaterThan(3);
  await setAirplaneMode(false);
  await expectWiped(message);
  expect(screen.getByText('2 unsent items had to be erased from this device.')).toBeTruthy();
  expect(await statusesAtOffice(world)).toEqual(['new', 'new']);
});

test('a block during an upload leaves no file', async () => {
  await openTaskInProgress();
  const upload = hold('/media');
  Picker.launchCameraAsync.mockImplementationOnce(async () => shoot());
  await press('Add photo');
  await upload.arrived();
  expect([...files.keys()].join()).toContain('documents');
  await setBlocked(world.worker);
  void engine().sync();
  await screen.findByText(/^1 unsent item /);
  upload.release();
  await expectWiped(MESSAGES.blocked);
  expect((await world.dispatcher.pull()).media).toEqual([]);
});

test('a block while the camera is open leaves no photo', async () => {
  await openTaskInProgress();
  let closeCamera;
  Picker.launchCameraAsync.mockImplementationOnce(() => new Promise((resolve) => (closeCamera = resolve)));
  await press('Add photo');
  await waitFor(() => expect(closeCamera).toBeDefined());
  await setBlocked(world.worker);
  void engine().sync();
  await screen.findByText(MESSAGES.blocked);
  closeCamera(shoot());
  await waitFor(() => expect([...files.keys()]).toEqual([]));
  await expectWiped(MESSAGES.blocked);
});

test('an interrupted wipe shows no data, and finishes at the next start with no signal', async () => {
  await withUnsentWork(world);
  await setBlocked(world.worker);
  const mend = breakStorage('multiRemove');
  await setAirplaneMode(false);
  await screen.findByText(/could not be erased/).finally(mend);
  await kill();
  expect((await onPhone()).length).toBeGreaterThan(3);
  await setAirplaneMode(true);
  launch();
  await expectWiped(MESSAGES.blocked);
  expect(screen.getByText(/^2 unsent items /)).toBeTruthy();
});

test('a full disk does not stop a wipe', async () => {
  await withUnsentWork(world);
  await setBlocked(world.worker);
  const mend = breakStorage('setItem');
  await setAirplaneMode(false);
  await expectWiped(MESSAGES.blocked).finally(mend);
});

test('a wipe in the background is explained at the next start', async () => {
  await withUnsentWork(world);
  await setBlocked(world.worker);
  const state = AppState.currentState;
  AppState.currentState = 'background';
  await setAirplaneMode(false);
  await screen.findByText(MESSAGES.blocked).finally(() => (AppState.currentState = state));
  await kill();
  expect(await onPhone()).toEqual(['wiping']);
  launch();
  await expectWiped(/^2 unsent items /);
});

test('a new link after a wipe still says what was erased', async () => {
  await withUnsentWork(world);
  await signOutAll(world.worker);
  const { url } = await linkFor(world.worker);
  await kill();
  await setAirplaneMode(false);
  Linking.tap(url);
  launch();
  await settled();
  await expectHomeOf(world.worker);
  expect(await screen.findByText(/^2 unsent items /)).toBeTruthy();
});

describe('field case 17: on a shared phone', () => {
  test('signing out names the unsent work, and erases it only when told to', async () => {
    await withUnsentWork(world);
    await openTab('Settings');
    await press('Sign out');
    await screen.findByText(/^2 unsent items will be erased/);
    await press('Stay');
    await settled();
    expect(engine().status.pending).toBe(2);
    await press('Sign out');
    await press('Erase and sign out');
    await expectWiped('Welcome');
  });

  test('a block that arrives during the question takes the question away', async () => {
    await withUnsentWork(world);
    await openTab('Settings');
    await press('Sign out');
    await screen.findByText(/^2 unsent items will be erased/);
    await setBlocked(world.worker);
    await setAirplaneMode(false);
    await expectWiped(MESSAGES.blocked);
    expect(screen.queryByRole('button', { name: 'Stay' })).toBeNull();
  });

  test('signing out first sends what it can, and ends the token', async () => {
    await withUnsentWork(world);
    const token = storedToken();
    world.server.fail('unreachable', { path: '/outbox' });
    await setAirplaneMode(false);
    await engine().syncNow();
    await openTab('Settings');
    world.server.heal();
    await press('Sign out');
    await press('Yes, sign out');
    await expectWiped('Welcome');
    expect(await statusesAtOffice(world)).toEqual(['accepted', 'accepted']);
    await waitFor(async () => expect(await standingOf(token)).toBe('unauthorized'));
  });

  test('a photo that the server refused counts as unsent', async () => {
    await openTaskInProgress();
    world.server.fail('refusing', { status: 413, path: '/media' });
    Picker.launchCameraAsync.mockImplementationOnce(async () => shoot());
    await press('Add photo');
    await waitFor(() => expect(engine().status.entries.map(({ state }) => state)).toEqual(['refused']));
    Linking.tap((await linkFor(world.worker2)).url);
    expect(await screen.findByText(/^1 unsent item will be erased/)).toBeTruthy();
  });

  test('a colleague’s link asks first, and afterwards nothing of the first worker shows or is sent', async () => {
    await withUnsentWork(world);
    const first = storedToken();
    const { url, code } = await linkFor(world.worker2);
    world.server.fail('refusing', { status: 503, path: '/outbox' });
    await setAirplaneMode(false);
    Linking.tap(url);
    await screen.findByText(/^2 unsent items will be erased/);
    await press('Stay');
    await settled();
    expect([signedInId(), engine().status.pending]).toEqual([world.worker.id, 2]);
    expect((await preview(code)).status).toBe(200);

    Linking.tap(url);
    await screen.findByText('Sign out and continue as Vera Novak?');
    // Its answer, "signed out", comes only once the colleague is in.
    const late = hold('/sync');
    void engine().sync();
    await late.arrived();
    await press('Erase and sign out');
    await expectHomeOf(world.worker2);
    await waitFor(async () => expect(await standingOf(first)).toBe('unauthorized'));
    late.release();
    world.server.heal();
    await engine().syncNow();
    await settled();
    expect(engine().status).toMatchObject({ user: { id: world.worker2.id }, entries: [] });
    expect(await screen.findByText(MESSAGES.noTasks)).toBeTruthy();
    expect(await statusesAtOffice(world)).toEqual(['new', 'new']);
  });
});
