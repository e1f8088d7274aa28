import { accountsOf } from '../support/accounts';
import { testWorld } from '../support/testWorld';

const world = testWorld();
const { login } = accountsOf(world);

test('a user with an open task is not deleted, and the refusal names the task', async () => {
  const task = await world.addTask({ title: 'Flush the main' });
  await expect(world.admin.remove('user', world.worker.user)).rejects.toThrow(/400.*"Flush the main"/);
  await world.dispatcher.update('task', task, { status: 'cancelled' });
  expect(await world.admin.remove('user', world.worker.user)).toMatchObject({ deleted: true });
});

test('a deleted user leaves their name for history, and their email to a newcomer with no password', async () => {
  const { id, user } = world.worker;
  await world.addTask({ status: 'done' });
  await world.admin.remove('user', user);
  const page = await world.dispatcher.pull();
  expect(page.removed).toMatchObject([{ kind: 'user', id, record: { name: user.name } }]);
  expect(JSON.stringify(page)).not.toContain(user.email);
  await world.admin.create('user', { name: 'Wes Newman', email: user.email });
  expect((await login(user.email)).status).toBe(401);
});

test('a changed email signs in, and cannot be a colleague’s', async () => {
  const change = (email) => world.admin.update('user', world.worker.user, { email });
  await expect(change('VERA@example.org')).rejects.toThrow(/400.*already belongs/);
  await change('turner@example.org');
  expect([(await login('wes@example.org')).status, (await login('turner@example.org')).status]).toEqual([
    401, 200,
  ]);
});

test('a demotion holds from the next request', async () => {
  await world.sysAdmin.update('user', world.admin.user, { role: 'worker' });
  expect((await world.admin.http.post(`/users/${world.worker.id}/link`)).status).toBe(403);
});

test('an administrator sees when a user last synced', async () => {
  const lastSync = async () =>
    (await world.admin.http.get(`/users/${world.worker.id}/last-sync`)).data.lastSyncAt;
  expect(await lastSync()).toBeNull();
  const before = Date.now();
  await world.worker.pull();
  expect(Date.parse(await lastSync())).toBeGreaterThanOrEqual(before);
});
