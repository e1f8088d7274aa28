import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { useAttempt } from '../../../src/hooks/signIn';
import { settledSession, useSessionStore } from '../../../src/store/session';
import { launchAs, setAirplaneMode } from './phone';

export const engine = () => useSessionStore.getState().workspace?.engine;
export const signedInId = () => engine()?.status.user.id;
export const storedToken = () => ({ token: [...SecureStore.values.values()][0] });

/** All that the app keeps on the phone: storage keys, keychain entries and files. */
export const onPhone = async () => [
  ...(await AsyncStorage.getAllKeys()),
  ...SecureStore.values.keys(),
  ...files.keys(),
];

export const expectHomeOf = async ({ id }) => {
  await waitFor(() => expect(signedInId()).toBe(id));
  await screen.findAllByLabelText('Reports');
};

/** Resolves once links that were tapped and changes of sign-in have run their course. */
export async function settled() {
  await new Promise((resolve) => setTimeout(resolve));
  await waitFor(() => expect(useAttempt.getState().busy).toBeNull());
  await settledSession();
}

/** Leaves the worker signed in and offline, with `count` tasks accepted and not sent. */
export async function withUnsentWork(world, count = 2) {
  const tasks = [];
  while (tasks.length < count) tasks.push(await world.addTask());
  await launchAs(world.worker);
  await engine().syncNow();
  await setAirplaneMode(true);
  for (const task of tasks) await engine().writes.update('task', task, { status: 'accepted' });
  await engine().push();
  return tasks;
}

export const statusesAtOffice = async ({ dispatcher }) =>
  (await dispatcher.pull()).tasks.map(({ status }) => status);

/** Makes the next calls of an AsyncStorage method that `matches` fail, until the returned function is called. */
export function breakStorage(method, matches = () => true) {
  const working = AsyncStorage[method];
  AsyncStorage[method] = (...args) =>
    matches(...args) ? Promise.reject(new Error('Disk error')) : working(...args);
  return () => void (AsyncStorage[method] = working);
}
