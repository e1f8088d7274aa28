import { sql } from 'kysely';
import { LANES } from '../../../domain';
import { measureBatch, type Budget } from './batch';
import type { Db, RecordTable } from './schema';

/** Whose rows to read: every organization's, one's, or one worker's share of one. */
export interface FeedScope {
  orgId?: string;
  workerId?: string;
}

export type FeedRow = Pick<RecordTable, 'kind' | 'ended' | 'body'>;

export interface LaneRequest extends Budget {
  lane: number;
  after: number;
  upTo: number;
}

export interface LaneResult {
  rows: FeedRow[];
  bytes: number;
  /** Where the next read starts: `upTo` once the lane has no more. */
  reached: number;
}

function visibleIn(lane: number, { orgId, workerId }: FeedScope) {
  if (workerId && (lane === LANES.tasks || lane === LANES.activity)) return sql`and audience = ${workerId}`;
  return orgId ? sql`and org_id = ${orgId}` : sql``;
}

/**
 * The next changes in one lane that fit the budget.
 * Written as SQL, since every poll runs it and the query builder costs more than the query.
 */
export async function readLane(db: Db, scope: FeedScope, request: LaneRequest): Promise<LaneResult> {
  const { lane, after, upTo } = request;
  const changesUpTo = (seq: number) =>
    sql`lane = ${lane} ${visibleIn(lane, scope)} and seq > ${after} and seq <= ${seq}`;

  const { lastSeq, bytes, drained } = await measureBatch(db, changesUpTo(upTo), request);
  if (lastSeq === null) return { rows: [], bytes, reached: upTo };

  const { rows } = await sql<FeedRow>`
    select kind, ended, body from records where ${changesUpTo(lastSeq)} order by seq`.execute(db);
  return { rows, bytes, reached: drained ? upTo : lastSeq };
}
