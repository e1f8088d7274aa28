import { sql, type RawBuilder } from 'kysely';
import type { Db } from './schema';

export interface Budget {
  rows: number;
  bytes: number;
}

interface Extent {
  count: number;
  last: number | null;
  bytes: number;
}

/**
 * How far the records that meet `condition` can be read within the budget; one always fits.
 * They are measured first so that large polygons are not loaded only to be cut.
 */
export async function measureBatch(db: Db, condition: RawBuilder<unknown>, budget: Budget) {
  for (let limit = budget.rows; ;) {
    const { rows } = await sql<Extent>`
      select count(*) as count, max(seq) as last, coalesce(sum(bytes), 0) as bytes
      from (select seq, bytes from records where ${condition} order by seq limit ${limit}) as batch`.execute(
      db,
    );
    const { count, last, bytes } = rows[0]!;
    if (bytes <= budget.bytes || count <= 1) return { lastSeq: last, bytes, drained: count < limit };
    limit = count >> 1;
  }
}
