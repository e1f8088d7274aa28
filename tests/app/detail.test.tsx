import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { marksOf, readNumber } from '../../domain/numbers';
import { launchAs, phoneWorld, press, type } from '../support/native/phone';

describe('on the phone', () => {
  const world = phoneWorld();
  const officeHas = (task) =>
    waitFor(async () => expect((await world.dispatcher.pull()).tasks).toMatchObject([task]));

  test('acceptance check 7: an empty required field blocks Complete and is highlighted', async () => {
    const def = await world.admin.create('fieldDef', { label: 'Pressure', type: 'number', required: true });
    await world.addTask({ status: 'inProgress', fields: [{ defId: def.id }] });
    await launchAs(world.worker);
    await press(/^Inspect hydrant/);
    await press('Complete');
    await screen.findByText('Fill this in to complete the task.');
    within(screen.getByTestId('task-status')).getByText('In progress');

    await type('Pressure', '1,5');
    await press('Complete');
    await officeHas({ status: 'done', fields: [{ defId: def.id, value: 1.5 }] });
    await screen.findByText('Wes Turner set Pressure to “1.5”.');
  });

  test('Reject needs a reason', async () => {
    await world.addTask();
    await launchAs(world.worker);
    await press(/^Inspect hydrant/);
    await press('Reject');
    await press('Reject task');
    await screen.findByText('Say why you cannot do this task.');
    await type('Reason', 'Road closed');
    await press('Reject task');
    await officeHas({ status: 'rejected', rejectReason: 'Road closed' });
  });

  test('a new task needs a title and is due at the end of today', async () => {
    await launchAs(world.dispatcher);
    await press('+ New task');
    await press('Send task');
    await screen.findByText('Give the task a title.');
    await type('Title', 'Read meter');
    await press(/^Assignee/);
    fireEvent.press(await screen.findByText('Wes Turner'));
    await press('Send task');
    const dueAt = new Date(new Date().setHours(23, 59, 59, 999)).toISOString();
    await officeHas({ title: 'Read meter', assigneeId: world.worker.id, status: 'new', dueAt });
  });

  test('a dispatcher edits a task and leaves the rest as it was', async () => {
    const { dueAt } = await world.addTask({ status: 'accepted' });
    await launchAs(world.dispatcher);
    await press(/^Inspect hydrant/);
    await press('Edit');
    await type('Title', 'Flush hydrant');
    await press('Save');
    await officeHas({ title: 'Flush hydrant', status: 'accepted', dueAt });
  });
});

test.each([
  ['en-US', '1,500', '1.500'],
  ['de-DE', '1.500', '1,500'],
])('field case 14: decimal marks in %s', (locale, grouped, decimal) => {
  const read = (text) => readNumber(text, marksOf(locale));
  const values = ['1,5', '1.5', '0', '-0,25', decimal, ' '].map((text) => read(text).value);
  expect(values).toEqual([1.5, 1.5, 0, -0.25, 1.5, null]);
  expect(read('1,2,3')).toEqual({ problem: expect.stringContaining('one number') });
  expect(read(grouped)).toEqual({ problem: expect.stringContaining('thousands') });
});
