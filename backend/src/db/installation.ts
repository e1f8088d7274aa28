import { randomBytes } from 'node:crypto';
import type { Db } from './schema';

export const newEpochId = (): string => randomBytes(6).toString('base64url');

export const readHead = (db: Db): Promise<{ epoch: string; seq: number }> =>
  db.selectFrom('installation').select(['epoch', 'seq']).executeTakeFirstOrThrow();

/** Takes the one write lock until the transaction ends. */
export const lockHead = (transaction: Db): Promise<{ epoch: string; seq: number }> =>
  transaction
    .updateTable('installation')
    .set((row) => ({ seq: row.ref('seq') }))
    .returning(['epoch', 'seq'])
    .executeTakeFirstOrThrow();

export async function readSecret(db: Db): Promise<Buffer> {
  const { secret } = await db.selectFrom('installation').select('secret').executeTakeFirstOrThrow();
  return Buffer.from(secret, 'hex');
}

/**
 * Called at every start. A database restored by any means forks its history here,
 * so a cursor from the lost branch is recognised without the operator doing anything. Other cursors
 * stay valid, and running processes read the epoch with each request, so a start disturbs none of them.
 */
export function beginEpoch(db: Db): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const { epoch, seq } = await lockHead(transaction);
    await transaction.insertInto('epochs').values({ id: epoch, last_seq: seq }).execute();
    await transaction.updateTable('installation').set({ epoch: newEpochId() }).execute();
  });
}

/** Voids every cursor, for a database that went back in time while servers kept running. */
export function forgetEpochs(db: Db): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.updateTable('installation').set({ epoch: newEpochId() }).execute();
    await transaction.deleteFrom('epochs').execute();
  });
}

export async function lastSeqOfEpoch(db: Db, id: string): Promise<number | undefined> {
  const row = await db.selectFrom('epochs').select('last_seq').where('id', '=', id).executeTakeFirst();
  return row?.last_seq;
}
