import type { Media } from '../../../domain';
import { deviceStorage } from '../device/storage';
import { parseStored } from '../sync/storage';
import type { Fix, Shot } from './types';

const PREFIX = 'media.capturing:';

/** A capture under way, stored so that it survives the app being ended. */
export interface Note {
  /** The id that the item will have, so that recovering it twice adds it once. */
  id: string;
  userId: string;
  taskId: string;
  type: Media['type'];
  openedAt: number;
  fix: Fix | null;
  /** Set once the camera has returned. */
  shot?: Shot;
}

const noteKeys = async () => (await deviceStorage.keys()).filter((key) => key.startsWith(PREFIX));

export const saveNote = (note: Note): Promise<void> =>
  deviceStorage.set(PREFIX + note.id, JSON.stringify(note));

export const clearNote = ({ id }: Note): Promise<void> => deviceStorage.remove([PREFIX + id]);

export const clearNotes = async (): Promise<void> => deviceStorage.remove(await noteKeys());

/** Newest first. */
export async function readNotes(): Promise<Note[]> {
  const texts = await deviceStorage.getMany(await noteKeys());
  return texts.flatMap((text) => parseStored<Note>(text) ?? []).sort((a, b) => b.openedAt - a.openedAt);
}
