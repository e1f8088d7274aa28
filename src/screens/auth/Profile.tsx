import { useState } from 'react';
import { ROLE_LABELS } from '../../../domain';
import { PasswordDialog } from '../../components/access/PasswordDialog';
import { SignOutButton } from '../../components/access/SignOutButton';
import { Button, InfoRow, Page, Section } from '../../components/ui';
import { useMe, useRecord } from '../../hooks/workspace';

export function Profile() {
  const me = useMe();
  const organization = useRecord('organization', me.orgId);
  const [changing, setChanging] = useState(false);
  return (
    <Page>
      <Section title="Account" gap={0}>
        <InfoRow label="Name" value={me.name} />
        <InfoRow label="Email" value={me.email} />
        {organization && <InfoRow label="Organization" value={organization.name} />}
        <InfoRow label="Role" value={ROLE_LABELS[me.role]} last />
      </Section>
      <Button
        label="Change password"
        icon="key-outline"
        variant="secondary"
        onPress={() => setChanging(true)}
      />
      <SignOutButton />
      {changing && <PasswordDialog userId={me.id} onClose={() => setChanging(false)} />}
    </Page>
  );
}
