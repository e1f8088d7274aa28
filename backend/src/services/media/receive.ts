import { rm } from 'node:fs/promises';
import path from 'node:path';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { audienceOf, mediaSchema, parseOrRefuse, type Media } from '../../../../domain';
import { departureId, findRecord } from '../../db/records';
import { write } from '../../db/writer';
import type { Backend } from '../backend';
import { allow, demand, findTarget } from '../edits/context';
import { addEvents } from '../history';
import type { Caller } from '../tokens';
import { inspectUpload, moveDurably } from './files';

const { shape } = mediaSchema;
const numeric = (schema: z.ZodType<number | null, number | null>) =>
  z
    .string()
    .optional()
    .transform((text) => (text?.trim() ? Number(text) : null))
    .pipe(schema);

const formSchema = z.object({
  id: shape.id.default(() => uuid()),
  taskId: shape.taskId,
  type: shape.type,
  takenAt: shape.takenAt,
  lat: numeric(shape.lat),
  lng: numeric(shape.lng),
  accuracyM: numeric(shape.accuracyM),
  mocked: z.stringbool().optional(),
});

function readForm(fields: Record<string, unknown>) {
  const form = parseOrRefuse(formSchema, { ...fields, accuracyM: fields.accuracy });
  demand((form.lat === null) === (form.lng === null), 'lat and lng must be sent together.');
  return { ...form, accuracyM: form.lat === null ? null : form.accuracyM, mocked: form.mocked ?? null };
}

/** Resolves with the item's address once its file and row are durable. A resend changes nothing. */
export async function receiveMedia(
  { db, settings }: Backend,
  { user, deviceId }: Caller,
  fields: Record<string, unknown>,
  upload: string | undefined,
): Promise<string> {
  const form = readForm(fields);
  demand(upload, 'file is missing.');
  const { extension, ...content } = await inspectUpload(upload, form.type);
  const name = `${form.id}.${extension}`;
  const remoteUrl = `/media/${form.id}`;

  await write(db, async (writer) => {
    const edit = { writer, user, deviceId, at: form.takenAt, now: new Date().toISOString() };
    const { record: task, orgId } = await findTarget(edit, 'task', form.taskId);
    const held = (await findRecord(writer.db, 'media', form.id))?.record;
    if (held) {
      demand(held.userId === user.id && held.taskId === task.id, 'id belongs to another photo or video.');
      return;
    }
    // Evidence captured offline still counts after the task was taken away.
    const departure = await findRecord(writer.db, 'departure', departureId(task.id, user.id));
    allow(
      task.assigneeId === user.id || departure !== undefined,
      'Only the assignee can add photos and video.',
    );

    const media: Media = { ...form, userId: user.id, localUri: null, remoteUrl, uploadState: 'done' };
    await writer.put('media', media, {
      orgId,
      audience: audienceOf(task),
      meta: { file: { name, ...content } },
    });
    await addEvents(edit, task, [{ type: 'mediaAdded', details: { mediaId: media.id } }]);
    const target = path.join(settings.mediaDir, name);
    await moveDurably(upload, target).catch(async (error: unknown) => {
      await rm(target, { force: true });
      throw error;
    });
  });
  return remoteUrl;
}
