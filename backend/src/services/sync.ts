import { KINDS, LANES, canDispatch, isSysAdmin, type Kind, type User } from '../../../domain';
import { readLane, type FeedRow, type FeedScope } from '../db/feed';
import { readHead } from '../db/installation';
import { laneOf } from '../db/records';
import type { Backend } from './backend';
import { LANE_COUNT, formatCursor, readCursor } from './cursor';
import type { Caller } from './tokens';

export const PAGE = { rows: 2_000, bytes: 1_000_000 };
const SYNC_TIME_PRECISION_MS = 60_000;

function scopeOf(user: User): FeedScope {
  if (isSysAdmin(user)) return {};
  return canDispatch(user) ? { orgId: user.orgId } : { orgId: user.orgId, workerId: user.id };
}

const idOf = ({ body }: FeedRow) => (JSON.parse(body) as { id: string }).id;

/** Of a worker's colleague, and of a deleted user, only the name goes out. */
function userFor(body: string, workerId: string | undefined): string {
  const { id, orgId, name, version, deleted } = JSON.parse(body) as User;
  return deleted || (workerId && id !== workerId)
    ? JSON.stringify({ id, orgId, name, version, deleted })
    : body;
}

/** The list of the reply that a row belongs in, and its JSON there. */
function entryFor(row: FeedRow, { workerId }: FeedScope): [list: string, json: string] | null {
  if (row.kind === 'departure') {
    return workerId ? ['removed', JSON.stringify({ kind: 'task', id: idOf(row) })] : null;
  }
  const kind = row.kind as Kind;
  const body = kind === 'user' ? userFor(row.body, workerId) : row.body;
  return row.ended && laneOf(kind) === LANES.setup
    ? ['removed', `{"kind":"${kind}","id":"${idOf(row)}","record":${body}}`]
    : [KINDS[kind].list, body];
}

async function noteSync({ db, log }: Backend, { user, lastSyncAt }: Caller, now: Date): Promise<void> {
  if (lastSyncAt && Math.abs(now.getTime() - Date.parse(lastSyncAt)) < SYNC_TIME_PRECISION_MS) return;
  await db
    .updateTable('accounts')
    .set({ last_sync_at: now.toISOString() })
    .where('user_id', '=', user.id)
    .execute()
    // A full disk must not stop tasks from reaching phones.
    .catch((err: unknown) => log.error({ err }, 'could not record the time of a sync'));
}

/** One page of what changed for the caller, as JSON. Stored bodies go out without being parsed. */
export async function pullPage(backend: Backend, caller: Caller, since: string): Promise<string> {
  const { db } = backend;
  const scope = scopeOf(caller.user);
  // Read first: all changes up to the head are committed, and later ones wait for the next pull.
  const head = await readHead(db);
  const resumed = await readCursor(db, since, scope, head);
  const seqs = resumed ?? new Array<number>(LANE_COUNT).fill(0);

  const lists: Record<string, string[]> = {};
  const budget = { ...PAGE };
  for (const [lane, after] of seqs.entries()) {
    if (after === head.seq) continue;
    const { rows, bytes, reached } = await readLane(db, scope, { lane, after, upTo: head.seq, ...budget });
    for (const row of rows) {
      const entry = entryFor(row, scope);
      if (entry) (lists[entry[0]] ??= []).push(entry[1]);
    }
    seqs[lane] = reached;
    budget.rows -= rows.length;
    budget.bytes -= bytes;
    if (reached < head.seq || budget.rows <= 0 || budget.bytes <= 0) break;
  }

  const now = new Date();
  await noteSync(backend, caller, now);
  const envelope = JSON.stringify({
    cursor: formatCursor(head.epoch, scope, seqs),
    more: seqs.some((seq) => seq < head.seq),
    reset: since !== '' && !resumed,
    epoch: head.epoch,
    serverTime: now.toISOString(),
    user: caller.user,
  });
  const records = Object.entries(lists).map(([list, bodies]) => `,"${list}":[${bodies.join(',')}]`);
  return `${envelope.slice(0, -1)}${records.join('')}}`;
}
