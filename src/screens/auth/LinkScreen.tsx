import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinkPreview } from '../../../domain';
import { CopyButton } from '../../components/access/CopyButton';
import { Avatar, Button, Callout, Text, useWideLayout } from '../../components/ui';
import { resetAttempt, signInWithLink } from '../../hooks/signIn';
import { space } from '../../theme';
import { AuthFrame } from './AuthFrame';

/** A personal link's web page. The link is spent only by a choice made here. */
export function LinkScreen({ name, organization, code }: LinkPreview & { code: string }) {
  const atDesk = useWideLayout();
  const [triedApp, setTriedApp] = useState(false);
  const openApp = () => {
    // A page cannot tell whether the app is installed.
    setTriedApp(true);
    window.location.assign(`fieldsurvey://link?code=${code}`);
  };
  return (
    <AuthFrame>
      <View style={styles.person}>
        <Avatar name={name} size={56} />
        <Text role="heading" aria-level={2} variant="title" center>
          {name}
        </Text>
        <Text tone="muted" center>
          {organization}
        </Text>
      </View>
      <Text center>This link signs you in once, so choose where you will work.</Text>
      <Button
        label="Open in the app"
        icon="cellphone"
        variant={atDesk ? 'secondary' : 'primary'}
        onPress={openApp}
      />
      <Button
        label="Continue here"
        icon="web"
        variant={atDesk ? 'primary' : 'secondary'}
        onPress={() => signInWithLink(code, 'link')}
      />
      {triedApp && (
        <>
          <Callout
            title="Did the app not open?"
            message="Install Field Survey, choose “Use a personal link” and paste this code."
          />
          <Text selectable center variant="caption">
            {code}
          </Text>
          <CopyButton label="Copy code" text={code} variant="secondary" />
        </>
      )}
      <Button label="This is not me" variant="quiet" onPress={resetAttempt} />
    </AuthFrame>
  );
}

const styles = StyleSheet.create({ person: { alignItems: 'center', gap: space.xs } });
