import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SITE } from '../support/crew';
import { addObjectsField, addValves, near, pointAt, positionOf } from '../support/mapData';
import { drawn, mapCard, mapRig, tapMap } from '../support/native/map';
import {
  kill,
  launch,
  launchAs,
  openTab,
  phoneWorld,
  press,
  setAirplaneMode,
  type,
} from '../support/native/phone';
import { withStorageFull } from '../support/native/taskScreens';

const world = phoneWorld();
const objectOnServer = async () => (await world.dispatcher.pull()).objects[0];

async function editFromMap(person) {
  await launchAs(person);
  await openTab('Map');
  await press('Jump to object');
  await press(/^Main valve/);
  await press('Edit');
}

test('acceptance check 8: a Service Object opens on the map, and a deleted one does nothing', async () => {
  const valve = await (await addValves(world.admin)).add('Main valve');
  await world.addTask({ serviceObjectId: valve.id });
  await launchAs(world.worker);
  await press(/^Inspect hydrant/);
  await press('Service Object: Main valve');
  expect((await mapCard()).getByRole('heading', { name: 'Main valve' })).toBeTruthy();
  expect(mapRig.stops.at(-1).center).toEqual(positionOf(SITE));

  await kill();
  await world.admin.remove('object', valve);
  launch();
  await press(/^Inspect hydrant/);
  fireEvent.press(await screen.findByText('Object deleted'));
  expect(screen.queryByRole('button', { name: /Object deleted/ })).toBeNull();
  expect(screen.queryByTestId('map')).toBeNull();
});

test('acceptance check 9: an object edited through a Data Objects field, offline, shows on the map', async () => {
  const { layer, add } = await addValves(world.admin);
  const valve = await add(
    'Main valve',
    { type: 'Point', coordinates: [...positionOf(SITE), 408] },
    { bore: 100 },
  );
  const def = await addObjectsField(world.admin, layer);
  await world.addTask({ status: 'inProgress', fields: [{ defId: def.id, value: [valve.id] }] });
  await launchAs(world.worker);
  await press(/^Inspect hydrant/);
  await press(/^Main valve/);
  await setAirplaneMode(true);

  const moved = near(200);
  await type(/^Bore/, '150');
  await press(/^Location/);
  await tapMap(moved);
  await press('Use this location');
  await press('Save');
  await screen.findByText('Bore: 150');

  await kill();
  launch();
  await screen.findByRole('button', { name: /^Inspect hydrant/ });
  await openTab('Map');
  const geometry = { type: 'Point', coordinates: [...positionOf(moved), 408] };
  await waitFor(() => expect(drawn(layer.id)).toMatchObject([{ geometry }]));
  await tapMap(moved);
  expect((await mapCard()).getByText('150')).toBeTruthy();

  await setAirplaneMode(false);
  await waitFor(async () =>
    expect(await objectOnServer()).toMatchObject({ geometry, attributes: { bore: 150 } }),
  );
});

test('the editor refuses a bad form, and loses only the attribute that someone else changed first', async () => {
  const valve = await (await addValves(world.admin)).add('Main valve', pointAt(SITE), { bore: 100 });
  await editFromMap(world.worker);
  await type(/^Name/, ' ');
  await type(/^Bore/, 'wide');
  await press('Save');
  await screen.findByText('Name is required.');
  await type(/^Name/, 'North valve');
  await press('Save');
  await screen.findByText('Correct the marked fields, then save again.');
  expect((await objectOnServer()).version).toBe(valve.version);

  await world.admin.update('object', valve, { attributes: { bore: 200 } });
  await type(/^Bore/, '150');
  await press('Save');
  await screen.findByText('Object changed by someone else');
  const card = await mapCard();
  await card.findByText('200');
  expect(card.getByRole('heading', { name: 'North valve' })).toBeTruthy();
});

test('a save that the device cannot store is shown, and can be made again', async () => {
  await (await addValves(world.admin)).add('Main valve');
  await editFromMap(world.worker);
  await type(/^Bore/, '150');
  await withStorageFull(async () => {
    await press('Save');
    await screen.findByText(/^Not saved/);
  });
  await press('Save');
  await waitFor(async () => expect((await objectOnServer()).attributes.bore).toBe(150));
});

test('a role that may not edit the layer can only read the object of a Data Objects field', async () => {
  const { layer, add } = await addValves(world.admin, { editableRoles: [] });
  const [valve, def] = [await add('Main valve'), await addObjectsField(world.admin, layer)];
  await world.addTask({ status: 'inProgress', fields: [{ defId: def.id, value: [valve.id] }] });
  await launchAs(world.worker);
  await press(/^Inspect hydrant/);
  await press(/^Main valve/);
  await screen.findByText(/can view the objects of this layer, but not edit/);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('an administrator deletes an object, and it leaves the map', async () => {
  const { layer, add } = await addValves(world.admin, { editableRoles: [] });
  await add('Main valve');
  await editFromMap(world.admin);
  await press('Delete object');
  await press('Delete');
  await (await mapCard()).findByText('Object deleted');
  expect(drawn(layer.id)).toEqual([]);
  await waitFor(async () => expect((await objectOnServer()).deleted).toBe(true));
});

test("a dispatcher picks a task's location on the map", async () => {
  const task = await world.addTask();
  await launchAs(world.dispatcher);
  await press(/^Inspect hydrant/);
  await press(/^Edit/);
  await press(/^Location: Pick/);
  // One world to the east, as after dragging the map right round.
  await tapMap({ lat: SITE.lat, lng: SITE.lng + 360 });
  await press('Use this location');
  await press(/^Save/);
  await waitFor(async () =>
    expect((await world.worker.pull()).tasks).toMatchObject([{ id: task.id, location: SITE }]),
  );
});
