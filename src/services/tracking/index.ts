import { serial } from '../sync/flow';
import { erasePings, setTrackedUser } from './pings';
import { startUpdates, stopUpdates } from './updates';

export { sendPings } from './pings';
export { PERMISSION_HELP, askPermission } from './updates';

const inTurn = serial();

/** Tracks this user, or nobody. Rejects with a message to show. */
export const track = (userId: string | undefined): Promise<void> =>
  inTurn(async () => {
    if (!userId) await stopUpdates();
    await setTrackedUser(userId);
    if (userId) await startUpdates();
  });

export const wipeTracking = (): Promise<void> =>
  inTurn(async () => {
    await erasePings();
    // If the system refuses, the task finds nobody tracked and stops itself.
    await stopUpdates().catch(() => undefined);
  });
