import { screen } from '@testing-library/react-native';
import { phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';
import { gone, officeHas, openTaskAs, statusIs } from '../support/native/taskScreens';

const world = phoneWorld();
const REFUSAL = { status: 400, body: { error: 'invalid', message: 'The depot is closed.' } };

test('field case 2: work that the server cannot take waits, and Sync now claims no success', async () => {
  await world.addTask();
  await openTaskAs(world.worker);
  world.server.fail('portal', { status: 500, path: '/outbox' });
  await press('Accept');
  await press('1 pending upload');
  await screen.findByText('The server is not working right now (error 500).');
  await screen.findByText(/^Next try /);
  screen.getByText('Accepted');
  await press('Sync now');
  await screen.findByText('Could not finish syncing');
  expect(screen.queryByText('Up to date')).toBeNull();

  await screen.findByRole('button', { name: 'Sync now', busy: false });
  world.server.heal();
  await press('Sync now');
  await screen.findByText('Up to date');
  await screen.findByText('Nothing is waiting.');
  await officeHas(world, { status: 'accepted' });
});

test('a refused edit is undone on screen, stays readable, and can be sent again', async () => {
  await world.addTask();
  await openTaskAs(world.worker);
  world.server.fail('refusing', { ...REFUSAL, path: '/outbox' });
  await press('Accept');
  await screen.findByText('Not sent: Inspect hydrant');
  await statusIs('New');
  world.server.heal();
  await press(/Not sent: Inspect hydrant/);
  await screen.findByText('Refused');
  screen.getByText('The depot is closed.');
  await press('Dismiss');
  await press('Keep');
  await press('Send again');
  await officeHas(world, { status: 'accepted' });
  await screen.findByText('Nothing is waiting.');
});

test('offline work is counted, and what the dispatcher overrode stays readable', async () => {
  const task = await world.addTask();
  await openTaskAs(world.worker);
  await setAirplaneMode(true);
  await press('Reject');
  await type('Reason', 'Road closed');
  await press('Reject task');
  await screen.findByRole('button', { name: 'Offline, 1 pending upload' });
  screen.getByText('Waiting to send');

  await world.dispatcher.update('task', task, { status: 'cancelled' });
  await setAirplaneMode(false);
  await press(/Task changed by dispatcher/);
  await screen.findByText('Reason (not applied)');
  screen.getByText('Road closed');
  await press('Dismiss');
  await gone('Road closed');
});

test('the steps that one cancellation overrode are dismissed together', async () => {
  const task = await world.addTask();
  await openTaskAs(world.worker);
  await setAirplaneMode(true);
  await press('Accept');
  await press('Start');
  await statusIs('In progress');
  await press('Offline, 1 pending upload');
  // One card, as the banner counts it, with the value that will stand.
  await screen.findByText('Pending uploads');
  screen.getByText('Waiting');
  screen.getByText('In progress');
  expect(screen.queryByText('Accepted')).toBeNull();
  await world.dispatcher.update('task', task, { status: 'cancelled' });
  await setAirplaneMode(false);
  await press('Dismiss 2 overridden changes');
  await screen.findByText('Nothing is waiting.');
});
