import bcrypt from 'bcryptjs';
import { initialize } from '../../backend/src/services/bootstrap';
import { findAccount, newTokenId, signToken } from '../../backend/src/services/tokens';
import { clientFor } from './client';

export const PASSWORD = 'correct horse battery';
// The lowest cost, so that a test with many people stays quick.
const PASSWORD_HASH = bcrypt.hashSync(PASSWORD, 4);

export const SITE = { lat: 47.3769, lng: 8.5417 };

/** A client for `user` with a token of its own: another device. It also has `user` and `id`. */
export async function deviceOf(server, user) {
  const { generation } = await findAccount(server.backend.db, user.id);
  const token = signToken(server.backend, { sub: user.id, jti: newTokenId(), gen: generation });
  return { ...clientFor(server.url, token), user, id: user.id };
}

/** One organization with a System Administrator, an administrator, a dispatcher and two workers. */
export async function seedCrew(server) {
  async function withPassword(user) {
    const accounts = server.backend.db.updateTable('accounts').set({ password_hash: PASSWORD_HASH });
    await accounts.where('user_id', '=', user.id).execute();
    return deviceOf(server, user);
  }
  const first = { org: 'Riverside Water', name: 'Sam Okafor', email: 'sam@example.org' };
  const sysAdmin = await withPassword(await initialize(server.backend, first));

  async function addUser(name, role = 'worker', extra = {}) {
    const email = `${name.split(' ')[0].toLowerCase()}@example.org`;
    return withPassword(await sysAdmin.create('user', { name, email, role, ...extra }));
  }
  const admin = await addUser('Ada Lindqvist', 'admin');
  const dispatcher = await addUser('Dana Reyes', 'dispatcher');
  const worker = await addUser('Wes Turner');
  const worker2 = await addUser('Vera Novak');

  /** A task for `worker`, due tomorrow. With `status`, they have already taken it that far. */
  async function addTask({ status = 'new', ...draft } = {}) {
    const dueAt = new Date(Date.now() + 24 * 60 * 60_000).toISOString();
    let task = await dispatcher.create('task', {
      title: 'Inspect hydrant',
      assigneeId: worker.id,
      dueAt,
      ...draft,
    });
    const moves = ['accepted', 'inProgress', 'done'];
    const assignee = task.assigneeId === worker2.id ? worker2 : worker;
    for (const move of moves.slice(0, moves.indexOf(status) + 1))
      task = await assignee.update('task', task, { status: move });
    return task;
  }

  return { orgId: sysAdmin.user.orgId, sysAdmin, admin, dispatcher, worker, worker2, addUser, addTask };
}
