import bcrypt from 'bcryptjs';
import { Refusal, emailKey, type SignIn } from '../../../domain';
import type { Db } from '../db/schema';
import type { Backend } from './backend';
import { checkStanding, findAccount, newTokenId, signToken } from './tokens';

const COST = 10;
/** Compared when there is no such user, so that an unknown email takes as long as a wrong password. */
const DECOY_HASH = bcrypt.genSaltSync(COST).padEnd(60, '.');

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
  const matches =
    (await bcrypt.compare(password, row?.password_hash ?? DECOY_HASH)) && !bcrypt.truncates(password);
  const account = row && matches ? await findAccount(backend.db, row.user_id) : undefined;
  if (!account) throw new Refusal('bad_credentials', 'Wrong email or password.');
  const { user, organization, generation } = account;
  checkStanding(user, organization);
  return { token: signToken(backend, { sub: user.id, jti: newTokenId(), gen: generation }), user };
}
