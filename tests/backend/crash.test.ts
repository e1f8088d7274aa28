import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { startRealServer } from '../support/realServer';
import { download, newTaskItem, noisePhoto, photoForm, renameItem } from '../support/traffic';

const ROUNDS = 50;

let server;
beforeEach(async () => (server = await startRealServer()));
afterEach(() => server.close());

/** Sends one thing after another, as an outbox does: what got no answer goes again, and nothing else. */
function sender(next) {
  const acknowledged = [];
  let head;
  return {
    acknowledged,
    async step() {
      head ??= await next(acknowledged.length);
      const reply = await head.send().catch(() => undefined);
      if (!reply) return false;
      expect(reply.status).toBe(200);
      acknowledged.push(head);
      head = undefined;
      return true;
    },
  };
}

test(`${ROUNDS} rounds of kill -9 under writes lose nothing acknowledged and apply nothing twice`, async () => {
  const { dispatcher, worker, addTask } = server.crew;
  const task = await addTask({ status: 'inProgress' });
  await server.detach();
  const viaOutbox = (item) => ({ ...item.payload, send: () => dispatcher.http.post('/outbox', item) });
  const creates = sender(() => viaOutbox(newTaskItem(worker.id)));
  const renames = sender((count) => viaOutbox(renameItem(task, `Edit ${count + 1}`)));
  const photos = sender(async () => {
    const [id, bytes] = [randomUUID(), await noisePhoto()];
    return { id, bytes, send: () => worker.http.post('/media', photoForm(id, task.id, bytes)) };
  });
  const senders = [creates, renames, photos];
  const before = await dispatcher.pull();

  for (let round = 0; round < ROUNDS; round++) {
    expect(await Promise.all(senders.map(({ step }) => step()))).toEqual([true, true, true]);
    const sending = senders.map(async ({ step }) => {
      for (let sent = 0; sent < 8 && (await step()); sent++);
    });
    await sleep(round % 25);
    await server.kill();
    await Promise.all(sending);
    await server.start();
  }
  for (const { step } of senders) expect(await step()).toBe(true);

  const { reset, tasks, events, media } = await dispatcher.pull(before.cursor);
  const ids = (records) => records.map(({ id }) => id).sort();
  const count = (type) => events.filter((event) => event.type === type).length;
  const [created, renamed, uploaded] = senders.map(({ acknowledged }) => acknowledged.length);
  expect(reset).toBeFalsy();
  expect(ids(tasks)).toEqual(ids([task, ...creates.acknowledged]));
  expect(tasks.find(({ id }) => id === task.id)).toMatchObject({
    title: `Edit ${renamed}`,
    version: task.version + renamed,
  });
  expect(['created', 'edited', 'mediaAdded'].map(count)).toEqual([created, renamed, uploaded]);
  expect(ids(media)).toEqual(ids(photos.acknowledged));
  for (const { id, bytes } of photos.acknowledged) expect(await download(dispatcher, id)).toEqual(bytes);
}, 600_000);
