import { emailKey } from '../../../domain';
import type { Db } from '../db/schema';
import { findAccount } from './tokens';

export async function findAccountByEmail(db: Db, email: string): ReturnType<typeof findAccount> {
  const row = await db
    .selectFrom('accounts')
    .select('user_id')
    .where('email_key', '=', emailKey(email))
    .executeTakeFirst();
  return row && findAccount(db, row.user_id);
}
