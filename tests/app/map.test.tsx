import { cameraStops } from '@maplibre/maplibre-react-native';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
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

test("a dispatcher sees a worker's last position with its age", async () => {
  const { worker } = world;
  await worker.update('user', worker.user, { trackingEnabled: true });
  await world.addTask({ status: 'inProgress' });
  const at = new Date(Date.now() - 10 * 60_000).toISOString();
  await worker.http.post('/pings', { userId: worker.id, ...SITE, at });
  await launchAs(world.dispatcher);
  await openTab('Map');
  const source = () => screen.getByTestId('map-source-workers');
  await waitFor(() => expect(source().props.data.features).toHaveLength(1));
  const { features } = source().props.data;
  fireEvent.press(source(), {
    nativeEvent: { features, lngLat: [SITE.lng, SITE.lat] },
    stopPropagation() {},
  });
  const card = within(await screen.findByTestId('map-card'));
  expect(card.getByText('Wes Turner')).toBeTruthy();
  expect(card.getByText(/^Seen 10/)).toBeTruthy();
});
