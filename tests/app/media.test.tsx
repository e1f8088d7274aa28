import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { SITE } from '../support/crew';
import { samplePhoto, sampleVideo } from '../support/mediaSamples';
import { cameraResult, fixAt, nextShot, realisticCamera, setGps } from '../support/native/camera';
import { kill, launch, launchAs, phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';
import { sendFilesByUri } from '../support/native/uriForms';

const world = phoneWorld();
const TASK = /^Inspect hydrant/;
const tile = (name) => screen.findByRole('button', { name });
const atOffice = () => world.dispatcher.pull();
const shownImage = () => screen.UNSAFE_getAllByType('ExpoImage').at(-1).props;

sendFilesByUri();
realisticCamera();

async function openTask(draft = {}) {
  const task = await world.addTask({ status: 'inProgress', location: SITE, ...draft });
  await launchAs(world.worker);
  await press(TASK);
  return task;
}

async function addPhoto() {
  nextShot(await samplePhoto());
  await press('Add photo');
}

test('acceptance checks 4 and 5: a geotagged photo opens offline, and arrives with the completion', async () => {
  setGps({ current: fixAt({ lat: SITE.lat + 0.00011, lng: SITE.lng }) });
  await openTask();
  await setAirplaneMode(true);
  await addPhoto();
  await press(/^Photo.*±8.m, 12.m from site, Waiting to send/);
  await screen.findByText('Photo 1 of 1');
  await waitFor(() => expect(shownImage().accessibilityLabel).toMatch(/^Photo taken/));
  expect(files.has(shownImage().source.uri)).toBe(true);
  await press('Show on map');
  await screen.findByRole('button', { name: 'Open photo' });

  await kill();
  launch();
  await press(TASK);
  await press('Complete');
  await screen.findAllByText(/2 pending uploads/);
  await setAirplaneMode(false);
  await waitFor(() => expect(screen.queryByText(/pending upload/)).toBeNull());
  const { tasks, media } = await atOffice();
  expect(media).toMatchObject([{ lng: SITE.lng, accuracyM: 8 }]);
  expect(tasks).toMatchObject([{ status: 'done', mediaIds: [media[0].id] }]);
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('acceptance check 6, on a task not yet accepted: denied permissions lead to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openTask({ status: 'new' });
  Picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Add photo');
  await screen.findByText('Camera access is off');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await addPhoto();
  await tile(/^Photo.*no location, Sent/);
  await screen.findByText(/Allow Location for this app/);
  expect((await atOffice()).media).toMatchObject([{ lat: null, lng: null }]);
});

test('field case 5: the office loads from the server, sees doubts, and is told when it is offline', async () => {
  await openTask();
  for (const [fix, name] of [
    [fixAt(SITE, { mocked: true }), /^Photo.* 0.m from site, Sent/],
    [fixAt({ ...SITE, lat: SITE.lat + 0.001 }), /^Photo.*±8.m, 111.m from site, Sent/],
    [fixAt({ ...SITE, lat: SITE.lat + 0.001 }, { accuracy: 12 }), /^Photo.*±12.m, 111.m from site, Sent/],
  ]) {
    setGps({ current: { ...fix, timestamp: Date.now() } });
    await addPhoto();
    await tile(name);
  }
  await kill();
  await AsyncStorage.clear();
  await launchAs(world.dispatcher);
  await press(TASK);
  await tile(/^Photo.*Mock location$/);
  await tile(/^Photo.*±8.m, 111.m from site, Far from site$/);
  await tile(/^Photo.*±12.m, 111.m from site$/);
  const { media } = await atOffice();
  await waitFor(() =>
    expect(shownImage().source.uri).toBe(`${world.server.url}${media[2].remoteUrl}/thumbnail`),
  );
  expect(shownImage().source.headers.Authorization).toMatch(/^Bearer ./);

  await setAirplaneMode(true);
  fireEvent(screen.UNSAFE_getAllByType('ExpoImage').at(-1), 'error');
  await screen.findByText('Not available offline');
  await setAirplaneMode(false);
  await waitFor(() => expect(screen.queryByText('Not available offline')).toBeNull());
});

test('field case 6: after a kill behind the camera, values stay and the photo joins its task or is asked for', async () => {
  const defs = await Promise.all(
    ['Valve', 'Notes'].map((label) => world.admin.create('fieldDef', { label, type: 'text' })),
  );
  setGps({ current: fixAt(SITE) });
  const task = await openTask({ fields: defs.map(({ id }) => ({ defId: id })) });
  await type('Valve', 'V-12');
  await type('Notes', 'Stiff');
  Picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await press('Add photo');
  await waitFor(async () =>
    expect((await atOffice()).tasks[0].fields.map(({ value }) => value)).toEqual(['V-12', 'Stiff']),
  );
  await kill();

  setGps({ current: fixAt({ lat: 1, lng: 1 }) });
  Picker.getPendingResultAsync.mockResolvedValueOnce(cameraResult(await samplePhoto()));
  launch();
  // Only Android hands over what the camera took meanwhile.
  if (Platform.OS === 'android') {
    await screen.findByText('Your photo was saved');
    await press(TASK);
    await tile(/^Photo.*Sent/);
  } else {
    await screen.findByText(/Take the photo again/);
    await press('Open task');
  }
  await screen.findByDisplayValue('V-12');
  await screen.findByDisplayValue('Stiff');
  expect((await atOffice()).media).toMatchObject(
    Platform.OS === 'android' ? [{ taskId: task.id, ...SITE }] : [],
  );
});

test('field case 7: a refused video is kept with its reason, and holds up only its own task', async () => {
  const other = await world.addTask({ title: 'Read meter', status: 'inProgress' });
  const statusOf = async ({ id }) => (await atOffice()).tasks.find((task) => task.id === id).status;
  const task = await openTask();
  await setAirplaneMode(true);
  nextShot(sampleVideo(), { duration: 20_000 });
  await press('Add video');
  await tile(/^Video.*Waiting to send/);
  await kill();
  launch();
  await press(/^Read meter/);
  await press('Complete');
  world.server.fail('refusing', { status: 413, path: '/media' });
  await setAirplaneMode(false);
  await waitFor(async () => expect(await statusOf(other)).toBe('done'));

  await kill();
  launch();
  await press(TASK);
  await tile(/^Video.*Not sent/);
  await screen.findByText('The file is too large.');
  await press('Complete');
  await screen.findByText(/Retry or remove it first/);
  expect(await statusOf(task)).toBe('inProgress');
  world.server.heal();
  await press('Retry');
  await tile(/^Video.*Sent/);
  expect((await atOffice()).media).toHaveLength(1);
});

test('Remove asks first, frees the file and lets the task be completed', async () => {
  await openTask();
  world.server.fail('refusing', { status: 413, path: '/media' });
  await addPhoto();
  await press('Remove');
  await screen.findByText('Remove this photo?');
  expect(files.size).toBe(1);
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1));
  await screen.findByText('No photos or video yet.');
  await waitFor(() => expect(files.size).toBe(0));
  await press('Complete');
  await waitFor(async () =>
    expect((await atOffice()).tasks).toMatchObject([{ status: 'done', mediaIds: [] }]),
  );
});
