import type { Peers } from '../sync';
import { fencedStorage } from './storage.web';

export function connectPeers(): Peers | undefined {
  const channel = new BroadcastChannel('field-survey-outbox');
  const closing = new AbortController();
  const { signal } = closing;
  // Plain HTTP has no locks. Two tabs may then send one item at once, and the server applies it once.
  const locks = navigator.locks as LockManager | undefined;

  return {
    announce: (key) => signal.aborted || channel.postMessage(key),
    onAnnounce: (listener) =>
      channel.addEventListener('message', ({ data }: MessageEvent<string>) => listener(data)),
    async whileSending(work) {
      if (!locks) return work();
      await locks.request('send', { signal }, work).catch((error: unknown) => {
        if (!signal.aborted) throw error;
      });
    },
    inUse: () => document.hasFocus(),
    fenced: fencedStorage,
    close() {
      closing.abort();
      channel.close();
    },
  };
}
