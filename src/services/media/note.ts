import type { Media } from '../../../domain';
import { deviceStorage } from '../device/storage';
import type { Capture } from '../sync';
import type { Fix } from './types';

const KEY = 'media.capturing';

/** A capture under way, stored so that it survives the app being ended. */
export interface Note {
  userId: string;
  taskId: string;
  type: Media['type'];
  fix: Fix | null;
  /** Set once the file is in durable storage. */
  kept?: Capture;
}

export const saveNote = (note: Note): Promise<void> => deviceStorage.set(KEY, JSON.stringify(note));

export const clearNote = (): Promise<void> => deviceStorage.remove([KEY]);

export async function readNote(): Promise<Note | undefined> {
  const [text] = await deviceStorage.getMany([KEY]);
  return text ? (JSON.parse(text) as Note) : undefined;
}
