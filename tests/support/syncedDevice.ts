import { randomUUID } from 'node:crypto';
import { write } from '../../backend/src/db/writer';
import { openDevice } from './memoryDevice';

/** Waits for something that a request in flight will bring about. */
export const until = (engine, holds) =>
  new Promise((resolve) => {
    if (holds(engine.status)) return resolve();
    const stop = engine.changed.listen(() => holds(engine.status) && (stop(), resolve()));
  });

/** A worker's device that holds one new task, with shorthands for that task. */
export async function deviceWithTask(world, draft, options) {
  const task = await world.addTask(draft);
  const device = await openDevice(world.server, world.worker, options);
  await device.engine.syncNow();
  return withTask(device, task);
}

export function withTask(device, task) {
  const shown = () => device.records.get('task', task.id);
  const edit = (changes) => device.writes.update('task', shown(), changes);
  const states = () => device.engine.status.entries.map(({ state }) => state);
  return { ...device, task, shown, edit, states, move: (status) => edit({ status }) };
}

/** Kills the app and opens it again on the same storage and files. */
export async function reopen(world, { engine, storage, files, task }, options) {
  await engine.stop();
  const device = await openDevice(world.server, world.worker, { storage, files, ...options });
  return task ? withTask(device, task) : device;
}

export const countOf = ({ requests }, request) => requests.filter((each) => each === request).length;

/** A point layer that workers may edit, filled straight in the database. */
export async function addPointLayer({ admin, server, orgId }, count) {
  const schema = ['name', 'state'].map((key) => ({ key, label: key, type: 'text' }));
  const editableRoles = ['worker', 'dispatcher'];
  const layer = await admin.create('layer', { name: 'Valves', geometryType: 'point', schema, editableRoles });
  const objects = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    layerId: layer.id,
    geometry: { type: 'Point', coordinates: [8 + index / 1e5, 47] },
    attributes: { name: `Valve ${index}` },
    version: 1,
    deleted: false,
    updatedAt: new Date().toISOString(),
  }));
  const rows = objects.map((record) => ({ record, orgId }));
  await write(server.backend.db, (writer) => writer.putAll('object', rows));
  return objects;
}
