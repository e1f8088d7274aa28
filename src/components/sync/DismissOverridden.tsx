import { useShallow } from 'zustand/react/shallow';
import { useEngine, useSyncStatus } from '../../hooks/workspace';
import { targetOf, type Entry } from '../../services/sync';
import { formatAmount } from '../../utils/format';
import { Button } from '../ui';
import { showFailure } from './showFailure';

/** The server keeps what these lost in their task's history, so dismissing them erases nothing. */
const isInHistory = (entry: Entry) => entry.state === 'overridden' && targetOf(entry).kind === 'task';

/** One cancelled task overrides every step that was taken on it offline. */
export function DismissOverridden() {
  const engine = useEngine();
  const overridden = useSyncStatus(useShallow(({ entries }) => entries.filter(isInHistory)));
  if (overridden.length < 2) return null;

  async function dismiss() {
    try {
      for (const { key } of overridden) await engine.dismiss(key);
    } catch (error) {
      showFailure(error);
    }
  }
  return (
    <Button
      variant="secondary"
      label={`Dismiss ${formatAmount(overridden.length)} overridden changes`}
      onPress={dismiss}
    />
  );
}
