import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { runCli } from '../support/cli';
import { openDevice } from '../support/memoryDevice';
import { startRealServer } from '../support/realServer';
import { download, noisePhoto, photoForm } from '../support/traffic';

let server;
let copy;
const backUp = (to = copy, options?) => runCli(['backup', '--data', server.dir, '--to', to], options);

beforeEach(async () => {
  server = await startRealServer({ sqlite: true });
  copy = fs.mkdtempSync(path.join(os.tmpdir(), 'field-survey-backup-'));
});

afterEach(async () => {
  await server.close();
  fs.rmSync(copy, { recursive: true });
});

async function restore() {
  await server.stop();
  await server.start(copy);
}

async function takePhoto({ files, writes }, taskId) {
  const [id, bytes] = [randomUUID(), await noisePhoto()];
  files.set(id, bytes);
  const place = { lat: null, lng: null, accuracyM: null, mocked: null };
  const file = { localUri: id, contentType: 'image/jpeg', bytes: bytes.length };
  await writes.addMedia({ id, taskId, type: 'photo', takenAt: new Date().toISOString(), ...place, ...file });
  return { id, bytes };
}

test('a backup taken during uploads holds the file of every photo that it names', async () => {
  const { worker, dispatcher, addTask } = server.crew;
  const task = await addTask({ status: 'inProgress' });
  const sent = new Map();
  async function upload() {
    const id = randomUUID();
    sent.set(id, await noisePhoto());
    expect((await worker.http.post('/media', photoForm(id, task.id, sent.get(id)))).status).toBe(200);
  }
  await upload();
  const [first] = sent.keys();
  fs.writeFileSync(path.join(server.dir, 'media/.incoming/half-sent'), 'half');

  let result;
  const backingUp = backUp().then((ended) => (result = ended));
  while (!result && sent.size < 400) await upload();
  expect(await backingUp).toMatchObject({ code: 0, err: '' });
  expect(fs.existsSync(path.join(copy, 'media/.incoming'))).toBe(false);

  await restore();
  const ids = (await dispatcher.pull()).media.map(({ id }) => id);
  expect(ids).toContain(first);
  for (const id of ids) expect(await download(dispatcher, id)).toEqual(sent.get(id));
});

test('after a restore a device recovers without a wipe and sends what it still holds', async () => {
  const { worker, dispatcher, addTask } = server.crew;
  const [early, late] = [await addTask({ status: 'inProgress' }), await addTask()];
  await backUp();

  const undone = await addTask({ title: 'Made after the backup' });
  const device = await openDevice(server, worker);
  const { engine, records, writes } = device;
  await engine.syncNow();
  const photo = await takePhoto(device, early.id);
  await writes.update('task', records.get('task', early.id), { status: 'done' });
  expect(await engine.syncNow()).toBe(true);
  await server.stop();
  await writes.update('task', records.get('task', late.id), { status: 'accepted' });

  await server.start(copy);
  // The office works on, and takes the restored history past the point that the device had reached.
  for (let count = 0; count < 10; count++) await addTask();
  await engine.syncNow();
  await engine.syncNow();
  for (const { key, state } of engine.status.entries) if (state === 'lost') await engine.retry(key);
  expect(await engine.syncNow()).toBe(true);

  const office = new Map((await dispatcher.pull()).tasks.map((task) => [task.id, task.status]));
  expect([early, late, undone].map(({ id }) => office.get(id))).toEqual(['done', 'accepted', undefined]);
  expect(await download(dispatcher, photo.id)).toEqual(photo.bytes);
  expect(records.get('task', undone.id)).toBeUndefined();
  expect([...office.keys()].filter((id) => !records.get('task', id))).toEqual([]);
  expect(device.refusals).toEqual([]);
});

test('backup refuses a folder that is in use or inside the data, and PostgreSQL', async () => {
  fs.writeFileSync(path.join(copy, 'notes.txt'), 'mine');
  const refusal = (text) => ({ code: 1, err: expect.stringContaining(text) });
  expect(await backUp()).toMatchObject(refusal('is not empty'));
  expect(await backUp(path.join(server.dir, 'media/copy'))).toMatchObject(refusal('outside the data folder'));
  expect(await backUp(copy, { env: { DATABASE_URL: 'postgres://unused' } })).toMatchObject(
    refusal('pg_dump'),
  );
  expect(fs.readdirSync(copy)).toEqual(['notes.txt']);
});
