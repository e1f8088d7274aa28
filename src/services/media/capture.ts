import { LIMITS, type Media } from '../../../domain';
import { formatBytes } from '../../utils/format';
import { openCamera, orphanedShot, requireCamera, shrinkPhoto } from '../device/camera';
import { allowLocation, currentFix, recentFix } from '../device/fix';
import { keepFile, removeFile } from '../device/mediaFiles';
import { newId } from '../ids';
import type { Capture, SyncEngine } from '../sync';
import { fitsTime, geotagOf } from './geotag';
import { clearNote, readNote, saveNote, type Note } from './note';
import type { Fix, Shot } from './types';

const FIX_WAIT_MS = 5_000;
/** Cameras stop a moment after their limit. */
const VIDEO_SLACK_SECONDS = 1;
const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
};

const nothing = () => null;

async function keep({ type, uri, seconds, contentType, takenAt }: Shot, note: Note): Promise<Capture> {
  if (seconds !== null && seconds > LIMITS.videoSeconds + VIDEO_SLACK_SECONDS) {
    throw new Error(`This video is ${Math.round(seconds)} s long. The limit is ${LIMITS.videoSeconds} s.`);
  }
  const id = newId();
  const localUri = `${id}.${EXTENSIONS[contentType] ?? 'mp4'}`;
  const bytes = await keepFile(type === 'photo' ? await shrinkPhoto(uri) : uri, localUri);
  const limit = type === 'photo' ? LIMITS.photoBytes : LIMITS.videoBytes;
  if (bytes > limit) {
    await removeFile(localUri);
    throw new Error(`This ${type} is ${formatBytes(bytes)}. The limit is ${formatBytes(limit)}.`);
  }
  const when = new Date(takenAt).toISOString();
  return {
    id,
    taskId: note.taskId,
    type,
    localUri,
    contentType,
    bytes,
    takenAt: when,
    ...geotagOf(note.fix, takenAt),
  };
}

/** Android stops locating behind the camera, so this asks again, briefly. */
async function lateFix(takenAt: number): Promise<Fix | null> {
  const fresh = await new Promise<Fix | null>((resolve) => {
    const timer = setTimeout(resolve, FIX_WAIT_MS, null);
    void currentFix()
      .catch(nothing)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
  return fitsTime(fresh, takenAt) ? fresh : recentFix().catch(nothing);
}

/** Opens the camera and queues what it takes. Rejects with a message to show. */
export async function captureMedia(engine: SyncEngine, taskId: string, type: Media['type']): Promise<void> {
  await requireCamera();
  const mayLocate = await allowLocation().catch(() => false);
  await recoverCapture(engine);
  const note: Note = { userId: engine.status.user.id, taskId, type, fix: null };
  await saveNote(note);

  let cameraOpen = true;
  const remember = async (fix: Fix | null) => {
    if (!cameraOpen || !fix || (note.fix && note.fix.at > fix.at)) return;
    note.fix = fix;
    await saveNote(note);
  };
  if (mayLocate) for (const look of [recentFix, currentFix]) void look().then(remember).catch(nothing);

  const shot = await openCamera(type).finally(() => (cameraOpen = false));
  if (!shot) return clearNote();
  let kept = await keep(shot, note);
  await saveNote({ ...note, kept });
  if (mayLocate && kept.lat === null)
    kept = { ...kept, ...geotagOf(await lateFix(shot.takenAt), shot.takenAt) };
  await engine.writes.addMedia(kept);
  await clearNote();
}

/** Queues a capture that was cut short. Resolves with whether there was one. */
export async function recoverCapture(engine: SyncEngine): Promise<boolean> {
  const note = await readNote();
  if (note?.userId !== engine.status.user.id) return false;
  const shot = note.kept ? null : await orphanedShot(note.type);
  const kept = shot ? await keep(shot, note) : note.kept;
  if (kept) await engine.writes.addMedia(kept);
  await clearNote();
  return kept !== undefined;
}
