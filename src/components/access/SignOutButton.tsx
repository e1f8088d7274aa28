import { mayLeave } from '../../hooks/leaving';
import { endSession } from '../../store/session';
import { useCurrentWorkspace } from '../../store/workspace';
import { Button } from '../ui';

export function SignOutButton() {
  const { workspace } = useCurrentWorkspace();
  const signOut = async () => {
    if (await mayLeave(workspace, 'Sign out?')) await endSession(workspace);
  };
  return <Button label="Sign out" icon="logout" variant="danger" onPress={signOut} />;
}
