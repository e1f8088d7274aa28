import { useEffect } from 'react';
import { toast } from '../components/ui';
import { messageOf } from '../services/api';
import { recoverCapture } from '../services/media/capture';
import { useEngine } from './workspace';

/** Saves the photo or video that was being taken when the system ended the app. */
export function useCaptureRecovery(): void {
  const engine = useEngine();
  useEffect(() => {
    recoverCapture(engine).then(
      (recovered) => recovered && toast({ kind: 'success', title: 'Your last capture was saved' }),
      (error: unknown) =>
        toast({ kind: 'error', title: 'Your last capture was not saved', detail: messageOf(error) }),
    );
  }, [engine]);
}
