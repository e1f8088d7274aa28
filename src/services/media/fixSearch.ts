import { currentFix, lastFix } from '../device/fix';
import { fitsTime } from './geotag';
import type { Fix } from './types';
import { within } from './within';

const WAIT_MS = 5_000;
/** A fix older than this is valid, but may be from the last place: it is worth a short wait for a better one. */
const FRESH_MS = 5_000;
const SHORT_WAIT_MS = 2_000;
const LAST_LOOK_MS = 300;

/** The search for one capture's position. It starts before the camera opens. */
export class FixSearch {
  private readonly found: Fix[] = [];

  /** `onNewer` hears of each fix that is the newest so far. */
  constructor(private readonly onNewer: (fix: Fix) => void) {
    for (const source of [lastFix, currentFix]) void this.ask(source);
  }

  /** Asks again, since Android stops locating behind the camera. Settles within 5 s. */
  async settle(takenAt: number): Promise<Fix | null> {
    const deadline = Date.now() + WAIT_MS - LAST_LOOK_MS;
    const current = this.ask(currentFix);
    await within(SHORT_WAIT_MS, this.ask(lastFix));
    const held = this.nearest(takenAt);
    if (held && Math.abs(takenAt - held.at) <= FRESH_MS) return held;
    await within(held ? SHORT_WAIT_MS : Math.min(WAIT_MS, deadline - Date.now()), current);
    // iOS holds its answer back for seconds while it tries for more accuracy, though it knows a position.
    await within(LAST_LOOK_MS, this.ask(lastFix));
    return this.nearest(takenAt);
  }

  private async ask(source: () => Promise<Fix | null>): Promise<void> {
    const fix = await source().catch(() => null);
    if (!fix) return;
    if (this.found.every(({ at }) => at < fix.at)) this.onNewer(fix);
    this.found.push(fix);
  }

  private nearest(takenAt: number): Fix | null {
    const gap = ({ at }: Fix) => Math.abs(takenAt - at);
    return this.found.filter((fix) => fitsTime(fix, takenAt)).sort((a, b) => gap(a) - gap(b))[0] ?? null;
  }
}
