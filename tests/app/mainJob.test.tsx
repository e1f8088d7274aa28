import { screen, waitFor } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import * as Location from 'expo-location';
import { SITE } from '../support/crew';
import { kill, launch, launchAs, openTab, phoneWorld, press, setAirplaneMode } from '../support/native/phone';
import { sendFilesByUri } from '../support/native/uriForms';

const world = phoneWorld();
sendFilesByUri();

test('acceptance checks 4 and 5: offline work shows in the banner and on the map, and outlives a kill', async () => {
  const fix = { coords: { latitude: SITE.lat, longitude: SITE.lng, accuracy: 8 }, timestamp: Date.now() };
  jest.spyOn(Location, 'requestForegroundPermissionsAsync').mockResolvedValue({ granted: true });
  jest.spyOn(Location, 'getCurrentPositionAsync').mockResolvedValue(fix);
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  Picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/shot', duration: null }] });
  files.set('file:///cache/shot', Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...new Array(64).fill(0)]));

  await world.addTask({ status: 'inProgress' });
  await launchAs(world.worker);
  await press(/^Inspect hydrant/);
  await setAirplaneMode(true);
  await press('Add photo');
  await screen.findByRole('button', { name: /^Photo/ });
  await press('Complete');
  await screen.findAllByText('2 pending uploads');

  await kill();
  launch();
  await screen.findByRole('button', { name: /^Inspect hydrant.*Done/ });
  await screen.findByText('2 pending uploads');
  await openTab('Map');
  const [pin] = (await screen.findByTestId('map-source-media')).props.data.features;
  expect(pin.geometry.coordinates).toEqual([SITE.lng, SITE.lat]);

  await setAirplaneMode(false);
  await waitFor(() => expect(screen.queryAllByText(/pending upload/)).toHaveLength(0));
  const { tasks, media } = await world.dispatcher.pull();
  expect(media).toMatchObject([SITE]);
  expect(tasks).toMatchObject([{ status: 'done', mediaIds: [media[0].id] }]);
});
