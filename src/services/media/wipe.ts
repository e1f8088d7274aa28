import { removeAllFiles } from '../device/mediaFiles';
import { clearNote } from './note';

export async function wipeMedia(): Promise<void> {
  await Promise.all([removeAllFiles(), clearNote()]);
}
