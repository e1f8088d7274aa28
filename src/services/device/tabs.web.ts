import type { Tabs } from './tabs';

const NAME = 'field-survey-session';
/** A tab that hangs must not keep a blocked person's data on the device. */
const PATIENCE_MS = 10_000;

// One channel both ways, so that a tab never hears itself.
const channel = new BroadcastChannel(NAME);
// Plain HTTP has no locks. There no tab stores the cache, and the others hear once the change is over.
const locks = navigator.locks as LockManager | undefined;

export const tabs: Tabs = {
  hold: () =>
    new Promise((resolve) => {
      if (!locks) return resolve(() => undefined);
      const untilReleased = () => new Promise<void>((release) => resolve(release));
      // It rejects when another tab takes the lock, and that tab's message closes this one.
      locks.request(NAME, { mode: 'shared' }, untilReleased).catch(() => resolve(() => undefined));
    }),

  async alone(work, notice) {
    const ask = () => channel.postMessage(notice);
    if (!locks) return work().finally(ask);
    let granted = false;
    const turn = locks.request(NAME, { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
      granted = true;
      return work();
    });
    // Once the request is surely queued, so that the others' next holds wait behind it.
    void locks.query().then(ask);
    await turn.catch((error: unknown) => {
      if (granted) throw error;
      return locks.request(NAME, { steal: true }, work);
    });
  },

  watch(onAsked) {
    const listener = ({ data }: MessageEvent<string | null | undefined>) => onAsked(data ?? undefined);
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
