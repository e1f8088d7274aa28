import { randomBytes } from 'node:crypto';
import type { Db } from './schema';

const TIME_DIGITS = 9;

/** Sorts after `previous` and, by the clock, after any epoch that a restore undid. */
export function newEpochId(previous = '0'): string {
  const time = Math.max(Date.now(), parseInt(previous.slice(0, TIME_DIGITS), 36) + 1);
  return time.toString(36).padStart(TIME_DIGITS, '0') + randomBytes(1).toString('hex');
}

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
    await transaction
      .updateTable('installation')
      .set({ epoch: newEpochId(epoch) })
      .execute();
  });
}

/** Voids every cursor, for a database that went back in time while servers kept running. */
export function forgetEpochs(db: Db): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const { epoch } = await lockHead(transaction);
    await transaction
      .updateTable('installation')
      .set({ epoch: newEpochId(epoch) })
      .execute();
    await transaction.deleteFrom('epochs').execute();
  });
}

export async function lastSeqOfEpoch(db: Db, id: string): Promise<number | undefined> {
  const row = await db.selectFrom('epochs').select('last_seq').where('id', '=', id).executeTakeFirst();
  return row?.last_seq;
}
