import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { MESSAGES, NO_TOKEN_MESSAGE } from '../../domain';
import { accountsOf } from '../support/accounts';
import { PASSWORD } from '../support/crew';
import { kill, launch, launchAs, phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';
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

const world = phoneWorld();
const { linkFor, preview, setAccess, setBlocked } = accountsOf(world);
afterEach(() => void (SecureStore.keychain.locked = false));

async function expectWorkToArrive() {
  await expectHomeOf(world.worker);
  await setAirplaneMode(false);
  await engine().syncNow();
  expect(await statusesAtOffice(world)).toEqual(['accepted', 'accepted']);
}

async function signIn({ user }) {
  await type('Email', user.email);
  await type('Password', PASSWORD);
  await press('Sign in');
}

test('field case 16: only the API’s own word ends a sign-in', async () => {
  await withUnsentWork(world);
  const token = storedToken();
  const json = (status, body) => ['refusing', { status, body }];
  for (const [mode, options] of [
    ['refusing', { status: 503 }],
    ['portal', { status: 401 }],
    ['portal', { status: 403 }],
    ['portal', { status: 200 }],
    json(401, { message: 'Unauthorized' }),
    json(401, { error: 'bad_credentials', message: 'Wrong email or password.' }),
    json(502, { error: 'unauthorized', message: 'From a gateway.' }),
    json(200, { error: 'blocked', message: 'From a filter.' }),
    json(401, { error: 'unauthorized', message: NO_TOKEN_MESSAGE }),
  ]) {
    world.server.fail(mode, options);
    await setAirplaneMode(false);
    expect(await engine().syncNow()).toBe(false);
    await settled();
    expect([storedToken(), engine().status.pending]).toEqual([token, 2]);
    await setAirplaneMode(true);
    world.server.heal();
  }
  await expectWorkToArrive();
});

test('a restart of the server, a new link, password and role keep the sign-in and the work', async () => {
  await withUnsentWork(world);
  await world.server.restart();
  await linkFor(world.worker);
  await world.admin.http.post(`/users/${world.worker.id}/password`, { password: 'a new secret' });
  await world.admin.update('user', world.worker.user, { role: 'dispatcher' });
  await expectWorkToArrive();
  expect(engine().status.user.role).toBe('dispatcher');
});

test('a locked keychain signs nobody out, and the app opens once the phone is unlocked', async () => {
  await withUnsentWork(world);
  await kill();
  SecureStore.keychain.locked = true;
  AppState.addEventListener.mockClear();
  launch();
  await screen.findByText(/Your work is kept\. Unlock the device/);
  await waitFor(() => expect(AppState.addEventListener).toHaveBeenCalled());
  SecureStore.keychain.locked = false;
  for (const [, listener] of [...AppState.addEventListener.mock.calls]) listener('active');
  await expectWorkToArrive();
});

test('storage that cannot be read signs nobody out', async () => {
  await withUnsentWork(world);
  await kill();
  const mend = breakStorage('multiGet');
  launch();
  await screen.findByText('This device’s storage is not available').finally(mend);
  await press('Try again');
  await expectWorkToArrive();
});

test('a phone that lost its token keeps the work for its owner, and warns anyone else', async () => {
  await withUnsentWork(world);
  await kill();
  SecureStore.values.clear();
  await setAirplaneMode(false);
  launch();
  await screen.findByText(/^Sign in again as Wes Turner/);
  const { url, code } = await linkFor(world.worker2);
  for (const tryAsColleague of [() => Linking.tap(url), () => signIn(world.worker2)]) {
    await tryAsColleague();
    await screen.findByText('Erase the data of Wes Turner?');
    await press('Cancel');
    await settled();
  }
  expect((await preview(code)).status).toBe(200);
  await signIn(world.worker);
  await expectWorkToArrive();
});

test('a token that outlived an uninstall is erased, not used', async () => {
  SecureStore.values.set('token', world.worker.token);
  launch();
  await screen.findByLabelText('Email');
  expect(await onPhone()).toEqual([]);
  expect(world.server.requests).not.toContain('GET /sync');
});

test('work whose owner is unknown is never sent as the next person', async () => {
  await withUnsentWork(world);
  await kill();
  await AsyncStorage.removeItem('session');
  await setAirplaneMode(false);
  await launchAs(world.worker2);
  expect(engine().status.entries).toEqual([]);
  expect(engine().records.all('task')).toEqual([]);
});

test('no access locks the app, also after a restart with no signal, and the work goes when it returns', async () => {
  await withUnsentWork(world);
  await setAccess(false);
  await setAirplaneMode(false);
  await screen.findByText(MESSAGES.noAccess);
  await press('Check again');
  await screen.findByText(/^Still no access/);
  await kill();
  await setAirplaneMode(true);
  launch();
  await screen.findByText(/keeps 2 unsent items/);
  expect(screen.queryByText('Inspect hydrant')).toBeNull();

  await setAirplaneMode(false);
  await engine().syncNow();
  await setAccess(true);
  await press('Check again');
  await expectHomeOf(world.worker);
  await waitFor(async () => expect(await statusesAtOffice(world)).toEqual(['accepted', 'accepted']));
});

test('a block still wipes a locked app', async () => {
  await launchAs(world.worker);
  await setAccess(false);
  await engine().sync();
  await screen.findByText(MESSAGES.noAccess);
  await setBlocked(world.worker);
  await press('Check again');
  await screen.findByText(MESSAGES.blocked);
  expect([signedInId(), await onPhone()]).toEqual([undefined, []]);
});
