import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button } from '../ui';

interface Props {
  label: string;
  /** Show it too, selectable: a browser may refuse the clipboard. */
  text: string;
  variant?: 'primary' | 'secondary';
}

/** Answers in its own label, since a toast would lie under a sheet. */
export function CopyButton({ label, text, variant }: Props) {
  const [copied, setCopied] = useState<boolean>();
  return (
    <Button
      grow
      variant={variant}
      label={copied === undefined ? label : copied ? 'Copied' : 'Select the text to copy it'}
      icon={copied ? 'check' : 'content-copy'}
      onPress={async () => setCopied(await setStringAsync(text).catch(() => false))}
    />
  );
}
