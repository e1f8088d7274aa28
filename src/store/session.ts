import { AppState } from 'react-native';
import { create } from 'zustand';
import { endsSignIn, type Refusal, type SignIn } from '../../domain';
import { revokeToken } from '../services/account';
import { messageOf } from '../services/api';
import { clearAddress } from '../services/device/links';
import { tabs } from '../services/device/tabs';
import { tokenVault } from '../services/device/token';
import { loadSession, saveLocked, saveSession, wipeDevice } from '../services/savedSession';
import { countUploads, isOnlyHere } from '../services/sync/entries';
import { serial } from '../services/sync/flow';
import { openWorkspace, type Workspace } from '../services/workspace';
import { formatCount } from '../utils/format';

interface SessionState {
  starting: boolean;
  workspace: Workspace | null;
  /** The organization has no access. Nothing is erased. */
  locked: boolean;
  /** Why the last sign-in ended, and on a second line what that cost. */
  notice: string | null;
  /** Why the device's storage could not be read or erased. */
  fault: string | null;
}

const CLOSED: SessionState = { starting: true, workspace: null, locked: false, notice: null, fault: null };

export const useSessionStore = create<SessionState>(() => CLOSED);
const { getState, setState } = useSessionStore;

/** One change of sign-in at a time, so that a wipe never runs into the next person's data. */
const inTurn = serial();
let releaseStorage: (() => void) | undefined;

const reportFault = (error: unknown) => setState({ starting: false, fault: messageOf(error) });
const change = (work: () => Promise<void>) => inTurn(() => work().catch(reportFault));

/** What a wipe would destroy: the waiting items, and those that the server refused or lost. */
export const unsentCount = ({ engine: { status } }: Workspace): number =>
  countUploads(status.entries.filter(isOnlyHere)) + status.unreadable;

export function readNotice(notice: string | null): { reason?: string; loss?: string } {
  const [reason, loss] = notice?.split('\n') ?? [];
  return { reason, loss };
}

async function close(): Promise<void> {
  const { workspace } = getState();
  setState(CLOSED);
  await workspace?.close();
  releaseStorage?.();
}

function showSignIn(notice?: string): void {
  setState({ starting: false, notice: notice || null });
}

async function erase({ api }: Workspace, notice?: string): Promise<void> {
  await close();
  await tabs.alone(async () => {
    // Another browser tab may have signed someone else in meanwhile.
    const stored = await tokenVault.read().catch(() => null);
    if (stored && stored !== api.token) return;
    await wipeDevice(notice, { tellLater: !!notice && AppState.currentState === 'background' });
  }, notice);
  clearAddress();
  if (await tokenVault.read().catch(() => null)) await resume();
  else showSignIn(notice);
}

async function setLocked(workspace: Workspace, locked: boolean): Promise<void> {
  if (getState().workspace !== workspace || getState().locked === locked) return;
  setState({ locked });
  await saveLocked(locked);
  if (!locked) void workspace.engine.sync({ skipWait: true });
}

async function onRefusal(token: string, refusal: Refusal): Promise<void> {
  const { workspace } = getState();
  if (workspace?.api.token !== token) return;
  if (refusal.code === 'no_access') return setLocked(workspace, true);
  if (!endsSignIn(refusal)) return;
  const unsent = unsentCount(workspace);
  const loss = unsent ? `\n${formatCount(unsent, 'unsent item')} had to be erased from this device.` : '';
  await erase(workspace, refusal.message + loss);
}

async function enter(signIn: SignIn, locked: boolean): Promise<void> {
  const workspace = await openWorkspace(
    signIn,
    (refusal) => void change(() => onRefusal(signIn.token, refusal)),
  );
  const { engine } = workspace;
  let { syncedAt } = engine.status;
  // A pull that reaches its end shows that access is back.
  engine.changed.listen(() => {
    const pulled = engine.status.syncedAt !== syncedAt && engine.status.syncedAt !== null;
    syncedAt = engine.status.syncedAt;
    if (pulled && getState().locked) void change(() => setLocked(workspace, false));
  });
  setState({ starting: false, workspace, locked });
}

async function resume(notice?: string): Promise<void> {
  const previous = getState().workspace;
  await close();
  releaseStorage = await tabs.hold();
  const saved = await loadSession();
  if (previous && previous.engine.status.user.id !== saved.signIn?.user.id) clearAddress();
  if (saved.signIn) await enter(saved.signIn, saved.locked);
  else showSignIn(saved.notice ?? notice);
}

export const startSession = (): Promise<void> => change(resume);

/** Follows sign-ins and sign-outs in other browser tabs. Returns the way to stop. */
export const followOtherTabs = (): (() => void) => tabs.watch((notice) => void change(() => resume(notice)));

/** Closes the workspace and keeps all that is stored, as when the app is killed. */
export const stopSession = (): Promise<void> => inTurn(close);

/** Leaves a fault for the sign-in form. The same person finds their work again. */
export const dismissFault = (): void => setState({ fault: null });

/** Rejects when the sign-in could not be stored. `link` marks the personal link that was used. */
export const beginSession = (signIn: SignIn, link?: string): Promise<void> =>
  inTurn(async () => {
    const previous = getState().workspace?.api.token;
    await close();
    await tabs
      .alone(() => saveSession(signIn, link))
      .catch(async () => {
        await resume().catch(() => showSignIn());
        throw new Error('The sign-in could not be saved on this device. Free some space and try again.');
      });
    if (previous && previous !== signIn.token) void revokeToken(previous);
    await resume().catch(reportFault);
  });

/** Signs out and wipes, unless that sign-in has ended meanwhile. */
export const endSession = (workspace: Workspace): Promise<void> =>
  change(async () => {
    if (getState().workspace !== workspace) return;
    await erase(workspace).finally(() => void revokeToken(workspace.api.token));
  });

/** Resolves once the changes of sign-in under way are over. */
export const settledSession = (): Promise<SessionState> => inTurn(async () => getState());
