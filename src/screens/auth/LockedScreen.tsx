import { useState } from 'react';
import { MESSAGES } from '../../../domain';
import { SignOutButton } from '../../components/access/SignOutButton';
import { Button, Callout, Text } from '../../components/ui';
import { useEngine, useSyncStatus } from '../../hooks/workspace';
import { formatTime } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { AuthFrame } from './AuthFrame';

export function LockedScreen() {
  const engine = useEngine();
  const pending = useSyncStatus((status) => status.pending);
  const [outcome, setOutcome] = useState<string | null>(null);

  async function check() {
    if (await engine.sync({ skipWait: true })) return;
    const { pullProblem } = engine.status;
    setOutcome(
      pullProblem === MESSAGES.noAccess ? `Still no access at ${formatTime(Date.now())}.` : pullProblem,
    );
  }

  return (
    <AuthFrame>
      <Callout kind="error" message={MESSAGES.noAccess} />
      <Text tone="muted">
        Your organization’s access is switched off. Contact your administrator.{' '}
        {pending > 0
          ? `This device keeps ${formatCount(pending, 'unsent item')} to send when access returns.`
          : 'Nothing was erased.'}
      </Text>
      <Button label="Check again" icon="refresh" onPress={check} />
      {outcome ? (
        <Text variant="caption" tone="muted" center aria-live="polite">
          {outcome}
        </Text>
      ) : null}
      <SignOutButton />
    </AuthFrame>
  );
}
