import type { KeyValueStore } from './ports';

/** A view of `store` that can be shut, so that nothing of an ended sign-in is written after its wipe. */
export function closable(store: KeyValueStore): KeyValueStore & { close(): Promise<void> } {
  const writes = new Set<Promise<void>>();
  let closed = false;

  async function guarded(start: () => Promise<void>): Promise<void> {
    if (closed) throw new Error('This sign-in has ended.');
    const write = start();
    writes.add(write);
    await write.finally(() => writes.delete(write));
  }

  return {
    keys: () => store.keys(),
    getMany: (keys) => store.getMany(keys),
    set: (key, value) => guarded(() => store.set(key, value)),
    remove: (keys) => guarded(() => store.remove(keys)),
    async close() {
      closed = true;
      await Promise.allSettled(writes);
    },
  };
}

/** Stored JSON, or undefined where it is missing or damaged. */
export function parseStored<Value>(text: string | null | undefined): Value | undefined {
  try {
    return (JSON.parse(text ?? 'null') as Value | null) ?? undefined;
  } catch {
    return undefined;
  }
}
