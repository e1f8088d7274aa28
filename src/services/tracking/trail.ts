import { isPingDue, type Fix, type LocationPing } from '../../../domain';
import { deviceStorage } from '../device/storage';
import { serial } from '../sync/flow';
import { parseStored } from '../sync/storage';

// All in storage, since the system may start the background task in a fresh process.
const PLAN = 'tracking';
const QUEUE = 'pings';
/** Past this the oldest go: dispatchers need the newest. */
export const MOST_QUEUED = 2_000;

/** Who is tracked, and why. */
export interface Plan {
  userId: string;
  /** Their tasks in progress. */
  taskIds: string[];
  /** The server has heard that tracking is on, so "off" from it is newer news. */
  confirmed: boolean;
}

type StoredPlan = Plan & { last?: Fix };

const inTurn = serial();

const read = async <Value>(key: string) => parseStored<Value>((await deviceStorage.getMany([key]))[0]);
const write = (key: string, value: object) => deviceStorage.set(key, JSON.stringify(value));
const queued = async () => (await read<LocationPing[]>(QUEUE)) ?? [];

export const readPlan = (): Promise<Plan | undefined> => inTurn(() => read<Plan>(PLAN));

export const changePlan = (edit: (plan: Plan | undefined) => Plan | undefined): Promise<void> =>
  inTurn(async () => {
    const before = await read<StoredPlan>(PLAN);
    const plan = edit(before);
    if (!plan) return before && deviceStorage.remove([PLAN]);
    const after = { ...plan, last: before?.last };
    if (JSON.stringify(after) !== JSON.stringify(before)) await write(PLAN, after);
  });

/** Queues the fixes that are due. Resolves with whether there were any. */
export const queueDue = (fixes: readonly Fix[]): Promise<boolean> =>
  inTurn(async () => {
    const plan = await read<StoredPlan>(PLAN);
    if (!plan) return false;
    const due: LocationPing[] = [];
    for (const fix of fixes)
      if (isPingDue(due.at(-1) ?? plan.last, fix)) due.push({ ...fix, userId: plan.userId });
    if (due.length === 0) return false;
    await write(QUEUE, [...(await queued()), ...due].slice(-MOST_QUEUED));
    await write(PLAN, { ...plan, last: due.at(-1) });
    return true;
  });

/** Oldest first. */
export const readQueue = (): Promise<LocationPing[]> => inTurn(queued);

export const dequeue = (sent: readonly LocationPing[]): Promise<void> =>
  inTurn(async () => {
    const times = new Set(sent.map(({ at }) => at));
    const left = (await queued()).filter(({ at }) => !times.has(at));
    await (left.length > 0 ? write(QUEUE, left) : deviceStorage.remove([QUEUE]));
  });

export const eraseTrail = (): Promise<void> => inTurn(() => deviceStorage.remove([PLAN, QUEUE]));
