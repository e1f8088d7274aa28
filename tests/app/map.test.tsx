import { cameraStops } from '@maplibre/maplibre-react-native';
import { screen, waitFor, within } from '@testing-library/react-native';
import { statusColors } from '../../src/theme';
import { SITE } from '../support/crew';
import { launchAs, openTab, phoneWorld, press, type } from '../support/native/phone';

const world = phoneWorld();

async function jumpToValve(editableRoles) {
  const schema = [{ key: 'name', label: 'Name', type: 'text' }];
  const layer = await world.admin.create('layer', {
    name: 'Valves',
    geometryType: 'point',
    schema,
    editableRoles,
  });
  const geometry = { type: 'Point', coordinates: [8.6, 47.4] };
  await world.admin.create('object', { layerId: layer.id, geometry, attributes: { name: 'Zürich valve' } });
  await launchAs(world.worker);
  await openTab('Map');
  await press('Jump to object');
  await type('Search', 'ZURICH');
  await press(/Zürich valve/, 'radio');
  return within(await screen.findByTestId('map-card'));
}

test('acceptance check 11: Jump to object centres the map and opens the card', async () => {
  const task = await world.addTask({ location: SITE });
  const card = await jumpToValve([]);
  expect(cameraStops.at(-1).center).toEqual([8.6, 47.4]);
  expect(card.getByText('Valves')).toBeTruthy();
  expect(card.queryByRole('button', { name: 'Edit' })).toBeNull();
  const [pin] = screen.getByTestId('map-source-tasks').props.data.features;
  expect(pin.properties).toEqual({ id: task.id, color: statusColors.new });
});

test('an edited attribute shows on the map card', async () => {
  await jumpToValve(['worker']);
  await press('Edit');
  await type(/^Name/, 'Main valve');
  await press('Save');
  await waitFor(() =>
    expect(within(screen.getByTestId('map-card')).getAllByText('Main valve')).toHaveLength(2),
  );
});
