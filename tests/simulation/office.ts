import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import pino from 'pino';
import { createApp } from '../../backend/src/app';
import { beginEpoch } from '../../backend/src/db/installation';
import { openBackend } from '../../backend/src/services/backend';
import { seedCrew } from '../support/crew';

const TABLES = ['installation', 'epochs', 'records', 'receipts'];

/** A few tasks with this text overflow a storage chunk. */
export const LONG_TEXT = 'x'.repeat(9_500);
export const DUE = '2030-01-01T00:00:00.000Z';

async function furnish(admin, workers) {
  const fields = [];
  for (const label of ['Notes', 'Reading']) {
    fields.push({ defId: (await admin.create('fieldDef', { label, type: 'text' })).id });
  }
  const schema = ['name', 'state'].map((key) => ({ key, label: key, type: 'text' }));
  const editableRoles = ['worker', 'dispatcher'];
  const layer = await admin.create('layer', { name: 'Valves', geometryType: 'point', schema, editableRoles });
  for (const lng of [8, 9]) {
    await admin.create('object', { layerId: layer.id, geometry: { type: 'Point', coordinates: [lng, 47] } });
  }
  const addTask = ({ id }, description) =>
    admin.create('task', { title: 'Job', description, assigneeId: id, dueAt: DUE, fields });
  for (const worker of workers) await addTask(worker);
  return addTask;
}

/** The real backend with two organizations. It is set up once, and put back as it was for each seed. */
export async function openOffice() {
  const mediaDir = fs.mkdtempSync(path.join(os.tmpdir(), 'field-survey-'));
  const errors = [];
  const log = pino({ level: 'error' }, { write: (line) => errors.push(line) });
  const backend = await openBackend({ database: { sqlite: ':memory:' }, mediaDir }, log);
  const { db } = backend;
  let app = createApp(backend);
  const server = http.createServer({ keepAliveTimeout: 0 }, (request, response) => app(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const url = `http://127.0.0.1:${port}`;
  const agent = new http.Agent({ keepAlive: true });

  const { sysAdmin, admin, dispatcher, worker, worker2, addUser } = await seedCrew({ backend, url });
  const { id: orgId } = await sysAdmin.create('organization', { name: 'Hillside Gas' });
  const stranger = await addUser('Olga Petrov', 'orgAdmin', { orgId });
  const addTask = await furnish(admin, [worker, worker2, worker]);
  await furnish(stranger, [stranger]);

  const office = {
    url,
    db,
    errors,
    people: { worker, worker2, dispatcher, admin, stranger },
    backup: () => Promise.all(TABLES.map((table) => db.selectFrom(table).selectAll().execute())),
    async restore(backup) {
      for (const [index, table] of TABLES.entries()) {
        await db.deleteFrom(table).execute();
        if (backup[index].length > 0) await db.insertInto(table).values(backup[index]).execute();
      }
      await beginEpoch(db);
    },
    async restart() {
      await beginEpoch(db);
      app = createApp(backend);
    },
    /** With `crowded`, one more long task makes a device split a chunk. */
    async reset(crowded) {
      errors.length = 0;
      for (const entry of fs.readdirSync(mediaDir, { withFileTypes: true, recursive: true }))
        if (entry.isFile()) fs.rmSync(path.join(entry.parentPath, entry.name));
      await office.restore(crowded ? full : fresh);
    },
    /** One request, over a kept connection. */
    request: ({ body, ...options }) =>
      new Promise((resolve, reject) => {
        const onResponse = (response) => {
          const chunks = [];
          response.on('data', (chunk) => chunks.push(chunk));
          response.on('end', () => resolve({ status: response.statusCode, body: Buffer.concat(chunks) }));
        };
        http
          .request({ host: '127.0.0.1', port, agent, ...options }, onResponse)
          .on('error', reject)
          .end(body);
      }),
    async close() {
      agent.destroy();
      await once(server.close(), 'close');
      await db.destroy();
      fs.rmSync(mediaDir, { recursive: true, force: true });
    },
  };
  const fresh = await office.backup();
  for (let count = 0; count < 3; count++) await addTask(worker, LONG_TEXT);
  const full = await office.backup();
  return office;
}
