import { spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Progress goes to stderr, so that a command's own output can be piped. */
export const say = (message) => console.error(`> ${message}`);

/** Runs a program to its end, and ends this process with its status if it fails. */
export function run(command, args, { env, cwd = root, chatter = false, shell = false } = {}) {
  const child = spawn(command, args, {
    cwd,
    shell,
    env: { ...process.env, ...env },
    stdio: chatter ? ['ignore', 2, 2] : 'inherit',
  });
  const signals = ['SIGINT', 'SIGTERM'];
  const forward = (signal) => child.kill(signal);
  signals.forEach((signal) => process.on(signal, forward));
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (status) => {
      signals.forEach((signal) => process.off(signal, forward));
      if (status !== 0) process.exit(status ?? 1);
      resolve();
    });
  });
}

/** The script behind a package's command. Running it with Node needs no shell, on Windows either. */
export function toolPath(packageName, command = packageName) {
  const folder = path.join(root, 'node_modules', packageName);
  const { bin } = JSON.parse(fs.readFileSync(path.join(folder, 'package.json'), 'utf8'));
  return path.join(folder, typeof bin === 'string' ? bin : bin[command]);
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** npm is a batch file on Windows, which only a shell can start. */
export const runNpm = (args, options) =>
  run('npm', [...args, '--no-audit', '--no-fund', '--loglevel=warn'], {
    chatter: true,
    shell: process.platform === 'win32',
    ...options,
  });
