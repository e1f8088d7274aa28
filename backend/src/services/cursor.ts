import { createHash } from 'node:crypto';
import { LANES } from '../../../domain';
import type { FeedScope } from '../db/feed';
import { lastSeqOfEpoch } from '../db/installation';
import type { Db } from '../db/schema';

export const LANE_COUNT = Object.keys(LANES).length;

const scopeTag = ({ orgId, workerId }: FeedScope) =>
  createHash('sha256').update(`${orgId}/${workerId}`).digest('base64url').slice(0, 6);

/** `<epoch>.<scope>.<seq>`, with one seq a lane while the lanes differ. */
export function formatCursor(epoch: string, scope: FeedScope, seqs: number[]): string {
  const level = seqs.every((seq) => seq === seqs[0]);
  return [epoch, scopeTag(scope), ...(level ? seqs.slice(0, 1) : seqs)].join('.');
}

/** How far each lane has been read, or null when the device must start again. */
export async function readCursor(
  db: Db,
  cursor: string,
  scope: FeedScope,
  head: { epoch: string; seq: number },
): Promise<number[] | null> {
  if (!/^[\w-]+\.[\w-]+(\.\d{1,15})+$/.test(cursor)) return null;
  const [epoch = '', tag, ...rest] = cursor.split('.');
  const seqs = rest.length === 1 ? new Array<number>(LANE_COUNT).fill(Number(rest[0])) : rest.map(Number);
  if (tag !== scopeTag(scope) || seqs.length !== LANE_COUNT) return null;
  const end = epoch === head.epoch ? head.seq : await lastSeqOfEpoch(db, epoch);
  return end !== undefined && Math.max(...seqs) <= end ? seqs : null;
}
