import bcrypt from 'bcryptjs';
import { Refusal, emailKey, type SignIn } from '../../../domain';
import type { Db } from '../db/schema';
import type { Backend } from './backend';
import { checkStanding, findAccount, newTokenId, signToken } from './tokens';

const COST = 10;
/** Compared when there is no such user, so that an unknown email takes as long as a wrong password. */
const DECOY_HASH = bcrypt.genSaltSync(COST).padEnd(60, '.');

const fits = async (password: string, hash?: string | null) =>
  (await bcrypt.compare(password, hash ?? DECOY_HASH)) && !bcrypt.truncates(password);

/** Someone who has only ever used links has no password to confirm. */
export async function confirmPassword(db: Db, userId: string, current = ''): Promise<void> {
  const { password_hash } = await db
    .selectFrom('accounts')
    .select('password_hash')
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  if (password_hash && !(await fits(current, password_hash))) {
    throw new Refusal('bad_credentials', 'That is not your current password.');
  }
}

export async function storePassword(db: Db, userId: string, password: string): Promise<void> {
  const password_hash = await bcrypt.hash(password, COST);
  await db.updateTable('accounts').set({ password_hash }).where('user_id', '=', userId).execute();
}

export async function signInWithPassword(backend: Backend, email: string, password: string): Promise<SignIn> {
  const row = await backend.db
    .selectFrom('accounts')
    .select(['user_id', 'password_hash'])
    .where('email_key', '=', emailKey(email))
    .executeTakeFirst();
  const matches = await fits(password, row?.password_hash);
  const account = row && matches ? await findAccount(backend.db, row.user_id) : undefined;
  if (!account) throw new Refusal('bad_credentials', 'Wrong email or password.');
  const { user, organization, generation } = account;
  checkStanding(user, organization);
  return { token: signToken(backend, { sub: user.id, jti: newTokenId(), gen: generation }), user };
}
