import {
  PING_KEPT_MS,
  Refusal,
  isActive,
  type LocationPing,
  type PingReply,
  type User,
} from '../../../domain';
import { findRecord, findRecords } from '../db/records';
import { write } from '../db/writer';
import type { Backend } from './backend';

const CLOCK_SLACK_MS = 5 * 60_000;
const PRUNE_EVERY_MS = 60 * 60_000;

/** Keeps the ping, and shows it to dispatchers if it is the newest. A resend changes nothing. */
export async function receivePing(backend: Backend, user: User, ping: LocationPing): Promise<void> {
  if (ping.userId !== user.id) throw new Refusal('forbidden', 'You can only send your own position.');
  const at = Date.parse(ping.at);
  const now = Date.now();
  if (at > now + CLOCK_SLACK_MS || at < now - PING_KEPT_MS) return;

  await write(backend.db, async (writer) => {
    const { db } = writer;
    await db
      .insertInto('pings')
      .values({ user_id: user.id, at, lat: ping.lat, lng: ping.lng })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const newest = await findRecord(db, 'position', user.id);
    if (newest && Date.parse(newest.record.at) >= at) return;
    await writer.put('position', { ...ping, id: user.id }, { orgId: user.orgId });
  });
}

/** A task that is unknown or not yet started has not ended: its start may still be in the device's outbox. */
export async function trackingState({ db }: Backend, user: User, taskIds: string[]): Promise<PingReply> {
  const ended = (await findRecords(db, 'task', taskIds)).filter(
    ({ record, orgId }) => orgId === user.orgId && (record.assigneeId !== user.id || !isActive(record)),
  );
  return { trackingEnabled: user.trackingEnabled, endedTaskIds: ended.map(({ record }) => record.id) };
}

function prunePings({ db }: Backend): Promise<void> {
  return write(db, async ({ db }) => {
    // Naming the users lets the database walk the key, and not every ping.
    const users = db.selectFrom('records').select('id').where('kind', '=', 'user');
    await db
      .deleteFrom('pings')
      .where('user_id', 'in', users)
      .where('at', '<', Date.now() - PING_KEPT_MS)
      .execute();
    await db
      .deleteFrom('records')
      .where('kind', '=', 'position')
      .where(({ exists, not, selectFrom }) =>
        not(exists(selectFrom('pings').select('at').whereRef('pings.user_id', '=', 'records.id'))),
      )
      .execute();
  });
}

/** Erases everyone's old pings and last positions, now and every hour. Resolves with the way to stop. */
export async function keepPruningPings(backend: Backend): Promise<() => Promise<void>> {
  const prune = () =>
    prunePings(backend).catch((err: unknown) => backend.log.error({ err }, 'could not erase old pings'));
  let pruning = prune();
  await pruning;
  const timer = setInterval(() => (pruning = prune()), PRUNE_EVERY_MS).unref();
  return () => {
    clearInterval(timer);
    return pruning;
  };
}
