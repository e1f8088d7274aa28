import { setStringAsync } from 'expo-clipboard';
import { toast } from '../ui';

/** A browser may refuse the clipboard, so the text must also be on screen to select. */
export async function copyWithNotice(text: string, noun: 'Link' | 'Code'): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  toast(
    copied
      ? { kind: 'success', title: `${noun} copied` }
      : { kind: 'error', title: `Select the ${noun.toLowerCase()} and copy it yourself.` },
  );
}
