import { metresBetween } from './geometry';
import type { LocationPing } from './records';

export type Fix = Omit<LocationPing, 'userId'>;

const PING_EVERY_MS = 2 * 60_000;
const PING_EVERY_M = 50;

/** Every 2 minutes or 50 metres, whichever comes first. A clock set back must not silence pings. */
export function isPingDue(last: Fix | undefined, fix: Fix): boolean {
  if (!last) return true;
  const elapsed = Math.abs(Date.parse(fix.at) - Date.parse(last.at));
  return elapsed >= PING_EVERY_MS || metresBetween(last, fix) >= PING_EVERY_M;
}
