import { open, rename } from 'node:fs/promises';
import path from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import { LIMITS, Refusal, type Media } from '../../../../domain';

const SNIFF_BYTES = 4100;

interface Format {
  /** The type to serve, by the type found in the file. */
  served: Record<string, string>;
  names: string;
  limit: number;
}

const FORMATS: Record<Media['type'], Format> = {
  photo: { served: { 'image/jpeg': 'image/jpeg' }, names: 'a JPEG file', limit: LIMITS.photoBytes },
  video: {
    served: {
      'video/mp4': 'video/mp4',
      // MP4 under other brands, as some cameras and editors write it.
      'video/3gpp': 'video/mp4',
      'video/x-m4v': 'video/mp4',
      'video/quicktime': 'video/quicktime',
      'video/webm': 'video/webm',
    },
    names: 'an MP4, MOV or WebM file',
    limit: LIMITS.videoBytes,
  },
};

export const tooLarge = (type: Media['type']): Refusal =>
  new Refusal('too_large', `A ${type} can be at most ${FORMATS[type].limit / 2 ** 20} MB.`);

/** Where the still of a stored video lies, if one was sent. */
export const stillOf = (video: string): string => `${video}.jpg`;

/** Judges an upload by its content, and flushes it to disk. */
export async function inspectUpload(file: string, type: Media['type']) {
  const handle = await open(file, 'r+');
  try {
    const { size } = await handle.stat();
    const { served, names, limit } = FORMATS[type];
    if (size > limit) throw tooLarge(type);
    const { buffer, bytesRead } = await handle.read(new Uint8Array(SNIFF_BYTES), 0, SNIFF_BYTES, 0);
    // It throws on some files that end within their own header.
    const found = await fileTypeFromBuffer(buffer.subarray(0, bytesRead)).catch(() => undefined);
    const contentType = found && served[found.mime];
    if (!contentType) throw new Refusal('unsupported_media', `A ${type} must be ${names}.`);
    await handle.sync();
    return { extension: found.ext, contentType, bytes: size };
  } finally {
    await handle.close();
  }
}

export async function moveDurably(from: string, to: string): Promise<void> {
  await rename(from, to);
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path.dirname(to), 'r');
  await folder.sync().finally(() => folder.close());
}
