import { useRef, useState } from 'react';

const isThenable = (value: unknown) => typeof value === 'object' && value !== null && 'then' in value;

/** Ignores presses while the promise from the last one is unsettled, so that a double tap acts once. */
export function useSinglePress(action: () => unknown): { press: () => void; running: boolean } {
  // A second tap can arrive before the render that shows `running`.
  const locked = useRef(false);
  const [running, setRunning] = useState(false);

  function press() {
    if (locked.current) return;
    const result = action();
    if (!isThenable(result)) return;
    locked.current = true;
    setRunning(true);
    void Promise.resolve(result).finally(() => {
      locked.current = false;
      setRunning(false);
    });
  }
  return { press, running };
}
