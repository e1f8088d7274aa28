import { randomUUID } from 'node:crypto';
import { pointAt } from '../support/geojson';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const item = (label) => ({ id: randomUUID(), label });
const refusal = async (kind, payload) => {
  const { status, data } = await world.admin.send(kind, payload);
  expect([status, data.error]).toEqual([400, 'invalid']);
  return data.message;
};
const whyNotDeleted = (entity, { id }) => refusal(`${entity}.delete`, { id });
const whyNotChanged = (entity, { id }, changes) => refusal(`${entity}.update`, { id, changes });

async function setUp() {
  const { admin } = world;
  const items = ['Good', 'Leaking', 'Buried', 'Gone', 'Unused'].map(item);
  const directory = await admin.create('directory', { name: 'Condition', items });
  const schema = [
    { key: 'tag', label: 'Tag', type: 'text' },
    { key: 'state', label: 'State', type: 'choice', directoryId: directory.id },
  ];
  const layer = await admin.create('layer', { name: 'Hydrants', geometryType: 'point', schema });
  const attributes = { tag: '007', state: items[2].id };
  const object = await admin.create('object', { layerId: layer.id, geometry: pointAt(8, 47), attributes });
  const table = await admin.create('dataTable', { name: 'Register', layerId: layer.id, columns: schema });
  const choice = await admin.create('fieldDef', {
    label: 'Found',
    type: 'choice',
    directoryId: directory.id,
  });
  const picker = await admin.create('fieldDef', {
    label: 'Visited',
    type: 'dataObjects',
    dataTableId: table.id,
  });
  return { items, directory, layer, object, table, choice, picker };
}

test('a delete is refused, naming what needs the record, until nothing does', async () => {
  const { directory, layer, object, table, choice, picker } = await setUp();
  const task = await world.addTask({ title: 'Flush', fields: [{ defId: choice.id }, { defId: picker.id }] });
  const all = [
    ['fieldDef', choice],
    ['directory', directory],
    ['dataTable', table],
    ['layer', layer],
  ];
  for (const [entity, record] of all)
    expect(await whyNotDeleted(entity, record)).toContain('open task "Flush"');

  await world.dispatcher.update('task', task, { status: 'cancelled' });
  expect(await whyNotDeleted('directory', directory)).toContain('task field "Found"');
  expect(await whyNotDeleted('layer', layer)).toContain('task field "Visited"');
  await world.admin.remove('fieldDef', choice);
  await world.admin.remove('fieldDef', picker);
  expect(await whyNotDeleted('directory', directory)).toContain('layer "Hydrants"');

  const visit = await world.addTask({ title: 'Paint', serviceObjectId: object.id, status: 'inProgress' });
  expect(await whyNotDeleted('layer', layer)).toContain('open task "Paint"');
  await world.worker.update('task', visit, { status: 'done' });
  await world.admin.remove('layer', layer);
  await world.admin.remove('directory', directory);
  expect(await world.worker.pull()).toMatchObject({
    layers: [],
    dataTables: [],
    directories: [],
    fieldDefs: [],
    objects: [{ id: object.id, deleted: true }],
  });
});

test.each([
  ['together', 5],
  ['one by one', 1],
])('items removed %s go inactive if a task, its history or an object holds them', async (_, size) => {
  const { items, directory, choice } = await setUp();
  const fields = ({ id }) => [{ defId: choice.id, value: id }];
  let task = await world.addTask({ status: 'inProgress', fields: [{ defId: choice.id }] });
  task = await world.worker.update('task', task, { fields: fields(items[1]) });
  await world.worker.update('task', task, { fields: fields(items[0]), status: 'done' });

  for (let at = 0; at < items.length; at += size) {
    const going = items.slice(at, at + size).map(({ id }) => ({ id, removed: true }));
    await world.admin.update('directory', directory, { items: going });
  }
  const [{ items: left }] = (await world.worker.pull()).directories;
  expect(left).toEqual(items.slice(0, 3).map((each) => ({ ...each, active: false })));
});

test('a removed item that an offline phone chose comes back inactive', async () => {
  const { items, directory, choice } = await setUp();
  const task = await world.addTask({ status: 'inProgress', fields: [{ defId: choice.id }] });
  await world.admin.update('directory', directory, { items: [{ id: items[3].id, removed: true }] });
  await world.worker.update('task', task, { fields: [{ defId: choice.id, value: items[3].id }] });
  expect((await world.admin.pull()).directories[0].items.at(-1)).toEqual({ ...items[3], active: false });
});

test("a stale edit keeps a colleague's item, attribute and column", async () => {
  const { items, directory, layer, table } = await setUp();
  const depth = { key: 'depth', label: 'Depth', type: 'number' };
  await world.sysAdmin.update('directory', directory, { items: [item('New')] });
  await world.sysAdmin.update('layer', layer, { schema: [depth] });
  await world.sysAdmin.update('dataTable', table, { columns: [depth] });

  const labels = (list) => list.map(({ label }) => label).join();
  const renamed = await world.admin.update('directory', directory, {
    items: [{ id: items[0].id, label: 'Fine' }],
  });
  expect(labels(renamed.items)).toBe('Fine,Leaking,Buried,Gone,Unused,New');
  const relabelled = await world.admin.update('layer', layer, { schema: [{ key: 'tag', label: 'No.' }] });
  expect(labels(relabelled.schema)).toBe('No.,State,Depth');
  const narrowed = await world.admin.update('dataTable', table, {
    columns: [{ key: 'state', removed: true }],
  });
  expect(labels(narrowed.columns)).toBe('Tag,Depth');
});

test('a change of schema never drops stored values', async () => {
  const { layer, object, choice, items } = await setUp();
  const asNumber = { schema: [{ key: 'tag', label: 'Tag', type: 'number' }] };
  expect(await whyNotChanged('layer', layer, asNumber)).toContain('an object holds "007"');
  expect(await whyNotChanged('layer', layer, { geometryType: 'line' })).toContain('already has objects');
  const other = await world.admin.create('directory', { name: 'Other' });
  expect(
    await whyNotChanged('layer', layer, { schema: [{ key: 'state', directoryId: other.id }] }),
  ).toContain('State');

  await world.admin.update('layer', layer, { schema: [{ key: 'tag', removed: true }] });
  expect(await whyNotChanged('layer', layer, asNumber)).toContain('"007"');
  await world.admin.update('layer', layer, { schema: [{ key: 'tag', label: 'Tag', type: 'text' }] });
  expect((await world.admin.pull()).objects).toEqual([object]);

  await world.addTask({ title: 'Flush', status: 'done', fields: [{ defId: choice.id, value: items[0].id }] });
  expect(await whyNotChanged('fieldDef', choice, { type: 'text', directoryId: null })).toContain(
    '"Flush" holds a value',
  );
  expect(await world.admin.update('fieldDef', choice, { label: 'Seen' })).toMatchObject({ label: 'Seen' });
});

test('a definition must point at something', async () => {
  const { layer, table } = await setUp();
  const create = (entity, draft) => refusal(`${entity}.create`, { id: randomUUID(), ...draft });
  expect(await create('fieldDef', { label: 'A', type: 'choice' })).toContain('directoryId');
  expect(await create('fieldDef', { label: 'A', type: 'dataObjects' })).toContain('dataTableId');
  const columns = [{ key: 'nope', label: 'Nope', type: 'text' }];
  expect(await create('dataTable', { name: 'T', layerId: layer.id, columns })).toContain('"nope"');
  const other = await world.admin.create('layer', { name: 'Pipes', geometryType: 'line' });
  expect(await whyNotChanged('dataTable', table, { layerId: other.id })).toContain('"Visited"');
});

test("a table can still be edited once a column's attribute and directory are gone", async () => {
  const { layer, table, directory, choice } = await setUp();
  await world.admin.update('layer', layer, { schema: [{ key: 'state', removed: true }] });
  await world.admin.remove('fieldDef', choice);
  await world.admin.remove('directory', directory);
  expect(await world.admin.update('dataTable', table, { name: 'List' })).toMatchObject({ name: 'List' });
});
