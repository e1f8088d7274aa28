import { useEffect } from 'react';
import { Loading, dismissNotices } from '../components/ui';
import { receiveLink, resetAttempt, useAttempt } from '../hooks/signIn';
import { FaultScreen } from '../screens/auth/FaultScreen';
import { LinkScreen } from '../screens/auth/LinkScreen';
import { LockedScreen } from '../screens/auth/LockedScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { watchLinks } from '../services/device/links';
import { followOtherTabs, startSession, useSessionStore } from '../store/session';
import { WorkspaceProvider } from '../store/workspace';
import { SignedIn } from './SignedIn';

/** A question or notice of the last person's must not stay over the next screen. */
const watchForLeaving = () =>
  useSessionStore.subscribe((now, before) => {
    if (before.workspace && !now.workspace) dismissNotices();
  });

export function SessionGate() {
  const { starting, workspace, locked, fault } = useSessionStore();
  const offer = useAttempt((attempt) => attempt.offer);

  useEffect(() => {
    void startSession();
    const stops = [watchLinks(receiveLink), followOtherTabs(), watchForLeaving(), resetAttempt];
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
