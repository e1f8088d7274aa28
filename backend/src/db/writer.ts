import { sql } from 'kysely';
import { LIMITS, Refusal, isClosed, isDeleted, parentIdOf, type Task } from '../../../domain';
import { lockHead } from './installation';
import { laneOf, type Meta, type StoredKind, type StoredOf } from './records';
import type { Db, RecordTable } from './schema';

export interface Placement {
  orgId: string;
  /** The worker who gets this task, event or media item. */
  audience?: string | null;
  meta?: Meta;
  /** The row's id where it is not the record's. */
  id?: string;
}

const ROWS_PER_INSERT = 100;
const REPLACE_ROW = Object.fromEntries(
  ['seq', 'audience', 'ended', 'bytes', 'meta', 'body'].map((name) => [name, sql.raw(`excluded.${name}`)]),
);

/** Changes records inside one transaction, numbering each change for `/sync`. */
export class Writer {
  constructor(
    /** The transaction. With SQLite, using any other handle while it is open hangs. */
    readonly db: Db,
    public seq: number,
    readonly epoch: string,
  ) {}

  put<K extends StoredKind>(kind: K, record: StoredOf[K], placement: Placement): Promise<void> {
    return this.putAll(kind, [{ record, ...placement }]);
  }

  async putAll<K extends StoredKind>(
    kind: K,
    entries: (Placement & { record: StoredOf[K] })[],
  ): Promise<void> {
    for (let start = 0; start < entries.length; start += ROWS_PER_INSERT) {
      await this.db
        .insertInto('records')
        .values(
          entries.slice(start, start + ROWS_PER_INSERT).map((entry) => this.row(kind, entry.record, entry)),
        )
        .onConflict((conflict) => conflict.columns(['kind', 'id']).doUpdateSet(REPLACE_ROW))
        .execute();
    }
  }

  /** Removes a row without telling devices. */
  async drop(kind: StoredKind, id: string): Promise<void> {
    await this.db.deleteFrom('records').where('kind', '=', kind).where('id', '=', id).execute();
  }

  /** Gives a task's events and media to another worker, as new changes, or to none. */
  async moveChildren(taskId: string, audience: string | null): Promise<void> {
    const children = this.db.selectFrom('records').select(['kind', 'id']).where('parent_id', '=', taskId);
    for (const { kind, id } of await children.orderBy('seq').execute()) {
      await this.db
        .updateTable('records')
        .set(audience ? { audience, seq: ++this.seq } : { audience })
        .where('kind', '=', kind)
        .where('id', '=', id)
        .execute();
    }
  }

  private row(kind: StoredKind, record: StoredOf[StoredKind], placement: Placement): RecordTable {
    const body = JSON.stringify(record);
    const bytes = Buffer.byteLength(body);
    if (bytes > LIMITS.recordBytes) {
      throw new Refusal('too_large', `One record can hold at most ${LIMITS.recordBytes / 1000} kB.`);
    }
    return {
      kind,
      id: placement.id ?? record.id,
      org_id: placement.orgId,
      lane: laneOf(kind),
      seq: ++this.seq,
      parent_id: kind === 'departure' ? null : parentIdOf(kind, record),
      audience: placement.audience ?? null,
      ended: Number(kind === 'task' ? isClosed(record as Task) : isDeleted(record)),
      bytes,
      meta: placement.meta ? JSON.stringify(placement.meta) : null,
      body,
    };
  }
}

/** Runs `work` as the only writer, in any process. It is durable when the promise resolves. */
export function write<Result>(db: Db, work: (writer: Writer) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const { seq, epoch } = await lockHead(transaction);
    const writer = new Writer(transaction, seq, epoch);
    const result = await work(writer);
    if (writer.seq !== seq) await transaction.updateTable('installation').set({ seq: writer.seq }).execute();
    return result;
  });
}
