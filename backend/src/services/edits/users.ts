import {
  canAdminister,
  canGrantRole,
  canManageUser,
  effectiveChanges,
  emailKey,
  type ChangesOf,
  type Operation,
  type User,
} from '../../../../domain';
import { firstRecord } from '../../db/records';
import type { Writer } from '../../db/writer';
import { voidLink } from '../links';
import { endAllTokens, markUnblocked } from '../tokens';
import { allow, asDeleted, demand, findLive, newRecord, nextVersion, type Edit } from './context';

const ADMINS_ONLY = 'Only administrators manage users.';
const SYS_ADMINS_ONLY = 'Only a System Administrator can grant or change that role.';

/** Stores a user with the account row that keeps their email unique. */
export async function saveUser(writer: Writer, user: User): Promise<User> {
  const email_key = user.deleted ? null : emailKey(user.email);
  const holder = await writer.db
    .selectFrom('accounts')
    .select('user_id')
    .where('email_key', '=', email_key)
    .executeTakeFirst();
  demand(!holder || holder.user_id === user.id, `The email ${user.email} already belongs to another user.`);
  await writer.db
    .insertInto('accounts')
    .values({ user_id: user.id, email_key, generation: 0 })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ email_key }))
    .execute();
  await writer.put('user', user, { orgId: user.orgId });
  return user;
}

function allowManaging({ user }: Edit, target: User): void {
  allow(canAdminister(user), ADMINS_ONLY);
  allow(canManageUser(user, target), SYS_ADMINS_ONLY);
}

async function updateUser(edit: Edit, target: User, sent: ChangesOf['user']): Promise<User> {
  const changes = effectiveChanges(target, sent);
  const own = target.id === edit.user.id;
  if (!own || Object.keys(changes).some((name) => name !== 'trackingEnabled')) allowManaging(edit, target);
  allow(!own || !(changes.blocked || changes.role), 'You cannot block yourself or change your own role.');
  allow(!changes.role || canGrantRole(edit.user, changes.role), SYS_ADMINS_ONLY);
  if (changes.blocked) await endAllTokens(edit.writer.db, target.id);
  if (changes.blocked === false) await markUnblocked(edit.writer.db, target.id);
  return saveUser(edit.writer, nextVersion('user', target, changes));
}

async function deleteUser(edit: Edit, target: User): Promise<User> {
  const { db } = edit.writer;
  allowManaging(edit, target);
  allow(target.id !== edit.user.id, 'You cannot delete yourself.');
  const filter = { orgId: target.orgId, mentioning: target.id };
  const task = await firstRecord(db, 'task', filter, ({ assigneeId }) => assigneeId === target.id);
  demand(!task, `${target.name} still has the open task "${task?.title}". Reassign or cancel it first.`);

  await voidLink(db, target.id);
  await db.updateTable('accounts').set({ password_hash: null }).where('user_id', '=', target.id).execute();
  await db.deleteFrom('pings').where('user_id', '=', target.id).execute();
  await edit.writer.drop('position', target.id);
  return saveUser(edit.writer, asDeleted(target));
}

export async function editUser(edit: Edit, operation: Operation<'user'>): Promise<User> {
  if (operation.action === 'create') {
    allow(canAdminister(edit.user), ADMINS_ONLY);
    allow(canGrantRole(edit.user, operation.payload.role), SYS_ADMINS_ONLY);
    return saveUser(edit.writer, await newRecord(edit, 'user', operation.payload));
  }
  const { record } = await findLive(edit, 'user', operation.payload.id);
  return operation.action === 'update'
    ? updateUser(edit, record, operation.payload.changes)
    : deleteUser(edit, record);
}
