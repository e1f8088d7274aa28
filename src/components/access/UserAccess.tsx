import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../../domain';
import { useUserAccess } from '../../hooks/useUserAccess';
import { space } from '../../theme';
import { Button, Callout, Section, Text } from '../ui';
import { LinkSheet } from './LinkSheet';
import { PasswordDialog } from './PasswordDialog';

/** How a user gets in, and the ways to keep them out. */
export function UserAccess({ user }: { user: User }) {
  const { own, link, blockUnsent, createLink, signOutAll, toggleBlocked } = useUserAccess(user);
  const [settingPassword, setSettingPassword] = useState(false);
  const [linkOpen, setLinkOpen] = useState(false);
  return (
    <>
      <Section title="Personal link">
        <Text tone="muted">It signs them in once, without typing. A new link replaces the last one.</Text>
        <View style={styles.buttons}>
          {link && (
            <Button
              grow
              label="Show link"
              icon="qrcode"
              variant="secondary"
              onPress={() => setLinkOpen(true)}
            />
          )}
          <Button
            grow
            label={link ? 'Create another link' : 'Create personal link'}
            icon="link-variant"
            variant="secondary"
            onPress={async () => setLinkOpen(await createLink())}
          />
        </View>
      </Section>
      <Section title="Access">
        {blockUnsent ? (
          <Callout
            kind="warning"
            message={`The ${user.blocked ? 'block' : 'unblock'} takes effect once this device reaches the server.`}
          />
        ) : (
          user.blocked && (
            <Callout kind="error" icon="cancel" message="This user is blocked and cannot sign in." />
          )
        )}
        <View style={styles.buttons}>
          <Button
            grow
            label={own ? 'Change password' : 'Set password'}
            icon="key-outline"
            variant="secondary"
            onPress={() => setSettingPassword(true)}
          />
          <Button grow label="Sign out all devices" icon="logout" variant="danger" onPress={signOutAll} />
          {!own && (
            <Button
              grow
              label={user.blocked ? 'Unblock user' : 'Block user'}
              icon={user.blocked ? 'lock-open-outline' : 'cancel'}
              variant={user.blocked ? 'secondary' : 'danger'}
              onPress={toggleBlocked}
            />
          )}
        </View>
      </Section>
      {link && linkOpen && <LinkSheet name={user.name} link={link} onClose={() => setLinkOpen(false)} />}
      {settingPassword && <PasswordDialog userId={user.id} onClose={() => setSettingPassword(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
