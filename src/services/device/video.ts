import type { ImagePickerAsset } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { within } from '../media/within';
import { toJpeg } from './photo';

const LOAD_MS = 4_000;

async function secondsInFile(uri: string): Promise<number | null> {
  const player = createVideoPlayer(null);
  const loaded = new Promise<number>((resolve, reject) => {
    player.addListener('sourceLoad', ({ duration }) => resolve(duration));
    player.replaceAsync(uri).catch(reject);
  });
  const seconds = await within(LOAD_MS, loaded);
  player.release();
  return seconds ?? null;
}

/** The picker reports milliseconds, and nothing for a file that is recovered after a kill. */
export const videoSeconds = async ({ duration, uri }: ImagePickerAsset): Promise<number | null> =>
  duration ? duration / 1000 : secondsInFile(uri);

/** Writes the first frame to the cache as a JPEG. */
export async function firstFrame(uri: string, edge: number): Promise<string | undefined> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth: edge, maxHeight: edge });
    return frame && (await toJpeg(frame, edge).finally(() => frame.release()));
  } finally {
    player.release();
  }
}
