import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { linkCodeIn } from '../../domain';
import { accountsOf } from '../support/accounts';
import { launchAs, openTab, phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';
import { engine, onPhone } from '../support/native/session';

const world = phoneWorld();
const { redeem } = accountsOf(world);

async function openUsers() {
  await launchAs(world.admin);
  await openTab('Settings');
  await press(/^Users/);
  await screen.findByRole('button', { name: /^Wes Turner/ });
}

test('a user added with no signal gets a link to share once they reach the server', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openUsers();
  await setAirplaneMode(true);
  await press('Add user');
  await type('Name', 'Nia Patel');
  await type('Email', 'nia@example.org');
  await press('Save');
  await press('Create personal link');
  await screen.findByText(/^Nia Patel has not reached the server yet/);

  await setAirplaneMode(false);
  await press('Create personal link');
  await press('Share');
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect((await redeem(linkCodeIn(share.mock.calls[0][0].message))).data.user.name).toBe('Nia Patel');
});

test('an administrator gets no controls for a System Administrator, and none to lock themselves out', async () => {
  await openUsers();
  await press(/^Ada Lindqvist/);
  await screen.findByRole('button', { name: 'Change password' });
  expect(screen.queryByRole('button', { name: /Block user|Delete user/ })).toBeNull();
  expect(screen.queryByRole('radio', { name: 'Field worker' })).toBeNull();

  await press('Sign out all devices');
  await screen.findByText(/^This device is signed out too/);
  await press('Sign out');
  await screen.findByText('You were signed out. Sign in again.');
  expect(await onPhone()).toEqual([]);

  screen.unmount();
  await openUsers();
  await press(/^Sam Okafor/);
  await screen.findByText('Only a System Administrator can change this user.');
  expect(screen.queryByRole('button', { name: /Create personal link|Delete user|Save/ })).toBeNull();
});

test('a new user whose email another organization holds comes back to the form, to be corrected', async () => {
  const { id: orgId } = await world.sysAdmin.create('organization', { name: 'Hill Gas' });
  await world.addUser('Nia Berg', 'worker', { orgId });
  await openUsers();
  await press('Add user');
  await type('Name', 'Nia Patel');
  await type('Email', 'nia@example.org');
  await press('Save');
  await screen.findAllByText(/already belongs to another user/);
  await screen.findByText(/^Once you save/);
  expect(screen.getByDisplayValue('Nia Patel')).toBeTruthy();

  await type('Email', 'patel@example.org');
  await press('Save');
  await waitFor(() => expect(engine().status.entries.map(({ state }) => state)).toEqual(['sent']));
  expect((await world.admin.pull()).users).toContainEqual(
    expect.objectContaining({ name: 'Nia Patel', email: 'patel@example.org' }),
  );
});

test('deleting a user with an open task is refused before anything is queued', async () => {
  await world.addTask();
  await openUsers();
  await press(/^Wes Turner/);
  await press('Delete user');
  await screen.findByText(/reassign or cancel the open task "Inspect hydrant"/);
  expect(engine().status.entries).toEqual([]);
});
