import { captureOf, isWaiting, targetOf, type Entry } from '../services/sync';
import { useSyncStatus } from './workspace';

// Every row asks, so the outbox is read once for each of its states.
const idsByOutbox = new WeakMap<readonly Entry[], Set<string>>();

function unsentIds(entries: readonly Entry[]): Set<string> {
  const ids =
    idsByOutbox.get(entries) ??
    new Set(entries.filter(isWaiting).map((entry) => captureOf(entry)?.taskId ?? targetOf(entry).id));
  idsByOutbox.set(entries, ids);
  return ids;
}

/** Whether a change to the task, or a photo or video of it, waits in the outbox. */
export const useUnsent = (taskId: string): boolean =>
  useSyncStatus(({ entries }) => unsentIds(entries).has(taskId));
