import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { z } from 'zod';
import { Refusal } from '../../domain';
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
    if (!files.has(localUri)) throw new Refusal('not_found', 'The file is no longer on this device.');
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

/** A small JPEG. Bytes after its end make each one different. */
const JPEG = sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();
export const photoBytes = async (id) => Buffer.concat([await JPEG, Buffer.from(id)]);

/** Keeps a photo's file and queues it, as the camera does. Resolves with its id. */
export async function addPhoto({ files, writes, clock }, taskId, { id = randomUUID(), ...extra } = {}) {
  const [localUri, bytes] = [`${id}.jpg`, await photoBytes(id)];
  files.set(localUri, bytes);
  const where = { lat: 47.3769, lng: 8.5417, accuracyM: 8, mocked: null };
  const file = { type: 'photo', localUri, contentType: 'image/jpeg', bytes: bytes.length };
  await writes.addMedia({
    id,
    taskId,
    takenAt: new Date(clock.now()).toISOString(),
    ...where,
    ...file,
    ...extra,
  });
  return id;
}

/** The real engine for one of the crew. Pass an earlier device's `storage` and `files` to restart it. */
export async function openDevice(server, { user, token }, options = {}) {
  const { storage = memoryStorage(), files = new Map(), clock = manualClock(), peers, defaults } = options;
  const { newId = randomUUID } = options;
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
    newId,
  });
  await engine.open();
  return { engine, storage, files, clock, refusals, records: engine.records, writes: engine.writes };
}
