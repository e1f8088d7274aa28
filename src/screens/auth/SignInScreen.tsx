import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { MESSAGES } from '../../../domain';
import { Button, Callout, Loading, Text, TextField } from '../../components/ui';
import { signInWithLink, signInWithPassword, useAttempt } from '../../hooks/signIn';
import { serverUrl } from '../../services/device/serverUrl';
import { readNotice, useSessionStore } from '../../store/session';
import { AuthFrame } from './AuthFrame';

function PasswordSignIn({ busy }: { busy: boolean }) {
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState(false);
  const passwordInput = useRef<TextInput>(null);
  const submit = () => {
    setTried(true);
    if (email.trim() && password) void signInWithPassword(email, password);
  };
  return (
    <>
      <TextField
        label="Email"
        value={email}
        onChangeText={setEmail}
        error={tried && !email.trim() ? 'Enter your email.' : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        label="Password"
        secure
        value={password}
        onChangeText={setPassword}
        error={tried && !password ? 'Enter your password.' : null}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button label="Sign in" busy={busy} onPress={submit} />
    </>
  );
}

function LinkSignIn({ busy }: { busy: boolean }) {
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const submit = () => {
    setTried(true);
    if (text.trim()) void signInWithLink(text, 'form');
  };
  return (
    <>
      <TextField
        label="Personal link or code"
        hint="Paste it from your administrator’s message."
        error={tried && !text.trim() ? 'Paste your link or code.' : null}
        autoFocus
        value={text}
        onChangeText={setText}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button label="Continue" busy={busy} onPress={submit} />
    </>
  );
}

export function SignInScreen() {
  const { busy, problem, retry } = useAttempt();
  const { reason, loss } = readNotice(useSessionStore((state) => state.notice));
  const [byLink, setByLink] = useState(false);
  const message = problem ?? reason;
  const refused = message === MESSAGES.blocked || message === MESSAGES.noAccess;
  if (busy === 'link') {
    return (
      <AuthFrame>
        <Loading label="Opening your link…" />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame>
      {!refused && (
        <Text role="heading" aria-level={2} variant="title">
          Welcome
        </Text>
      )}
      {message ? (
        <Callout
          kind="error"
          message={message}
          action={retry ? { label: 'Try the link again', onPress: retry } : undefined}
        />
      ) : null}
      {!serverUrl() && (
        <Callout
          kind="error"
          message="This build has no server address. Build it again with FIELD_SURVEY_API_URL set."
        />
      )}
      {loss ? <Callout kind="warning" message={loss} /> : null}
      {byLink ? <LinkSignIn busy={!!busy} /> : <PasswordSignIn busy={!!busy} />}
      <Button
        variant="quiet"
        label={byLink ? 'Use a password' : 'Use a personal link'}
        onPress={() => setByLink(!byLink)}
      />
      {!refused && (
        <Text variant="caption" tone="muted" center>
          Can’t get in? Ask your administrator for a link.
        </Text>
      )}
    </AuthFrame>
  );
}
