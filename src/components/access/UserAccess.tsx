import { useState } from 'react';
import { canManageUser, type PersonalLink, type User } from '../../../domain';
import { useApi, useEngine, useMe } from '../../hooks/workspace';
import { endAllSignIns, fetchLastSync, issueLink } from '../../services/account';
import { messageOf } from '../../services/api';
import { formatDateTime } from '../../utils/dates';
import { Button, Callout, confirm, Section, Text, toast } from '../ui';
import { LinkCard } from './LinkCard';
import { PasswordDialog } from './PasswordDialog';

/** How a user gets in, and the ways to keep them out. */
export function UserAccess({ user }: { user: User }) {
  const api = useApi();
  const engine = useEngine();
  const me = useMe();
  const [link, setLink] = useState<PersonalLink | null>(null);
  const [settingPassword, setSettingPassword] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  if (!canManageUser(me, user)) return null;

  const reporting = (work: () => Promise<unknown>) => () => {
    setProblem(null);
    return work().catch((error: unknown) => setProblem(messageOf(error)));
  };

  async function confirmErasing(title: string, confirmLabel: string) {
    const lastSync = await fetchLastSync(api, user.id).then(
      ({ lastSyncAt }) =>
        lastSyncAt ? `They last synced ${formatDateTime(lastSyncAt)}.` : 'They have never synced.',
      () => 'Their last sync could not be checked.',
    );
    const message = `${lastSync} Any unsent work on their phone will be erased.`;
    return confirm({ title, message, confirmLabel, destructive: true });
  }

  const createLink = reporting(async () => {
    // A user who was just created may still be in the outbox.
    await engine.push();
    setLink(await issueLink(api, user.id));
  });
  const signOutAll = reporting(async () => {
    if (!(await confirmErasing(`Sign ${user.name} out everywhere?`, 'Sign out'))) return;
    await endAllSignIns(api, user.id);
    setLink(null);
    toast({ kind: 'success', title: `${user.name} is signed out` });
  });
  const toggleBlocked = reporting(async () => {
    if (!user.blocked && !(await confirmErasing(`Block ${user.name}?`, 'Block'))) return;
    await engine.writes.update('user', user, { blocked: !user.blocked });
  });

  return (
    <Section title="Access">
      {problem ? <Callout kind="error" message={problem} /> : null}
      {user.blocked && <Callout kind="warning" message="This user is blocked and cannot sign in." />}
      {link ? (
        <LinkCard link={link} />
      ) : (
        <Text tone="muted">
          A personal link signs them in without typing. A new link replaces the last one.
        </Text>
      )}
      <Button
        label={link ? 'Create another link' : 'Create personal link'}
        icon="link-variant"
        variant="secondary"
        onPress={createLink}
      />
      <Button
        label="Set password"
        icon="key-outline"
        variant="secondary"
        onPress={() => setSettingPassword(true)}
      />
      <Button label="Sign out all devices" icon="logout" variant="danger" onPress={signOutAll} />
      {user.id !== me.id && (
        <Button
          label={user.blocked ? 'Unblock user' : 'Block user'}
          icon={user.blocked ? 'lock-open-outline' : 'cancel'}
          variant={user.blocked ? 'secondary' : 'danger'}
          onPress={toggleBlocked}
        />
      )}
      {settingPassword && <PasswordDialog userId={user.id} onClose={() => setSettingPassword(false)} />}
    </Section>
  );
}
