import { screen } from '@testing-library/react-native';
import { launchAs, openTab, phoneWorld, press, type } from '../support/native/phone';

const world = phoneWorld();

test('acceptance check 10: an admin creates a directory with two items, then edits it', async () => {
  await launchAs(world.admin);
  await openTab('Settings');
  await press(/Directories/);
  await press('Add directory');
  await press('Save');
  await screen.findByText('This is required.');
  await type('Name', 'Condition');
  await press('Add item');
  await type('Item 1', 'Good');
  await press('Add item');
  await type('Item 2', 'Leaking');
  await press('Save');
  await screen.findByText('2 items');

  await press(/Condition/);
  await press('Remove item 1');
  await press('Save');
  expect(await screen.findByText('1 item')).toBeTruthy();
});

test('a worker sees no administration, and only their own figures', async () => {
  await world.addTask({ status: 'done' });
  await world.addTask({ status: 'done', assigneeId: world.worker2.id });
  await launchAs(world.worker);
  await openTab('Settings');
  await screen.findByText('Your details and password');
  expect(screen.queryByText('Directories')).toBeNull();

  await openTab('Reports');
  await screen.findByText('Worker totals');
  expect(screen.getByText('Wes Turner')).toBeTruthy();
  expect(screen.queryByText('Vera Novak')).toBeNull();
});
