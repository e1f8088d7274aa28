import { setImmediate } from 'node:timers/promises';
import { deletedLayers, scanRecords } from '../db/records';
import type { Db } from '../db/schema';
import { write } from '../db/writer';
import { deletedObject } from './edits/objects';

/**
 * Marks the objects of deleted layers, so that finished tasks read "Object deleted". It goes in short
 * transactions, so that others can write meanwhile; calling it again finishes a broken-off run.
 */
export async function emptyDeletedLayers(db: Db): Promise<void> {
  const now = new Date().toISOString();
  for (const { id, seq } of await deletedLayers(db)) {
    // Such an object takes no more edits, so it can be read outside the write lock.
    for await (const batch of scanRecords(db, 'object', { parentId: id, beforeSeq: seq })) {
      const entries = batch.map(({ record, orgId }) => ({ record: deletedObject(record, now), orgId }));
      await write(db, (writer) => writer.putAll('object', entries));
      // SQLite's queries never yield, so this is when other requests get their turn.
      await setImmediate();
    }
  }
}
