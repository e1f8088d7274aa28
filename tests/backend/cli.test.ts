import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import Database from 'better-sqlite3';

const ROOT = path.resolve(__dirname, '../..');
const TSX = pathToFileURL(path.join(ROOT, 'node_modules/tsx/dist/loader.mjs')).href;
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

function start(args, env = {}) {
  const child = spawn(
    process.execPath,
    ['--import', TSX, path.join(ROOT, 'backend/src/cli/main.ts'), ...args],
    {
      cwd: dir,
      env: { PATH: process.env.PATH, ...env },
    },
  );
  const output = { out: '', err: '' };
  child.stdout.on('data', (chunk) => (output.out += chunk));
  child.stderr.on('data', (chunk) => (output.err += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = () => {
    child.kill('SIGTERM');
    return ended;
  };
  started.push({ stop });
  return { child, output, ended, stop };
}

const run = (args, env?) => start(args, env).ended;

async function serving(args, env?) {
  const { child, output, ended, stop } = start(args, env);
  await Promise.race([once(child.stdout, 'data'), ended]);
  const url = output.out.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
  if (!url) throw new Error(output.err);
  return { url, out: output.out, stop };
}

const serve = (data, ...more) => serving(['serve', '--data', data, '--port', '0', ...more]);

async function post(url, body) {
  const headers = { 'content-type': 'application/json' };
  return (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).json();
}

const lastLine = (text) => text.trim().split('\n').pop();
const redeem = ({ url }, link) => post(`${url}/auth/link`, { code: link.split('#')[1] });

function put(file, text) {
  fs.mkdirSync(path.dirname(path.join(dir, file)), { recursive: true });
  fs.writeFileSync(path.join(dir, file), text);
}

test('init, link and backup give an installation that serve opens', async () => {
  const first = lastLine((await run(INIT, { FIELD_SURVEY_PUBLIC_URL: 'https://survey.example.org/' })).out);
  expect(first).toMatch(/^https:\/\/survey\.example\.org\/link#\w+$/);
  const server = await serve('data');
  expect((await redeem(server, first)).user).toMatchObject({ name: 'Sam', role: 'sysAdmin' });

  const second = lastLine(
    (await run(['link', '--email', 'SAM@example.org'], { FIELD_SURVEY_DATA: 'data', DATABASE_URL: '' })).out,
  );
  put('data/media/ab/photo', 'pixels');
  expect((await run(['backup', '--data', 'data', '--to', 'copy'])).code).toBe(0);
  expect((await run(['backup', '--data', 'data', '--to', 'copy'])).err).toContain('is not empty');
  expect(fs.readFileSync(path.join(dir, 'copy/media/ab/photo'), 'utf8')).toBe('pixels');
  expect((await redeem(await serve('copy'), second)).user.name).toBe('Sam');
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
  const refusal = (text) => ({ code: 1, err: expect.stringContaining(text) });
  expect(await run(['serve', '--data', 'data'])).toMatchObject(refusal('field-survey init'));
  expect(fs.readdirSync(dir)).toEqual([]);
  put('file', '');
  expect(await run([...INIT, '--data', 'file/data'])).toMatchObject(refusal('Cannot write to the folder'));

  await run(INIT);
  const database = new Database(path.join(dir, 'data/field-survey.sqlite'));
  database.exec(`insert into kysely_migration values ('999_future', '2999-01-01T00:00:00.000Z')`).close();
  expect(await run(['serve', '--data', 'data'])).toMatchObject(refusal('newer version'));
});

test('the demo prints sign-ins that work, has tasks in every state and keeps its data', async () => {
  const demo = await serving(['demo', '--port', '0']);
  const linkOf = (email) => demo.out.split(email)[1].match(/http\S+/)[0];
  const { user } = await redeem(demo, linkOf('worker@example.org'));
  expect(user.role).toBe('worker');
  expect((await redeem(demo, linkOf('blocked@example.org'))).error).toBe('blocked');
  await demo.stop();

  const database = new Database(path.join(dir, '.demo-data/field-survey.sqlite'));
  const states = database.prepare(`select body ->> 'status' from records where kind = 'task'`).pluck().all();
  database.close();
  expect([states.length, new Set(states).size]).toEqual([25, 6]);

  const again = await serving(['demo', '--port', '0']);
  const password = again.out.match(/password (\S+),/)[1];
  expect((await post(`${again.url}/auth/login`, { email: user.email, password })).user.id).toBe(user.id);
});
