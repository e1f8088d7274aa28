import type { ImagePickerAsset } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { toJpeg } from './photo';

/** Phones report milliseconds. */
export const videoSeconds = async ({ duration }: ImagePickerAsset): Promise<number | null> =>
  duration ? duration / 1000 : null;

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
