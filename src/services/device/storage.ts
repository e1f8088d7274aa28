import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../sync';

/**
 * iOS keeps a longer value in a file, and deletes that file before it stores a shorter one elsewhere, so a
 * kill or a full disk in between would lose both. Spaces, which JSON ignores, keep such a value long.
 */
const LONGEST_INLINE = 1024;
const inFiles = new Set<string>();

function noteLength(key: string, value: string | null): void {
  if (value && value.length > LONGEST_INLINE) inFiles.add(key);
}

export const deviceStorage: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    for (const [key, value] of values) noteLength(key, value);
    return keys.map((key) => values.get(key)?.trimEnd() ?? null);
  },
  set(key, value) {
    noteLength(key, value);
    return AsyncStorage.setItem(key, inFiles.has(key) ? value.padEnd(LONGEST_INLINE + 1) : value);
  },
  async remove(keys) {
    for (const key of keys) inFiles.delete(key);
    // The library rejects an empty list.
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

/** A phone never clears an app's storage to make room. */
export function protectStorage(): void {}
