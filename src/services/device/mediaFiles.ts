import { Directory, File, Paths } from 'expo-file-system';
import type { Media } from '../../../domain';

const CAMERA_CACHE = 'ImagePicker';
const LIBRARY_CACHES = [CAMERA_CACHE, 'ImageManipulator', 'DocumentPicker'];

// Looked up each time: an app update can move the documents folder.
const folder = () => new Directory(Paths.document, 'media');
const fileOf = (name: string) => new File(folder(), name);

function erase(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Moves a file out of the cache, which the system may purge. */
export async function keepFile(uri: string, name: string): Promise<void> {
  folder().create({ idempotent: true, intermediates: true });
  await new File(uri).move(fileOf(name));
}

/** Undefined when the file is not there. */
export async function sizeOf(name: string): Promise<number | undefined> {
  const file = fileOf(name);
  return file.exists ? file.size : undefined;
}

/** An address for showing the file, unless it is gone. */
export async function fileUri(name: string): Promise<string | undefined> {
  const file = fileOf(name);
  return file.exists ? file.uri : undefined;
}

/** The file as a part of a form. React Native streams it from its address. */
export async function filePart(name: string, type: string): Promise<Blob | undefined> {
  const uri = await fileUri(name);
  return uri ? ({ uri, name, type } as unknown as Blob) : undefined;
}

export const removeFile = async (name: string): Promise<void> => erase(fileOf(name));

/** Removes a file that the camera or the resizer left in the cache. */
export const discard = async (uri: string): Promise<void> => erase(new File(uri));

export async function removeAllFiles(): Promise<void> {
  erase(folder());
  for (const name of LIBRARY_CACHES) erase(new Directory(Paths.cache, name));
}

export const modifiedAt = (uri: string): number | null => new File(uri).lastModified;

/** The first file of this type that Android's camera has written since then. It starts out empty. */
export function cameraFileSince(since: number, type: Media['type']): string | undefined {
  const cache = new Directory(Paths.cache, CAMERA_CACHE);
  const written = (cache.exists ? cache.list() : []).flatMap((entry) =>
    entry instanceof File && entry.size > 0 && entry.uri.endsWith('.mp4') === (type === 'video')
      ? { uri: entry.uri, at: entry.lastModified ?? 0 }
      : [],
  );
  return written.filter(({ at }) => at >= since).sort((a, b) => a.at - b.at)[0]?.uri;
}
