import { useState } from 'react';
import { LIMITS } from '../../../domain';
import { messageOf } from '../../services/api';
import { Button, Dialog, TextField } from '../ui';

interface Props {
  visible: boolean;
  onReject: (reason: string) => Promise<void>;
  onClose: () => void;
}

/** Keeps the typed reason when it is closed. */
export function RejectDialog({ visible, onReject, onClose }: Props) {
  const [reason, setReason] = useState('');
  const [error, setError] = useState<string | null>(null);

  async function reject() {
    if (!reason.trim()) return setError('Say why you cannot do this task.');
    await onReject(reason.trim()).then(onClose, (cause: unknown) => setError(messageOf(cause)));
  }

  return (
    <Dialog
      visible={visible}
      title="Reject this task?"
      onClose={onClose}
      actions={
        <>
          <Button grow label="Keep task" variant="secondary" onPress={onClose} />
          <Button grow label="Reject task" variant="danger" onPress={reject} />
        </>
      }
    >
      <TextField
        label="Reason"
        required
        multiline
        autoFocus
        hint="The dispatcher will read this."
        maxLength={LIMITS.textLength}
        value={reason}
        error={error}
        onChangeText={(text) => {
          setReason(text);
          setError(null);
        }}
      />
    </Dialog>
  );
}
