import { useState } from 'react';
import type { PersonalLink, User } from '../../domain';
import { confirm, toast } from '../components/ui';
import { endAllSignIns, fetchLastSync, issueLink } from '../services/account';
import { messageOf, type Api } from '../services/api';
import { isWaiting, operationOf, type SyncStatus } from '../services/sync';
import { formatAge, formatDateTime } from '../utils/dates';
import { useApi, useEngine, useMe, useSyncStatus } from './workspace';

/** What an administrator must know before ending someone's sign-ins. */
export async function wipeWarning(api: Api, userId: string): Promise<string> {
  const lastSync = await fetchLastSync(api, userId).then(
    ({ lastSyncAt }) =>
      lastSyncAt
        ? `They last synced ${formatAge(lastSyncAt)} (${formatDateTime(lastSyncAt)}).`
        : 'They have never synced.',
    () => 'Their last sync could not be checked.',
  );
  return `${lastSync} Any unsent work on their phone will be erased.`;
}

const waitingEdits = ({ entries }: SyncStatus, userId: string) =>
  entries.filter(isWaiting).flatMap((entry) => {
    const operation = operationOf(entry);
    return operation?.entity === 'user' && operation.payload.id === userId ? [operation] : [];
  });

/** An administrator's ways to let a user in and keep them out. */
export function useUserAccess(user: User) {
  const api = useApi();
  const engine = useEngine();
  const own = useMe().id === user.id;
  const [link, setLink] = useState<PersonalLink | null>(null);
  const blockUnsent = useSyncStatus(
    (status) =>
      (status.offline || status.nextRetryAt !== null) &&
      waitingEdits(status, user.id).some(
        (edit) => edit.action === 'update' && 'blocked' in edit.payload.changes,
      ),
  );

  /** The result resolves with whether `work` succeeded. */
  const reporting = (title: string, work: () => Promise<unknown>) => () =>
    work().then(
      () => true,
      (error: unknown) => {
        toast({ kind: 'error', title, detail: messageOf(error) });
        return false;
      },
    );

  /** A user who was just added may still be in the outbox. */
  async function reachServer(): Promise<void> {
    const isNew = () => waitingEdits(engine.status, user.id).some(({ action }) => action === 'create');
    if (isNew()) await engine.sync({ skipWait: true });
    if (isNew())
      throw new Error(`${user.name} has not reached the server yet. Check the connection and try again.`);
  }

  const createLink = reporting('No link was created', async () => {
    await reachServer();
    setLink(await issueLink(api, user.id));
  });

  const signOutAll = reporting('Nobody was signed out', async () => {
    const question = own
      ? {
          title: 'Sign out everywhere?',
          message: 'This device is signed out too. Unsent work on any of your devices will be erased.',
        }
      : { title: `Sign ${user.name} out everywhere?`, message: await wipeWarning(api, user.id) };
    if (!(await confirm({ ...question, confirmLabel: 'Sign out', destructive: true }))) return;
    await reachServer();
    if (own) await engine.syncNow();
    await endAllSignIns(api, user.id);
    setLink(null);
    if (own) await engine.sync();
    else toast({ kind: 'success', title: `${user.name} is signed out` });
  });

  const toggleBlocked = reporting('Nothing was changed', async () => {
    if (!user.blocked) {
      const question = { title: `Block ${user.name}?`, message: await wipeWarning(api, user.id) };
      if (!(await confirm({ ...question, confirmLabel: 'Block', destructive: true }))) return;
    }
    await engine.writes.update('user', user, { blocked: !user.blocked });
  });

  return { own, link, blockUnsent, createLink, signOutAll, toggleBlocked };
}
