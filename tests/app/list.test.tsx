import { act, screen } from '@testing-library/react-native';
import { useSessionStore } from '../../src/store/session';
import { launchAs, phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';

const world = phoneWorld();
const row = (name) => screen.findByRole('button', { name });

test('acceptance check 2: a new worker sees "No tasks assigned."', async () => {
  await world.addTask({ assigneeId: world.worker2.id });
  await launchAs(world.worker);
  expect(await screen.findByText('No tasks assigned.')).toBeTruthy();
  expect(screen.queryByText('+ New task')).toBeNull();
});

test('acceptance check 3: a refresh brings the new task, with a notice', async () => {
  await launchAs(world.worker);
  await screen.findByText('No tasks assigned.');
  await world.addTask({ address: '4 Mill Lane' });
  await press('Refresh');
  expect(await row(/^Inspect hydrant, New, 4 Mill Lane, Due /)).toBeTruthy();
  expect(await screen.findByText('New task: Inspect hydrant')).toBeTruthy();
  expect(screen.queryByText('No tasks assigned.')).toBeNull();
});

test('filters narrow the list, and an empty result does not deny the tasks', async () => {
  await world.addTask({ title: 'Late', dueAt: '2020-01-01T12:00:00.000Z' });
  await world.addTask({ title: 'Begun', status: 'inProgress' });
  await launchAs(world.worker);
  await row(/^Begun, In progress/);
  await press('In progress 1', 'radio');
  expect(screen.queryByText('Late')).toBeNull();
  await press('Overdue', 'checkbox');
  await screen.findByText('No tasks match these filters.');
  expect(screen.queryByText('No tasks assigned.')).toBeNull();
  await press('Clear filters');
  expect(await row(/^Late, New, Overdue/)).toBeTruthy();
});

test('the board shows assignee and delivery, and searches without accents', async () => {
  await world.addTask({ title: 'Café meter' });
  await world.addTask({ title: 'Valve', assigneeId: world.worker2.id });
  await launchAs(world.dispatcher);
  await row(/^Valve, New, .*Vera Novak, Not on the phone yet/);
  await type('Search tasks', 'cafe');
  await row(/^Café meter/);
  expect(screen.queryByText('Valve')).toBeNull();
});

test('offline work is counted, and what the dispatcher overrode stays readable', async () => {
  const task = await world.addTask();
  await launchAs(world.worker);
  await row(/^Inspect hydrant/);
  await setAirplaneMode(true);
  const { engine } = useSessionStore.getState().workspace;
  await act(() => engine.writes.update('task', task, { status: 'rejected', rejectReason: 'Road closed' }));
  expect(await screen.findByText('1 pending upload')).toBeTruthy();
  expect(screen.getByText('Offline')).toBeTruthy();
  await row(/^Inspect hydrant, Rejected, Not sent yet/);

  await world.dispatcher.update('task', task, { status: 'cancelled' });
  await setAirplaneMode(false);
  await screen.findByText('Task changed by dispatcher');
  await press(/1 item to review/);
  expect(await screen.findByText('Road closed')).toBeTruthy();
  await press('Dismiss');
  expect(await screen.findByText('Nothing is waiting.')).toBeTruthy();
});
