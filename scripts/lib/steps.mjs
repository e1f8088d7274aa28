import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { expoEnv, root, runNode, runNpm, say, toolPath } from './run.mjs';

const at = (...parts) => path.join(root, ...parts);
const readJson = (file) => JSON.parse(fs.readFileSync(at(file), 'utf8'));

function filesIn(entry) {
  if (!fs.existsSync(at(entry))) return [];
  if (!fs.statSync(at(entry)).isDirectory()) return [entry];
  return fs
    .readdirSync(at(entry))
    .sort()
    .flatMap((name) => filesIn(`${entry}/${name}`));
}

/** Runs `make` unless `output` was made from exactly these inputs and settings. */
async function whenStale({ name, inputs, settings = [], output }, make) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of [...inputs, 'package-lock.json', 'scripts/lib/steps.mjs'].flatMap(filesIn)) {
    hash.update(`\0${file}\0`).update(fs.readFileSync(at(file)));
  }
  const digest = hash.digest('hex');
  const stamp = at('node_modules/.cache/field-survey', name);
  if (fs.existsSync(at(output)) && fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest) return;

  fs.rmSync(stamp, { force: true });
  await make();
  fs.mkdirSync(path.dirname(stamp), { recursive: true });
  fs.writeFileSync(stamp, digest);
}

// npm writes node_modules/.package-lock.json last, so it also tells a finished install from a broken-off one.
function isInstalled(folder) {
  const record = `${folder}/node_modules/.package-lock.json`;
  if (!fs.existsSync(at(record))) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson(`${folder}/package-lock.json`).packages).every(
    ([name, wanted]) => !name || wanted.optional || installed[name]?.version === wanted.version,
  );
}

export async function install(folder = '.') {
  if (isInstalled(folder)) return;
  say('Installing packages. The first time takes a few minutes.');
  await runNpm(['ci', '--include=dev', '--foreground-scripts'], { cwd: at(folder) });
}

export function buildServer() {
  const inputs = ['backend/src', 'domain', 'package.json'];
  return whenStale({ name: 'server', inputs, output: 'dist/cli.js' }, async () => {
    say('Building the server');
    const { build } = await import('esbuild');
    await build({
      absWorkingDir: root,
      entryPoints: ['backend/src/cli/main.ts'],
      outfile: 'dist/cli.js',
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'cjs',
      // An installed package has only these; anything else that the server imports is bundled.
      external: Object.keys(readJson('package.json').dependencies),
      banner: { js: '#!/usr/bin/env node' },
    }).catch(() => process.exit(1)); // esbuild has printed the errors.
    fs.chmodSync(at('dist/cli.js'), 0o755);
  });
}

export function buildWeb() {
  const inputs = [
    'App.tsx',
    'index.ts',
    'app.config.ts',
    'babel.config.js',
    'metro.config.js',
    'assets',
    'domain',
    'public',
    'src',
  ];
  const settings = [process.env.FIELD_SURVEY_API_URL];
  return whenStale({ name: 'web', inputs, settings, output: 'dist/web/index.html' }, async () => {
    say('Building the web app. This takes about a minute.');
    await runNode([toolPath('expo'), 'export', '-p', 'web', '--output-dir', 'dist/web'], {
      env: expoEnv,
      chatter: true,
    });
  });
}

export async function buildAll() {
  await install();
  await buildServer();
  await buildWeb();
}
