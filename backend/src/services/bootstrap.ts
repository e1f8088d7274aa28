import { v4 as uuid } from 'uuid';
import { DRAFT_SCHEMAS, Refusal, parseOrRefuse, type User } from '../../../domain';
import { write } from '../db/writer';
import type { Backend } from './backend';
import { saveUser } from './edits/users';

export const isInitialized = async (db: Backend['db']): Promise<boolean> =>
  (await db.selectFrom('accounts').select('user_id').limit(1).executeTakeFirst()) !== undefined;

/** Creates the first organization and its System Administrator. */
export function initialize(
  { db }: Backend,
  first: { org: string; name: string; email: string },
): Promise<User> {
  return write(db, async (writer) => {
    if (await isInitialized(writer.db)) throw new Refusal('invalid', 'This installation already has users.');
    const organization = parseOrRefuse(DRAFT_SCHEMAS.organization, { id: uuid(), name: first.org });
    const draft = parseOrRefuse(DRAFT_SCHEMAS.user, {
      id: uuid(),
      name: first.name,
      email: first.email,
      role: 'sysAdmin',
    });
    await writer.put('organization', { ...organization, version: 1 }, { orgId: organization.id });
    return saveUser(writer, { ...draft, orgId: organization.id, version: 1 });
  });
}
