import { useShowTasks } from '../../hooks/useShowTasks';
import { Unavailable } from '../sync/Unavailable';

export function TaskUnavailable() {
  const showTasks = useShowTasks();
  return (
    <Unavailable
      icon="clipboard-off-outline"
      title="This task is not on your list"
      hint="It may have been cancelled or given to someone else, or it has not reached this device yet."
      action={{ label: 'Back to tasks', onPress: showTasks }}
    />
  );
}
