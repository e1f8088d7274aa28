import { useEffect } from 'react';
import { Button, Callout, Loading } from '../components/ui';
import { AuthFrame } from '../screens/auth/AuthFrame';
import { LinkScreen } from '../screens/auth/LinkScreen';
import { LockedScreen } from '../screens/auth/LockedScreen';
import { receiveLink, resetAttempt, useAttempt } from '../screens/auth/signIn';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { watchLinks } from '../services/device/links';
import { watchTokenChanges } from '../services/device/tokenChanges';
import { startSession, useSessionStore } from '../store/session';
import { WorkspaceProvider } from '../store/workspace';
import { SignedIn } from './SignedIn';

export function SessionGate() {
  const { starting, workspace, locked, fault } = useSessionStore();
  const offer = useAttempt((attempt) => attempt.offer);

  useEffect(() => {
    void startSession();
    const stops = [watchLinks(receiveLink), watchTokenChanges(startSession), resetAttempt];
    return () => stops.forEach((stop) => stop());
  }, []);

  if (starting) return <Loading />;
  if (fault) {
    return (
      <AuthFrame>
        <Callout kind="error" title="This device’s storage is not available" message={fault} />
        <Button label="Try again" onPress={startSession} />
      </AuthFrame>
    );
  }
  if (offer) return <LinkScreen {...offer} />;
  if (!workspace) return <SignInScreen />;
  return (
    <WorkspaceProvider workspace={workspace}>{locked ? <LockedScreen /> : <SignedIn />}</WorkspaceProvider>
  );
}
