import path from 'node:path';

/** A fresh database for one stand-in. In memory unless it must outlive a restart. */
export async function freshDatabase(dir, { onDisk }) {
  return { setting: { sqlite: onDisk ? path.join(dir, 'data.sqlite') : ':memory:' }, drop: async () => {} };
}
