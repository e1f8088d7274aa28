import { serial } from '../../src/services/sync/flow';

/** Browser tabs in one process. Without `locks` they are on plain HTTP. `post` delivers a message later. */
export function memoryBrowser({ locks = true, post = (deliver) => void setImmediate(deliver) } = {}) {
  const listeners = new Map();
  const inTurn = serial();
  const browser = {
    /** The peers of the tab that the person is using. */
    focused: undefined,
    /** Peers for a new tab, which gets the focus. `storage` is that tab's way to the shared values. */
    openTab(storage, values = storage.values) {
      const peers = {
        announce(key) {
          for (const other of listeners.keys()) if (other !== peers) post(() => listeners.get(other)?.(key));
        },
        onAnnounce: (listener) => void listeners.set(peers, listener),
        whileSending: (work) => (locks ? inTurn(work) : work()),
        inUse: () => browser.focused === peers,
        fenced(guard, expected) {
          const ifHeld =
            (write) =>
            async (...args) =>
              values.get(guard) === expected ? write(...args) : undefined;
          return { ...storage, set: ifHeld(storage.set), remove: ifHeld(storage.remove) };
        },
        close: () => void listeners.delete(peers),
      };
      return (browser.focused = peers);
    },
  };
  return browser;
}
