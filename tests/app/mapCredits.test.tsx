import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { kill, launch, launchAs, openTab, phoneWorld, press, setAirplaneMode } from '../support/native/phone';

// The map's stand-in asks for no tiles, so Mapbox's style is only ever read as JSON.
const world = phoneWorld({ mapboxToken: 'pk.test' });

test("Mapbox's tiles get its logo and linked credits, also when they are drawn offline", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchAs(world.worker);
  await openTab('Map');
  await press('© OpenStreetMap', 'link');
  expect(openURL).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');

  await kill();
  await setAirplaneMode(true);
  launch();
  await openTab('Map');
  await screen.findByRole('link', { name: 'Improve this map' });
  expect(screen.getByRole('link', { name: 'Mapbox' })).toBeTruthy();
});
