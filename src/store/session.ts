import { create } from 'zustand';
import type { Refusal, SignIn } from '../../domain';
import { revokeToken } from '../services/account';
import { messageOf } from '../services/api';
import { tokenVault } from '../services/device/token';
import { loadSession, saveLocked, saveSession, wipeDevice } from '../services/savedSession';
import { serial } from '../services/sync/flow';
import { openWorkspace, type Workspace } from '../services/workspace';
import { formatCount } from '../utils/format';

interface SessionState {
  starting: boolean;
  workspace: Workspace | null;
  /** The organization has no access. Nothing is erased. */
  locked: boolean;
  /** Why the last sign-in ended, a paragraph a line. */
  notice: string | null;
  /** Why the device's storage could not be read or erased. */
  fault: string | null;
}

const CLOSED: SessionState = { starting: true, workspace: null, locked: false, notice: null, fault: null };

export const useSessionStore = create<SessionState>(() => CLOSED);
const { getState, setState } = useSessionStore;

/** One change of sign-in at a time, so that a wipe never runs into the next person's data. */
const inTurn = serial();

const reportFault = (error: unknown) => setState({ starting: false, fault: messageOf(error) });

export const unsentCount = ({ engine: { status } }: Workspace): number => status.pending + status.unreadable;

async function close(): Promise<void> {
  const { workspace } = getState();
  setState(CLOSED);
  await workspace?.close();
}

async function erase(notice?: string): Promise<void> {
  await close();
  await wipeDevice(notice);
  setState({ starting: false, notice: notice ?? null });
}

function setLocked(locked: boolean): void {
  if (getState().locked === locked) return;
  setState({ locked });
  void saveLocked(locked);
}

async function onRefusal(token: string, { code, message }: Refusal): Promise<void> {
  const { workspace } = getState();
  if (workspace?.api.token !== token) return;
  if (code === 'no_access') setLocked(true);
  if (code !== 'blocked' && code !== 'unauthorized') return;
  // Another browser tab may have signed someone else in.
  const stored = await tokenVault.read().catch(() => token);
  if (stored && stored !== token) return resume();
  const unsent = unsentCount(workspace);
  await erase(
    unsent ? `${message}\n${formatCount(unsent, 'unsent item')} had to be erased from this device.` : message,
  );
}

async function enter(signIn: SignIn, locked = false): Promise<void> {
  const workspace = await openWorkspace(
    signIn,
    (refusal) => void inTurn(() => onRefusal(signIn.token, refusal)).catch(reportFault),
  );
  const { engine } = workspace;
  let { syncedAt } = engine.status;
  // A pull that reaches its end shows that access is back.
  engine.changed.listen(() => {
    const { status } = engine;
    if (status.syncedAt !== syncedAt && !status.pullProblem) setLocked(false);
    syncedAt = status.syncedAt;
  });
  setState({ ...CLOSED, starting: false, workspace, locked });
}

async function resume(): Promise<void> {
  await close();
  const { user, token, locked, notice } = await loadSession();
  if (user && token) await enter({ token, user }, locked);
  else setState({ starting: false, notice: notice || null });
}

export const startSession = (): Promise<void> => inTurn(resume).catch(reportFault);

/** Closes the workspace and keeps all that is stored, as when the app is killed. */
export const stopSession = (): Promise<void> => inTurn(close);

/** Keeps what the same person stored here, and erases anyone else's. */
export const beginSession = (signIn: SignIn): Promise<void> =>
  inTurn(async () => {
    const previous = getState().workspace;
    await close();
    const { user } = await loadSession();
    if (user && user.id !== signIn.user.id) await wipeDevice();
    if (previous) void revokeToken(previous.api.token);
    await saveSession(signIn);
    await saveLocked(false);
    await enter(signIn);
  }).catch(reportFault);

export const endSession = (): Promise<void> =>
  inTurn(async () => {
    const token = getState().workspace?.api.token;
    await erase();
    await revokeToken(token);
  }).catch(reportFault);

/** Resolves once the changes of sign-in under way are over. */
export const settledSession = (): Promise<SessionState> => inTurn(async () => getState());
