import { MESSAGES } from '../../../domain';
import { SignOutButton } from '../../components/access/SignOutButton';
import { Button, Callout, Text } from '../../components/ui';
import { useEngine } from '../../hooks/workspace';
import { AuthFrame } from './AuthFrame';

export function LockedScreen() {
  const engine = useEngine();
  return (
    <AuthFrame>
      <Callout kind="error" message={MESSAGES.noAccess} />
      <Text tone="muted">
        Your work is kept on this device and will be sent when access returns. Contact your administrator.
      </Text>
      <Button label="Check again" onPress={() => engine.syncNow()} />
      <SignOutButton />
    </AuthFrame>
  );
}
