import { randomUUID } from 'node:crypto';
import { feature, fileOf, pointAt, sendFile } from '../support/geojson';
import { upload } from '../support/mediaSamples';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const upper = (id) => id.toUpperCase();

test('an id in capitals is the same id, while text in capitals stays as typed', async () => {
  const { admin, worker, addTask } = world;
  const [good, poor, text] = [randomUUID(), randomUUID(), upper(randomUUID())];
  const items = [good, poor].map((id) => ({ id: upper(id), label: id }));
  const directoryId = upper((await admin.create('directory', { name: 'States', items })).id);
  const def = await admin.create('fieldDef', { label: 'State', type: 'choice', directoryId });
  const fields = (value) => [{ defId: upper(def.id), value: upper(value) }];

  const task = await addTask({ assigneeId: upper(worker.id), fields: fields(good) });
  expect(task).toMatchObject({ assigneeId: worker.id, fields: [{ defId: def.id, value: good }] });
  const named = { ...task, id: upper(task.id) };
  const edited = await worker.update('task', named, { fields: fields(poor) });
  expect(edited.fields).toEqual([{ defId: def.id, value: poor }]);

  const schema = [
    { key: 'state', label: 'State', type: 'choice', directoryId },
    { key: 'globalId', label: 'Global id', type: 'text' },
  ];
  const layer = await admin.create('layer', { name: 'Valves', geometryType: 'point', schema });
  const attributes = { state: upper(good), globalId: text };
  const valve = await admin.create('object', { layerId: layer.id, geometry: pointAt(8, 47), attributes });
  expect(valve.attributes).toEqual({ state: good, globalId: text });
  const changed = await admin.update('object', valve, { attributes: { state: upper(poor) } });
  expect(changed.attributes).toEqual({ state: poor, globalId: text });

  const id = randomUUID();
  const replies = [await upload(worker, named, { id: upper(id) }), await upload(worker, task, { id })];
  expect(replies.map(({ data }) => data.remoteUrl)).toEqual([`/media/${id}`, `/media/${id}`]);
  expect((await worker.http.get(`/media/${upper(id)}`)).status).toBe(200);
  expect((await admin.http.post(`/users/${upper(worker.id)}/link`)).status).toBe(200);
});

test('null gives an optional field its default, and empties a description', async () => {
  const nulls = { orgId: null, description: null, priority: null, fields: null, location: null };
  const task = await world.addTask(nulls);
  expect(task).toMatchObject({ orgId: world.orgId, description: '', priority: 'normal', fields: [] });

  const described = await world.dispatcher.update('task', task, { description: 'By the gate' });
  expect((await world.dispatcher.update('task', described, { description: null })).description).toBe('');
  const renamed = await world.admin.update('user', { id: world.worker.id, version: null }, { name: 'Wes' });
  expect(renamed.name).toBe('Wes');
  await expect(world.addTask({ title: null })).rejects.toThrow('400: title is required.');
});

test('a time may leave out its seconds, but not its zone', async () => {
  expect((await world.addTask({ dueAt: '2027-03-10T17:30-05:00' })).dueAt).toBe('2027-03-10T22:30:00.000Z');
  await expect(world.addTask({ dueAt: '2027-03-10T17:30' })).rejects.toThrow(
    'dueAt must be an ISO 8601 time',
  );
});

test.each([
  ['get', '/media/%00'],
  ['get', '/media/%00/thumbnail'],
  ['post', '/media/%00/grant'],
  ['post', '/users/%00/link'],
  ['post', '/layers/%00/import?name=Valves'],
])('%s %s names no record', async (method, url) => {
  expect((await world.admin.http[method](url)).data.error).toBe('not_found');
});

test("another organization's layer does not exist for a worker's import", async () => {
  const { id: orgId } = await world.sysAdmin.create('organization', { name: 'Other' });
  const layer = await world.sysAdmin.create('layer', { orgId, name: 'Theirs', geometryType: 'point' });
  expect((await sendFile(world.worker, layer, fileOf([feature({})]))).status).toBe(404);
});

test('an import sent as a form is told how to send it', async () => {
  const form = new FormData();
  form.append('file', new Blob([fileOf([feature({})])]), 'valves.geojson');
  const { data } = await world.admin.http.post(`/layers/${randomUUID()}/import?name=Valves`, form);
  expect(data).toEqual({ error: 'unsupported_media', message: expect.stringContaining('as the body') });
});
