import { MESSAGES } from '../../../domain';
import { useList, useSyncStatus } from '../../hooks/workspace';
import { EmptyState, Loading } from '../ui';

interface Props {
  /** There are tasks, and the filter hides them all. */
  filtered: boolean;
  board: boolean;
  onClear: () => void;
  onRetry: () => unknown;
}

/** Says why the list is empty. Only a finished sync can tell that there are no tasks. */
export function NoTasks({ filtered, board, onClear, onRetry }: Props) {
  const known = useSyncStatus(({ syncedAt, loaded }) => syncedAt !== null && loaded === 'all');
  const problem = useSyncStatus(({ pullProblem, loaded }) => loaded === 'all' && pullProblem);
  const alone = useList('user').length < 2;
  const firstStep = alone
    ? 'Add workers in Settings › Users, then create a task.'
    : 'Create a task to send it to a worker’s phone.';
  if (filtered)
    return (
      <EmptyState
        icon="filter-outline"
        title="No tasks match these filters."
        action={{ label: 'Clear filters', onPress: onClear }}
      />
    );
  if (known)
    return (
      <EmptyState
        icon="clipboard-check-outline"
        title={MESSAGES.noTasks}
        hint={board ? firstStep : 'New tasks appear here by themselves.'}
      />
    );
  if (problem)
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Your tasks have not arrived yet."
        hint={problem}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  return <Loading label="Loading tasks…" />;
}
