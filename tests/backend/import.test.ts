import { randomUUID } from 'node:crypto';
import { IMPORT_IDS_UNCLEAR } from '../../domain';
import { crs, feature, fileOf, pointAt, sendFile } from '../support/geojson';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const LINE = {
  type: 'LineString',
  coordinates: [
    [1, 2],
    [3, 4],
  ],
};
const RING = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 0],
];

const addLayer = (draft = {}) =>
  world.admin.create('layer', { name: 'Assets', geometryType: 'point', ...draft });
const send = async (layer, file, params) => (await sendFile(world.admin, layer, file, params)).data;
const objects = async () => (await world.admin.pull()).objects;
const values = async () => (await objects()).map(({ attributes }) => attributes);
const many = (count) => Array.from({ length: count }, (_, n) => feature({ n }));

describe('reading a file', () => {
  test('it gives its schema and objects, and a retry adds nothing', async () => {
    const layer = await addLayer();
    const first = { code: '007', depth: 0, built: '2020-02-29', mixed: 1, wet: true, tags: ['a'] };
    const high = { type: 'Point', coordinates: [8, 47, 400] };
    const features = [
      feature(first, high),
      feature(first, high),
      feature({ mixed: 'x', depth: null }),
      feature(null),
      feature([]),
    ];
    const file = `\uFEFF${fileOf(features, crs('urn:ogc:def:crs:OGC:1.3:CRS84'))}\r\n`;
    expect(await send(layer, file)).toMatchObject({ loaded: 5, skipped: [] });
    expect(await send(layer, file)).toMatchObject({
      loaded: 0,
      updated: 0,
      alreadyLoaded: 5,
      addedAttributes: [],
    });
    const pulled = await world.worker.pull();
    expect(pulled.layers[0].schema.map(({ type }) => type).join()).toBe('text,number,date,text,text,text');
    expect(pulled.objects).toHaveLength(5);
    expect(pulled.objects[0].geometry).toEqual(high);
    expect(pulled.objects[0].attributes).toEqual({ ...first, mixed: '1', wet: 'true', tags: '["a"]' });
  });

  test('field case 20: features without geometry are reported, and the rest load', async () => {
    const none = feature({}, null);
    const [plain, quoted] = [pointAt(1, 2), pointAt('1', '2')].map((point) => feature({}, point));
    const file = fileOf([none, feature({}), none, feature({}, LINE), none, 7, plain, quoted]);
    expect(await send(await addLayer(), file)).toMatchObject({
      loaded: 2,
      skipped: [
        { reason: 'No geometry.', count: 3, features: [1, 3, 5] },
        { reason: 'Its "type" is not "Feature".', features: [6] },
        { reason: 'A coordinate is missing, or is not a plain number.', features: [8] },
        { reason: 'A line, in a point layer.', features: [4] },
      ],
    });
  });

  test('field case 20: a new layer takes polygons and multi-polygons alike, straight from the file', async () => {
    const file = fileOf([
      feature({ well: 1 }),
      feature({ name: 'A' }, { type: 'Polygon', coordinates: [RING] }),
      feature({ name: 'B' }, { type: 'MultiPolygon', coordinates: [[RING], [RING]] }),
    ]);
    const layer = { id: randomUUID() };
    expect(await send(layer, file)).toMatchObject({ error: 'not_found' });
    expect(await send(layer, file, { name: 'States' })).toMatchObject({
      loaded: 2,
      addedAttributes: ['name'],
    });
    expect(await send(layer, file, { name: 'States' })).toMatchObject({ loaded: 0, alreadyLoaded: 2 });
    expect((await world.worker.pull()).layers).toMatchObject([
      { id: layer.id, name: 'States', geometryType: 'polygon', version: 1, schema: [{ key: 'name' }] },
    ]);
  });

  test('field case 20: a wrong file is refused with the cause and changes nothing', async () => {
    const layer = await addLayer();
    const wide = Object.fromEntries(Array.from({ length: 251 }, (_, n) => [`p${n}`, n]));
    const good = fileOf([feature({ name: 'Zürich' })]);
    for (const [file, cause] of [
      // The fault comes after more features than one transaction takes.
      [fileOf(many(1200), crs('urn:ogc:def:crs:EPSG::32632')), 'EPSG::32632'],
      [fileOf(many(1200)).slice(0, -2), 'not complete, valid JSON'],
      [fileOf([feature({}, pointAt(797494, 5827326))]), 'another projection'],
      [fileOf(many(3)).replace('"n":2', '"n":NaN'), 'after feature no. 2: look for NaN'],
      ['name,lat', 'not GeoJSON'],
      ['{"rows":[]}', 'no FeatureCollection'],
      [`${good}\n${good}`, 'not GeoJSON'],
      ['['.repeat(100), '64 levels'],
      ['', 'empty'],
      [fileOf([]), 'no features'],
      [fileOf([feature(wide)]), '250 attributes'],
      [fileOf([feature({ ' ': 1 })]), 'Rename that property'],
      [Buffer.from(good, 'latin1'), 'UTF-8'],
      [Buffer.from(`\uFEFF${good}`, 'utf16le'), 'UTF-8'],
    ]) {
      const refusal = { error: 'invalid', message: expect.stringContaining(cause) };
      expect(await send(layer, file)).toEqual(refusal);
      expect(await send({ id: randomUUID() }, file, { name: 'New' })).toEqual(refusal);
    }
    expect((await send(layer, fileOf([feature({}, LINE)]))).message).toContain('holds lines');
    expect(
      (await send({ id: randomUUID() }, fileOf([feature({}, null)]), { name: 'New' })).message,
    ).toContain('No geometry');
    expect(await world.admin.pull()).toMatchObject({ layers: [layer], objects: [] });
  });

  test('files past the limits are refused, naming the limit', async () => {
    const layer = await addLayer();
    expect(await send(layer, fileOf(new Array(200_001).fill(0)))).toEqual({
      error: 'too_large',
      message: expect.stringContaining('200,000 features'),
    });
    const vast = { type: 'MultiPoint', coordinates: new Array(30_000).fill([8.123456789, 47.123456789]) };
    expect(await send(layer, fileOf([feature({}, vast), feature({})]))).toMatchObject({
      loaded: 1,
      skipped: [{ reason: expect.stringContaining('600 kB'), features: [1] }],
    });
  });

  test('long numbers, reserved names and the edge of the world arrive as the file has them', async () => {
    const layer = await addLayer();
    const one = feature({ meter: 1, constructor: 'Acme' }, pointAt(180.00000000000006, 60));
    const file = JSON.stringify(one).replace('"meter":1', '"meter":12345678901234567890');
    expect(await send(layer, file)).toMatchObject({ loaded: 1, addedAttributes: ['meter', 'constructor'] });
    expect(await send(layer, file)).toMatchObject({ alreadyLoaded: 1, addedAttributes: [] });
    const [{ attributes, geometry }] = await objects();
    expect(Object.values(attributes)).toEqual(['12345678901234567890', 'Acme']);
    expect(geometry.coordinates).toEqual([180, 60]);
  });

  test('existing attributes are filled by label and keep their rules', async () => {
    const good = { id: randomUUID(), label: 'Good' };
    const directory = await world.admin.create('directory', { name: 'Condition', items: [good] });
    const layer = await addLayer({
      schema: [
        { key: 'k', label: 'Depth', type: 'number', required: true },
        { key: 'c', label: 'State', type: 'choice', directoryId: directory.id },
      ],
    });
    const rows = [{ depth: 2, STATE: ' good' }, { depth: 'deep' }, {}, { depth: 1, STATE: 'Odd' }];
    const { skipped } = await send(layer, fileOf(rows.map((row) => feature(row))));
    expect(skipped.map(({ reason }) => reason)).toEqual([
      'Depth must be a number.',
      'Depth is required.',
      'State must be an item of its directory.',
    ]);
    expect(await values()).toEqual([{ k: 2, c: good.id }]);
  });
});

describe('importing again', () => {
  const hydrant = (id, properties, lng = 8) => feature(properties, pointAt(lng, 47), id);

  test('a newer export updates objects by id, and keeps what people edited or deleted', async () => {
    const layer = await addLayer({ editableRoles: ['worker'] });
    const old = { state: 'ok', note: 'old' };
    await send(layer, fileOf(['a', 'b', 'c'].map((id) => hydrant(id, old))));
    const [a, b, c] = await objects();
    await world.worker.update('object', b, { attributes: { state: 'leaking' } });
    await world.admin.remove('object', c);

    const next = { state: 'fine', note: null };
    const file = fileOf(['a', 'b', 'c', 'd'].map((id) => hydrant(id, next, 9)));
    expect(await send(layer, file)).toMatchObject({ loaded: 1, updated: 2, alreadyLoaded: 1, keptEdits: 1 });
    expect(await send(layer, file)).toMatchObject({ loaded: 0, updated: 0, alreadyLoaded: 4 });
    expect(await objects()).toMatchObject([
      { id: c.id, deleted: true },
      { id: a.id, version: 2, attributes: next, geometry: pointAt(9, 47) },
      { id: b.id, attributes: { state: 'leaking', note: null } },
      { attributes: { state: 'fine' } },
    ]);
  });

  test('an id in the properties counts too, but not one that the file repeats', async () => {
    const layer = await addLayer();
    const rows = [
      { fid: 1, n: 'a' },
      { fid: 2, n: 'b' },
      { fid: 2, n: 'c' },
    ];
    expect(await send(layer, fileOf(rows.map((row) => feature(row))))).toMatchObject({ loaded: 3 });
    rows[0].n = 'z';
    expect(await send(layer, fileOf(rows.map((row) => feature(row))))).toMatchObject({
      loaded: 0,
      updated: 1,
      alreadyLoaded: 2,
    });
  });

  test('row numbers of another file overwrite nothing until the administrator says which it is', async () => {
    const layer = await addLayer();
    await send(layer, fileOf([hydrant(0, { area: 'north' })]));
    const south = fileOf([hydrant(0, { area: 'south' }, 9), hydrant(1, { area: 'south' }, 9.1)]);
    expect((await send(layer, south)).message).toContain(IMPORT_IDS_UNCLEAR);
    expect(await values()).toEqual([{ area: 'north' }]);

    expect(await send(layer, south, { ids: 'add' })).toMatchObject({ loaded: 2, updated: 0 });
    expect(await send(layer, south, { ids: 'add' })).toMatchObject({ loaded: 0, alreadyLoaded: 2 });
    const moved = fileOf([hydrant(0, { area: 'west' }, 7)]);
    expect(await send(layer, moved, { ids: 'update' })).toMatchObject({ loaded: 0, updated: 1 });
    expect((await values()).map(({ area }) => area)).toEqual(['south', 'south', 'west']);
  });

  test('an attribute that was removed does not come back', async () => {
    const layer = await addLayer();
    const file = fileOf([feature({ name: 'A', junk: 1 })]);
    await send(layer, file);
    await world.admin.update('layer', layer, { schema: [{ key: 'junk', removed: true }] });
    expect(await send(layer, file)).toMatchObject({ alreadyLoaded: 1, ignoredProperties: ['junk'] });
    expect((await world.admin.pull()).layers[0].schema).toHaveLength(1);
  });

  test('two copies of one request at once load each feature once', async () => {
    const layer = { id: randomUUID() };
    const file = fileOf(many(1200));
    const reports = await Promise.all([1, 2].map(() => send(layer, file, { name: 'Twice' })));
    expect(reports[0].loaded + reports[1].loaded).toBe(1200);
    expect(await objects()).toHaveLength(1200);
  });
});

test('others write while a file loads, and a retry finishes an import that was broken off', async () => {
  const layer = await addLayer();
  const file = fileOf(many(10_000));
  const running = send(layer, file);
  const count = async () => {
    const query = world.server.backend.db.selectFrom('records').where('kind', '=', 'object');
    return Number((await query.select(({ fn }) => fn.countAll().as('n')).executeTakeFirst()).n);
  };
  while ((await count()) === 0) await new Promise((resolve) => setTimeout(resolve, 1));
  await world.admin.update('layer', layer, { schema: [{ key: 'note', label: 'Note', type: 'text' }] });
  expect(await running).toMatchObject({ error: 'unavailable', message: expect.stringContaining('changed') });

  const partial = await count();
  expect(await send(layer, file)).toMatchObject({ loaded: 10_000 - partial, alreadyLoaded: partial });
  expect(await count()).toBe(10_000);
}, 60_000);

test("only administrators of the layer's organization import", async () => {
  const layer = await addLayer();
  const other = await world.sysAdmin.create('organization', { name: 'Other' });
  const outsider = await world.addUser('Olga Berg', 'orgAdmin', { orgId: other.id });
  const status = async (person, target, params) =>
    (await sendFile(person, target, fileOf([feature({})]), params)).status;
  expect(await status(world.dispatcher, layer)).toBe(403);
  expect(await status(outsider, layer, { name: 'Mine' })).toBe(404);
  expect(await status(outsider, { id: randomUUID() }, { name: 'Mine', orgId: world.orgId })).toBe(404);
  expect(await status(world.sysAdmin, { id: randomUUID() }, { name: 'Theirs', orgId: other.id })).toBe(200);
  expect((await outsider.pull()).objects).toHaveLength(1);
  expect(await objects()).toEqual([]);
});
