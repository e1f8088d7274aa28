import { screen } from '@testing-library/react-native';
import { kill, launch, launchAs, phoneWorld, setAirplaneMode } from '../support/native/phone';

const world = phoneWorld();

test('Home opens with its four tabs after a cold start in airplane mode', async () => {
  await launchAs(world.worker);
  await kill();
  await setAirplaneMode(true);
  launch();
  for (const tab of ['Tasks', 'Map', 'Reports', 'Settings']) {
    expect(await screen.findAllByLabelText(tab)).not.toHaveLength(0);
  }
});
