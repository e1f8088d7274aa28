import path from 'node:path';
import jwt from 'jsonwebtoken';
import sharp from 'sharp';
import { Refusal, canSeeTask } from '../../../../domain';
import { findRecord } from '../../db/records';
import type { Backend } from '../backend';
import { callerFor, type Caller, type Claims } from '../tokens';
import { stillOf } from './files';

const GRANT_SECONDS = 15 * 60;
const THUMBNAIL_PX = 320;
const MAX_PIXELS = 100_000_000;

/** The stored file, for those who may see its task. For anyone else it does not exist. */
export async function findMediaFile({ db, settings }: Backend, { user }: Caller, id: string) {
  const media = await findRecord(db, 'media', id);
  const task = media && (await findRecord(db, 'task', media.record.taskId));
  if (!media?.meta.file || !task || !canSeeTask(user, task.record)) {
    throw new Refusal('not_found', 'That photo or video does not exist.');
  }
  const { name, contentType } = media.meta.file;
  return { path: path.resolve(settings.mediaDir, name), contentType, type: media.record.type };
}

export async function thumbnailOf(backend: Backend, caller: Caller, id: string): Promise<Buffer> {
  const file = await findMediaFile(backend, caller, id);
  const picture = file.type === 'photo' ? file.path : stillOf(file.path);
  return sharp(picture, { failOn: 'none', limitInputPixels: MAX_PIXELS, autoOrient: true })
    .resize(THUMBNAIL_PX, THUMBNAIL_PX)
    .jpeg()
    .toBuffer()
    .catch(() => {
      throw new Refusal('not_found', `That ${file.type} has no thumbnail.`);
    });
}

/** Opens one item to a player that cannot send headers. The claims are nested, so it is no bearer token. */
export async function grantFor(backend: Backend, caller: Caller, id: string): Promise<string> {
  await findMediaFile(backend, caller, id);
  const holder: Claims = { sub: caller.user.id, jti: caller.deviceId, gen: caller.generation };
  return jwt.sign({ holder }, backend.signingKey, { audience: `media/${id}`, expiresIn: GRANT_SECONDS });
}

export async function callerOfGrant(backend: Backend, grant: string, id: string): Promise<Caller> {
  let holder: Claims;
  try {
    const payload = jwt.verify(grant, backend.signingKey, { algorithms: ['HS256'], audience: `media/${id}` });
    holder = (payload as { holder: Claims }).holder;
  } catch {
    throw new Refusal('forbidden', 'This address has expired. Open the video again.');
  }
  return callerFor(backend, holder);
}
