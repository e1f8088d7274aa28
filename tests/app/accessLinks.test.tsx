import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { MESSAGES } from '../../domain';
import { accountsOf } from '../support/accounts';
import { PASSWORD } from '../support/crew';
import { kill, launch, launchAs, phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';
import {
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
const { linkFor, preview, redeem, setBlocked, setAccess, standingOf } = accountsOf(world);
const redemptions = () => world.server.requests.filter((request) => request === 'POST /auth/link').length;
afterEach(() => void (SecureStore.keychain.locked = false));

describe.each([
  ['acceptance check 1: a blocked user', () => setBlocked(world.worker), MESSAGES.blocked],
  ['an organization with no access', () => setAccess(false), MESSAGES.noAccess],
])('%s gets the message, with nothing stored or requested,', (_name, refuse, message) => {
  afterEach(async () => {
    await screen.findByText(message);
    expect(await onPhone()).toEqual([]);
    expect(world.server.requests).not.toContain('GET /sync');
  });

  test('by link', async () => {
    const { url } = await linkFor(world.worker);
    await refuse();
    Linking.tap(url);
    launch();
    await screen.findByText(message);
    expect(screen.queryByRole('button', { name: 'Try the link again' })).toBeNull();
  });

  test('by password', async () => {
    await refuse();
    launch();
    await type('Email', world.worker.user.email);
    await type('Password', PASSWORD);
    await press('Sign in');
    expect(await screen.findByText(message)).toBeTruthy();
  });
});

test('a link starts the app signed in, and tapping it again only opens the app', async () => {
  const { url } = await linkFor(world.worker);
  Linking.tap(url);
  launch();
  await screen.findByText(MESSAGES.noTasks);
  expect(await standingOf(storedToken())).toBe('ok');
  expect(SecureStore.keychain.accessibility).toBe(SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);

  await kill();
  Linking.tap(url);
  launch();
  await expectHomeOf(world.worker);
  await settled();
  expect(world.server.requests.filter((request) => request.includes('/auth/'))).toEqual(['POST /auth/link']);
});

test('a link that reaches the running app twice signs in once, and never changes the server', async () => {
  const { code } = await linkFor(world.worker);
  launch();
  await screen.findByLabelText('Email');
  Linking.tap(`fieldsurvey://link?code=${code}&server=http://127.0.0.1:9`);
  Linking.tap(`fieldsurvey://link?code=${code}`);
  await expectHomeOf(world.worker);
  await settled();
  expect(redemptions()).toBe(1);
});

test('a pasted link that is cut short or used says what to do, and with no signal can be tried again', async () => {
  const [used, { url }] = [await linkFor(world.worker2), await linkFor(world.worker)];
  await redeem(used.code);
  const paste = (text) => type('Personal link or code', text).then(() => press('Continue'));
  launch();
  await press('Use a personal link');
  await paste(' ');
  await screen.findByText('Paste your link or code.');
  await paste(url.slice(0, -3));
  await screen.findByText(/^This link is incomplete\. Copy the whole link/);
  await paste(used.code);
  await screen.findByText(/already used.*Ask your administrator for a new one/);

  await setAirplaneMode(true);
  await paste(`  Your link: ${url} \n`);
  await screen.findByText('No connection to the server.');
  await setAirplaneMode(false);
  await press('Try the link again');
  await expectHomeOf(world.worker);
});

test('a link whose reply was lost still works on that phone, also after a restart', async () => {
  const { url, code } = await linkFor(world.worker);
  world.server.fail('replyLost', { path: '/auth/link', times: 1 });
  Linking.tap(url);
  launch();
  await screen.findByRole('button', { name: 'Try the link again' });
  expect((await preview(code)).data.error).toBe('link_invalid');
  expect(await onPhone()).toEqual(['linkDevice']);
  await kill();
  Linking.tap(url);
  launch();
  await expectHomeOf(world.worker);
  await settled();
  expect(await onPhone()).not.toContain('linkDevice');
});

test('a link whose token could not be stored is not lost', async () => {
  SecureStore.keychain.locked = true;
  Linking.tap((await linkFor(world.worker)).url);
  launch();
  await screen.findByText(/could not be saved on this device/);
  SecureStore.keychain.locked = false;
  await press('Try the link again');
  await expectHomeOf(world.worker);
});

test('a build with no server address says so', async () => {
  Constants.expoConfig.extra.apiUrl = undefined;
  launch();
  expect(await screen.findByText(/^This build has no server address/)).toBeTruthy();
});

test('the sign-in form names what is missing or wrong, and keeps the email', async () => {
  launch();
  await press('Sign in');
  await screen.findByText('Enter your email.');
  await type('Email', ' WES@example.org ');
  await type('Password', 'wrong');
  await press('Sign in');
  await screen.findByText('Wrong email or password.');
  await type('Password', PASSWORD);
  await press('Sign in');
  await expectHomeOf(world.worker);
});

test('one’s own new link stays unspent while the sign-in works, and otherwise renews it with the work kept', async () => {
  await withUnsentWork(world);
  const { url } = await linkFor(world.worker);
  const old = storedToken();
  world.server.fail('refusing', { status: 503, path: '/outbox' });
  await setAirplaneMode(false);
  Linking.tap(url);
  await screen.findByText('You are already signed in as Wes Turner.');
  await settled();
  expect(redemptions()).toBe(0);

  world.server.fail('refusing', { status: 503, path: '/sync' });
  Linking.tap(url);
  await settled();
  expect(storedToken()).not.toEqual(old);
  world.server.heal();
  await engine().syncNow();
  expect(await statusesAtOffice(world)).toEqual(['accepted', 'accepted']);
});

test('a blocked colleague’s link, or a used one, changes nothing for whoever is signed in', async () => {
  const [blocked, used] = [await linkFor(world.worker2), await linkFor(world.dispatcher)];
  await setBlocked(world.worker2);
  await redeem(used.code);
  await launchAs(world.worker);
  const before = storedToken();
  for (const [{ url }, message] of [
    [blocked, MESSAGES.blocked],
    [used, /already used/],
  ]) {
    Linking.tap(url);
    await screen.findByText(message);
  }
  await settled();
  expect([signedInId(), storedToken()]).toEqual([world.worker.id, before]);
});
