import { fireEvent, screen } from '@testing-library/react-native';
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

test('an admin makes a table of a layer and sees its objects as rows', async () => {
  const schema = [{ key: 'tag', label: 'Tag', type: 'text' }];
  const layer = await world.admin.create('layer', { name: 'Hydrants', geometryType: 'point', schema });
  const geometry = { type: 'Point', coordinates: [8.54, 47.37] };
  await world.admin.create('object', { layerId: layer.id, geometry, attributes: { tag: '007' } });
  await launchAs(world.admin);
  await openTab('Settings');
  await press(/Data Tables/);
  await press('Add data table');
  await type('Name', 'Register');
  fireEvent.press(await screen.findByLabelText(/^Layer\b/));
  fireEvent.press(await screen.findByText('Hydrants'));
  await press('Save');
  await press(/Register/);
  expect(await screen.findByText('007')).toBeTruthy();
});
