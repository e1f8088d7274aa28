import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pino from 'pino';
import { listen } from '../../backend/src/server';
import { openBackend } from '../../backend/src/services/backend';
import { freshDatabase } from './database';
import { faultSwitch } from './faults';

/** The real backend on an in-memory database, behind a switch for faults. Other options are its settings. */
export async function startStandIn({ onDisk = false, ...overrides } = {}) {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'field-survey-'));
  const database = await freshDatabase(dir, { onDisk });
  const settings = { database: database.setting, mediaDir: path.join(dir, 'media'), ...overrides };
  const logLines = [];
  const log = pino({}, { write: (line) => logLines.push(line) });
  const { wrap, ...faults } = faultSwitch();

  let backend = await openBackend(settings, log);
  let server = await listen(backend, { host: '127.0.0.1', port: 0, wrap });
  const { port } = server;

  return {
    ...faults,
    url: `http://127.0.0.1:${port}`,
    dir,
    logLines,
    get backend() {
      return backend;
    },
    /** With `onDisk` the database is closed too, and `meanwhile` may touch its files. */
    async restart(meanwhile = async () => {}) {
      await server.close();
      if (onDisk) await backend.db.destroy();
      await meanwhile();
      if (onDisk) backend = await openBackend(settings, log);
      server = await listen(backend, { host: '127.0.0.1', port, wrap });
    },
    async close() {
      await server.close();
      await backend.db.destroy();
      await database.drop();
      fs.rmSync(dir, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
