import { loadSession } from '../../services/savedSession';
import type { Workspace } from '../../services/workspace';
import { unsentCount } from '../../store/session';
import { formatCount } from '../../utils/format';
import { confirm } from '../ui';

const LAST_TRY_MS = 8_000;

/** Tries to send what is waiting, then asks before any of it is erased. */
export async function mayLeave(workspace: Workspace, title: string): Promise<boolean> {
  if (unsentCount(workspace) > 0) {
    await new Promise((resolve) => {
      const timer = setTimeout(resolve, LAST_TRY_MS);
      void workspace.engine
        .syncNow()
        .then(resolve, resolve)
        .then(() => clearTimeout(timer));
    });
  }
  const unsent = unsentCount(workspace);
  return confirm({
    title,
    message: unsent
      ? `${formatCount(unsent, 'unsent item')} will be erased for good. Stay, and find a signal to send your work first.`
      : 'All your work has been sent. You will need a password or a new personal link to sign in again.',
    confirmLabel: unsent ? 'Erase and sign out' : 'Yes, sign out',
    cancelLabel: 'Stay',
    destructive: true,
  });
}

/** A device can lose its token and keep its data, which only its owner can still send. */
export async function mayReplaceStored(userId: string): Promise<boolean> {
  const { user } = await loadSession();
  if (!user || user.id === userId) return true;
  return confirm({
    title: `Erase the data of ${user.name}?`,
    message: 'This device may hold work that they have not sent. They can send it by signing in here first.',
    confirmLabel: 'Erase and sign in',
    destructive: true,
  });
}
