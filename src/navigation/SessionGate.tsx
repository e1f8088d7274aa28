import { useEffect } from 'react';
import { Loading } from '../components/ui';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { startSession, useSessionStore } from '../store/session';
import { WorkspaceProvider } from '../store/workspace';
import { SignedIn } from './SignedIn';

export function SessionGate() {
  const { starting, workspace } = useSessionStore();
  useEffect(() => void startSession(), []);
  if (starting) return <Loading />;
  if (!workspace) return <SignInScreen />;
  return (
    <WorkspaceProvider workspace={workspace}>
      <SignedIn />
    </WorkspaceProvider>
  );
}
