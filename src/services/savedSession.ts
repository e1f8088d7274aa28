import type { SignIn, User } from '../../domain';
import { deviceStorage } from './device/storage';
import { tokenVault } from './device/token';
import { wipeMedia } from './media/wipe';
import { wipeOfflineAreas } from './offline';
import { parseStored } from './sync/storage';
import { wipeTracking } from './tracking';

const OWNER = 'session';
const LOCKED = 'locked';
/** Present from the start of a wipe to its end, with what to tell the person. */
const WIPING = 'wiping';
/** Stored only while a link awaits its answer, so that a lost reply can be asked for again after a restart. */
export const LINK_DEVICE = 'linkDevice';

/** Each stops its own writers, erases what it keeps outside key-value storage, and can be repeated. */
const ERASERS: (() => Promise<void>)[] = [
  () => tokenVault.clear(),
  wipeMedia,
  wipeOfflineAreas,
  wipeTracking,
];

/** Whose data is on the device. */
export interface Owner {
  user: User;
  /** The start of the code that signed them in, to know that link when it is tapped again. */
  link?: string;
}

async function clearStorage(): Promise<void> {
  await deviceStorage.remove((await deviceStorage.keys()).filter((key) => key !== WIPING));
}

/**
 * Erases the token and all that is stored. If it is interrupted, `loadSession` finishes it.
 * With `tellLater`, the next start gives the notice too.
 */
export async function wipeDevice(notice = '', { tellLater = false } = {}): Promise<void> {
  // A full disk must not stop the wipe.
  await deviceStorage.set(WIPING, JSON.stringify(notice)).catch(() => undefined);
  const results = await Promise.allSettled(ERASERS.map(async (erase) => erase()));
  // Last, so that it also takes whatever the others wrote as they stopped.
  results.push(...(await Promise.allSettled([clearStorage()])));
  if (results.some(({ status }) => status === 'rejected')) {
    throw new Error('Some data could not be erased from this device. Try again.');
  }
  if (!tellLater) await deviceStorage.remove([WIPING]);
}

export async function loadOwner(): Promise<Owner | undefined> {
  const [owner, wiping] = await deviceStorage.getMany([OWNER, WIPING]);
  return wiping ? undefined : parseStored<Owner>(owner);
}

type SavedSession = { signIn: SignIn; locked: boolean } | { signIn?: undefined; notice?: string };

/** Rejects when storage or the keychain cannot be read, which never means "signed out". */
export async function loadSession(): Promise<SavedSession> {
  const [owner, locked, wiping] = await deviceStorage.getMany([OWNER, LOCKED, WIPING]);
  if (wiping) {
    const notice = parseStored<string>(wiping);
    await wipeDevice(notice);
    return { notice };
  }
  const user = parseStored<Owner>(owner)?.user;
  if (!user) {
    // The iOS keychain outlives an uninstall, so a token counts only beside its user.
    await tokenVault.clear().catch(() => undefined);
    return {};
  }
  const token = await tokenVault.read().catch(() => {
    throw new Error(
      'Your saved sign-in could not be read. Your work is kept. Unlock the device and try again.',
    );
  });
  if (token) return { signIn: { token, user }, locked: !!locked };
  return { notice: `Sign in again as ${user.name}. The work on this device is kept.` };
}

/** Keeps what the same person stored here, and erases anything else. */
export async function saveSession({ token, user }: SignIn, link?: string): Promise<void> {
  const used = (await deviceStorage.keys()).some((key) => key !== LINK_DEVICE);
  if (used && (await loadOwner())?.user.id !== user.id) await wipeDevice();
  await deviceStorage.set(OWNER, JSON.stringify({ user, link } satisfies Owner));
  await tokenVault.write(token);
  await saveLocked(false);
}

/** For a start with no signal. If it cannot be stored, the next request decides anew. */
export const saveLocked = (locked: boolean): Promise<void> =>
  (locked ? deviceStorage.set(LOCKED, 'yes') : deviceStorage.remove([LOCKED])).catch(() => undefined);
