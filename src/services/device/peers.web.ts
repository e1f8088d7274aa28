import type { Peers } from '../sync';

export function connectPeers(): Peers | undefined {
  const channel = new BroadcastChannel('field-survey-outbox');
  const closing = new AbortController();
  const closed = new Promise<void>((resolve) => closing.signal.addEventListener('abort', () => resolve()));
  // Plain HTTP has no locks. The server still applies an item once, and no tab stores the cache.
  const locks = navigator.locks as LockManager | undefined;
  const whileOpen = { signal: closing.signal };
  const unlessClosed = (error: unknown) => {
    if (!closing.signal.aborted) throw error;
  };

  return {
    announce: (key) => closing.signal.aborted || channel.postMessage(key),
    onAnnounce: (listener) =>
      channel.addEventListener('message', ({ data }: MessageEvent<string>) => listener(data)),
    async whileSending(work) {
      await (locks ? locks.request('send', whileOpen, work).catch(unlessClosed) : work());
    },
    claimCache: (onGranted) =>
      new Promise((resolve) => {
        if (!locks) return resolve(false);
        void locks.request('cache', { ifAvailable: true }, (lock) => {
          resolve(lock !== null);
          if (lock) return closed;
          const hold = () => (onGranted(), closed);
          return locks.request('cache', whileOpen, hold).catch(unlessClosed);
        });
      }),
    close() {
      closing.abort();
      channel.close();
    },
  };
}
