import { randomUUID } from 'node:crypto';
import { audienceOf, LIMITS } from '../../domain';
import { write } from '../../backend/src/db/writer';
import { clientFor } from '../support/client';
import { UPRIGHT, lookAt, samplePhoto, sampleVideo, storedFiles, upload } from '../support/mediaSamples';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const VIDEO = { type: 'video' };
const download = (client, url, headers = {}) =>
  client.http.get(url, { responseType: 'arraybuffer', headers });

afterEach(() => jest.restoreAllMocks());

describe('receiving', () => {
  test('resends, even at the same moment, leave one file, record and event; zero is a coordinate', async () => {
    const task = await world.addTask({ status: 'inProgress' });
    const fields = { id: randomUUID(), lat: 0, lng: 0, accuracy: 8, mocked: true };
    const replies = await Promise.all([1, 2, 3].map(() => upload(world.worker, task, fields)));
    expect(replies.map(({ data }) => data)).toEqual(new Array(3).fill({ remoteUrl: `/media/${fields.id}` }));
    const { media, events } = await world.dispatcher.pull();
    expect(media).toMatchObject([{ lat: 0, lng: 0, accuracyM: 8, mocked: true, localUri: null }]);
    expect(events.filter(({ type }) => type === 'mediaAdded')).toHaveLength(1);
    expect(storedFiles(world.server)).toHaveLength(1);
  });

  test('an id that is taken never replaces the stored file', async () => {
    const id = randomUUID();
    const original = await samplePhoto();
    await upload(world.worker, await world.addTask(), { id }, { file: original });
    const other = await world.addTask({ assigneeId: world.worker2.id });
    const file = await samplePhoto({ width: 32 });
    expect((await upload(world.worker2, other, { id }, { file })).status).toBe(400);
    expect((await download(world.dispatcher, `/media/${id}`)).data.equals(original)).toBe(true);
  });

  test('bad fields are refused by name, and leave nothing behind', async () => {
    const task = await world.addTask();
    for (const [fields, words] of [
      [{ lat: 1 }, /lat and lng must be sent together/],
      [{ lat: 91, lng: 0 }, /^lat .*90/],
      [{ lat: 0, lng: -181 }, /^lng .*180/],
      [{ lat: '47,37', lng: 8 }, /^lat .*dot/],
      [{ lat: 1, lng: 1, accuracy: -1 }, /^accuracy/],
      [{ takenAt: 'yesterday' }, /^takenAt/],
      [{ id: '../../escape' }, /^id/],
    ]) {
      const { status, data } = await upload(world.worker, task, fields);
      expect([status, data.message]).toEqual([400, expect.stringMatching(words)]);
    }
    expect(storedFiles(world.server)).toEqual([]);
  });

  test('files are judged by content and size, and a refusal leaves nothing behind', async () => {
    const task = await world.addTask();
    const photo = await samplePhoto();
    const padded = (bytes) => Buffer.concat([photo], bytes);
    const statusOf = async (files, fields = {}) => (await upload(world.worker, task, fields, files)).status;
    expect(await statusOf({ file: Buffer.from('<html><script></script></html>') })).toBe(415);
    expect(await statusOf({ file: Buffer.alloc(0) })).toBe(415);
    expect(await statusOf({ file: sampleVideo() })).toBe(415);
    expect(await statusOf({ file: photo }, VIDEO)).toBe(415);
    expect(await statusOf({ file: padded(LIMITS.photoBytes + 1) })).toBe(413);
    expect(await statusOf({ file: padded(LIMITS.photoBytes + 2 ** 20) })).toBe(413);
    expect(await statusOf({})).toBe(400);
    expect(await statusOf({ picture: photo })).toBe(400);
    expect(storedFiles(world.server)).toEqual([]);
    expect(await statusOf({ file: padded(LIMITS.photoBytes) })).toBe(200);
  });

  test('a body that is no form is told so', async () => {
    const post = (body, type) =>
      world.worker.http.post('/media', body, { headers: { 'Content-Type': type } });
    expect((await post('{}', 'application/json')).data.message).toMatch('multipart/form-data');
    expect((await post('text', 'multipart/form-data')).status).toBe(400);
    expect((await post('text', 'multipart/form-data; boundary=edge')).status).toBe(400);
  });

  test('only the assignee adds media, also after the task was done, cancelled or given away', async () => {
    const given = await world.addTask({ status: 'inProgress' });
    expect((await upload(world.worker2, given)).status).toBe(403);
    await world.dispatcher.update('task', given, { assigneeId: world.worker2.id });
    const cancelled = await world.dispatcher.update('task', await world.addTask(), { status: 'cancelled' });
    for (const task of [given, cancelled, await world.addTask({ status: 'done' })]) {
      expect((await upload(world.worker, task)).status).toBe(200);
    }
    expect((await world.dispatcher.pull()).media).toHaveLength(3);
    expect((await world.worker2.pull()).media).toMatchObject([{ taskId: given.id }]);
  });

  test('a task takes media up to its limit', async () => {
    const task = await world.addTask();
    const filler = () => ({
      record: { id: randomUUID(), taskId: task.id },
      orgId: task.orgId,
      audience: audienceOf(task),
    });
    await write(world.server.backend.db, (writer) =>
      writer.putAll('media', Array.from({ length: LIMITS.taskMedia - 1 }, filler)),
    );
    expect((await upload(world.worker, task)).status).toBe(200);
    expect((await upload(world.worker, task)).data.message).toMatch('at most 500');
  });
});

describe('serving', () => {
  test.each([
    ['mp42', 'video/mp4'],
    ['3gp4', 'video/mp4'],
    ['qt  ', 'video/quicktime'],
  ])('a video of brand "%s" is served as %s, by range', async (brand, type) => {
    const file = sampleVideo(50_000, brand);
    const { remoteUrl } = (await upload(world.worker, await world.addTask(), VIDEO, { file })).data;
    const part = await download(world.dispatcher, remoteUrl, { Range: 'bytes=40000-' });
    expect(part.status).toBe(206);
    expect(part.data.equals(file.subarray(40_000))).toBe(true);
    expect({ ...part.headers }).toMatchObject({
      'content-type': type,
      'content-range': 'bytes 40000-49999/50000',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    const beyond = await download(world.dispatcher, remoteUrl, { Range: 'bytes=50000-' });
    expect([beyond.status, beyond.headers['content-range']]).toEqual([416, 'bytes */50000']);
  });

  test('thumbnails are small and upright, for a video too, whose bad still costs nothing else', async () => {
    const task = await world.addTask();
    const sideways = await samplePhoto({ width: 900, height: 1200, orientation: 5 });
    async function thumbnailOf(fields, files) {
      const { status, data } = await upload(world.worker, task, fields, files);
      expect(status).toBe(200);
      const reply = await download(world.dispatcher, `${data.remoteUrl}/thumbnail`);
      return reply.status === 200 ? lookAt(reply.data) : reply.status;
    }
    const small = { format: 'jpeg', width: 320, orientation: 1, corners: UPRIGHT };
    expect(await thumbnailOf({}, { file: sideways })).toMatchObject(small);
    expect(await thumbnailOf(VIDEO, { thumbnail: sideways, file: sampleVideo() })).toMatchObject(small);
    expect(await thumbnailOf(VIDEO, { thumbnail: Buffer.from('<svg/>'), file: sampleVideo() })).toBe(404);
    expect(storedFiles(world.server)).toHaveLength(4);
  });

  test('media does not exist for those who may not see its task', async () => {
    const task = await world.addTask();
    const { remoteUrl } = (await upload(world.worker, task)).data;
    const other = await world.sysAdmin.create('organization', { name: 'Hill Gas' });
    const outsider = await world.addUser('Olga Berg', 'admin', { orgId: other.id });
    const statuses = async ({ http }) =>
      (
        await Promise.all([
          http.get(remoteUrl),
          http.get(`${remoteUrl}/thumbnail`),
          http.post(`${remoteUrl}/grant`),
        ])
      ).map(({ status }) => status);
    expect(await statuses(world.worker)).toEqual([200, 200, 200]);
    expect(await statuses(world.worker2)).toEqual([404, 404, 404]);
    expect(await statuses(outsider)).toEqual([404, 404, 404]);
    expect(await statuses(clientFor(world.server.url))).toEqual([401, 401, 401]);
    await world.dispatcher.update('task', task, { assigneeId: world.worker2.id });
    expect(await statuses(world.worker)).toEqual([404, 404, 404]);
  });

  test('a grant opens one item for a while, is no token, and ends with blocking', async () => {
    const task = await world.addTask();
    const [first, second] = [await upload(world.worker, task), await upload(world.worker, task)];
    const { url } = (await world.dispatcher.http.post(`${first.data.remoteUrl}/grant`)).data;
    const grant = url.split('=')[1];
    const player = clientFor(world.server.url).http;
    expect((await player.get(url)).status).toBe(200);
    expect((await player.get(second.data.remoteUrl, { params: { grant } })).status).toBe(403);
    expect((await clientFor(world.server.url, grant).http.get('/sync')).status).toBe(401);

    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 16 * 60_000);
    expect((await player.get(url)).status).toBe(403);
    later.mockRestore();
    await world.admin.update('user', world.dispatcher.user, { blocked: true });
    expect((await player.get(url)).data.error).toBe('blocked');
  });
});
