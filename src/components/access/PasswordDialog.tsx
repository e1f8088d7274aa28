import { useState } from 'react';
import { MIN_PASSWORD_LENGTH, WRONG_CURRENT_PASSWORD, passwordSchema } from '../../../domain';
import { useApi, useMe } from '../../hooks/workspace';
import { savePassword } from '../../services/account';
import { messageOf } from '../../services/api';
import { Button, Callout, Dialog, TextField, toast } from '../ui';

export function PasswordDialog({ userId, onClose }: { userId: string; onClose: () => void }) {
  const api = useApi();
  const own = useMe().id === userId;
  const [current, setCurrent] = useState('');
  const [password, setPassword] = useState('');
  const [errors, setErrors] = useState<{ current?: string; password?: string; save?: string }>({});

  async function save() {
    const issue = passwordSchema.safeParse(password).error?.issues[0];
    if (issue) return setErrors({ password: `The password ${issue.message}.` });
    try {
      await savePassword(api, userId, { password, current: own ? current : undefined });
      toast({ kind: 'success', title: 'Password saved' });
      onClose();
    } catch (error) {
      const wrong = messageOf(error) === WRONG_CURRENT_PASSWORD;
      setErrors({ [wrong ? 'current' : 'save']: messageOf(error) });
    }
  }

  return (
    <Dialog
      visible
      title={own ? 'Change password' : 'Set password'}
      onClose={onClose}
      actions={
        <>
          <Button grow label="Cancel" variant="secondary" onPress={onClose} />
          <Button grow label="Save password" onPress={save} />
        </>
      }
    >
      {errors.save ? <Callout kind="error" message={errors.save} /> : null}
      {own && (
        <TextField
          label="Current password"
          hint="Leave it empty if you never had one. If you forgot it, an administrator can set a new one."
          secure
          autoComplete="current-password"
          value={current}
          onChangeText={setCurrent}
          error={errors.current}
        />
      )}
      <TextField
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        secure
        autoComplete="new-password"
        value={password}
        onChangeText={setPassword}
        error={errors.password}
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
