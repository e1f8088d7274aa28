import { Directory, File, Paths } from 'expo-file-system';

// Looked up each time: an app update can move the documents folder.
const folder = () => new Directory(Paths.document, 'media');
const fileOf = (name: string) => new File(folder(), name);

/** Moves a file out of the cache, which the system may purge. Resolves with its size. */
export async function keepFile(uri: string, name: string): Promise<number> {
  folder().create({ idempotent: true, intermediates: true });
  await new File(uri).move(fileOf(name));
  return fileOf(name).size;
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

export async function removeFile(name: string): Promise<void> {
  const file = fileOf(name);
  if (file.exists) file.delete();
}

export async function removeAllFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}

export const modifiedAt = (uri: string): number | null => new File(uri).lastModified;
