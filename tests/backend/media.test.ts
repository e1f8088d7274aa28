import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { clientFor } from '../support/client';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const jpeg = () =>
  sharp({ create: { width: 640, height: 480, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
const storedFiles = () =>
  fs
    .readdirSync(path.join(world.server.dir, 'media'), { recursive: true })
    .filter((name) => name !== '.incoming');

async function upload(client, task, extra = {}, bytes = undefined) {
  const form = new FormData();
  const fields = {
    id: randomUUID(),
    taskId: task.id,
    type: 'photo',
    takenAt: new Date().toISOString(),
    ...extra,
  };
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('file', new Blob([bytes ?? (await jpeg())]), 'photo.jpg');
  return client.http.post('/media', form);
}

test('a resend leaves one file, one record and one event, and zero is a coordinate', async () => {
  const task = await world.addTask({ status: 'inProgress' });
  const fields = { id: randomUUID(), lat: 0, lng: 0, accuracy: 8 };
  const first = await upload(world.worker, task, fields);
  expect(first.status).toBe(200);
  expect((await upload(world.worker, task, fields)).data).toEqual(first.data);
  const { media, events } = await world.dispatcher.pull();
  expect(media).toMatchObject([{ lat: 0, lng: 0, accuracyM: 8 }]);
  expect(events.filter(({ type }) => type === 'mediaAdded')).toHaveLength(1);
  expect(storedFiles()).toHaveLength(1);
});

test('refused uploads leave nothing behind', async () => {
  const task = await world.addTask();
  const huge = Buffer.concat([await jpeg(), Buffer.alloc(10 * 2 ** 20)]);
  expect((await upload(world.worker, task, {}, Buffer.from('<html></html>'))).status).toBe(415);
  expect((await upload(world.worker, task, {}, huge)).status).toBe(413);
  expect((await upload(world.worker, task, { lat: 1 })).status).toBe(400);
  expect((await upload(world.worker, task, { lat: 91, lng: 0 })).status).toBe(400);
  expect((await upload(world.worker2, task)).status).toBe(403);
  expect(storedFiles()).toEqual([]);
});

test('a former assignee’s photo still arrives', async () => {
  const task = await world.addTask({ status: 'inProgress' });
  await world.dispatcher.update('task', task, { assigneeId: world.worker2.id });
  expect((await upload(world.worker, task)).status).toBe(200);
  expect((await world.worker2.pull()).media).toHaveLength(1);
});

test('files, ranges, thumbnails and grants go only to those who see the task', async () => {
  const { remoteUrl } = (await upload(world.worker, await world.addTask())).data;
  const { http } = world.dispatcher;
  const part = await http.get(remoteUrl, { headers: { Range: 'bytes=0-9' } });
  expect([part.status, part.headers['content-type']]).toEqual([206, 'image/jpeg']);
  const thumbnail = await http.get(`${remoteUrl}/thumbnail`, { responseType: 'arraybuffer' });
  expect((await sharp(thumbnail.data).metadata()).width).toBe(320);
  expect((await world.worker2.http.get(remoteUrl)).status).toBe(404);

  const player = clientFor(world.server.url).http;
  const { url } = (await http.post(`${remoteUrl}/grant`)).data;
  expect((await player.get(remoteUrl)).status).toBe(401);
  expect((await player.get(url)).status).toBe(200);
  await world.admin.update('user', world.dispatcher.user, { blocked: true });
  expect((await player.get(url)).data.error).toBe('blocked');
});
