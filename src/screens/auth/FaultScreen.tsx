import { useEffect } from 'react';
import { AppState } from 'react-native';
import { Button, Callout } from '../../components/ui';
import { dismissFault, startSession } from '../../store/session';
import { AuthFrame } from './AuthFrame';

/** Storage or the keychain could not be read or erased. */
export function FaultScreen({ fault }: { fault: string }) {
  useEffect(() => {
    // The system may have started the app for tracking while the phone was still locked.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void startSession();
    });
    return () => subscription.remove();
  }, []);

  return (
    <AuthFrame>
      <Callout kind="error" title="This device’s storage is not available" message={fault} />
      <Button label="Try again" onPress={startSession} />
      <Button label="Sign in again" variant="quiet" onPress={dismissFault} />
    </AuthFrame>
  );
}
