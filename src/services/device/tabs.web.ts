import type { Tabs } from './tabs';

const NAME = 'field-survey-session';
/** A tab that hangs must not keep a blocked person's data on the device. */
const PATIENCE_MS = 10_000;
const LETTING_GO_MS = 300;

type Message = { step: 'asked'; notice?: string } | { step: 'over' };
type Turns = Pick<Tabs, 'hold' | 'alone'>;

// One channel both ways, so that a tab never hears itself.
const channel = new BroadcastChannel(NAME);
const tell = (message: Message) => channel.postMessage(message);
const nothing = () => undefined;

function hear(onMessage: (message: Message) => void): () => void {
  const listener = ({ data }: MessageEvent<Message>) => onMessage(data);
  channel.addEventListener('message', listener);
  return () => channel.removeEventListener('message', listener);
}

const turnsByLock = (locks: LockManager): Turns => ({
  hold: () =>
    new Promise((resolve) => {
      const untilReleased = () => new Promise<void>((release) => resolve(release));
      // It rejects when another tab takes the lock, and that tab's message closes this one.
      locks.request(NAME, { mode: 'shared' }, untilReleased).catch(() => resolve(nothing));
    }),

  async alone(work, notice) {
    let granted = false;
    const turn = locks.request(NAME, { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
      granted = true;
      return work();
    });
    // Once the request is surely queued, so that the others' next holds wait behind it.
    void locks.query().finally(() => tell({ step: 'asked', notice }));
    await turn.catch((error: unknown) => {
      if (granted) throw error;
      return locks.request(NAME, { steal: true }, work);
    });
  },
});

/** Plain HTTP has no locks, so there the other tabs get a moment to let go, and word when it is over. */
function turnsByWord(): Turns {
  let change = Promise.resolve();
  let end: () => void = nothing;
  hear(({ step }) => {
    end();
    if (step === 'over') return;
    change = new Promise((resolve) => {
      end = resolve;
      setTimeout(resolve, PATIENCE_MS);
    });
  });
  return {
    hold: () => change.then(() => nothing),
    async alone(work, notice) {
      tell({ step: 'asked', notice });
      await new Promise((resolve) => setTimeout(resolve, LETTING_GO_MS));
      await work().finally(() => tell({ step: 'over' }));
    },
  };
}

export const tabs: Tabs = {
  ...(navigator.locks ? turnsByLock(navigator.locks) : turnsByWord()),
  watch: (onAsked) => hear((message) => message.step === 'asked' && onAsked(message.notice)),
};
