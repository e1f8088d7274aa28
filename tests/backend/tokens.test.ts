import fs from 'node:fs';
import path from 'node:path';
import { Refusal, endsSignIn } from '../../domain';
import { accountsOf, skipTime } from '../support/accounts';
import { clientFor } from '../support/client';
import { deviceOf, seedCrew } from '../support/crew';
import { startStandIn } from '../support/standIn';
import { testWorld } from '../support/testWorld';

afterEach(() => jest.restoreAllMocks());

describe('a token', () => {
  const world = testWorld();
  const { linkFor, redeem, login, setBlocked, setAccess, signOutAll, standingOf } = accountsOf(world);

  test.each([
    ['years with no signal (field case 15)', () => skipTime(3 * 365 * 24 * 60 * 60_000)],
    ['a new link, used on another phone', async () => redeem((await linkFor(world.worker)).code)],
    [
      'a new password',
      () => world.admin.http.post(`/users/${world.worker.id}/password`, { password: 'a new secret' }),
    ],
    [
      'a new role and email',
      () => world.admin.update('user', world.worker.user, { role: 'admin', email: 'w@example.org' }),
    ],
    ['a wrong password', () => login(world.worker.user.email, 'wrong')],
    ['a colleague’s block', () => setBlocked(world.worker2)],
    ['an edit that repeats "not blocked"', () => setBlocked(world.worker, false)],
    ['access going off and on', () => setAccess(false).then(() => setAccess(true))],
    [
      'their other device signing out',
      async () => (await deviceOf(world.server, world.worker.user)).http.post('/auth/logout'),
    ],
  ])('outlives %s', async (_name, happen) => {
    await happen();
    expect(await standingOf(world.worker)).toBe('ok');
  });

  test.each([
    ['signing out', () => world.worker.http.post('/auth/logout')],
    ['signing out all devices', () => signOutAll(world.worker)],
    [
      'a block, also once it is lifted',
      () => setBlocked(world.worker).then(() => setBlocked(world.worker, false)),
    ],
    ['deleting the user', () => world.admin.remove('user', world.worker.user)],
    [
      'signing out while the organization has no access',
      async () => {
        await setAccess(false);
        await world.worker.http.post('/auth/logout');
        await setAccess(true);
      },
    ],
  ])('is ended by %s', async (_name, happen) => {
    await happen();
    const { status, data } = await world.worker.http.get('/sync');
    expect([status, data.error, endsSignIn(Refusal.from(data))]).toEqual([401, 'unauthorized', true]);
    expect(await standingOf(world.worker2)).toBe('ok');
  });

  test('made in the same instant as "sign out all devices" works, until the next one', async () => {
    skipTime(0);
    await signOutAll(world.worker);
    const { data } = await login(world.worker.user.email);
    expect(await standingOf(data)).toBe('ok');
    await signOutAll(world.worker);
    expect(await standingOf(data)).toBe('unauthorized');
  });

  test('of a System Administrator is not locked out with their organization', async () => {
    await setAccess(false);
    expect([await standingOf(world.sysAdmin), await standingOf(world.admin)]).toEqual(['ok', 'no_access']);
    expect((await login(world.sysAdmin.user.email)).status).toBe(200);
  });

  test('from another installation is unavailable, not ended', async () => {
    const other = await startStandIn();
    const { sysAdmin } = await seedCrew(other).finally(() => other.close());
    expect(await standingOf(sysAdmin)).toBe('unavailable');
  });

  test('that never reached the server is refused, but not called ended', async () => {
    const { status, data } = await clientFor(world.server.url).http.get('/sync');
    expect([status, data.error, endsSignIn(Refusal.from(data))]).toEqual([401, 'unauthorized', false]);
  });

  test('opens nothing once it is altered', async () => {
    const [header, claims] = world.admin.token.split('.');
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    const borrowed = world.worker.token.split('.')[2];
    expect(await standingOf({ token: 'nonsense' })).toBe('unauthorized');
    for (const token of [`${header}.${claims}.${borrowed}`, `${unsigned}.${claims}.`])
      expect(await standingOf({ token })).toBe('unavailable');
  });

  test('field case 16: gets 503, not 401, while the database fails', async () => {
    const { schema } = world.server.backend.db;
    await schema.alterTable('accounts').renameTo('away').execute();
    expect(await world.worker.http.get('/sync')).toMatchObject({
      status: 503,
      data: { error: 'unavailable' },
    });
    await schema.alterTable('away').renameTo('accounts').execute();
    expect(await standingOf(world.worker)).toBe('ok');
  });
});

describe('after a restore from backup', () => {
  const world = testWorld({ onDisk: true });
  const { login, setBlocked, signOutAll, standingOf } = accountsOf(world);
  const copy = (from, to) => () =>
    fs.copyFileSync(path.join(world.server.dir, from), path.join(world.server.dir, to));
  const backUp = () => world.server.restart(copy('data.sqlite', 'backup.sqlite'));
  const restore = () => world.server.restart(copy('backup.sqlite', 'data.sqlite'));

  test('older and newer tokens work, a newer user’s is unavailable, and they can still be ended', async () => {
    await backUp();
    await signOutAll(world.worker);
    const newer = (await login(world.worker.user.email)).data;
    const newcomer = await world.addUser('Nia Patel');
    await restore();
    expect(await Promise.all([world.worker2, newer, newcomer].map(standingOf))).toEqual([
      'ok',
      'ok',
      'unavailable',
    ]);
    await signOutAll(world.worker);
    expect(await standingOf(newer)).toBe('unauthorized');
  });

  test('a block that had been lifted refuses the newer token without ending it', async () => {
    await setBlocked(world.worker);
    await backUp();
    await setBlocked(world.worker, false);
    const newer = (await login(world.worker.user.email)).data;
    await restore();
    expect([await standingOf(newer), await standingOf(world.worker)]).toEqual(['unavailable', 'blocked']);
    await setBlocked(world.worker, false);
    expect([await standingOf(newer), await standingOf(world.worker)]).toEqual(['ok', 'unauthorized']);
  });
});
