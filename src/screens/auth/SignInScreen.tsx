import { useState } from 'react';
import { Button, Page, TextField } from '../../components/ui';
import { signInWithPassword } from '../../store/session';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  return (
    <Page topInset>
      <TextField label="Email" value={email} onChangeText={setEmail} />
      <TextField label="Password" secure value={password} onChangeText={setPassword} />
      <Button label="Sign in" onPress={() => signInWithPassword(email, password)} />
    </Page>
  );
}
