import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { clientFor } from '../support/client';
import { startStandIn } from '../support/standIn';

const BUNDLE = `/_expo/static/js/web/index-${'a'.repeat(32)}.js`;
const SCRIPT = 'console.log("the app");\n'.repeat(500);
let webRoot, server, http;

function put(name, text) {
  fs.mkdirSync(path.dirname(webRoot + name), { recursive: true });
  fs.writeFileSync(webRoot + name, text);
}

beforeAll(async () => {
  webRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'field-survey-web-'));
  put('/index.html', '<p>Field Survey</p>');
  put('/sw.js', 'return { RELEASE, FILES };');
  put(BUNDLE, SCRIPT);
  server = await startStandIn({ webRoot });
  ({ http } = clientFor(server.url));
});
afterAll(async () => {
  await server.close();
  fs.rmSync(webRoot, { recursive: true });
});

test.each(['br', 'gzip', 'identity'])('the bundle is served as %s and kept for good', async (encoding) => {
  const headers = { 'Accept-Encoding': encoding };
  const raw = await http.get(BUNDLE, { headers, decompress: false, responseType: 'arraybuffer' });
  expect(raw.headers['content-encoding'] ?? 'identity').toBe(encoding);
  expect(raw.headers).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-type': expect.stringContaining('javascript'),
    vary: expect.stringContaining('Accept-Encoding'),
  });
  expect((await http.get(BUNDLE, { headers })).data).toBe(SCRIPT);
});

test('any page address gets the app, never from a cache, and a missing file is not a page', async () => {
  for (const page of ['/', '/offline-areas/new']) {
    const { data, headers } = await http.get(page, { headers: { Accept: 'text/html' } });
    expect([data, headers['cache-control']]).toEqual(['<p>Field Survey</p>', expect.stringMatching(/^no-/)]);
  }
  expect((await http.get(BUNDLE.replace('aaaa', 'bbbb'))).status).toBe(404);
});

test('the service worker lists the build’s files, and changes with the build', async () => {
  const worker = async () => new Function((await http.get('/sw.js')).data)();
  const before = await worker();
  expect(before.FILES).toEqual(['/index.html', BUNDLE]);
  expect(await worker()).toEqual(before);
  put(`/assets/font.${'b'.repeat(32)}.ttf`, 'font');
  expect((await worker()).RELEASE).not.toBe(before.RELEASE);
});
