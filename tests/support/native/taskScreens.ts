import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, within } from '@testing-library/react-native';
import { useSessionStore } from '../../../src/store/session';
import { kill, launchAs, press } from './phone';

export const row = (name) => screen.findByRole('button', { name });

export const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

export const statusIs = (label) => waitFor(() => within(screen.getByTestId('task-status')).getByText(label));

export async function openTaskAs(person) {
  await launchAs(person);
  await press(/^Inspect hydrant/);
}

/** Waits until the organization's only task matches. */
export const officeHas = (world, task) =>
  waitFor(async () => expect((await world.dispatcher.pull()).tasks).toMatchObject([task]));

/** A pull that nobody asked for, as the app makes every 15 s. */
export const poll = () => useSessionStore.getState().workspace.engine.sync();

export const storedKeys = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Ends the app with no chance to tidy up: whatever it writes on its way out is undone. */
export async function killAtOnce() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await kill();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(stored);
}

/** Makes every write to the device fail while `work` runs. */
export async function withStorageFull(work) {
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation(() => Promise.reject(new Error('database or disk is full')));
  try {
    await work();
  } finally {
    AsyncStorage.setItem.mockImplementation(write);
  }
}
