import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import sharp from 'sharp';
import { startCli } from '../support/cli';
import { clientFor } from '../support/client';
import { download } from '../support/traffic';

const INIT = ['init', '--data', 'data', '--org', 'Riverside', '--name', 'Sam', '--email', 'sam@example.org'];

let dir;
let started;

beforeEach(() => {
  dir = fs.mkdtempSync(path.join(os.tmpdir(), 'field-survey-cli-'));
  started = [];
});

afterEach(async () => {
  await Promise.all(started.map((each) => each.stop()));
  fs.rmSync(dir, { recursive: true, force: true });
});

function start(args, env) {
  started.push(startCli(args, { cwd: dir, env }));
  return started.at(-1);
}

const run = (args, env?) => start(args, env).ended;

async function serving(args) {
  const { listening, output, stop } = start(args, {});
  return { url: await listening(), out: output.out, output, stop };
}

const serve = (data, ...more) => serving(['serve', '--data', data, '--port', '0', ...more]);

async function post(url, body) {
  const headers = { 'content-type': 'application/json' };
  return (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).json();
}

const refusal = (text) => ({ code: 1, err: expect.stringContaining(text) });
const lastLine = (text) => text.trim().split('\n').pop();
const redeem = ({ url }, link) => post(`${url}/auth/link`, { code: link.split('#')[1] });

function put(file, text) {
  fs.mkdirSync(path.dirname(path.join(dir, file)), { recursive: true });
  fs.writeFileSync(path.join(dir, file), text);
}

test('init and link print personal links that serve accepts', async () => {
  const first = lastLine((await run(INIT, { FIELD_SURVEY_PUBLIC_URL: 'https://survey.example.org/' })).out);
  expect(first).toMatch(/^https:\/\/survey\.example\.org\/link#\w+$/);
  expect(fs.statSync(path.join(dir, 'data/field-survey.sqlite')).mode & 0o077).toBe(0);
  const server = await serve('data');
  expect((await redeem(server, first)).user).toMatchObject({ name: 'Sam', role: 'sysAdmin' });

  const second = lastLine(
    (await run(['link', '--email', 'SAM@example.org'], { FIELD_SURVEY_DATA: 'data', DATABASE_URL: '' })).out,
  );
  expect((await redeem(server, second)).user.name).toBe('Sam');
  expect(await run(INIT)).toMatchObject(refusal('already has users'));
  expect(await run(['link', '--data', 'data', '--email', 'nobody@example.org'])).toMatchObject(
    refusal('No user'),
  );
});

test('serve logs JSON lines, with refusals but without queries', async () => {
  await run(INIT);
  const { url, stop } = await serve('data', '--web-root', 'nowhere');
  await fetch(`${url}/health`);
  await fetch(`${url}/sync?grant=private`);
  const { code, out, err } = await stop('SIGINT');
  expect([code, out]).toEqual([0, `Field Survey is listening on ${url}\n`]);
  expect(
    err
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { level: 'warn', msg: expect.stringContaining('only the API is served') },
    { level: 'info', msg: 'listening', port: Number(new URL(url).port) },
    { msg: 'request', method: 'GET', path: '/sync', status: 401 },
    { msg: 'stopping', signal: 'SIGINT' },
  ]);
  // Only a database that was closed has folded its log back in.
  expect(fs.readdirSync(path.join(dir, 'data')).sort()).toEqual(['field-survey.sqlite', 'media']);
});

test('serve caches hashed files only, reports a busy port and finishes a request when stopped', async () => {
  const bundle = `index-${'a1'.repeat(16)}.js`;
  put(`web/${bundle}`, '');
  put('web/index.html', '<p>app</p>');
  await run(INIT);
  const { url, stop } = await serve('data', '--web-root', 'web');
  expect((await fetch(`${url}/${bundle}`)).headers.get('cache-control')).toContain('immutable');
  expect((await fetch(url)).headers.get('cache-control')).toBe('no-cache');
  const busy = await run(['serve', '--data', 'data', '--port', new URL(url).port]);
  expect(busy).toMatchObject({ code: 1, err: expect.stringContaining('already in use') });

  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const request = http.request(`${url}/auth/login`, { method: 'POST', headers });
  await once(request, 'continue');
  const stopped = stop();
  request.end(JSON.stringify({ email: 'sam@example.org', password: 'not the password' }));
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(401);
  expect((await stopped).code).toBe(0);
});

test('unusable data is refused with its cause', async () => {
  expect(await run(['serve', '--data', 'data'])).toMatchObject(refusal('field-survey init'));
  expect(fs.readdirSync(dir)).toEqual([]);
  put('file', '');
  expect(await run([...INIT, '--data', 'file/data'])).toMatchObject(refusal('Cannot write to the folder'));
  put('damaged/field-survey.sqlite', 'Not a database. '.repeat(100));
  expect(await run(['serve', '--data', 'damaged'])).toMatchObject(refusal('file is not a database'));
  expect(await run(INIT, { DATABASE_URL: 'user:secret@db' })).toMatchObject(
    refusal('must look like postgres://'),
  );

  await run(INIT);
  const database = new Database(path.join(dir, 'data/field-survey.sqlite'));
  database.exec(`insert into kysely_migration values ('999_future', '2999-01-01T00:00:00.000Z')`).close();
  expect(await run(['serve', '--data', 'data'])).toMatchObject(refusal('newer version'));
});

test('the demo prints sign-ins that work, has tasks in every state and keeps its data', async () => {
  const demo = await serving(['demo', '--port', '0']);
  const linkOf = (email) => demo.out.split(email)[1].match(/http\S+/)[0];
  const { user, token } = await redeem(demo, linkOf('worker@example.org'));
  expect(user.role).toBe('worker');
  expect((await redeem(demo, linkOf('blocked@example.org'))).error).toBe('blocked');
  const worker = clientFor(demo.url, token);
  const { tasks, media } = await worker.pull();
  const done = tasks.filter(({ status }) => status === 'done');
  expect(done.flatMap(({ mediaIds }) => mediaIds)).toContain(media[0].id);
  expect(media.filter(({ lat }) => lat === null)).toEqual([]);
  expect((await sharp(await download(worker, media[0].id)).metadata()).format).toBe('jpeg');
  await demo.stop();

  const database = new Database(path.join(dir, '.demo-data/field-survey.sqlite'));
  const states = database.prepare(`select body ->> 'status' from records where kind = 'task'`).pluck().all();
  database.close();
  expect([states.length, new Set(states).size]).toEqual([25, 6]);

  const again = await serving(['demo', '--port', '0']);
  const password = again.out.match(/password (\S+),/)[1];
  expect((await post(`${again.url}/auth/login`, { email: user.email, password })).user.id).toBe(user.id);
});
