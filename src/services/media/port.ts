import { z } from 'zod';
import { Refusal, auditReplySchema } from '../../../domain';
import type { Api } from '../api';
import { filePart, removeFile } from '../device/mediaFiles';
import type { Capture, MediaPort } from '../sync';

const STALL_MS = 60_000;
/** From this size on, asking whether the server has the file costs less than sending it twice. */
const ASK_FIRST_BYTES = 256 * 1024;
const replySchema = z.object({ remoteUrl: z.string() });

function formOf({ id, taskId, type, takenAt, lat, lng, accuracyM, mocked, localUri }: Capture, file: Blob) {
  const form = new FormData();
  const fields = { id, taskId, type, takenAt, lat, lng, accuracy: accuracyM, mocked };
  for (const [name, value] of Object.entries(fields)) if (value !== null) form.append(name, String(value));
  form.append('file', file, localUri);
  return form;
}

export function createMediaPort(api: Api): MediaPort {
  async function hasArrived(id: string): Promise<boolean> {
    const reply = await api.call(auditReplySchema, {
      method: 'POST',
      url: '/outbox/audit',
      data: { ids: [id] },
    });
    return !reply.missing.includes(id);
  }

  return {
    release: removeFile,
    async upload(capture, onProgress) {
      const file = await filePart(capture.localUri, capture.contentType);
      if ((!file || capture.bytes >= ASK_FIRST_BYTES) && (await hasArrived(capture.id))) {
        return { remoteUrl: `/media/${capture.id}` };
      }
      if (!file) throw new Refusal('not_found', 'The file is no longer on this device.');

      // A slow upload may take as long as it needs; only one that stops moving is given up.
      const controller = new AbortController();
      const watch = () => setTimeout(() => controller.abort(), STALL_MS);
      let timer = watch();
      try {
        return await api.call(replySchema, {
          method: 'POST',
          url: '/media',
          data: formOf(capture, file),
          timeout: 0,
          signal: controller.signal,
          onUploadProgress({ loaded, total }) {
            clearTimeout(timer);
            timer = watch();
            onProgress(Math.min(1, loaded / (total ?? capture.bytes)));
          },
        });
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
