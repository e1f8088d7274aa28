import { LIMITS, isClosed, type Media, type Task, type User } from '../../../domain';
import { messageOf } from '../api';
import { openCamera, orphanedShot, requireCamera } from '../device/camera';
import { askForLocation } from '../device/fix';
import { discard } from '../device/mediaFiles';
import { newId } from '../ids';
import type { Capture, SyncEngine } from '../sync';
import { FixSearch } from './fixSearch';
import { geotagOf } from './geotag';
import { OverLimit, keep, nameOf, release } from './keep';
import { clearNote, readNotes, saveNote, type Note } from './note';
import { canLocate, type Fix, type LocationAccess, type Shot } from './types';
import { watchForWipe } from './wipe';

/** The file is kept, but the outbox could not be written. */
export class NotQueued extends Error {
  constructor(
    readonly retry: () => Promise<void>,
    cause: unknown,
  ) {
    super(messageOf(cause), { cause });
  }
}

/** Why a saved item has no exact position. */
export type PlaceGap = Exclude<LocationAccess, 'precise'> | 'noFix' | 'earlier';

/** Notes that a live capture or recovery is working on. */
const claims = new WeakMap<SyncEngine, Set<string>>();
const claimsOf = (engine: SyncEngine) => claims.get(engine) ?? claims.set(engine, new Set()).get(engine)!;
const ignore = () => undefined;

/** Evidence is wanted from the moment of arrival, and to back a rejection too. */
export const canCapture = (user: User, task: Task, held: number): boolean =>
  task.assigneeId === user.id && !isClosed(task) && held < LIMITS.taskMedia;

async function queue(engine: SyncEngine, note: Note, capture: Capture): Promise<void> {
  await engine.writes.addMedia(capture).catch((cause: unknown) => {
    throw new NotQueued(() => queue(engine, note, capture), cause);
  });
  await clearNote(note).catch(ignore);
}

/** Keeps the file at once, and queues it when `position` is known. Nothing stays if the device was wiped. */
async function store(
  engine: SyncEngine,
  note: Note,
  shot: Shot,
  position: Promise<Fix | null> | Fix | null,
  wiped: () => boolean,
): Promise<Capture | undefined> {
  if (wiped()) return discard(shot.uri).then(ignore);
  const { id, taskId } = note;
  const { type, contentType, takenAt } = shot;
  const localUri = nameOf(id, shot);
  await saveNote({ ...note, shot }).catch(ignore);
  const bytes = await keep(shot, localUri).catch(async (error: unknown) => {
    await clearNote(note);
    throw error;
  });
  const geotag = geotagOf(shot.earlier ? null : await position, takenAt);
  if (wiped()) return Promise.all([release(localUri), clearNote(note)]).then(ignore);

  const capture = {
    id,
    taskId,
    type,
    localUri,
    contentType,
    bytes,
    takenAt: new Date(takenAt).toISOString(),
    ...geotag,
  };
  await queue(engine, note, capture);
  return capture;
}

/** Opens the camera and queues what it takes. Rejects with a message to show. */
export async function captureMedia(
  engine: SyncEngine,
  taskId: string,
  type: Media['type'],
): Promise<PlaceGap | undefined> {
  const wiped = watchForWipe();
  await requireCamera();
  const access = await askForLocation().catch((): LocationAccess => 'off');
  if (wiped()) return undefined;
  const note: Note = {
    id: newId(),
    userId: engine.status.user.id,
    taskId,
    type,
    openedAt: Date.now(),
    fix: null,
  };
  claimsOf(engine).add(note.id);
  await saveNote(note).catch((cause: unknown) => {
    throw new Error('This device has no room to store it. Free some space and try again.', { cause });
  });

  let shot: Shot | null = null;
  let cameraOpen = true;
  const remember = (fix: Fix) => {
    if (cameraOpen && !wiped()) void saveNote(Object.assign(note, { fix })).catch(ignore);
  };
  const search = canLocate(access) ? new FixSearch(remember) : undefined;
  try {
    shot = await openCamera(type);
  } finally {
    cameraOpen = false;
    if (!shot || wiped()) await clearNote(note);
  }
  if (!shot) return undefined;

  const capture = await store(engine, note, shot, search?.settle(shot.takenAt) ?? null, wiped);
  if (shot.earlier) return 'earlier';
  if (access !== 'precise') return access;
  return capture?.lat === null ? 'noFix' : undefined;
}

export interface Recovery extends Pick<Note, 'taskId' | 'type'> {
  /** Without it, the capture was saved. */
  problem?: string;
}

/** Queues the captures that the app's end cut short, each with only the fix stored before it. */
export async function recoverCaptures(engine: SyncEngine): Promise<Recovery[]> {
  const wiped = watchForWipe();
  const claimed = claimsOf(engine);
  const recoveries: Recovery[] = [];
  for (const note of await readNotes()) {
    if (note.userId !== engine.status.user.id || claimed.has(note.id)) continue;
    claimed.add(note.id);
    const { taskId, type } = note;
    try {
      const shot = note.shot ?? (await orphanedShot(type, note.openedAt));
      if (!shot) throw new Error('The camera returned nothing.');
      if (await store(engine, note, shot, note.fix, wiped)) recoveries.push({ taskId, type });
    } catch (error) {
      // A kept file's note stays, so that the next start tries again.
      if (!(error instanceof NotQueued)) await clearNote(note);
      const retake = `The app was closed before it could be stored. Take the ${type} again.`;
      const explained = error instanceof NotQueued || error instanceof OverLimit;
      recoveries.push({ taskId, type, problem: explained ? error.message : retake });
    }
  }
  return recoveries;
}
