import { useEffect } from 'react';
import { Loading } from '../components/ui';
import { receiveLink, resetAttempt, useAttempt } from '../hooks/signIn';
import { FaultScreen } from '../screens/auth/FaultScreen';
import { LinkScreen } from '../screens/auth/LinkScreen';
import { LockedScreen } from '../screens/auth/LockedScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { watchLinks } from '../services/device/links';
import { followOtherTabs, startSession, useSessionStore } from '../store/session';
import { WorkspaceProvider } from '../store/workspace';
import { SignedIn } from './SignedIn';

export function SessionGate() {
  const { starting, workspace, locked, fault } = useSessionStore();
  const offer = useAttempt((attempt) => attempt.offer);

  useEffect(() => {
    void startSession();
    const stops = [watchLinks(receiveLink), followOtherTabs(), resetAttempt];
    return () => stops.forEach((stop) => stop());
  }, []);

  if (starting) return <Loading />;
  if (offer) return <LinkScreen {...offer} />;
  if (fault) return <FaultScreen fault={fault} />;
  if (!workspace) return <SignInScreen />;
  return (
    <WorkspaceProvider workspace={workspace}>{locked ? <LockedScreen /> : <SignedIn />}</WorkspaceProvider>
  );
}
