import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '../services/api';
import { sendPings, track } from '../services/tracking';
import { useMe, useRecords, useSyncStatus } from './workspace';

/** Why tracking is not running although it should be. */
export const useTrackingProblem = create<{ problem: string | null }>(() => ({ problem: null }));

/** Tracks while it is enabled and one of the user's tasks is in progress. It outlives the screen. */
export function useBackgroundTracking(): void {
  const { id, trackingEnabled } = useMe();
  const wanted = useRecords(
    (records) =>
      trackingEnabled &&
      records.all('task').some((task) => task.assigneeId === id && task.status === 'inProgress'),
  );
  const syncedAt = useSyncStatus((status) => status.syncedAt);

  useEffect(() => {
    const apply = () =>
      void track(wanted ? id : undefined).then(
        () => useTrackingProblem.setState({ problem: null }),
        (error: unknown) => useTrackingProblem.setState({ problem: messageOf(error) }),
      );
    apply();
    if (!wanted) return;
    // The system may have ended tracking, and Android starts it only from the foreground.
    const listener = AppState.addEventListener('change', (state) => state === 'active' && apply());
    return () => listener.remove();
  }, [wanted, id]);

  useEffect(() => void sendPings(), [syncedAt]);
}
