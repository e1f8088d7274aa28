import { rm } from 'node:fs/promises';
import path from 'node:path';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import {
  LIMITS,
  Refusal,
  audienceOf,
  mediaSchema,
  parseOrRefuse,
  type Media,
  type Task,
} from '../../../../domain';
import { departureId, findRecord } from '../../db/records';
import type { Db } from '../../db/schema';
import { write } from '../../db/writer';
import type { Backend } from '../backend';
import { allow, demand, findTarget, type Edit } from '../edits/context';
import { addEvents } from '../history';
import type { Caller } from '../tokens';
import { inspectUpload, moveDurably, stillOf } from './files';

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

const { shape } = mediaSchema;
const numeric = (schema: z.ZodType<number | null, number | null>) =>
  z
    .string()
    .trim()
    .optional()
    .refine((text) => !text || DECIMAL.test(text), 'must be a number, with a dot as its decimal mark')
    .transform((text) => (text ? Number(text) : null))
    .pipe(schema);

const formSchema = z.object({
  id: shape.id.default(() => uuid()),
  taskId: shape.taskId,
  type: shape.type,
  takenAt: shape.takenAt,
  lat: numeric(shape.lat),
  lng: numeric(shape.lng),
  accuracy: numeric(shape.accuracyM),
  mocked: z.stringbool().optional(),
});

function readForm(fields: Record<string, unknown>) {
  const { accuracy, ...form } = parseOrRefuse(formSchema, fields);
  demand((form.lat === null) === (form.lng === null), 'lat and lng must be sent together.');
  return { ...form, accuracyM: form.lat === null ? null : accuracy, mocked: form.mocked ?? null };
}

/** A form whose files are on disk, in the incoming folder. */
export interface Upload {
  fields: Record<string, unknown>;
  file?: string;
  thumbnail?: string;
}

async function checkMayAdd({ writer: { db }, user }: Edit, task: Task): Promise<void> {
  // Evidence captured offline still counts after the task was taken away.
  const held =
    task.assigneeId === user.id || (await findRecord(db, 'departure', departureId(task.id, user.id)));
  allow(!!held, 'Only the assignee can add photos and video.');
  const { count } = await db
    .selectFrom('records')
    .select((row) => row.fn.countAll().as('count'))
    .where('parent_id', '=', task.id)
    .where('kind', '=', 'media')
    .executeTakeFirstOrThrow();
  demand(Number(count) < LIMITS.taskMedia, `A task can hold at most ${LIMITS.taskMedia} photos and videos.`);
}

/** A bad still never costs the video. */
const usableStill = (file: string): Promise<string | undefined> =>
  inspectUpload(file, 'photo').then(
    () => file,
    (error: unknown) => (error instanceof Refusal ? undefined : Promise.reject(error)),
  );

/** Under the write lock, since a resend may be storing the same item, or the commit may have held after all. */
const removeUnlessRecorded = (db: Db, id: string, file: string): Promise<void> =>
  write(db, async (writer) => {
    if (await findRecord(writer.db, 'media', id)) return;
    await Promise.all([file, stillOf(file)].map((each) => rm(each, { force: true })));
  });

/** Resolves with the item's address once its file and row are durable. A resend changes nothing. */
export async function receiveMedia(
  { db, settings, log }: Backend,
  { user, deviceId }: Caller,
  { fields, file, thumbnail }: Upload,
): Promise<string> {
  const form = readForm(fields);
  demand(file, 'file is missing. Send it as a file part, with a file name.');
  const { extension, ...content } = await inspectUpload(file, form.type);
  const still = thumbnail && form.type === 'video' ? await usableStill(thumbnail) : undefined;
  const name = `${form.id}.${extension}`;
  const target = path.join(settings.mediaDir, name);
  const remoteUrl = `/media/${form.id}`;

  let moving = false;
  try {
    await write(db, async (writer) => {
      const edit = { writer, user, deviceId, at: form.takenAt, now: new Date().toISOString() };
      const { record: task, orgId } = await findTarget(edit, 'task', form.taskId);
      const held = (await findRecord(writer.db, 'media', form.id))?.record;
      if (held) {
        demand(held.userId === user.id && held.taskId === task.id, 'id belongs to another photo or video.');
        return;
      }
      await checkMayAdd(edit, task);

      const media: Media = { ...form, userId: user.id, localUri: null, remoteUrl, uploadState: 'done' };
      const meta = { file: { name, ...content } };
      await writer.put('media', media, { orgId, audience: audienceOf(task), meta });
      await addEvents(edit, task, [{ type: 'mediaAdded', details: { mediaId: media.id } }]);
      // Before the commit, so that no row ever names a missing file.
      moving = true;
      if (still) await moveDurably(still, stillOf(target));
      await moveDurably(file, target);
    });
  } catch (error) {
    if (moving) {
      await removeUnlessRecorded(db, form.id, target).catch((err: unknown) =>
        log.warn({ err, name }, 'a media file stays without its record until it is sent again'),
      );
    }
    throw error;
  }
  return remoteUrl;
}
