// Installs the package outside the checkout, as an operator would, and runs demo, init and serve.
// It installs `npm pack`'s tarball, or with --git the last commit from this repository's Git URL.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { root, runNpm, say } from './lib/run.mjs';

const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'field-survey-install-'));
process.on('exit', () => fs.rmSync(dir, { recursive: true, force: true }));
const command = path.join(dir, 'node_modules/.bin/field-survey');
// Settings in the caller's environment must not point the check at a real installation.
const isolated = { cwd: dir, env: { PATH: process.env.PATH } };

async function pack() {
  await runNpm(['pack', '--pack-destination', dir]);
  return path.join(dir, fs.readdirSync(dir)[0]);
}

async function serving(args, check) {
  const child = spawn(command, [...args, '--port', '0'], { ...isolated, stdio: ['ignore', 'pipe', 2] });
  const ended = once(child, 'exit');
  try {
    const printed = String(await Promise.race([once(child.stdout, 'data'), ended]));
    const url = printed.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
    assert(url, `${args[0]} did not start`);
    await check(url, printed);
  } finally {
    child.kill();
  }
  assert.deepEqual(await ended, [0, null], `${args[0]} did not stop cleanly`);
}

async function get(url, headers) {
  const response = await fetch(url, { headers });
  assert.equal(response.status, 200, `${url} is not served`);
  return response;
}

/** The page, its scripts, and the fonts and images that they name. */
async function checkWebApp(url) {
  const page = await (await get(url)).text();
  const scripts = [...page.matchAll(/src="(\/_expo\/[^"]+)"/g)];
  const code = await Promise.all(scripts.map(async ([, file]) => (await get(url + file)).text()));
  const assets = [...code.join().matchAll(/"(\/assets\/[^"]+\.(?:ttf|png))"/g)];
  assert(assets.length > 0, 'The page loads no app');
  for (const [, file] of assets) await (await get(url + file)).arrayBuffer();
}

async function pullWithLink(url, printed) {
  const body = JSON.stringify({ code: printed.match(/\/link#(\S+)/)[1] });
  const headers = { 'content-type': 'application/json' };
  const { token } = await (await fetch(`${url}/auth/link`, { method: 'POST', headers, body })).json();
  return (await get(`${url}/sync`, { authorization: `Bearer ${token}` })).json();
}

const source = process.argv.includes('--git') ? `git+${pathToFileURL(path.resolve(root))}` : await pack();
say(`Installing ${source}`);
fs.writeFileSync(path.join(dir, 'package.json'), '{}');
await runNpm(['install', source], { cwd: dir });

say('Running demo');
await serving(['demo'], async (url, printed) => {
  await checkWebApp(url);
  assert((await pullWithLink(url, printed)).tasks.length > 0, 'The demo has no tasks');
});

say('Running init and serve');
const first = ['--org', 'City Water', '--name', 'Ana Ruiz', '--email', 'ana@example.org'];
const link = execFileSync(command, ['init', '--data', 'data', ...first], { ...isolated, encoding: 'utf8' });
await serving(['serve', '--data', 'data'], async (url) => {
  await checkWebApp(url);
  assert.equal((await pullWithLink(url, link)).user.name, 'Ana Ruiz');
});
say('The installed package works');
