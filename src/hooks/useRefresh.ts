import { useState } from 'react';
import { toast } from '../components/ui';
import { localNotifier } from '../services/notifier';
import { useEngine } from './workspace';

/** A refresh that the user asked for, so its failure is shown. */
export function useRefresh() {
  const engine = useEngine();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    const reached = await localNotifier(engine).start();
    if (!reached)
      toast({ kind: 'warning', title: 'Could not refresh', detail: engine.status.pullProblem ?? undefined });
  }

  /** The same, with the list's own spinner. */
  function pull() {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }

  return { refresh, pull, refreshing };
}
