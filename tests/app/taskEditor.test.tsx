import { fireEvent, screen } from '@testing-library/react-native';
import { launchAs, phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';
import { officeHas, openTaskAs, poll, row, withStorageFull } from '../support/native/taskScreens';

const world = phoneWorld();
const todayAt = (...time) => new Date(new Date().setHours(...time)).toISOString();

async function assignTo(name) {
  await press(/^Assignee/);
  await press(name, 'radio');
}

async function beginTask() {
  await launchAs(world.dispatcher);
  await screen.findByText('No tasks assigned.');
  await press('+ New task');
}

test('a new task needs a title and an assignee, is due at the end of today, and a double tap makes one', async () => {
  await beginTask();
  await press('Save and send');
  await screen.findByText('Give the task a title.');
  screen.getByText('Choose who does the task.');
  await type('Title', ' Read meter ');
  await assignTo(/^Wes Turner/);
  const send = await screen.findByRole('button', { name: 'Save and send', busy: false });
  fireEvent.press(send);
  fireEvent.press(send);
  const dueAt = todayAt(23, 59, 59, 999);
  await officeHas(world, { title: 'Read meter', assigneeId: world.worker.id, status: 'new', dueAt });
});

test('the editor works offline, with a time, a priority and fields from templates', async () => {
  const def = await world.admin.create('fieldDef', { label: 'Pressure', type: 'number', required: true });
  await beginTask();
  await setAirplaneMode(true);
  await type('Title', 'Read meter');
  await type('Description', 'Ring twice');
  await type('Address', '4 Mill Lane');
  await assignTo(/^Vera Novak/);
  await type('Due time', '2:30 pm');
  await press('High', 'radio');
  await press('Add field');
  await press(/^Pressure/, 'radio');
  await type('Pressure', '1,500');
  await press('Save and send');
  await screen.findByText(/could separate thousands/);
  await screen.findByRole('button', { name: 'Save and send', busy: false });

  await type('Pressure', '');
  await press('Save and send');
  await row(
    /^Read meter, New, .*Waiting to send, 4 Mill Lane, Due today, 14:30, Vera Novak, Not on the phone yet/,
  );
  screen.getByText(/^Saved on this device/);
  await setAirplaneMode(false);
  await officeHas(world, {
    description: 'Ring twice',
    priority: 'high',
    dueAt: todayAt(14, 30, 0, 0),
    fields: [{ defId: def.id, value: null }],
  });
});

test('an edit leaves alone what the worker did meanwhile', async () => {
  const task = await world.addTask({ status: 'accepted' });
  await openTaskAs(world.dispatcher);
  await press('Edit');
  await type('Title', 'Flush hydrant');
  await world.worker.update('task', task, { status: 'inProgress' });
  await press('Save');
  await officeHas(world, { title: 'Flush hydrant', status: 'inProgress', dueAt: task.dueAt });
});

test('a rejected task is reassigned, and starts again as new', async () => {
  await world.worker.update('task', await world.addTask(), { status: 'rejected', rejectReason: 'No key' });
  await openTaskAs(world.dispatcher);
  await press('Reassign');
  await assignTo(/^Vera Novak/);
  await screen.findByText('The task starts again as new for this person.');
  await press('Save');
  await officeHas(world, { assigneeId: world.worker2.id, status: 'new', rejectReason: null });
});

test('a save that fails keeps the form, and a task that was finished meanwhile cannot be saved', async () => {
  const task = await world.addTask({ status: 'inProgress' });
  await openTaskAs(world.dispatcher);
  await press('Edit');
  await type('Title', 'Flush hydrant');
  await withStorageFull(async () => {
    await press('Save');
    await screen.findByText(/^Not saved: /);
  });
  await world.worker.update('task', task, { status: 'done' });
  await poll();
  await screen.findByText('This task is done, so it cannot be changed.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  screen.getByDisplayValue('Flush hydrant');
});
