import bcrypt from 'bcryptjs';
import { Refusal, WRONG_CURRENT_PASSWORD, type SignIn } from '../../../domain';
import type { Db } from '../db/schema';
import { findCredentials } from './accounts';
import type { Backend } from './backend';
import { checkStanding, findAccount, newTokenId, signToken } from './tokens';

const COST = 10;
/** Compared when there is no such user, so that an unknown email takes as long as a wrong password. */
const DECOY_HASH = bcrypt.genSaltSync(COST).padEnd(60, '.');

/** A refusal that the throttle counts. */
export class WrongPassword extends Refusal {}

async function fits(typed: string, hash?: string | null): Promise<boolean> {
  const password = typed.normalize();
  return (await bcrypt.compare(password, hash ?? DECOY_HASH)) && !bcrypt.truncates(password);
}

/** Someone who has only ever used links has no password to confirm. */
export async function confirmPassword(db: Db, userId: string, current: string): Promise<void> {
  const { password_hash } = await db
    .selectFrom('accounts')
    .select('password_hash')
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  if (password_hash && !(await fits(current, password_hash))) {
    throw new WrongPassword('invalid', WRONG_CURRENT_PASSWORD);
  }
}

export async function storePassword(db: Db, userId: string, password: string): Promise<void> {
  const password_hash = await bcrypt.hash(password, COST);
  await db.updateTable('accounts').set({ password_hash }).where('user_id', '=', userId).execute();
}

export async function signInWithPassword(backend: Backend, email: string, password: string): Promise<SignIn> {
  const row = await findCredentials(backend.db, email);
  const matches = await fits(password, row?.password_hash);
  const account = row && matches ? await findAccount(backend.db, row.user_id) : undefined;
  if (!account) throw new WrongPassword('bad_credentials', 'Wrong email or password.');
  const { user, organization, generation } = account;
  checkStanding(user, organization);
  return { token: signToken(backend, { sub: user.id, jti: newTokenId(), gen: generation }), user };
}
