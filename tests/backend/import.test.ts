import { testWorld } from '../support/testWorld';

const world = testWorld();
const feature = (properties, geometry = { type: 'Point', coordinates: [8, 47, 400] }) => ({
  type: 'Feature',
  properties,
  geometry,
});
const fileOf = (features, extra = {}) => JSON.stringify({ type: 'FeatureCollection', features, ...extra });
const crs = (name) => ({ crs: { type: 'name', properties: { name } } });
const addLayer = (draft = {}) =>
  world.admin.create('layer', {
    name: 'Assets',
    geometryType: 'point',
    schema: [],
    editableRoles: [],
    ...draft,
  });
const send = (layer, file, person = world.admin) =>
  person.http.post(`/layers/${layer.id}/import`, Buffer.from(file));

test('a file gives its schema and objects, and a retry adds nothing', async () => {
  const layer = await addLayer();
  const values = { code: '007', depth: 0, built: '2020-02-29', mixed: 1 };
  const features = [feature(values), feature(values), feature({ mixed: 'x', depth: null }), feature(null)];
  const file = `\uFEFF${fileOf(features, crs('urn:ogc:def:crs:OGC:1.3:CRS84'))}\r\n`;
  expect((await send(layer, file)).data).toMatchObject({ loaded: 4, skipped: [] });
  expect((await send(layer, file)).data).toMatchObject({ loaded: 0, alreadyLoaded: 4 });
  const { layers, objects } = await world.worker.pull();
  expect(layers[0].schema.map(({ type }) => type)).toEqual(['text', 'number', 'date', 'text']);
  expect(objects).toHaveLength(4);
  expect(objects[0].attributes).toEqual({ ...values, mixed: '1' });
});

test('field case 20: features without geometry are reported, and multi-geometries load', async () => {
  const multi = feature({}, { type: 'MultiPoint', coordinates: [[1, 2]] });
  const none = feature({}, null);
  const { data } = await send(await addLayer(), fileOf([none, feature({}), none, multi, none]));
  expect(data).toMatchObject({
    loaded: 2,
    skipped: [{ reason: 'No geometry.', count: 3, features: [1, 3, 5] }],
  });
});

test('a wrong file is refused with the cause and changes nothing', async () => {
  const layer = await addLayer();
  for (const [file, cause] of [
    [fileOf([feature({ a: 1 })], crs('urn:ogc:def:crs:EPSG::32632')), 'EPSG::32632'],
    [fileOf([feature({}, { type: 'Point', coordinates: [797494, 5827326] })]), 'another projection'],
    [
      fileOf([
        feature(
          {},
          {
            type: 'LineString',
            coordinates: [
              [1, 2],
              [3, 4],
            ],
          },
        ),
      ]),
      'holds lines',
    ],
    ['name,lat', 'not GeoJSON'],
    ['{"rows":[]}', 'not GeoJSON'],
    [Buffer.from(fileOf([feature({ name: 'Zürich' })]), 'latin1'), 'UTF-8'],
  ]) {
    expect((await send(layer, file)).data).toMatchObject({
      error: 'invalid',
      message: expect.stringContaining(cause),
    });
  }
  expect(await world.admin.pull()).toMatchObject({ layers: [layer], objects: [] });
});

test('existing attributes are filled by label and keep their rules', async () => {
  const layer = await addLayer({ schema: [{ key: 'k', label: 'Depth', type: 'number', required: true }] });
  const { data } = await send(
    layer,
    fileOf([feature({ depth: 2 }), feature({ depth: 'deep' }), feature({})]),
  );
  expect(data.skipped.map(({ reason }) => reason)).toEqual(['Depth must be a number.', 'Depth is required.']);
  expect((await world.admin.pull()).objects.map(({ attributes }) => attributes)).toEqual([{ k: 2 }]);
});

test("only administrators of the layer's organization import", async () => {
  const layer = await addLayer();
  const other = await world.sysAdmin.create('organization', { name: 'Other' });
  const outsider = await world.addUser('Olga Berg', 'orgAdmin', { orgId: other.id });
  const file = fileOf([feature({})]);
  expect((await send(layer, file, world.dispatcher)).status).toBe(403);
  expect((await send(layer, file, outsider)).status).toBe(404);
});

test('a number that would be rounded is refused by name', async () => {
  const file = fileOf([feature({ meter: 1 })]).replace('"meter":1', '"meter":12345678901234567890');
  const { status, data } = await send(await addLayer(), file);
  expect([status, data.message]).toEqual([400, expect.stringContaining('"meter"')]);
});
