/** Runs jobs one after another, whether or not earlier ones failed. */
export function serial(): <Result>(job: () => Promise<Result>) => Promise<Result> {
  let tail: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Runs `job` one at a time. Callers that arrive during a run share one fresh run after it. */
export function coalesced<Result>(job: () => Promise<Result>): () => Promise<Result> {
  const queue = serial();
  let next: Promise<Result> | undefined;
  return () =>
    (next ??= queue(() => {
      next = undefined;
      return job();
    }));
}

export class Signal<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** Returns the way to stop listening. */
  listen(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(value: Value): void {
    for (const listener of this.listeners) listener(value);
  }
}
