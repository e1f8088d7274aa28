import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { LOAD_LIMITS, Load } from '../../backend/src/services/load';
import { authenticate } from '../../backend/src/services/tokens';
import { itemOf } from '../support/client';
import { feature, fileOf, sendFile } from '../support/geojson';
import { until } from '../support/mediaSamples';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const { requestsPerDevice, windowSeconds, imports, smallImportBytes } = LOAD_LIMITS;

function exhaust(load, deviceId, now = undefined) {
  for (let sent = 0; sent < requestsPerDevice; sent++) load.countRequest(deviceId, now);
}

test('a device past its limit is told when to return, and its item is not settled', async () => {
  const { server, worker, worker2 } = world;
  const { deviceId } = await authenticate(server.backend, worker.token);
  server.backend.load = new Load();
  exhaust(server.backend.load, deviceId);

  const item = itemOf('user.update', { id: worker.id, changes: { trackingEnabled: true } });
  const { status, data, headers } = await worker.http.post('/outbox', item);
  expect([status, data.error]).toEqual([429, 'rate_limited']);
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  expect((await worker2.http.get('/sync')).status).toBe(200);

  server.backend.load = new Load();
  expect((await worker.http.post('/outbox', item)).data.record.trackingEnabled).toBe(true);
});

test('the count starts again with each window', () => {
  const load = new Load();
  exhaust(load, 'phone', 0);
  expect(() => load.countRequest('phone', windowSeconds * 1000 - 1)).toThrow('too many requests');
  expect(() => exhaust(load, 'phone', windowSeconds * 1000)).not.toThrow();
});

describe('imports at once', () => {
  const SMALL = fileOf([feature({ name: 'Valve' })]);
  const PADDING = ' '.repeat(smallImportBytes + 1);
  const importOf = (file) => sendFile(world.admin, { id: randomUUID() }, file, { name: 'Valves' });

  /** An import that stays open until its body is ended. */
  function begin(text) {
    const body = new PassThrough();
    body.write(text);
    return { body, reply: world.admin.http.post(`/layers/${randomUUID()}/import?name=Slow`, body) };
  }

  test('only one is large, and one that is cut off gives up its place', async () => {
    const { load } = world.server.backend;
    const { body, reply } = begin(PADDING);
    await until(() => load.largeImport);
    const refused = await importOf(PADDING + SMALL);
    expect([refused.status, refused.headers['retry-after']]).toEqual([429, '60']);
    expect((await importOf(SMALL)).status).toBe(200);

    body.destroy(new Error('cut'));
    await expect(reply).rejects.toThrow();
    await until(() => load.imports === 0);
    expect((await importOf(PADDING + SMALL)).status).toBe(200);
  });

  test('small ones are bounded too', async () => {
    const open = Array.from({ length: imports }, () => begin(SMALL));
    await until(() => world.server.backend.load.imports === imports);
    expect((await importOf(SMALL)).status).toBe(429);
    for (const { body } of open) body.end();
    for (const { reply } of open) expect((await reply).data.loaded).toBe(1);
  });
});
