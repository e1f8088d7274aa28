import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import Constants from 'expo-constants';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import App from '../../../App';
import { stopSession } from '../../../src/store/session';
import { LOOPBACK } from '../client';
import { PASSWORD } from '../crew';
import { testWorld } from '../testWorld';

configure({ asyncUtilTimeout: 30_000 });

let airplaneMode = false;
const overNetwork = axios.getAdapter('http');

/** The phone's radio. The crew's own clients do not pass through it. */
Object.assign(axios.defaults, LOOPBACK, {
  adapter: (config) =>
    airplaneMode ? Promise.reject(new axios.AxiosError('Network Error')) : overNetwork(config),
});

export async function setAirplaneMode(on) {
  airplaneMode = on;
  await act(async () => Network.setConnected(!on));
}

export const launch = () => render(<App />);

/** Ends the app and keeps what it stored. */
export async function kill() {
  if (screen.unmount && !screen.isDetached && !screen.isUnmounted) screen.unmount();
  await stopSession();
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const openTab = async (name) => fireEvent.press((await screen.findAllByLabelText(name)).at(-1));

/** Starts the app and signs one of the crew in. */
export async function launchAs({ user }) {
  launch();
  await type('Email', user.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await screen.findAllByLabelText('Reports');
}

/** `testWorld`, with a newly installed app that points at its server. */
export function phoneWorld(options) {
  afterEach(kill);
  const world = testWorld(options);
  beforeEach(async () => {
    // A real server answers when it likes, so React redraws by itself here, as on a phone, and not only in `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    Constants.expoConfig.extra.apiUrl = world.server.url;
    await AsyncStorage.clear();
    SecureStore.values.clear();
    await setAirplaneMode(false);
  });
  return world;
}
