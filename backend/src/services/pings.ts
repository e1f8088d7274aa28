import { Refusal, type LocationPing, type User } from '../../../domain';
import { findRecord } from '../db/records';
import { write } from '../db/writer';
import type { Backend } from './backend';

const KEPT_MS = 30 * 24 * 60 * 60_000;
const CLOCK_SLACK_MS = 5 * 60_000;

/** Keeps the ping, and shows it to dispatchers if it is the newest. A resend changes nothing. */
export async function receivePing(backend: Backend, user: User, ping: LocationPing): Promise<void> {
  if (ping.userId !== user.id) throw new Refusal('forbidden', 'You can only send your own position.');
  const at = Date.parse(ping.at);
  const now = Date.now();
  if (at > now + CLOCK_SLACK_MS || at < now - KEPT_MS) return;

  await write(backend.db, async (writer) => {
    const { db } = writer;
    await db
      .deleteFrom('pings')
      .where('user_id', '=', user.id)
      .where('at', '<', now - KEPT_MS)
      .execute();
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
