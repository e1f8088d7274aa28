import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const CLI = path.resolve(__dirname, '../../dist/cli.js');

/** Starts the built `field-survey` command. It sees only the environment that is given here. */
export function startCli(args, { cwd, env, nodeArgs = [] } = {}) {
  const child = spawn(process.execPath, [...nodeArgs, CLI, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  });
  const output = { out: '', err: '' };
  child.stdout.on('data', (chunk) => (output.out += chunk));
  child.stderr.on('data', (chunk) => (output.err += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const spoke = new Promise((resolve) => child.stdout.once('data', resolve));

  return {
    pid: child.pid,
    output,
    /** Resolves to `{ code, out, err }`. */
    ended,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
    /** For `serve` and `demo`: their address, once they listen. */
    async listening() {
      await Promise.race([spoke, ended]);
      const url = output.out.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
      if (!url) throw new Error(`The server did not start: ${output.err}`);
      return url;
    },
  };
}

export const runCli = (args, options) => startCli(args, options).ended;
