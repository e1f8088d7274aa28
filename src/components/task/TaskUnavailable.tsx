import { useNavigation } from '@react-navigation/native';
import { useSyncStatus } from '../../hooks/workspace';
import { EmptyState, Loading, Page } from '../ui';

/** Stands in for a task that this device does not hold. */
export function TaskUnavailable() {
  const navigation = useNavigation();
  const arriving = useSyncStatus(
    ({ loaded, syncedAt, offline, pullProblem }) =>
      loaded !== 'all' || (syncedAt === null && !offline && !pullProblem),
  );
  return (
    <Page>
      {arriving ? (
        <Loading />
      ) : (
        <EmptyState
          icon="clipboard-off-outline"
          title="This task is not on your list"
          hint="It may have been cancelled or given to someone else, or it has not reached this device yet."
          action={{
            label: 'Back to tasks',
            onPress: () => navigation.reset({ routes: [{ name: 'Home' }] }),
          }}
        />
      )}
    </Page>
  );
}
