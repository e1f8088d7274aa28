import type { SignIn, User } from '../../domain';
import { deviceStorage } from './device/storage';
import { tokenVault } from './device/token';
import { wipeMedia } from './media/wipe';
import { wipeTracking } from './tracking';
import { parseStored } from './sync/storage';

const USER = 'session';
const LOCKED = 'locked';
/** Present from the start of a wipe to its end, with what to tell the person. */
const WIPING = 'wiping';

/** Erases the token and all that is stored. If it is interrupted, `loadSession` finishes it. */
export async function wipeDevice(notice = ''): Promise<void> {
  // A full disk must not stop the wipe.
  await deviceStorage.set(WIPING, notice).catch(() => undefined);
  const clearStorage = async () =>
    deviceStorage.remove((await deviceStorage.keys()).filter((key) => key !== WIPING));
  const results = await Promise.allSettled([tokenVault.clear(), clearStorage(), wipeMedia(), wipeTracking()]);
  if (results.some(({ status }) => status === 'rejected')) {
    throw new Error('Some data could not be erased from this device. Try again.');
  }
  await deviceStorage.remove([WIPING]);
}

interface SavedSession {
  /** Whose data is on the device. */
  user?: User;
  token?: string | null;
  locked?: boolean;
  notice?: string;
}

/** Rejects when storage or the keychain cannot be read, which never means "signed out". */
export async function loadSession(): Promise<SavedSession> {
  const [stored, locked, wiping] = await deviceStorage.getMany([USER, LOCKED, WIPING]);
  if (typeof wiping === 'string') {
    await wipeDevice(wiping);
    return { notice: wiping };
  }
  const user = parseStored<User>(stored);
  // The iOS keychain outlives an uninstall, so a token counts only beside its user.
  return user ? { user, token: await tokenVault.read(), locked: !!locked } : {};
}

export async function saveSession({ token, user }: SignIn): Promise<void> {
  await tokenVault.clear();
  await deviceStorage.set(USER, JSON.stringify(user));
  await tokenVault.write(token);
}

export const saveLocked = (locked: boolean): Promise<void> =>
  (locked ? deviceStorage.set(LOCKED, 'yes') : deviceStorage.remove([LOCKED])).catch(() => undefined);
