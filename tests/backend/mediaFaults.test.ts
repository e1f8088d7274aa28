import fs from 'node:fs';
import path from 'node:path';
import { clearAbandoned } from '../../backend/src/services/media/incoming';
import { mediaFields, openUpload, sampleVideo, storedFiles, until, upload } from '../support/mediaSamples';
import { startRealServer } from '../support/realServer';
import { testWorld } from '../support/testWorld';

const BYTES = 400_000;
const VIDEO = { type: 'video' };
const diskFull = () =>
  Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
const partials = (server) => storedFiles(server).filter((name) => name.startsWith('.incoming'));

/** Resolves once the server has some of the file on disk. */
async function begin(server, url, worker, fields, file, sent = BYTES / 2) {
  const before = partials(server);
  const sending = openUpload(url, worker, fields, file.length);
  sending.request.write(file.subarray(0, sent));
  await until(() => partials(server).some((name) => !before.includes(name)));
  return { ...sending, finish: () => sending.finish(file.subarray(sent)) };
}

describe('in one process', () => {
  const world = testWorld();
  afterEach(() => jest.restoreAllMocks());

  async function expectNothingStored() {
    expect(storedFiles(world.server)).toEqual([]);
    expect((await world.dispatcher.pull()).media).toEqual([]);
  }
  const halfway = async () =>
    begin(
      world.server,
      world.server.url,
      world.worker,
      mediaFields(await world.addTask(), VIDEO),
      sampleVideo(BYTES),
    );

  test('a cut upload leaves no file, no record and no error in the log', async () => {
    (await halfway()).request.destroy();
    await until(() => partials(world.server).length === 0);
    await expectNothingStored();
    expect(world.server.logLines.join()).not.toMatch('request failed');
  });

  test('an upload is not stored for a person who was blocked during it', async () => {
    const sending = await halfway();
    await world.admin.update('user', world.worker.user, { blocked: true });
    expect(await sending.finish()).toBe(403);
    await expectNothingStored();
  });

  test.each([
    [
      'while the file is written',
      () => {
        const { createWriteStream } = fs;
        const write = (fd, ...rest) =>
          fs.fstatSync(fd).size > 0 ? rest.at(-1)(diskFull()) : fs.write(fd, ...rest);
        const filling = { open: fs.open, close: fs.close, write };
        return jest
          .spyOn(fs, 'createWriteStream')
          .mockImplementation((file) => createWriteStream(file, { fs: filling }));
      },
    ],
    [
      'after the file has its final name',
      () => {
        const { open } = fs.promises;
        const failOnFolder = (file, flags) =>
          fs.statSync(file).isDirectory() ? Promise.reject(diskFull()) : open(file, flags);
        return jest.spyOn(fs.promises, 'open').mockImplementation(failOnFolder);
      },
    ],
  ])('a disk that fills %s leaves nothing, and asks for a resend', async (_when, fillDisk) => {
    const task = await world.addTask();
    const send = () => upload(world.worker, task, VIDEO, { file: sampleVideo(BYTES) });
    const disk = fillDisk();
    expect((await send()).data.error).toBe('unavailable');
    await expectNothingStored();
    disk.mockRestore();
    expect((await send()).status).toBe(200);
  });

  test('another machine’s partial file is removed only once it has long been still', async () => {
    const mediaDir = path.join(world.server.dir, 'media');
    const file = path.join(mediaDir, '.incoming', 'elsewhere.4194303.upload');
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, 'half');
    await clearAbandoned(mediaDir);
    expect(fs.existsSync(file)).toBe(true);
    const earlier = new Date(Date.now() - 2 * 60 * 60_000);
    fs.utimesSync(file, earlier, earlier);
    await clearAbandoned(mediaDir);
    expect(fs.existsSync(file)).toBe(false);
  });
});

describe('with real processes', () => {
  let server;
  beforeEach(async () => void (server = await startRealServer()));
  afterEach(() => server.close());

  test('20 kills mid-upload lose nothing, duplicate nothing and leave no partial file', async () => {
    const { worker, dispatcher, addTask } = server.crew;
    const task = await addTask({ status: 'inProgress' });
    const sent = new Map();
    const stored = async () => (await dispatcher.pull()).media.map(({ id }) => id);

    for (let round = 0; round < 20; round++) {
      const fields = mediaFields(task, VIDEO);
      const file = sampleVideo(BYTES);
      sent.set(fields.id, file);
      const sending = await begin(server, server.url, worker, fields, file, (BYTES * (round + 1)) / 25);
      // Even rounds die within the body; odd ones around the flush, the move and the commit.
      if (round % 2 === 1) {
        void sending.finish();
        await new Promise((resolve) => setTimeout(resolve, 2 * round));
      }
      await server.kill();
      const confirmed = (await sending.status) === 200;
      await server.start();

      expect(partials(server)).toEqual([]);
      if (round % 2 === 0) expect(await stored()).not.toContain(fields.id);
      // Like the phone, this sends again only what was not confirmed.
      if (!confirmed) expect((await upload(worker, task, fields, { file })).status).toBe(200);
    }

    const { media, events } = await dispatcher.pull();
    expect(media.map(({ id }) => id)).toEqual([...sent.keys()]);
    expect(events.filter(({ type }) => type === 'mediaAdded')).toHaveLength(20);
    expect(storedFiles(server)).toHaveLength(20);
    for (const { id, remoteUrl } of media) {
      const { data } = await dispatcher.http.get(remoteUrl, { responseType: 'arraybuffer' });
      expect(data.equals(sent.get(id))).toBe(true);
    }
  });

  test('a starting process clears a dead one’s upload, and spares a live one’s', async () => {
    const { worker, addTask } = server.crew;
    const task = await addTask();
    const other = await server.addProcess();
    const live = await begin(server, other.url, worker, mediaFields(task, VIDEO), sampleVideo(BYTES));
    const spared = partials(server);
    await begin(server, server.url, worker, mediaFields(task, VIDEO), sampleVideo(BYTES));
    await server.kill();
    await server.start();
    expect(partials(server)).toEqual(spared);
    expect(await live.finish()).toBe(200);
  });
});
