import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { createApi } from '../../src/services/api';
import { SyncEngine } from '../../src/services/sync';
import { LOOPBACK } from './client';

/** Set `full` to make writes fail. `written` counts characters. */
export function memoryStorage() {
  const values = new Map();
  const storage = {
    values,
    full: false,
    written: 0,
    keys: async () => [...values.keys()],
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    async set(key, value) {
      if (storage.full) throw new Error('database or disk is full');
      storage.written += value.length;
      values.set(key, value);
    },
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
}

/** Timers run only in `advance`. `wall` is the time that the device believes, and may be set freely. */
export function manualClock() {
  const timers = new Set();
  let elapsed = 0;
  const clock = {
    wall: Date.now(),
    now: () => clock.wall,
    breathe: async () => {},
    after(ms, work) {
      const timer = { at: elapsed + ms, work };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(ms) {
      elapsed += ms;
      clock.wall += ms;
      for (const timer of [...timers].sort((a, b) => a.at - b.at)) {
        if (timer.at <= elapsed && timers.delete(timer)) timer.work();
      }
    },
  };
  return clock;
}

/** Uploads from a map of name to bytes, as the phone does from its media folder. */
export const memoryMedia = (api, files) => ({
  async upload({ id, taskId, type, takenAt, lat, lng, accuracyM, localUri, contentType }) {
    const data = new FormData();
    for (const [name, value] of Object.entries({
      id,
      taskId,
      type,
      takenAt,
      lat,
      lng,
      accuracy: accuracyM,
    })) {
      if (value !== null) data.append(name, String(value));
    }
    data.append('file', new Blob([files.get(localUri)], { type: contentType }), localUri);
    return api.call(z.object({ remoteUrl: z.string() }), { method: 'POST', url: '/media', data });
  },
  release: async (localUri) => void files.delete(localUri),
});

/** The real engine for one of the crew. Pass an earlier device's `storage` and `files` to restart it. */
export async function openDevice(server, { user, token }, options = {}) {
  const { storage = memoryStorage(), files = new Map(), clock = manualClock(), peers, defaults } = options;
  const refusals = [];
  const onRefusal = (refusal) => refusals.push(refusal.code);
  const api = createApi({ baseUrl: server.url, token, onRefusal, defaults: { ...LOOPBACK, ...defaults } });
  const engine = new SyncEngine({
    user,
    api,
    storage,
    clock,
    peers,
    media: memoryMedia(api, files),
    newId: randomUUID,
  });
  await engine.open();
  return { engine, storage, files, clock, refusals, records: engine.records, writes: engine.writes };
}
