import { randomUUID } from 'node:crypto';
import { SITE } from '../support/crew';
import { addValves, near, pointAt, positionOf } from '../support/mapData';
import { testWorld } from '../support/testWorld';

const world = testWorld();

const edit = (person, { id, version }, changes) =>
  person.send('object.update', { id, baseVersion: version, changes });
const stored = async ({ id }) => (await world.admin.pull()).objects.find((object) => object.id === id);

test('only the roles that a layer names, and administrators, may change its objects', async () => {
  const { layer, add } = await addValves(world.admin, { editableRoles: ['dispatcher'] });
  const valve = await add('Main valve');
  const draft = { id: randomUUID(), layerId: layer.id, geometry: pointAt(SITE), attributes: { name: 'New' } };
  const replies = [
    await edit(world.worker, valve, { attributes: { bore: 1 } }),
    await world.worker.send('object.create', draft),
    await world.worker.send('object.delete', { id: valve.id }),
  ];
  expect(replies.map(({ status, data }) => [status, data.error])).toEqual(Array(3).fill([403, 'forbidden']));
  expect((await world.admin.pull()).objects).toEqual([valve]);

  expect((await edit(world.dispatcher, valve, { attributes: { bore: 2 } })).status).toBe(200);
  expect((await edit(world.admin, valve, { attributes: { name: 'Gate' } })).status).toBe(200);
  await world.admin.update('layer', layer, { editableRoles: ['worker'] });
  expect((await edit(world.dispatcher, valve, { attributes: { bore: 3 } })).status).toBe(403);
});

test("another organization's objects do not exist", async () => {
  const valve = await (await addValves(world.admin)).add('Main valve');
  const other = await world.sysAdmin.create('organization', { name: 'Hilltop Gas' });
  const stranger = await world.addUser('Olga Berg', 'admin', { orgId: other.id });
  expect((await edit(stranger, valve, { attributes: { bore: 1 } })).status).toBe(404);
});

test('each attribute, and the position, conflicts by itself', async () => {
  const valve = await (await addValves(world.admin)).add('Main valve');
  await edit(world.worker, valve, { attributes: { bore: 100 }, geometry: pointAt(near(10)) });
  const late = await edit(world.worker2, valve, {
    attributes: { bore: 200, name: 'Gate' },
    geometry: pointAt(near(20)),
  });
  expect([late.status, late.data.fields.sort()]).toEqual([409, ['attributes.bore', 'geometry']]);
  expect(await stored(valve)).toMatchObject({
    attributes: { bore: 100, name: 'Gate' },
    geometry: pointAt(near(10)),
  });
});

test("the same value, and a device's own earlier edits, never conflict", async () => {
  const valve = await (await addValves(world.admin)).add('Main valve');
  for (const [person, bore] of [
    [world.worker, 100],
    [world.worker, 110],
    [world.worker2, 110],
  ])
    expect((await edit(person, valve, { attributes: { bore } })).status).toBe(200);
  expect((await stored(valve)).attributes.bore).toBe(110);
});

test.each(['object', 'layer'])(
  'a late edit does not revive an object after its %s was deleted',
  async (entity) => {
    const { layer, add } = await addValves(world.admin);
    const valve = await add('Main valve');
    await world.admin.remove(entity, entity === 'layer' ? layer : valve);
    const { status, data } = await edit(world.worker, valve, { attributes: { bore: 1 } });
    expect([status, data.message, data.record.deleted]).toEqual([409, 'Object deleted', true]);
  },
);

test('values and shapes that the layer cannot hold are refused whole', async () => {
  const line = (east) => ({ type: 'LineString', coordinates: [SITE, near(east)].map(positionOf) });
  const valve = await (await addValves(world.admin)).add('Main valve');
  const main = await (
    await addValves(world.admin, { name: 'Mains', geometryType: 'line' })
  ).add('Main', line(50));
  for (const [object, changes, words] of [
    [valve, { attributes: { name: 'Gate', bore: 'wide' } }, /Bore/],
    [valve, { attributes: { name: '  ' } }, /Name is required/],
    [valve, { attributes: { colour: 'red' } }, /colour is not an attribute/],
    [valve, { geometry: pointAt({ lat: 91, lng: 0 }) }, /-90 to 90/],
    [valve, { geometry: line(50) }, /only for single points/],
    [main, { geometry: line(80) }, /only for single points/],
  ]) {
    const { status, data } = await edit(world.worker, object, changes);
    expect([status, data.message]).toEqual([400, expect.stringMatching(words)]);
    expect(await stored(object)).toEqual(object);
  }
});
