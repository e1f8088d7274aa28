import { confirm } from '../components/ui';
import { loadOwner } from '../services/savedSession';
import type { Workspace } from '../services/workspace';
import { settledSession, unsentCount } from '../store/session';
import { formatCount } from '../utils/format';

const LAST_TRY_MS = 8_000;

const trySending = ({ engine }: Workspace) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, LAST_TRY_MS);
    void engine
      .syncNow()
      .then(resolve, resolve)
      .then(() => clearTimeout(timer));
  });

/** Tries to send what is waiting, then asks before any of it is erased. */
export async function mayLeave(workspace: Workspace, title: string): Promise<boolean> {
  if (workspace.engine.status.pending > 0) await trySending(workspace);
  // That try may have met a block, and then nothing is left to ask about.
  if ((await settledSession()).workspace !== workspace) return true;
  const unsent = unsentCount(workspace);
  const advice =
    workspace.engine.status.pending > 0
      ? 'Stay, and let your work reach the office first.'
      : 'Stay, and look under Uploads to see why.';
  return confirm({
    title,
    message: unsent
      ? `${formatCount(unsent, 'unsent item')} will be erased for good. ${advice}`
      : 'All your work has been sent. You will need a password or a new personal link to sign in again.',
    confirmLabel: unsent ? 'Erase and sign out' : 'Yes, sign out',
    cancelLabel: 'Stay',
    destructive: true,
  });
}

/** A device can lose its token and keep its data, which only its owner can still send. */
export async function mayReplaceStored(userId: string): Promise<boolean> {
  const owner = await loadOwner();
  if (!owner || owner.user.id === userId) return true;
  return confirm({
    title: `Erase the data of ${owner.user.name}?`,
    message: 'This device may hold work that they have not sent. They can send it by signing in here first.',
    confirmLabel: 'Erase and sign in',
    destructive: true,
  });
}
