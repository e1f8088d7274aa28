import {
  LIMITS,
  Refusal,
  endsSignIn,
  pingReplySchema,
  type LocationPing,
  type PingReply,
} from '../../../domain';
import { createApi } from '../api';
import { serverUrl } from '../device/serverUrl';
import { tokenVault } from '../device/token';
import { coalesced } from '../sync/flow';
import { changePlan, dequeue, readPlan, readQueue, type Plan } from './trail';

// Together under the 15 s that Android gives a background job. A backlog takes several runs.
const RUN_MS = 5_000;
const TIMEOUT_MS = 8_000;
const PINGS_PER_RUN = 50;

const NEVER_ACCEPTED = ['forbidden', 'invalid'];

function afterReply(plan: Plan, { trackingEnabled, endedTaskIds }: PingReply): Plan | undefined {
  const taskIds = plan.taskIds.filter((id) => !endedTaskIds.includes(id));
  return taskIds.length === 0 || (plan.confirmed && !trackingEnabled) ? undefined : { ...plan, taskIds };
}

async function sendNewest(): Promise<void> {
  // Newest first, so that the map is right as soon as there is signal.
  const pings = (await readQueue()).slice(-PINGS_PER_RUN).reverse();
  const token = pings.length > 0 && (await tokenVault.read());
  if (!token) return;
  const api = createApi({ baseUrl: serverUrl(), token });
  const taskIds = (await readPlan())?.taskIds.slice(0, LIMITS.idsPerRequest) ?? [];
  const started = Date.now();
  const answered: LocationPing[] = [];
  let edit: ((plan: Plan) => Plan | undefined) | undefined;

  for (const ping of pings) {
    try {
      const request = { method: 'POST', url: '/pings', data: { ...ping, taskIds }, timeout: TIMEOUT_MS };
      const reply = await api.call(pingReplySchema, request);
      edit = (plan) => afterReply(plan, reply);
    } catch (error) {
      if (!(error instanceof Refusal)) break;
      if (endsSignIn(error) || error.code === 'no_access') edit = () => undefined;
      if (!NEVER_ACCEPTED.includes(error.code)) break;
    }
    answered.push(ping);
    if (Date.now() - started > RUN_MS) break;
  }

  // A late reply to an earlier sign-in says nothing of this one.
  if ((await tokenVault.read()) !== token) return;
  if (edit) await changePlan((plan) => plan && edit(plan));
  if (answered.length > 0) await dequeue(answered);
}

/** Sends queued pings, and ends the plan if the server says it is over. What cannot go now stays queued. */
export const sendPings = coalesced(() => sendNewest().catch(() => undefined));
