import { LANES } from '../../../domain';
import type { Db, RecordTable } from './schema';

/** Whose rows to read: every organization's, one's, or one worker's share of one. */
export interface FeedScope {
  orgId?: string;
  workerId?: string;
}

export type FeedRow = Pick<RecordTable, 'kind' | 'id' | 'ended' | 'body'>;

export interface LaneRequest {
  lane: number;
  after: number;
  upTo: number;
  rows: number;
  bytes: number;
}

export interface LaneResult {
  rows: FeedRow[];
  bytes: number;
  /** Where the next read starts: `upTo` once the lane has no more. */
  reached: number;
}

/** The next changes in one lane that fit the budget; the last row may overshoot its bytes. */
export async function readLane(
  db: Db,
  { orgId, workerId }: FeedScope,
  request: LaneRequest,
): Promise<LaneResult> {
  let query = db.selectFrom('records').where('lane', '=', request.lane).where('seq', '>', request.after);
  if (workerId && (request.lane === LANES.tasks || request.lane === LANES.activity)) {
    query = query.where('audience', '=', workerId);
  } else if (orgId) {
    query = query.where('org_id', '=', orgId);
  }

  // Sizes first: a page of large polygons must not be loaded only to be cut.
  const sizes = await query
    .select(['seq', 'bytes'])
    .where('seq', '<=', request.upTo)
    .orderBy('seq')
    .limit(request.rows)
    .execute();
  let [taken, bytes] = [0, 0];
  while (taken < sizes.length && bytes < request.bytes) bytes += sizes[taken++]!.bytes;
  const last = sizes[taken - 1];
  if (!last) return { rows: [], bytes, reached: request.upTo };

  const rows = await query
    .select(['kind', 'id', 'ended', 'body'])
    .where('seq', '<=', last.seq)
    .orderBy('seq')
    .execute();
  const drained = taken === sizes.length && taken < request.rows;
  return { rows, bytes, reached: drained ? request.upTo : last.seq };
}
