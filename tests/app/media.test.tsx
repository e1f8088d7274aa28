import { act, render, screen, waitFor } from '@testing-library/react-native';
import { NavigationContainer } from '@react-navigation/native';
import { files } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import * as Location from 'expo-location';
import { MediaSection } from '../../src/components/media/MediaSection';
import { openWorkspace } from '../../src/services/workspace';
import { WorkspaceProvider } from '../../src/store/workspace';
import { SITE } from '../support/crew';
import { phoneWorld, press, setAirplaneMode } from '../support/native/phone';
import { sendFilesByUri } from '../support/native/uriForms';

const world = phoneWorld();
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...new Array(64).fill(0)]);
let workspace;

sendFilesByUri();
afterEach(async () => {
  await workspace.close();
  jest.restoreAllMocks();
});

async function openTask({ located, ageMs = 0, duration = null }) {
  const fix = {
    coords: { latitude: SITE.lat, longitude: SITE.lng, accuracy: 8 },
    timestamp: Date.now() - ageMs,
  };
  jest.spyOn(Location, 'requestForegroundPermissionsAsync').mockResolvedValue({ granted: located });
  jest.spyOn(Location, 'getCurrentPositionAsync').mockResolvedValue(fix);
  jest.spyOn(Location, 'getLastKnownPositionAsync').mockResolvedValue(fix);
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  Picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/shot', duration }] });
  files.set('file:///cache/shot', JPEG);

  const task = await world.addTask({ status: 'inProgress', location: SITE });
  workspace = await openWorkspace(world.worker, () => {});
  await workspace.engine.sync();
  render(
    <NavigationContainer>
      <WorkspaceProvider workspace={workspace}>
        <MediaSection task={task} />
      </WorkspaceProvider>
    </NavigationContainer>,
  );
  return task;
}

test('acceptance check 4: a photo and a completion made offline both arrive', async () => {
  const task = await openTask({ located: true });
  await setAirplaneMode(true);
  await press('Add photo');
  await screen.findByRole('button', { name: /^Photo.*Waiting to send/ });
  await act(() => workspace.engine.writes.update('task', task, { status: 'done' }));
  expect(workspace.engine.status.pending).toBe(2);

  await setAirplaneMode(false);
  await waitFor(() => expect(workspace.engine.status.pending).toBe(0));
  const { tasks, media } = await world.dispatcher.pull();
  expect(media).toHaveLength(1);
  expect(tasks).toMatchObject([{ status: 'done', mediaIds: [media[0].id] }]);
});

test('acceptance check 5: a photo carries the position of the phone', async () => {
  await openTask({ located: true });
  await press('Add photo');
  await screen.findByRole('button', { name: /^Photo.*±8.m.*from site, Sent/ });
  expect((await world.dispatcher.pull()).media).toMatchObject([{ ...SITE, accuracyM: 8 }]);
});

test.each([
  ['acceptance check 6: location denied', { located: false }],
  ['a stale fix', { located: true, ageMs: 90_000 }],
])('%s saves the photo as "no location"', async (_name, phone) => {
  await openTask(phone);
  await press('Add photo');
  await screen.findByRole('button', { name: /^Photo.*no location, Sent/ });
  expect((await world.dispatcher.pull()).media).toMatchObject([{ lat: null, lng: null }]);
});

test('a video over the limit is refused with its length', async () => {
  await openTask({ located: false, duration: 75_000 });
  await press('Add video');
  await screen.findByText('This video is 75 s long. The limit is 60 s.');
  expect(workspace.engine.status.pending).toBe(0);
});

test('a denied camera leads to the system settings', async () => {
  await openTask({ located: false });
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Add photo');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeTruthy();
});
