import { screen, waitFor } from '@testing-library/react-native';
import { statusColors } from '../../src/theme';
import { SITE } from '../support/crew';
import { addValves, near, pointAt, positionOf } from '../support/mapData';
import { samplePhoto } from '../support/mediaSamples';
import { fixAt, nextShot, realisticCamera, setGps } from '../support/native/camera';
import { drawn, mapCard, mapRig, moveMap, tapMap } from '../support/native/map';
import { launchAs, openTab, phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';

const world = phoneWorld();
realisticCamera();

const idsIn = (sourceId) => drawn(sourceId).map(({ properties }) => properties.id);

async function openMap(person) {
  await launchAs(person);
  await openTab('Map');
  await screen.findByTestId('map');
}

test('acceptance check 5: a photo that is not sent yet has a pin, which opens it', async () => {
  await world.addTask({ status: 'inProgress', location: near(100) });
  setGps({ current: fixAt(SITE) });
  await openMap(world.worker);
  await waitFor(() => expect(drawn('tasks')).toHaveLength(1));
  await tapMap(near(100));
  await press('Open task');
  await setAirplaneMode(true);
  nextShot(await samplePhoto());
  await press('Add photo');
  await screen.findByRole('button', { name: /^Photo/ });
  await press(/^Location/);

  await waitFor(() => expect(drawn('media')).toMatchObject([{ geometry: pointAt(SITE) }]));
  await tapMap(SITE);
  await (await mapCard()).findByText(/Waiting to send/);
  await press('Open photo');
  await screen.findByText('Photo 1 of 1');
});

test('acceptance check 11: Jump to object switches its layer on, centres the map and opens the card', async () => {
  const { layer, add } = await addValves(world.admin, { editableRoles: [] });
  const far = near(5000, 5000);
  const valve = await add('Zürich valve', pointAt(far), { bore: 150 });
  await add('Bern valve');
  await openMap(world.worker);
  await waitFor(() => expect(drawn(layer.id)).toHaveLength(2));
  await press('Layers');
  await press('Valves', 'switch');
  await press('Close');
  expect(drawn(layer.id)).toEqual([]);

  await press('Jump to object');
  await screen.findByText('Bern valve');
  await type('Search objects', 'ZURICH');
  await waitFor(() => expect(screen.queryByText('Bern valve')).toBeNull());
  await press(/Zürich valve/);

  const card = await mapCard();
  expect(mapRig.stops.at(-1).center).toEqual(positionOf(far));
  expect(idsIn(layer.id)).toContain(valve.id);
  expect(card.getByText('150')).toBeTruthy();
  expect(card.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('the map opens on the work, and everything that overlaps can be reached', async () => {
  const { layer, add } = await addValves(world.admin);
  const valve = await add('Main valve');
  await world.addTask({ title: 'Flush', location: SITE, status: 'accepted' });
  await world.addTask({ title: 'Paint', serviceObjectId: valve.id });
  await openMap(world.worker);
  await waitFor(() => expect([...drawn('tasks'), ...drawn(layer.id)]).toHaveLength(3));
  expect(mapRig.stops.at(-1).center).toEqual(positionOf(SITE));
  expect(drawn('tasks').map(({ properties }) => properties.color)).toEqual(
    expect.arrayContaining([statusColors.accepted, statusColors.new]),
  );

  await tapMap(near(5));
  const titles = [];
  for (const at of [1, 2, 3]) {
    const card = await mapCard();
    expect(card.getByText(`${at} of 3 at this spot`)).toBeTruthy();
    titles.push(card.getByRole('heading').props.children);
    await press('Next at this spot');
  }
  expect([titles.slice(0, 2).sort(), titles[2]]).toEqual([['Flush', 'Paint'], 'Main valve']);

  await tapMap(near(500));
  expect(screen.queryByTestId('map-card')).toBeNull();
});

test.each([
  ['the work', near(9000)],
  ['the own position, if there is no work', null],
])('when the GPS answers before the first sync, the map opens on %s', async (_name, location) => {
  await world.addTask({ location });
  let answer;
  world.server.fail('held', { path: '/sync', until: new Promise((resolve) => (answer = resolve)) });
  setGps({ current: fixAt(SITE) });
  await openMap(world.worker);
  await waitFor(() => expect(drawn('me$')).toHaveLength(1));
  answer();
  await waitFor(() => expect(mapRig.stops.at(-1).center).toEqual(positionOf(location ?? SITE)));
});

test("a dispatcher sees a worker's last position with its age, and their own", async () => {
  const { worker } = world;
  await worker.update('user', worker.user, { trackingEnabled: true });
  await world.addTask({ status: 'inProgress' });
  const at = new Date(Date.now() - 10 * 60_000).toISOString();
  await worker.http.post('/pings', { userId: worker.id, ...SITE, at });
  await openMap(world.dispatcher);
  await waitFor(() => expect(drawn('workers')).toHaveLength(1));
  await tapMap(SITE);
  const card = await mapCard();
  expect(card.getByText('Wes Turner')).toBeTruthy();
  expect(card.getByText(/^Seen 10/)).toBeTruthy();

  const office = near(900);
  setGps({ current: fixAt(office) });
  await press('My position');
  await waitFor(() => expect(mapRig.stops.at(-1).center).toEqual(positionOf(office)));
  expect(drawn('me$')).toMatchObject([{ geometry: pointAt(office) }]);
});

test('without its style the map draws pins on plain land, and takes the style later without moving', async () => {
  mapRig.styleLoads = false;
  const task = await world.addTask({ location: SITE });
  await openMap(world.worker);
  await screen.findByText(/No base map/);
  await waitFor(() => expect(idsIn('tasks')).toEqual([task.id]));
  expect(screen.getByTestId('map').props.mapStyle.sources).toEqual({});

  mapRig.styleLoads = true;
  await moveMap([8, 47, 10, 49]);
  await waitFor(() => expect(screen.queryByText(/No base map/)).toBeNull());
  expect(screen.getByTestId('map').props.mapStyle).toBe(`${world.server.url}/map/style.json`);
  expect(mapRig.stops.at(-1).center).toEqual([9, 48]);
  expect(idsIn('tasks')).toEqual([task.id]);
});
