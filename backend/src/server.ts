import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { beginEpoch } from './db/installation';
import type { Backend } from './services/backend';

export interface RunningServer {
  port: number;
  /** Stops serving. The database stays open. */
  close(): Promise<void>;
}

export interface ListenOptions {
  host: string;
  port: number;
  /** Puts something in front of the app, as the tests' fault switch does. */
  wrap?: (app: RequestListener) => RequestListener;
}

export async function listen(
  backend: Backend,
  { host, port, wrap = (app) => app }: ListenOptions,
): Promise<RunningServer> {
  await beginEpoch(backend.db);
  const server = createServer(wrap(createApp(backend)));
  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
