import { z } from 'zod';
import { Refusal, auditReplySchema } from '../../../domain';
import { Unreachable, type Api } from '../api';
import { filePart } from '../device/mediaFiles';
import { systemClock, type Capture, type Clock, type MediaPort } from '../sync';
import { release, stillOf } from './keep';

const STALL_MS = 60_000;
/** Progress counts bytes handed to the system, which may need minutes more to send the last of them. */
const REPLY_MS = 4 * 60_000;
const replySchema = z.object({ remoteUrl: z.string() });

async function formOf(capture: Capture): Promise<FormData> {
  const { id, taskId, type, takenAt, lat, lng, accuracyM, mocked, localUri, contentType } = capture;
  const file = await filePart(localUri, contentType);
  // Android would report a missing file as a network error, which is retried for ever.
  if (!file) throw new Refusal('not_found', 'The file is no longer on this device.');
  const still = type === 'video' && (await filePart(stillOf(localUri), 'image/jpeg'));

  const form = new FormData();
  const fields = { id, taskId, type, takenAt, lat, lng, accuracy: accuracyM, mocked };
  for (const [name, value] of Object.entries(fields)) if (value !== null) form.append(name, String(value));
  if (still) form.append('thumbnail', still, stillOf(localUri));
  form.append('file', file, localUri);
  return form;
}

export function createMediaPort(api: Api, clock: Clock = systemClock): MediaPort {
  async function hasArrived(id: string): Promise<boolean> {
    const request = { method: 'POST', url: '/outbox/audit', data: { ids: [id] } };
    return !(await api.call(auditReplySchema, request)).missing.includes(id);
  }

  /** A slow upload may take as long as it needs; only one that stops moving is given up. */
  async function send(data: FormData, bytes: number, onProgress: (progress: number) => void) {
    const stall = new AbortController();
    let cancel = clock.after(STALL_MS, () => stall.abort());
    let over = false;
    try {
      return await api.call(replySchema, {
        method: 'POST',
        url: '/media',
        data,
        timeout: 0,
        signal: stall.signal,
        onUploadProgress({ loaded, total = bytes }) {
          if (over) return;
          cancel();
          cancel = clock.after(loaded < total ? STALL_MS : REPLY_MS, () => stall.abort());
          onProgress(Math.min(1, loaded / total));
        },
      });
    } catch (error) {
      throw stall.signal.aborted
        ? new Unreachable('The upload stopped moving. The signal may be too weak.')
        : error;
    } finally {
      over = true;
      cancel();
    }
  }

  return {
    release,
    async upload(capture, onProgress) {
      // Asked every time: the app may have been ended between the last byte and the reply.
      if (await hasArrived(capture.id)) return { remoteUrl: `/media/${capture.id}` };
      return send(await formOf(capture), capture.bytes, onProgress);
    },
  };
}
