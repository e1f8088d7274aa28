import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { itemOf } from './client';

/** A JPEG of noise, so that no two are alike and none shrinks. */
export const noisePhoto = (width = 32, height = 24) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();

export function photoForm(id, taskId, bytes) {
  const form = new FormData();
  const fields = { id, taskId, type: 'photo', takenAt: new Date().toISOString() };
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const newTaskItem = (assigneeId) =>
  itemOf('task.create', {
    id: randomUUID(),
    title: 'Read meter',
    assigneeId,
    dueAt: new Date().toISOString(),
  });

/** An edit that raises the task's version each time it is applied, so that a second time shows. */
export const renameItem = (task, title) =>
  itemOf('task.update', { id: task.id, baseVersion: task.version, changes: { title } });

export async function download(client, mediaId) {
  const { data } = await client.http.get(`/media/${mediaId}`, { responseType: 'arraybuffer' });
  return Buffer.from(data);
}
