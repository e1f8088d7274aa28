import { create } from 'zustand';
import { Refusal, linkCodeIn, type LinkPreview, type SignIn } from '../../../domain';
import { mayLeave, mayReplaceStored } from '../../components/access/leaving';
import { confirm, toast } from '../../components/ui';
import { previewLink, redeemLink, requestSignIn } from '../../services/account';
import { messageOf } from '../../services/api';
import { asksBeforeSignIn } from '../../services/device/links';
import { beginSession, settledSession, useSessionStore } from '../../store/session';

interface Attempt {
  busy: boolean;
  problem: string | null;
  /** Set when the same link may work on another try. */
  retry: (() => Promise<void>) | null;
  /** A link that the web page has looked at and not spent. */
  offer: (LinkPreview & { code: string }) | null;
}

const IDLE: Attempt = { busy: false, problem: null, retry: null, offer: null };

export const useAttempt = create<Attempt>(() => IDLE);

export const resetAttempt = (): void => useAttempt.setState(IDLE);

async function attempt(work: () => Promise<void>, { repeatable = false } = {}): Promise<void> {
  if (useAttempt.getState().busy) return;
  useAttempt.setState({ ...IDLE, busy: true });
  useSessionStore.setState({ notice: null });
  try {
    await work();
    useAttempt.setState({ busy: false });
  } catch (error) {
    const final = error instanceof Refusal && error.code !== 'unavailable';
    const retry = repeatable && !final ? () => attempt(work, { repeatable }) : null;
    const problem = messageOf(error);
    if (!useSessionStore.getState().workspace) return useAttempt.setState({ ...IDLE, problem, retry });
    // Someone is signed in, and a link that fails changes nothing for them.
    resetAttempt();
    const title = 'That link did not open';
    if (!retry) toast({ kind: 'error', title, detail: problem });
    else if (await confirm({ title, message: problem, confirmLabel: 'Try again' })) await retry();
  }
}

async function admit(signIn: SignIn): Promise<void> {
  if (await mayReplaceStored(signIn.user.id)) await beginSession(signIn);
}

async function spend(code: string): Promise<void> {
  const { workspace } = await settledSession();
  if (!workspace) return admit(await redeemLink(code));
  const { userId, name } = await previewLink(code);
  if (userId !== workspace.engine.status.user.id) {
    if (!(await mayLeave(workspace, `Sign out and continue as ${name}?`))) return;
  } else if (await workspace.engine.sync()) {
    return toast({ title: `You are already signed in as ${name}.` });
  }
  await beginSession(await redeemLink(code));
}

function codeOf(text: string): string {
  const code = linkCodeIn(text);
  if (code) return code;
  throw new Refusal(
    'link_invalid',
    'This link is incomplete. Copy the whole link from your message, or ask your administrator for a new one.',
  );
}

export const signInWithPassword = (email: string, password: string): Promise<void> =>
  attempt(async () => admit(await requestSignIn(email, password)));

export const signInWithLink = (text: string): Promise<void> =>
  attempt(async () => spend(codeOf(text)), { repeatable: true });

/** A link that was opened from outside the app. */
export function receiveLink(url: string): Promise<void> {
  if (!asksBeforeSignIn) return signInWithLink(url);
  const offer = async () => {
    await settledSession();
    const code = codeOf(url);
    useAttempt.setState({ offer: { ...(await previewLink(code)), code } });
  };
  return attempt(offer, { repeatable: true });
}
