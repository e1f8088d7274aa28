import fs from 'node:fs';
import { isIPv6 } from 'node:net';
import path from 'node:path';
import { listen } from '../server';
import type { Backend } from '../services/backend';
import { withInstallation } from './dataFolder';
import { Failure, codeOf } from './failure';
import type { DataOptions, PlainSettings } from './options';

interface Address {
  host: string;
  port: number;
}

/** Shorter than the ten seconds after which container runtimes kill a process. */
const SHUTDOWN_GRACE_MS = 8_000;

function explainListening(error: unknown, { host, port }: Address): unknown {
  switch (codeOf(error)) {
    case 'EADDRINUSE':
      return new Failure(
        `Port ${port} is already in use. Stop the program that uses it, or choose another with --port.`,
      );
    case 'EACCES':
      return new Failure(`This user may not listen on port ${port}. Choose one above 1023 with --port.`);
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
      return new Failure(`${host} is not an address of this computer. Check --host.`);
    default:
      return error;
  }
}

/** Serves until SIGINT or SIGTERM, then lets requests in flight finish. */
export async function serveUntilStopped(
  backend: Backend,
  address: Address,
  announce: (url: string) => Promise<void> | void,
): Promise<void> {
  const { log } = backend;
  const { webRoot } = backend.settings;
  if (webRoot && !fs.existsSync(path.join(webRoot, 'index.html'))) {
    log.warn({ webRoot }, 'no web build here, so only the API is served; "npm run build" makes one');
    backend = { ...backend, settings: { ...backend.settings, webRoot: undefined } };
  }
  const { host, port } = address;
  const server = await listen(backend, { host, port }).catch((error: unknown) => {
    throw explainListening(error, address);
  });
  // The handlers stay, because npm passes on a Ctrl+C that the terminal has already sent.
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  try {
    log.info({ host, port: server.port }, 'listening');
    await announce(`http://${isIPv6(host) ? `[${host}]` : host}:${server.port}`);
    log.info({ signal: await stopped }, 'stopping');
  } finally {
    await server.close(SHUTDOWN_GRACE_MS);
  }
}

export function serve(options: DataOptions & PlainSettings & Address): Promise<void> {
  return withInstallation(options, (backend) =>
    serveUntilStopped(backend, options, (url) => console.log(`Field Survey is listening on ${url}`)),
  );
}
