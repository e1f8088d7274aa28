import { Image } from 'expo-image';
import { removeAllFiles } from '../device/mediaFiles';
import { clearNotes } from './note';

let wipes = 0;

/** For work that a wipe may overtake: the result tells whether one has begun since this call. */
export function watchForWipe(): () => boolean {
  const before = wipes;
  return () => wipes !== before;
}

export async function wipeMedia(): Promise<void> {
  wipes++;
  await Promise.all([removeAllFiles(), clearNotes(), Image.clearMemoryCache(), Image.clearDiskCache()]);
}
