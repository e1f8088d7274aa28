import { create } from 'zustand';
import { Refusal, linkCodeIn, type LinkPreview } from '../../domain';
import { confirm, toast } from '../components/ui';
import { isFinalRefusal, previewLink, redeemLink, requestSignIn, revokeToken } from '../services/account';
import { messageOf } from '../services/api';
import { asksBeforeSignIn } from '../services/device/links';
import { loadOwner } from '../services/savedSession';
import { serial } from '../services/sync/flow';
import { beginSession, readNotice, settledSession, useSessionStore } from '../store/session';
import { mayLeave, mayReplaceStored } from './leaving';

/** `form` is the sign-in screen; `link` is a link that was opened from outside it. */
type Source = 'form' | 'link';

interface Attempt {
  busy: Source | null;
  problem: string | null;
  /** Set when the same link may work on another try. */
  retry: (() => Promise<void>) | null;
  /** A link that the web page has looked at and not spent. */
  offer: (LinkPreview & { code: string }) | null;
}

const IDLE: Attempt = { busy: null, problem: null, retry: null, offer: null };

export const useAttempt = create<Attempt>(() => IDLE);

export const resetAttempt = (): void => useAttempt.setState(IDLE);

const inTurn = serial();
/** The system may deliver one link twice, and a person may tap twice. */
const underWay = new Set<string>();

async function report(error: unknown, again?: () => Promise<void>): Promise<void> {
  const problem = messageOf(error);
  const retry = again && !isFinalRefusal(error) ? again : null;
  const { workspace } = useSessionStore.getState();
  if (!workspace) return useAttempt.setState({ problem, retry });
  // Someone is signed in, and a link that fails changes nothing for them.
  const title = `That link did not open. You are still signed in as ${workspace.engine.status.user.name}.`;
  if (!retry) toast({ kind: 'warning', title, detail: problem });
  else if (await confirm({ title: 'That link did not open', message: problem, confirmLabel: 'Try again' }))
    await retry();
}

async function attempt(key: string, source: Source, work: () => Promise<void>, again?: () => Promise<void>) {
  if (underWay.has(key)) return;
  underWay.add(key);
  await inTurn(async () => {
    useAttempt.setState({ ...IDLE, busy: source });
    try {
      await settledSession();
      await work();
    } finally {
      underWay.delete(key);
      useAttempt.setState({ busy: null });
    }
  }).catch((error: unknown) => report(error, again));
}

/** Too little of a code to sign in with. */
const markOf = (code: string) => code.slice(0, 8);

/** People open the app by tapping their old link, and Android replays the link that started it. */
const isOwnLink = async (code: string) =>
  useSessionStore.getState().workspace !== null && (await loadOwner())?.link === markOf(code);

/** Asks whatever must be asked while the link is still unspent. */
async function maySpend(code: string): Promise<boolean> {
  const { workspace } = useSessionStore.getState();
  if (!workspace && !(await loadOwner())) return true;
  const { userId, name } = await previewLink(code);
  if (!workspace) return mayReplaceStored(userId);
  if (userId !== workspace.engine.status.user.id)
    return mayLeave(workspace, `Sign out and continue as ${name}?`);
  // A sign-in that the server cannot place is renewed by the link, with the work kept.
  if (!(await workspace.engine.sync()) || (await settledSession()).workspace !== workspace) return true;
  toast({ title: `You are already signed in as ${name}.` });
  return false;
}

async function spend(code: string): Promise<void> {
  if (!(await maySpend(code))) return;
  await redeemLink(code, async (signIn) => {
    const { loss } = readNotice((await settledSession()).notice);
    await beginSession(signIn, markOf(code));
    // A link skips the screen that says what a wipe took.
    if (loss) toast({ kind: 'warning', title: loss });
  });
}

async function offer(code: string): Promise<void> {
  useAttempt.setState({ offer: { ...(await previewLink(code)), code } });
}

const INCOMPLETE =
  'This link is incomplete. Copy the whole link from your message, or ask your administrator for a new one.';

function attemptLink(text: string, source: Source, follow: typeof spend): Promise<void> {
  const code = linkCodeIn(text);
  const work = async () => {
    if (!code) throw new Refusal('link_invalid', INCOMPLETE);
    if (!(await isOwnLink(code))) await follow(code);
  };
  return attempt(code ?? text, source, work, () => attemptLink(text, 'link', follow));
}

export const signInWithPassword = (email: string, password: string): Promise<void> =>
  attempt('password', 'form', async () => {
    const signIn = await requestSignIn(email, password);
    if (await mayReplaceStored(signIn.user.id)) await beginSession(signIn);
    else void revokeToken(signIn.token);
  });

export const signInWithLink = (text: string, source: Source): Promise<void> =>
  attemptLink(text, source, spend);

export const receiveLink = (url: string): Promise<void> =>
  attemptLink(url, 'link', asksBeforeSignIn ? offer : spend);
