import { serial } from '../sync/flow';
import { allowsTracking } from './access';
import { sendPings } from './pings';
import { changePlan, eraseTrail, queueDue, readPlan, type Plan } from './trail';
import { onFixes, readAccess, startUpdates, stopUpdates } from './updates';

export { sendPings } from './pings';

const inTurn = serial();
/** Whether this process has started the updates since they last stopped. */
let started = false;

async function stop(): Promise<void> {
  started = false;
  await stopUpdates();
}

// At module scope: the system may start the app for a position alone, with no screen.
onFixes(async (fixes) => {
  try {
    if (await queueDue(fixes)) await sendPings();
  } finally {
    await inTurn(async () => void ((await readPlan()) ?? (await stop())));
  }
});

/** Follows the plan as far as the device allows, or stops without one. `restart` also revives updates that the system ended. */
export const track = (plan: Plan | undefined, restart = false): Promise<void> =>
  inTurn(async () => {
    const allowed = plan && allowsTracking(await readAccess()) ? plan : undefined;
    if (!allowed) await stop();
    await changePlan(() => allowed);
    if (allowed && (restart || !started)) started = await startUpdates();
  });

export const wipeTracking = (): Promise<void> =>
  inTurn(async () => {
    await eraseTrail();
    // If the system refuses, the next position finds nobody tracked and stops the updates.
    await stop().catch(() => undefined);
  });
