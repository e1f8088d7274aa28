import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { messageOf } from '../services/api';
import { loadAreas, pauseAllAreas } from '../services/offline';
import { areasStore } from '../services/offline/areas';
import { fetchBaseMap, type BaseMap } from '../services/offline/baseMap';
import { useSyncStatus } from './workspace';

/** Runs `load` now, on `retry`, and whenever `cue` changes. */
function useLoaded<Value>(load: () => Promise<Value>, cue?: unknown) {
  const [outcome, setOutcome] = useState<{ value?: Value; failure?: string }>({});
  const retry = useCallback(
    () =>
      load().then(
        (value) => setOutcome({ value }),
        (error: unknown) => setOutcome({ failure: messageOf(error) }),
      ),
    [load],
  );
  useEffect(() => void retry(), [retry, cue]);
  return { ...outcome, retry };
}

export function useOfflineAreas() {
  const { failure, retry } = useLoaded(loadAreas);
  return { ...useStore(areasStore), failure, retry };
}

/** Asks again when the connection comes or goes. */
export const useBaseMap = () =>
  useLoaded<BaseMap>(
    fetchBaseMap,
    useSyncStatus((status) => status.offline),
  );

/** Erases expired tiles whenever the app comes to the front. The areas screen reports a failure. */
export function useAreaExpiry(): void {
  useEffect(() => {
    const check = () => void loadAreas().catch(() => undefined);
    check();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => {
      listener.remove();
      // A download belongs to the sign-in that started it.
      void pauseAllAreas();
    };
  }, []);
}
