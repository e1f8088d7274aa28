import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Has the browser ask before its tab is closed or reloaded while something would be lost. */
export function useUnloadGuard(wouldLose: () => boolean): void {
  const ask = useEffectEvent((event: Event) => wouldLose() && event.preventDefault());
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: Event) => void ask(event);
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
  }, []);
}
