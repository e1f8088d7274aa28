import { emailKey, emailSchema } from '../../../domain';
import type { Db } from '../db/schema';
import { write } from '../db/writer';
import { voidLink } from './links';
import { endAllTokens, findAccount } from './tokens';

export async function findCredentials(db: Db, email: string) {
  // PostgreSQL fails on some text that is no address.
  if (!emailSchema.safeParse(email).success) return undefined;
  return db
    .selectFrom('accounts')
    .select(['user_id', 'password_hash'])
    .where('email_key', '=', emailKey(email))
    .executeTakeFirst();
}

export async function findAccountByEmail(db: Db, email: string): ReturnType<typeof findAccount> {
  const row = await findCredentials(db, email);
  return row && findAccount(db, row.user_id);
}

/** Voids their link too, since a lost phone may still hold it. */
export const signOutEverywhere = (db: Db, userId: string): Promise<void> =>
  write(db, async (writer) => {
    await endAllTokens(writer.db, userId);
    await voidLink(writer.db, userId);
  });
