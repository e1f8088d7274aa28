import { fireEvent, screen, within } from '@testing-library/react-native';
import { launchAs, phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';
import { gone, officeHas, openTaskAs, poll, statusIs, withStorageFull } from '../support/native/taskScreens';

const world = phoneWorld();
const addField = (def) => world.admin.create('fieldDef', { type: 'text', required: false, ...def });

test('acceptance check 7: an empty required field blocks Complete and is highlighted', async () => {
  const pressure = await addField({ label: 'Pressure', type: 'number', required: true });
  const notes = await addField({ label: 'Notes', required: true });
  await world.addTask({ status: 'inProgress', fields: [{ defId: pressure.id }, { defId: notes.id }] });
  await openTaskAs(world.worker);
  await type('Notes', '   ');
  await press('Complete');
  expect(await screen.findAllByText('Fill this in to complete the task.')).toHaveLength(2);
  await statusIs('In progress');

  await type('Pressure', '0');
  await type('Notes', 'Dry');
  await press('Complete');
  await officeHas(world, { status: 'done', fields: [{ value: 0 }, { value: 'Dry' }] });
  expect(screen.queryByLabelText('Pressure')).toBeNull();
});

test('a double tap takes one step, though the next button comes in the same place', async () => {
  await world.addTask();
  await openTaskAs(world.worker);
  const nextStep = () => screen.getByRole('button', { name: /^(Accept|Start|Complete)$/ });
  for (const [label, status] of [
    ['Accept', 'Accepted'],
    ['Start', 'In progress'],
  ]) {
    await press(label);
    fireEvent.press(nextStep());
    await statusIs(status);
    fireEvent.press(nextStep());
  }
  await screen.findByRole('button', { name: 'Complete' });
  await officeHas(world, { status: 'inProgress', version: 3 });
});

test('Reject needs a reason, and keeps it when the dialog is closed', async () => {
  await world.addTask();
  await openTaskAs(world.worker);
  await press('Reject');
  await press('Reject task');
  await screen.findByText('Say why you cannot do this task.');
  await type('Reason', 'Road closed');
  await press('Keep task');
  await press('Reject');
  await press('Reject task');
  await officeHas(world, { status: 'rejected', rejectReason: 'Road closed' });
});

test('field case 18: a Complete that cannot be stored is shown, and earlier work is intact', async () => {
  await world.addTask({ status: 'accepted' });
  await openTaskAs(world.worker);
  await setAirplaneMode(true);
  await press('Start');
  await statusIs('In progress');
  await withStorageFull(async () => {
    await press('Complete');
    await screen.findByText('Task not completed');
    screen.getByText(/^Not saved: /);
    await statusIs('In progress');
  });
  await setAirplaneMode(false);
  await officeHas(world, { status: 'inProgress' });
  await press('Complete');
  await officeHas(world, { status: 'done' });
});

test('history tells who did what, newest first, and marks what is not sent', async () => {
  const notes = await addField({ label: 'Notes' });
  let task = await world.addTask({ assigneeId: world.worker2.id });
  task = await world.worker2.update('task', task, { status: 'rejected', rejectReason: 'No key' });
  task = await world.dispatcher.update('task', task, { priority: 'high', fields: [{ defId: notes.id }] });
  task = await world.dispatcher.update('task', task, { assigneeId: world.worker.id });
  for (const value of ['Cap', 'Cap cracked'])
    task = await world.worker.update('task', task, { fields: [{ defId: notes.id, value }] });
  await openTaskAs(world.worker);
  await screen.findByText(/created the task/);
  await setAirplaneMode(true);
  await press('Accept');
  await screen.findByText(/ · waiting to send$/);

  const lines = () =>
    within(screen.getByTestId('task-history'))
      .getAllByText(/^(Wes|Vera|Dana) /)
      .map(({ props }) => props.children);
  const expected = [
    'Wes Turner accepted the task.',
    'Wes Turner set Notes to “Cap cracked”.',
    'Dana Reyes reassigned the task to Wes Turner.',
    'Dana Reyes set the priority to “high”, added the field Notes.',
    'Vera Novak rejected the task: “No key”',
    'Dana Reyes created the task for Vera Novak.',
  ];
  expect(lines()).toEqual(expected);
  await setAirplaneMode(false);
  await gone(/waiting to send$/);
  expect(lines()).toEqual(expected);
  await poll();
  expect(lines()).toEqual(expected);
});

test('a dispatcher cancels a task after a question, and it is then read-only', async () => {
  await world.addTask({ status: 'accepted' });
  await openTaskAs(world.dispatcher);
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  await press('Cancel task');
  await press('Keep task');
  await statusIs('Accepted');
  await screen.findByRole('button', { name: 'Cancel task', busy: false });
  await press('Cancel task');
  await press('Yes, cancel it');
  await officeHas(world, { status: 'cancelled' });
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('cancelled and reassigned tasks leave the worker, even while open', async () => {
  const open = await world.addTask();
  const other = await world.addTask({ title: 'Read meter' });
  await launchAs(world.worker);
  await press(/^Inspect hydrant/);
  await world.dispatcher.update('task', open, { status: 'cancelled' });
  await world.dispatcher.update('task', other, { assigneeId: world.worker2.id });
  await poll();
  await screen.findByText('This task is not on your list');
  await press('Back to tasks');
  await screen.findByText('No tasks assigned.');
});
