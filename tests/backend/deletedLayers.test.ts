import { randomUUID } from 'node:crypto';
import { scanRecords } from '../../backend/src/db/records';
import { Writer } from '../../backend/src/db/writer';
import { itemOf } from '../support/client';
import { feature, fileOf, sendFile } from '../support/geojson';
import { testWorld } from '../support/testWorld';

const world = testWorld();
afterEach(() => jest.restoreAllMocks());

async function addLayer(count, note = '') {
  const layer = { id: randomUUID() };
  const file = fileOf(Array.from({ length: count }, (_, number) => feature({ number, note })));
  expect((await sendFile(world.admin, layer, file, { name: 'Valves' })).data.loaded).toBe(count);
  return layer;
}

const liveObjects = async () => (await world.worker.pull()).objects.filter(({ deleted }) => !deleted);

/** Deletes a layer, failing once the first batch of its objects is marked. */
async function breakOffDelete() {
  const item = itemOf('layer.delete', await addLayer(1_200));
  const { putAll } = Writer.prototype;
  let batches = 0;
  jest.spyOn(Writer.prototype, 'putAll').mockImplementation(function (kind, entries) {
    if (kind === 'object' && ++batches === 2) throw new Error('disk full');
    return putAll.call(this, kind, entries);
  });
  expect((await world.admin.http.post('/outbox', item)).status).toBe(503);
  return item;
}

test('a delete goes in batches, takes no late edit meanwhile, and a resend finishes it', async () => {
  const kept = await addLayer(2);
  const item = await breakOffDelete();
  const left = (await liveObjects()).filter(({ layerId }) => layerId !== kept.id);
  expect(left).toHaveLength(700);

  const [{ id, version }] = left;
  const changes = { attributes: { number: -1 } };
  const late = await world.admin.send('object.update', { id, baseVersion: version, changes });
  expect(late.data).toMatchObject({
    error: 'conflict',
    message: 'Object deleted',
    record: { deleted: true },
  });

  expect((await world.admin.http.post('/outbox', item)).status).toBe(200);
  expect((await liveObjects()).map(({ layerId }) => layerId)).toEqual([kept.id, kept.id]);
});

test('a start finishes a delete that was broken off', async () => {
  await breakOffDelete();
  await world.server.restart();
  expect(await liveObjects()).toEqual([]);
});

test('large objects are read a few at a time', async () => {
  const { id } = await addLayer(120, 'x'.repeat(10_000));
  const sizes = [];
  for await (const batch of scanRecords(world.server.backend.db, 'object', { parentId: id }))
    sizes.push(batch.length);
  expect(sizes).toEqual([30, 45, 45]);
});
