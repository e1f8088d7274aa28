import { z } from 'zod';
import { Refusal, isPingDue, type Fix, type LocationPing } from '../../../domain';
import { createApi } from '../api';
import { serverUrl } from '../device/serverUrl';
import { deviceStorage } from '../device/storage';
import { tokenVault } from '../device/token';
import { serial } from '../sync/flow';
import { parseStored } from '../sync/storage';

const KEY = 'pings';
/** Past this the oldest go: dispatchers need the newest. */
const MOST_QUEUED = 2_000;

/** All in storage, since the system may start the background task in a fresh process. */
interface Trail {
  /** Who is being tracked, if anyone. */
  userId?: string;
  last?: Fix;
  queue: LocationPing[];
}

const inTurn = serial();
let sending: Promise<void> | undefined;

async function read(): Promise<Trail> {
  const [text] = await deviceStorage.getMany([KEY]);
  return parseStored<Trail>(text) ?? { queue: [] };
}

/** `edit` returns nothing to leave storage alone. */
const change = (edit: (trail: Trail) => Trail | undefined) =>
  inTurn(async () => {
    const next = edit(await read());
    if (next) await deviceStorage.set(KEY, JSON.stringify(next));
  });

export const setTrackedUser = (userId: string | undefined): Promise<void> =>
  change((trail) => (trail.userId === userId ? undefined : { userId, queue: trail.queue }));

export const erasePings = (): Promise<void> => inTurn(() => deviceStorage.remove([KEY]));

async function drain(): Promise<void> {
  // Newest first, so that the map is right as soon as there is signal.
  for (let ping; (ping = (await inTurn(read)).queue.at(-1));) {
    const token = await tokenVault.read();
    if (!token) return;
    try {
      const request = { method: 'POST', url: '/pings', data: ping };
      await createApi({ baseUrl: serverUrl(), token }).call(z.object({}), request);
    } catch (error) {
      if (!(error instanceof Refusal)) return;
      if (['blocked', 'unauthorized', 'no_access'].includes(error.code)) return setTrackedUser(undefined);
      if (error.code !== 'forbidden' && error.code !== 'invalid') return;
    }
    const { at } = ping;
    await change((trail) => {
      const queue = trail.queue.filter((queued) => queued.at !== at);
      return queue.length < trail.queue.length ? { ...trail, queue } : undefined;
    });
  }
}

/** Never rejects: what cannot go now stays queued. */
export const sendPings = (): Promise<void> =>
  (sending ??= drain()
    .catch(() => undefined)
    .finally(() => (sending = undefined)));

/** Queues and sends the fixes that are due. Resolves with whether anyone is still tracked. */
export async function recordFixes(fixes: Fix[]): Promise<boolean> {
  for (const fix of fixes) {
    await change(({ userId, last, queue }) =>
      userId && isPingDue(last, fix)
        ? { userId, last: fix, queue: [...queue, { ...fix, userId }].slice(-MOST_QUEUED) }
        : undefined,
    );
  }
  await sendPings();
  return Boolean((await inTurn(read)).userId);
}
