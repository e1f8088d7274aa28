import { z } from 'zod';
import { metresBetween } from './geometry';
import { LIMITS } from './limits';
import { idSchema } from './primitives';
import { locationPingSchema, type LocationPing } from './records';

export type Fix = Omit<LocationPing, 'userId'>;

const PING_EVERY_MS = 2 * 60_000;
const PING_EVERY_M = 50;
/** How long the server keeps a position. */
export const PING_KEPT_MS = 30 * 24 * 60 * 60_000;

/** A closed app does not sync, so it names the tasks that it tracks for and learns which of them are over. */
export const pingRequestSchema = locationPingSchema.extend({
  taskIds: z.array(idSchema).max(LIMITS.idsPerRequest).optional(),
});

export const pingReplySchema = z.object({ trackingEnabled: z.boolean(), endedTaskIds: z.array(idSchema) });
export type PingReply = z.infer<typeof pingReplySchema>;

/** Every 2 minutes or 50 metres, whichever comes first. A clock set back must not silence pings. */
export function isPingDue(last: Fix | undefined, fix: Fix): boolean {
  if (!last) return true;
  const elapsed = Math.abs(Date.parse(fix.at) - Date.parse(last.at));
  return elapsed >= PING_EVERY_MS || metresBetween(last, fix) >= PING_EVERY_M;
}
