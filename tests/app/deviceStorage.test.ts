import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceStorage } from '../../src/services/device/storage';

const LONG = JSON.stringify({ problem: 'x'.repeat(1024) });
const SHORT = JSON.stringify({ problem: 'No signal.' });
const storedLength = async (key) => (await AsyncStorage.getItem(key)).length;

test.each([
  ['in this run', (key) => deviceStorage.set(key, LONG)],
  ['before a restart', (key) => AsyncStorage.setItem(key, LONG).then(() => deviceStorage.getMany([key]))],
])('a value that iOS put in a file %s stays there when it shrinks', async (key, storeLong) => {
  await storeLong(key);
  await deviceStorage.set(key, SHORT);
  expect(await storedLength(key)).toBeGreaterThan(1024);
  expect(await deviceStorage.getMany([key, 'absent'])).toEqual([SHORT, null]);

  await deviceStorage.remove([key]);
  await deviceStorage.set(key, SHORT);
  expect(await storedLength(key)).toBe(SHORT.length);
});
