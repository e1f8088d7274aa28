import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { toast } from '../components/ui';
import { messageOf } from '../services/api';
import { sendPings, track } from '../services/tracking';
import { allowsTracking, type Access } from '../services/tracking/access';
import type { Plan } from '../services/tracking/trail';
import { ADVICE, readAccess } from '../services/tracking/updates';
import { useMe, useRecords, useSyncStatus } from './workspace';

interface TrackingState {
  /** Known only while tracking is enabled. */
  access: Access | null;
  /** Why tracking is not running although it should be. */
  problem: string | null;
  /** Raised to have the access read again. */
  checks: number;
}

export const useTrackingState = create<TrackingState>(() => ({ access: null, problem: null, checks: 0 }));

export const recheckTracking = (): void =>
  useTrackingState.setState(({ checks }) => ({ checks: checks + 1 }));

/** The value of `checks` at the last start. */
let startedAt = 0;

async function apply(enabled: boolean, plan: Plan | undefined): Promise<void> {
  const { checks } = useTrackingState.getState();
  const restart = checks !== startedAt;
  startedAt = checks;
  let access: Access | null = null;
  let problem: string | null = null;
  try {
    await track(plan, restart);
    if (enabled) access = await readAccess();
    if (plan && access && !allowsTracking(access)) problem = ADVICE[access] ?? null;
  } catch (error) {
    if (plan) problem = messageOf(error);
  }
  // The worker is on a task now, not in Settings.
  if (problem && problem !== useTrackingState.getState().problem)
    toast({ kind: 'warning', title: 'Tracking is not running', detail: problem });
  useTrackingState.setState({ access, problem });
}

/** Tracks while it is enabled and one of the user's tasks is in progress. Tracking outlives the screen. */
export function useBackgroundTracking(): void {
  const { id: userId, trackingEnabled } = useMe();
  const confirmed = useSyncStatus((status) => status.user.trackingEnabled);
  const syncedAt = useSyncStatus((status) => status.syncedAt);
  const checks = useTrackingState((state) => state.checks);
  const tasks = useRecords((records) => (trackingEnabled ? records.all('task') : undefined));

  // Also after each sync, which knows better than a ping's reply.
  useEffect(() => {
    const taskIds = (tasks ?? []).flatMap(({ id, assigneeId, status }) =>
      assigneeId === userId && status === 'inProgress' ? id : [],
    );
    void apply(trackingEnabled, taskIds.length > 0 ? { userId, taskIds, confirmed } : undefined);
  }, [trackingEnabled, userId, tasks, confirmed, syncedAt, checks]);

  useEffect(() => void sendPings(), [syncedAt]);

  useEffect(() => {
    // Meanwhile the system may have ended tracking, or the user changed its permission.
    const listener = AppState.addEventListener('change', (state) => state === 'active' && recheckTracking());
    return () => listener.remove();
  }, []);
}
