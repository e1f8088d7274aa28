import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pino from 'pino';
import { databaseFile, mediaFolder } from '../../backend/src/cli/dataFolder';
import { listen } from '../../backend/src/server';
import { openBackend } from '../../backend/src/services/backend';
import { startCli } from './cli';
import { seedCrew } from './crew';
import { freshDatabase } from './database';

/**
 * `field-survey serve` in a process of its own, with the people of `seedCrew` as `crew`. Its data is
 * in `dir`, and on PostgreSQL when TEST_DATABASE_URL is set, unless `sqlite` is true. `args` go to
 * `serve`. Every restart keeps `url`. `backend` is this process's own handle on the same data.
 */
export async function startRealServer({ sqlite = false, args = [], nodeArgs = [] } = {}) {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'field-survey-'));
  const { setting, drop } = await freshDatabase(dir, { onDisk: sqlite });
  const database = setting.postgres ? setting : { sqlite: databaseFile(dir) };
  const backend = await openBackend({ database, mediaDir: mediaFolder(dir) }, pino({ enabled: false }));

  // `serve` refuses an empty installation, so the crew is made first, on the port that it will take.
  const seeding = await listen(backend, { host: '127.0.0.1', port: 0 });
  const url = `http://127.0.0.1:${seeding.port}`;
  const crew = await seedCrew({ url, backend });
  await seeding.close();

  const processes = [];
  const env = { DATABASE_URL: database.postgres };
  async function serve(port, data) {
    const started = startCli(['serve', '--data', data, '--port', `${port}`, ...args], { env, nodeArgs });
    processes.push(started);
    return { ...started, url: await started.listening() };
  }

  let current;
  let detached;
  const server = {
    url,
    dir,
    env,
    crew,
    backend,
    get pid() {
      return current.pid;
    },
    get output() {
      return current.output;
    },
    /** Starts the server again after `stop` or `kill`, on another folder if one is given. */
    start: async (data = dir) => void (current = await serve(seeding.port, data)),
    stop: () => current.stop(),
    kill: () => current.stop('SIGKILL'),
    /** One more process on the same data, with a `url` and `stop` of its own. */
    addProcess: (port = 0) => serve(port, dir),
    /** Closes `backend`, so that the server alone has the data open. `crew.addUser` needs it. */
    detach: () => (detached ??= backend.db.destroy()),
    async close() {
      await Promise.all(processes.map((each) => each.stop('SIGKILL')));
      await server.detach();
      await drop();
      fs.rmSync(dir, { recursive: true, force: true, maxRetries: 3 });
    },
  };
  await server.start();
  return server;
}
