import { create } from 'zustand';
import { signInReplySchema, type SignIn, type User } from '../../domain';
import { createApi } from '../services/api';
import { serverUrl } from '../services/device/serverUrl';
import { deviceStorage } from '../services/device/storage';
import { tokenVault } from '../services/device/token';
import { openWorkspace, type Workspace } from '../services/workspace';

interface SessionState {
  starting: boolean;
  workspace: Workspace | null;
}

export const useSessionStore = create<SessionState>(() => ({ starting: true, workspace: null }));

async function enter(signIn: SignIn): Promise<void> {
  useSessionStore.setState({ starting: false, workspace: await openWorkspace(signIn, () => undefined) });
}

export async function startSession(): Promise<void> {
  const [[user], token] = await Promise.all([deviceStorage.getMany(['session']), tokenVault.read()]);
  if (user && token) await enter({ token, user: JSON.parse(user) as User });
  else useSessionStore.setState({ starting: false });
}

/** Closes the workspace and keeps all that is stored, as when the app is killed. */
export async function stopSession(): Promise<void> {
  const { workspace } = useSessionStore.getState();
  useSessionStore.setState({ starting: true, workspace: null });
  await workspace?.close();
}

export async function signInWithPassword(email: string, password: string): Promise<void> {
  const request = { method: 'POST', url: '/auth/login', data: { email, password } };
  const signIn = await createApi({ baseUrl: serverUrl() }).call(signInReplySchema, request);
  await tokenVault.write(signIn.token);
  await deviceStorage.set('session', JSON.stringify(signIn.user));
  await enter(signIn);
}
