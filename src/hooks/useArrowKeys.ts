import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** At a desk, calls `onStep` for the left and right arrows while the screen is on top. */
export function useArrowKeys(onStep: (step: number) => void): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'web' || !focused) return;
    function onKeyDown(event: KeyboardEvent) {
      const step = STEPS[event.key];
      // A player seeks with the arrows, and with Alt or Command they move through history.
      if (!step || event.altKey || event.metaKey || event.target instanceof HTMLVideoElement) return;
      event.preventDefault();
      onStep(step);
    }
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, [focused, onStep]);
}
