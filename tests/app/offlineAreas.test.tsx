import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Paths } from 'expo-file-system';
import { wipeOfflineAreas } from '../../src/services/offline';
import { fetchBaseMap } from '../../src/services/offline/baseMap';
import { SITE } from '../support/crew';
import { drawn, mapRig, tapMap } from '../support/native/map';
import { OfflineManager, nativeModule, nativePacks } from '../support/native/offlinePacks';
import { kill, launch, launchAs, openTab, phoneWorld, press, setAirplaneMode } from '../support/native/phone';
import { startTileServer } from '../support/tileServer';

// A poll takes a few milliseconds here.
jest.mock('../../src/services/media/within', () => ({
  ...jest.requireActual('../../src/services/media/within'),
  pause: () => new Promise((resolve) => setTimeout(resolve, 20)),
}));

// As on a phone: the style's address leads on to the test's map server.
axios.defaults.maxRedirects = 1;

const MB = 1024 * 1024;
const DAY = 24 * 60 * 60_000;
const settings = {};
let tiles, trickle;

beforeAll(async () => (tiles = await startTileServer()));
afterAll(() => tiles.close());
beforeEach(() => {
  tiles.reset();
  settings.mapStyleUrl = tiles.styleUrl;
  Paths.availableDiskSpace = 10_000 * MB;
  // Running packs keep receiving tiles, unless a test ends that.
  trickle = true;
  jest.spyOn(nativeModule, 'getPackStatus').mockImplementation(async (id) => {
    const { status } = nativePacks.get(id);
    if (trickle && status.state === 'active') status.completedResourceCount++;
    return { id, ...status };
  });
});
afterEach(async () => {
  await wipeOfflineAreas();
  jest.restoreAllMocks();
});
const world = phoneWorld(settings);

const areaKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('area:'));
const pack = () => [...nativePacks.values()].at(-1);
const advance = (percentage, megabytes) =>
  Object.assign(pack().status, {
    percentage,
    completedResourceCount: pack().status.completedResourceCount + 1,
    completedResourceSize: megabytes * MB,
    ...(percentage === 100 && { state: 'complete' }),
  });
const downloadButton = (disabled) => screen.findByRole('button', { name: 'Download', disabled });

async function openAreas() {
  await openTab('Map');
  await press('Offline areas');
}

async function draw(degrees = 0.01) {
  await press('New area');
  await screen.findByText('Tap one corner of the area on the map.');
  await tapMap({ lat: SITE.lat + degrees, lng: SITE.lng - degrees });
  await screen.findByText('Now tap the opposite corner.');
  await tapMap({ lat: SITE.lat - degrees, lng: SITE.lng + degrees });
  await screen.findByText(/ × .*m$/);
}

async function download() {
  const before = nativePacks.size;
  await draw();
  await downloadButton(false);
  await press('Download');
  await waitFor(() => expect(nativePacks.size).toBe(before + 1));
}

async function launchAndDownload() {
  await launchAs(world.worker);
  await openAreas();
  await download();
}

async function addLayer(name, places) {
  const layer = await world.admin.create('layer', {
    name,
    geometryType: 'point',
    schema: [],
    editableRoles: [],
  });
  for (const { lng, lat } of places) {
    const geometry = { type: 'Point', coordinates: [lng, lat] };
    await world.admin.create('object', { layerId: layer.id, geometry, attributes: {} });
  }
  return layer;
}

test('an area is drawn, estimated, downloaded with progress, kept over a restart, and deleted', async () => {
  await addLayer('Hydrants', [SITE]);
  await addLayer('Valves', [SITE]);
  await launchAs(world.worker);
  await openAreas();
  await screen.findByText('No offline areas yet.');
  await draw();
  await screen.findByText(/^About \d+(\.\d)? MB · 1\.5 km × 2\.2 km$/);
  await press('Valves', 'checkbox');
  await press('Download');

  await waitFor(() => expect(pack()).toBeDefined());
  const { lng, lat } = SITE;
  expect(pack()).toMatchObject({
    mapStyle: `${world.server.url}/map/style.json`,
    bounds: [lng - 0.01, lat - 0.01, lng + 0.01, lat + 0.01],
    minZoom: 0,
    maxZoom: 16,
  });
  advance(40, 3);
  await screen.findByText(/^40% /);
  advance(100, 7);
  await screen.findByText('Ready offline');
  expect(tiles.sawToken).toBe(false);

  await kill();
  await setAirplaneMode(true);
  launch();
  await openAreas();
  await screen.findByText('7 MB of 500 MB used');
  await screen.findByText('Base map, Hydrants');
  await press('Delete: Area 1');
  await press('Delete area');
  await screen.findByText('No offline areas yet.');
  expect(nativePacks.size).toBe(0);

  await draw();
  await screen.findByText('Downloading needs a connection');
  await downloadButton(true);
  await setAirplaneMode(false);
  await downloadButton(false);
});

test('the 500 MB limit holds across areas, before and during a download', async () => {
  await launchAndDownload();
  advance(100, 400);
  await screen.findByText('Ready offline');

  await download();
  advance(60, 98);
  await screen.findByText(/reached their limit of 500 MB/);
  await screen.findByText('Incomplete');
  expect(pack().status.state).toBe('inactive');

  await draw();
  await screen.findByText(/and 2 MB is left\. Draw a smaller one, or delete another area\./);
  await downloadButton(true);
});

test('a download that is paused, stalls or is cut off stays incomplete, and resumes in the same pack', async () => {
  await launchAndDownload();
  advance(30, 2);
  await screen.findByText(/^30% /);
  const whileRunning = await AsyncStorage.multiGet(await areaKeys());
  await press('Pause: Area 1');
  await screen.findByText('Incomplete');
  expect(pack().status.state).toBe('inactive');

  trickle = false;
  await press('Resume: Area 1');
  await screen.findByText(/map server could not be reached/);

  // What a kill in the middle leaves behind.
  await kill();
  await AsyncStorage.multiSet(whileRunning);
  trickle = true;
  launch();
  await openAreas();
  await screen.findByText(/stopped before the end/);
  await screen.findByText('2 MB of 500 MB used');
  await press('Resume: Area 1');
  await waitFor(() => expect(pack().status.state).toBe('active'));
  advance(100, 6);
  await screen.findByText('Ready offline');
  expect(nativePacks.size).toBe(1);
});

test('field case 18: storage fills midway, so the area is incomplete until there is room', async () => {
  await launchAndDownload();
  advance(50, 4);
  const write = AsyncStorage.setItem;
  AsyncStorage.setItem = () => Promise.reject(new Error('database or disk is full'));
  Paths.availableDiskSpace = 0;
  await screen
    .findByText(/storage is full\. Free some space, then resume/)
    .finally(() => (AsyncStorage.setItem = write));
  await screen.findByText('Incomplete');
  expect(pack().status.state).toBe('inactive');

  Paths.availableDiskSpace = 10_000 * MB;
  await press('Resume: Area 1');
  await waitFor(() => expect(pack().status.state).toBe('active'));
  advance(100, 8);
  await screen.findByText('Ready offline');
});

test('only Mapbox’s tiles expire, after 30 days', async () => {
  await launchAs(world.worker);
  expect((await fetchBaseMap()).keptMs).toBeNull();
  // The stand-in for MapLibre fetches no tile, so this address is only read.
  tiles.tileJson = { tiles: ['https://api.mapbox.com/styles/v1/{z}/{x}/{y}'] };
  await openAreas();
  await download();
  advance(100, 5);
  await screen.findByText(/kept until/);

  const now = Date.now;
  for (const [days, packs] of [
    [29.9, 1],
    [30.1, 0],
  ]) {
    await kill();
    jest.spyOn(Date, 'now').mockImplementation(() => now() + days * DAY);
    launch();
    await waitFor(() => expect(nativePacks.size).toBe(packs));
    await openAreas();
    await screen.findByText(packs ? 'Ready offline' : 'Expired');
  }
  await press('Download again: Area 1');
  await waitFor(() => expect(nativePacks.size).toBe(1));
});

test('blocking the user ends a download and erases every pack and area', async () => {
  await launchAndDownload();
  nativeModule.resetDatabase.mockClear();
  await world.admin.update('user', world.worker.user, { blocked: true });
  await setAirplaneMode(true);
  await setAirplaneMode(false);
  await screen.findByText(/Your account is blocked/);
  expect(await OfflineManager.getPacks()).toEqual([]);
  expect(nativeModule.resetDatabase).toHaveBeenCalled();
  expect(await areaKeys()).toEqual([]);
});

test('with no base map, an area brings its layers up to date and counts the objects inside it', async () => {
  tiles.style = { version: 8, sources: {}, layers: [] };
  const layer = await addLayer('Hydrants', [{ lat: 10, lng: 10 }]);
  await launchAs(world.worker);
  await openAreas();
  await draw();
  await screen.findByText(/no base map/);
  await screen.findByRole('checkbox', { name: 'Hydrants' });
  await screen.findByText(/^About 0 B/);

  const geometry = { type: 'Point', coordinates: [SITE.lng, SITE.lat] };
  const added = await world.admin.create('object', { layerId: layer.id, geometry, attributes: {} });
  await press('Download');
  await screen.findByText('Ready offline');
  await screen.findByText(`${JSON.stringify(added).length} B of 500 MB used`);
  expect(nativePacks.size).toBe(0);
});

test('an area that was erased from storage meanwhile, as by another tab, does not come back', async () => {
  await launchAndDownload();
  await AsyncStorage.multiRemove(await areaKeys());
  advance(100, 5);
  await screen.findByText('No offline areas yet.');
  expect([await areaKeys(), nativePacks.size]).toEqual([[], 0]);
});

test('"Show on map" fits the area closely, over its layers', async () => {
  const layer = await addLayer('Hydrants', [SITE]);
  await launchAndDownload();
  await waitFor(() => expect(drawn(layer.id)).toHaveLength(1));
  mapRig.stops = [];
  await press('Show on map: Area 1');
  const bounds = [SITE.lng - 0.01, SITE.lat - 0.01, SITE.lng + 0.01, SITE.lat + 0.01];
  await waitFor(() =>
    expect(mapRig.stops.at(-1)).toEqual({
      bounds: bounds.map((degrees) => expect.closeTo(degrees, 6)),
      padding: { top: 16, right: 16, bottom: 16, left: 16 },
      duration: 0,
    }),
  );
});
