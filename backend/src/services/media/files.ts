import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import { LIMITS, Refusal, type Media } from '../../../../domain';

const ABANDONED_MS = 24 * 60 * 60_000;
const SNIFF_BYTES = 4100;
const FORMATS = {
  photo: { types: ['image/jpeg'], names: 'a JPEG file', limit: LIMITS.photoBytes },
  video: {
    types: ['video/mp4', 'video/quicktime', 'video/webm'],
    names: 'an MP4, MOV or WebM file',
    limit: LIMITS.videoBytes,
  },
};

export const tooLarge = (type: Media['type']): Refusal =>
  new Refusal('too_large', `A ${type} can be at most ${FORMATS[type].limit / 2 ** 20} MB.`);

/** The folder for uploads in progress, cleared of what a crash left there. */
export async function incomingFolder(mediaDir: string): Promise<string> {
  const folder = path.join(mediaDir, '.incoming');
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) {
    const file = path.join(folder, name);
    const found = await stat(file).catch(() => undefined);
    if (found && Date.now() - found.mtimeMs > ABANDONED_MS) await rm(file, { force: true });
  }
  return folder;
}

/** Judges an upload by its content, and flushes it to disk. */
export async function inspectUpload(file: string, type: Media['type']) {
  const handle = await open(file, 'r+');
  try {
    const { size } = await handle.stat();
    const { types, names, limit } = FORMATS[type];
    if (size > limit) throw tooLarge(type);
    const { buffer, bytesRead } = await handle.read(new Uint8Array(SNIFF_BYTES), 0, SNIFF_BYTES, 0);
    const format = await fileTypeFromBuffer(buffer.subarray(0, bytesRead));
    if (!format || !types.includes(format.mime)) {
      throw new Refusal('unsupported_media', `A ${type} must be ${names}.`);
    }
    await handle.sync();
    return { extension: format.ext, contentType: format.mime, bytes: size };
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
