import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { MESSAGES, linkCodeIn } from '../../domain';
import { UserAccess } from '../../src/components/access/UserAccess';
import { ConfirmHost } from '../../src/components/ui';
import { useSessionStore } from '../../src/store/session';
import { WorkspaceProvider } from '../../src/store/workspace';
import { clientFor } from '../support/client';
import { PASSWORD } from '../support/crew';
import { kill, launch, launchAs, phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';

const world = phoneWorld();

const linkFor = async ({ id }) => (await world.admin.http.post(`/users/${id}/link`)).data;
const block = ({ user }) => world.admin.update('user', user, { blocked: true });
const engine = () => useSessionStore.getState().workspace.engine;
const stored = async () => [...(await AsyncStorage.getAllKeys()), ...SecureStore.values.keys()];

async function withUnsentWork() {
  const task = await world.addTask();
  await launchAs(world.worker);
  await act(() => engine().syncNow());
  await setAirplaneMode(true);
  await act(() =>
    engine().writes.update('task', engine().records.get('task', task.id), { status: 'accepted' }),
  );
}

test('acceptance check 1: a blocked user’s link shows the message and loads nothing', async () => {
  const { url } = await linkFor(world.worker);
  await block(world.worker);
  Linking.tap(url);
  launch();
  await screen.findByText(MESSAGES.blocked);
  expect(await stored()).toEqual([]);
  expect(useSessionStore.getState().workspace).toBeNull();
});

test('a link pasted with no signal signs in on the next try', async () => {
  const { url } = await linkFor(world.worker);
  await setAirplaneMode(true);
  launch();
  await press('Use a personal link');
  await type('Personal link or code', `  ${url} \n`);
  await press('Continue');
  await screen.findByText('No connection to the server.');
  await setAirplaneMode(false);
  await press('Try the link again');
  await screen.findAllByLabelText('Reports');
  expect(engine().status.user.id).toBe(world.worker.id);
});

test('field case 15: blocking wipes the phone and counts what was unsent', async () => {
  await withUnsentWork();
  await block(world.worker);
  await setAirplaneMode(false);
  await screen.findByText(MESSAGES.blocked);
  expect(screen.getByText(/^1 unsent item /)).toBeTruthy();
  expect(await stored()).toEqual([]);
});

test('an interrupted wipe finishes at the next start', async () => {
  await launchAs(world.worker);
  await kill();
  await AsyncStorage.setItem('wiping', MESSAGES.blocked);
  launch();
  await screen.findByText(MESSAGES.blocked);
  expect(await stored()).toEqual([]);
});

test('a blocked colleague’s link wipes nothing', async () => {
  const { url } = await linkFor(world.worker2);
  await block(world.worker2);
  await launchAs(world.worker);
  await act(async () => Linking.tap(url));
  await screen.findByText(MESSAGES.blocked);
  expect(engine().status.user.id).toBe(world.worker.id);
  expect(SecureStore.values.size).toBe(1);
});

test('no access locks the app, keeps the work and lifts by itself', async () => {
  await withUnsentWork();
  const [organization] = (await world.sysAdmin.pull()).organizations;
  const closed = await world.sysAdmin.update('organization', organization, { accessActive: false });
  await setAirplaneMode(false);
  await screen.findByText(MESSAGES.noAccess);
  expect(engine().status.pending).toBe(1);
  await world.sysAdmin.update('organization', closed, { accessActive: true });
  await press('Check again');
  await screen.findAllByLabelText('Reports');
  await act(() => engine().syncNow());
  expect((await world.dispatcher.pull()).tasks[0].status).toBe('accepted');
});

test('only those who manage a user reach their link, password and sign-out', async () => {
  const { worker, dispatcher, admin, sysAdmin } = world;
  for (const [caller, target] of [
    [worker, admin],
    [dispatcher, worker],
    [admin, sysAdmin],
  ])
    for (const action of ['link', 'password', 'sign-out'])
      expect((await caller.http.post(`/users/${target.id}/${action}`, { password: PASSWORD })).status).toBe(
        403,
      );
  const change = (current) =>
    worker.http.post(`/users/${worker.id}/password`, { password: 'a new secret', current });
  expect((await change('wrong')).data.error).toBe('bad_credentials');
  expect((await change(PASSWORD)).status).toBe(200);
  await admin.http.post(`/users/${worker.id}/sign-out`);
  expect((await worker.http.get('/sync')).data.error).toBe('unauthorized');
});

test('wrong passwords throttle that account and not a colleague at the same address', async () => {
  const login = ({ user }, password) =>
    clientFor(world.server.url).http.post('/auth/login', { email: user.email, password });
  for (let tries = 0; tries < 10; tries++) expect((await login(world.worker, 'wrong')).status).toBe(401);
  expect((await login(world.worker, PASSWORD)).status).toBe(429);
  expect((await login(world.worker2, PASSWORD)).status).toBe(200);
});

test('field case 17: another person’s link asks before unsent work is erased', async () => {
  const { url } = await linkFor(world.worker2);
  await withUnsentWork();
  const lastTry = jest.spyOn(engine(), 'syncNow').mockResolvedValue(false);
  const { api } = useSessionStore.getState().workspace;
  jest.spyOn(api, 'call').mockRejectedValue(new Error('The upload is stuck.'));
  await setAirplaneMode(false);
  await act(async () => Linking.tap(url));
  await screen.findByText(/^1 unsent item will be erased/);
  expect(lastTry).toHaveBeenCalled();
  await press('Stay');
  await act(async () => {});
  expect(engine().status).toMatchObject({ user: { id: world.worker.id }, pending: 1 });

  await act(async () => Linking.tap(url));
  await press('Erase and sign out');
  await waitFor(() => expect(engine().status.user.id).toBe(world.worker2.id));
  await act(() => engine().syncNow());
  expect(engine().records.all('task')).toEqual([]);
  expect((await world.dispatcher.pull()).tasks[0].status).toBe('new');
});

test('an administrator issues a link that works, then blocks its user', async () => {
  await launchAs(world.admin);
  const { workspace } = useSessionStore.getState();
  await act(() => workspace.engine.syncNow());
  screen.unmount();
  render(
    <WorkspaceProvider workspace={workspace}>
      <UserAccess user={world.worker.user} />
      <ConfirmHost />
    </WorkspaceProvider>,
  );
  await press('Create personal link');
  const code = linkCodeIn((await screen.findByTestId('personal-link')).props.children);
  const { data } = await clientFor(world.server.url).http.post('/auth/link', { code });
  expect(data.user.id).toBe(world.worker.id);
  await press('Block user');
  await screen.findByText(/never synced\. Any unsent work/);
  await press('Block');
  await waitFor(async () => expect((await world.worker.http.get('/sync')).data.error).toBe('blocked'));
});
