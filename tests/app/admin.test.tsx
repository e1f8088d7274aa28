import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { offer } from 'expo-document-picker';
import { File, files } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { crs, feature, fileOf, pointAt } from '../support/geojson';
import { launchAs, openTab, phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';

const world = phoneWorld();
File.prototype.arrayBuffer = async function () {
  return files.get(this.uri);
};

async function openSection(name, person = world.admin) {
  await launchAs(person);
  await openTab('Settings');
  await press(new RegExp(name));
}

async function choose(field, option) {
  await press(new RegExp(`^${field}:`));
  await press(option, 'radio');
}

const onServer = (expected, person = world.admin) =>
  waitFor(async () => expect(await person.pull()).toMatchObject(expected));
const back = () =>
  fireEvent(
    screen.UNSAFE_root.findAll(({ props }) => props.onHeaderBackButtonClicked).at(-1),
    'headerBackButtonClicked',
  );

test('acceptance check 10: the two items of a new directory are offered in a choice field', async () => {
  await openSection('Directories');
  await press('Add directory');
  await press('Save');
  await screen.findByText('This is required.');
  await type('Name', 'Condition');
  await press('Add item');
  await type('Item 1', 'Good');
  await press('Add item');
  await type('Item 2', 'Good');
  await screen.findByText('This is in the list already.');
  await type('Item 2', 'Leaking');
  await press('Save');
  await screen.findByText('2 items');

  back();
  await press(/Task fields/);
  await press('Add task field');
  await type('Label', 'Found');
  await press(/Choice/, 'radio');
  await press('Save');
  await screen.findByText('Choose a directory.');
  await choose('Directory', /Condition/);
  await press('Save');
  await screen.findByText('Choice · Optional');

  back();
  await openTab('Tasks');
  await press(/New task/);
  await press('Add field');
  await press(/Found/, 'radio');
  expect(await screen.findByRole('radio', { name: 'Good' })).toBeTruthy();
  expect(screen.getByRole('radio', { name: 'Leaking' })).toBeTruthy();
});

test('acceptance check 10: a worker sees no administration, and only their own figures', async () => {
  await world.addTask({ status: 'done' });
  await world.addTask({ status: 'done', assigneeId: world.worker2.id });
  await launchAs(world.worker);
  await openTab('Settings');
  await screen.findByText('Offline areas');
  expect(screen.queryByText('Directories')).toBeNull();

  await openTab('Reports');
  await screen.findByLabelText('Done: 1');
  expect(screen.getByLabelText(/^up to 15 min: 1 task, up to 30 min: 0 tasks/)).toBeTruthy();
  expect(screen.queryByText('Vera Novak')).toBeNull();
});

test("a directory edited offline keeps a colleague's item, and an item in use goes inactive", async () => {
  const [good, leaking, buried] = ['Good', 'Leaking', 'Buried'].map((label) => ({ id: randomUUID(), label }));
  const directory = await world.admin.create('directory', { name: 'Condition', items: [good, leaking] });
  const def = await world.admin.create('fieldDef', {
    label: 'Found',
    type: 'choice',
    directoryId: directory.id,
  });
  await world.addTask({ title: 'Flush', fields: [{ defId: def.id, value: good.id }] });
  await openSection('Directories');
  await press(/Condition/);
  await press('Delete directory');
  await screen.findByText(/cannot be deleted: the open task "Flush" needs it/);

  await setAirplaneMode(true);
  await press('Remove item 1');
  await press('Remove item 1');
  await press('Save');
  await screen.findByText('0 items');
  await screen.findByText('Waiting to send');
  await world.sysAdmin.update('directory', directory, { items: [buried] });
  await setAirplaneMode(false);
  await screen.findByText('1 item · 1 inactive');
  await onServer({ directories: [{ items: [{ ...good, active: false }, buried] }] });
});

test('a layer form refuses a type that stored values do not fit, and asks before removing or deleting', async () => {
  const schema = [{ key: 'tag', label: 'Tag', type: 'text' }];
  const layer = await world.admin.create('layer', { name: 'Hydrants', geometryType: 'point', schema });
  await world.admin.create('object', {
    layerId: layer.id,
    geometry: pointAt(8, 47),
    attributes: { tag: '007' },
  });
  await openSection('Layers');
  await press(/Hydrants/);
  await screen.findByText('The layer has 1 object');
  await press(/Tag/);
  await press(/Number/, 'radio');
  await press('Save');
  await screen.findByText(/an object holds "007"/);
  await press('Remove attribute');
  await press('Remove');
  await waitFor(() => expect(screen.queryByText('Remove attribute')).toBeNull());
  await press('Save');
  await onServer({ layers: [{ schema: [] }], objects: [{ attributes: { tag: '007' } }] });

  await press(/Hydrants/);
  await press('Delete layer');
  await screen.findByText(/Its 1 object and its data tables go with it/);
  await press('Delete');
  await screen.findByText('No layers yet.');
  await onServer({ layers: [], objects: [{ deleted: true }] });
});

test('a layer is made from a file after a refusal and a lost connection, and a table lists it', async () => {
  const features = ['Valve 10', 'Valve 2'].map((name) => feature({ name, code: '007' }));
  await openSection('Layers');
  await press('New layer from a GeoJSON file');
  offer('utm.geojson', fileOf(features, crs('EPSG:32632')));
  await press('Choose file');
  await screen.findByText(/uses the projection EPSG:32632/);

  await setAirplaneMode(true);
  offer('Valves.geojson', fileOf([...features, feature({}, null)]));
  await press('Choose file');
  await screen.findByText('The import did not finish');
  await setAirplaneMode(false);
  await press('Try again');
  await screen.findByText('2 objects loaded');
  await screen.findByText('1 skipped: No geometry.');
  await press('Done');
  await screen.findByText('Points · 2 attributes');

  back();
  await press(/Data Tables/);
  await press('Add data table');
  await type('Name', 'Register');
  await choose('Layer', /Valves/);
  await press('Save');
  await press(/Register/);
  const rows = await screen.findAllByLabelText(/^name: /);
  expect(rows.map(({ props }) => props.accessibilityLabel ?? props['aria-label'])).toEqual([
    'name: Valve 2, code: 007',
    'name: Valve 10, code: 007',
  ]);
});

test('a second directory cannot take a name that pickers already show', async () => {
  await world.admin.create('directory', { name: 'Condition' });
  await openSection('Directories');
  await screen.findByText('Condition');
  await press('Add directory');
  await type('Name', 'Condition ');
  await press('Save');
  await screen.findByText('Another directory has this name.');
});

test('an organization that holds a layer says why it cannot be deleted', async () => {
  const { id: orgId } = await world.sysAdmin.create('organization', { name: 'Hill Gas' });
  await world.sysAdmin.create('layer', { orgId, name: 'Mains', geometryType: 'line' });
  await openSection('Organizations', world.sysAdmin);
  await press(/Hill Gas/);
  await press('Delete organization');
  await screen.findByText(/cannot be deleted: it has a layer/);
});

test('before the first sync, reports and lists wait instead of saying that there is nothing', async () => {
  let answer;
  world.server.fail('held', { path: '/sync', until: new Promise((resolve) => (answer = resolve)) });
  await launchAs(world.admin);
  await openTab('Reports');
  await screen.findByText('Loading…');
  expect(screen.queryByText('No tasks in this range.')).toBeNull();
  await openTab('Settings');
  await press(/Directories/);
  await screen.findByText('Loading…');
  expect(screen.queryByText('No directories yet.')).toBeNull();
  answer();
  await screen.findByText('No directories yet.');
});
