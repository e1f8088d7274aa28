import { clear, createStore, del, get, set } from 'idb-keyval';
import { lazy } from '../../utils/lazy';

const store = lazy(() => createStore('field-survey-media', 'files'));
const addresses = new Map<string, string>();

function revoke(name: string): void {
  const address = addresses.get(name);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(name);
}

export async function keepFile(uri: string, name: string): Promise<void> {
  const blob = await (await fetch(uri)).blob();
  await set(name, blob, store()).catch((cause: unknown) => {
    throw new Error('This browser has no room to store it. Free some space and try again.', { cause });
  });
  await discard(uri);
}

export const discard = async (uri: string): Promise<void> => URL.revokeObjectURL(uri);

export const filePart = (name: string, _type?: string): Promise<Blob | undefined> => get<Blob>(name, store());

export const sizeOf = async (name: string): Promise<number | undefined> => (await filePart(name))?.size;

export async function fileUri(name: string): Promise<string | undefined> {
  const blob = await filePart(name);
  if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
  return blob && addresses.get(name);
}

export async function removeFile(name: string): Promise<void> {
  revoke(name);
  await del(name, store());
}

export async function removeAllFiles(): Promise<void> {
  [...addresses.keys()].forEach(revoke);
  await clear(store());
}

/** A blob address carries no time. */
export const modifiedAt = (_uri: string): number | null => null;

/** A browser keeps nothing of a pick that the page did not live to see. */
export const cameraFileSince = (_since: number, _type: string): string | undefined => undefined;
