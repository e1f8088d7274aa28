import { LIMITS } from '../../../domain';
import { formatBytes } from '../../utils/format';
import { discard, fileUri, keepFile, removeFile, sizeOf } from '../device/mediaFiles';
import { toJpeg } from '../device/photo';
import { firstFrame } from '../device/video';
import type { Shot } from './types';
import { within } from './within';

/** Cameras stop a moment after their limit. */
const VIDEO_SLACK_SECONDS = 1;
const STILL = { edge: 640, waitMs: 4_000 };
const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
};

/** The shot is too long or too large to keep. */
export class OverLimit extends Error {}

export const nameOf = (id: string, { contentType }: Shot): string =>
  `${id}.${EXTENSIONS[contentType] ?? 'mp4'}`;

/** The name of a kept video's first frame. */
export const stillOf = (name: string): string => `${name}.jpg`;

export async function release(name: string): Promise<void> {
  await Promise.all([name, stillOf(name)].map(removeFile));
}

/** A video is worth keeping without its still. */
async function keepStill(name: string): Promise<void> {
  const video = await fileUri(name);
  const frame = video && (await within(STILL.waitMs, firstFrame(video, STILL.edge)));
  if (frame) await keepFile(frame, stillOf(name)).catch(() => undefined);
}

async function moveIn({ type, uri, seconds }: Shot, name: string): Promise<number> {
  if (seconds !== null && seconds > LIMITS.videoSeconds + VIDEO_SLACK_SECONDS) {
    throw new OverLimit(
      `This video is ${Math.round(seconds)} s long. The limit is ${LIMITS.videoSeconds} s.`,
    );
  }
  await keepFile(type === 'photo' ? await toJpeg(uri, LIMITS.photoEdgePx) : uri, name);
  if (type === 'video') await keepStill(name);
  return (await sizeOf(name)) ?? 0;
}

/** Puts a shot in durable storage, unless it is there already, and resolves with its size. */
export async function keep(shot: Shot, name: string): Promise<number> {
  try {
    const bytes = (await sizeOf(name)) ?? (await moveIn(shot, name));
    const limit = shot.type === 'photo' ? LIMITS.photoBytes : LIMITS.videoBytes;
    if (bytes === 0)
      throw new Error('The camera returned an empty file. Check the free space and try again.');
    if (bytes > limit)
      throw new OverLimit(`This ${shot.type} is ${formatBytes(bytes)}. The limit is ${formatBytes(limit)}.`);
    return bytes;
  } catch (error) {
    await release(name);
    throw error;
  } finally {
    await discard(shot.uri).catch(() => undefined);
  }
}
