import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../sync';

export const deviceStorage: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  // The library rejects an empty list.
  remove: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
};
