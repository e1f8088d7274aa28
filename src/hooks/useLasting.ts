import { useEffect, useState } from 'react';
import { useSyncStatus } from './workspace';

const QUICK_SEND_MS = 1_000;

/**
 * Whether work that is `waiting` is worth a word on screen. With a good signal it is sent in a blink, and a
 * mark that came and went would only make the page jump under the thumb.
 */
export function useLasting(waiting: boolean): boolean {
  const stuck = useSyncStatus(({ offline, pullProblem }) => offline || pullProblem !== null);
  const [lasted, setLasted] = useState(false);
  if (lasted !== waiting && (!waiting || stuck)) setLasted(waiting);

  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setLasted(true), QUICK_SEND_MS);
    return () => clearTimeout(timer);
  }, [waiting]);
  return lasted;
}
