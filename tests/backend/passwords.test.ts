import bcrypt from 'bcryptjs';
import { MESSAGES } from '../../domain';
import { accountsOf, skipTime } from '../support/accounts';
import { PASSWORD, deviceOf } from '../support/crew';
import { testWorld } from '../support/testWorld';

const WES = 'wes@example.org';
const VERA = 'vera@example.org';
const from = (address) => ({ headers: { 'X-Forwarded-For': address } });

afterEach(() => jest.restoreAllMocks());

describe('with no proxy in front', () => {
  const world = testWorld();
  const { login, linkFor, redeem, setBlocked, setAccess, standingOf } = accountsOf(world);
  const setPassword = (caller, { id }, body) => caller.http.post(`/users/${id}/password`, body);

  test('an email ignores case and surrounding spaces, at sign-in and when it is taken', async () => {
    const { data } = await login('  WES@Example.org ');
    expect(data).toEqual({ token: expect.any(String), user: world.worker.user });
    expect(await standingOf(data)).toBe('ok');
    await expect(world.admin.create('user', { name: 'Twin', email: ' Wes@EXAMPLE.org' })).rejects.toThrow(
      /400.*already belongs/,
    );
  });

  test('an unknown email, a deleted user and no password look like a wrong password, in work done too', async () => {
    await world.admin.create('user', { name: 'Link Only', email: 'link@example.org' });
    await world.admin.remove('user', world.worker2.user);
    const wrong = await login(WES, 'wrong');
    expect([wrong.status, wrong.data.error]).toEqual([401, 'bad_credentials']);
    const compare = jest.spyOn(bcrypt, 'compare');
    const emails = ['nobody@example.org', VERA, 'link@example.org', 'no\0address'];
    for (const email of emails) expect(await login(email)).toMatchObject({ status: 401, data: wrong.data });
    expect(compare.mock.calls.map(([, hash]) => [hash.length, bcrypt.getRounds(hash)])).toEqual(
      emails.map(() => [60, 10]),
    );
  });

  test('blocked and no access show only after the right password, blocked first', async () => {
    await setBlocked(world.worker);
    await setAccess(false);
    for (const email of [WES, VERA]) expect((await login(email, 'wrong')).data.error).toBe('bad_credentials');
    expect((await login(WES)).data).toEqual({ error: 'blocked', message: MESSAGES.blocked });
    expect((await login(VERA)).data).toEqual({ error: 'no_access', message: MESSAGES.noAccess });
  });

  test('a password has 8 characters to 72 bytes, all of which count', async () => {
    for (const password of ['7 chars', 'x'.repeat(73), 'я'.repeat(37), undefined, 12345678]) {
      const { status, data } = await setPassword(world.admin, world.worker, { password });
      expect([status, data.message]).toEqual([400, expect.stringMatching(/^password /)]);
    }
    const password = 'x'.repeat(72);
    await setPassword(world.admin, world.worker, { password });
    expect((await login(WES, password)).status).toBe(200);
    expect((await login(WES, `${password}y`)).status).toBe(401);
  });

  test('an accent matches however a keyboard spells it', async () => {
    await setPassword(world.admin, world.worker, { password: 'cafe\u0301 au lait' });
    for (const typed of ['caf\u00e9 au lait', 'cafe\u0301 au lait'])
      expect((await login(WES, typed)).status).toBe(200);
  });

  test('changing one’s own needs the current one, for an administrator too', async () => {
    for (const person of [world.worker, world.admin]) {
      const change = (current) => setPassword(person, person, { password: 'a new secret', current });
      for (const current of ['wrong', undefined])
        expect(await change(current)).toMatchObject({
          status: 400,
          data: { error: 'invalid', message: expect.stringContaining('current') },
        });
      expect((await change(PASSWORD)).status).toBe(200);
    }
    expect([(await login(WES)).status, (await login(WES, 'a new secret')).status]).toEqual([401, 200]);
  });

  test('someone who has only used links sets a first password', async () => {
    const person = await deviceOf(
      world.server,
      await world.admin.create('user', { name: 'Nia', email: 'nia@example.org' }),
    );
    await setPassword(person, person, { password: 'a first secret' });
    expect((await login('nia@example.org', 'a first secret')).status).toBe(200);
  });

  test('10 wrong passwords close that account for 15 minutes, whatever address the client claims', async () => {
    for (let tries = 0; tries < 10; tries++)
      expect(
        (await login(tries % 2 ? WES : ` ${WES.toUpperCase()}`, 'wrong', from(`203.0.113.${tries}`))).status,
      ).toBe(401);
    const { status, data, headers } = await login(WES);
    expect([status, data.error]).toEqual([429, 'rate_limited']);
    expect(Number(headers['retry-after'])).toBeGreaterThan(800);

    expect((await login(VERA)).status).toBe(200);
    expect(await standingOf(world.worker)).toBe('ok');
    expect((await redeem((await linkFor(world.worker)).code)).status).toBe(200);
    skipTime(15 * 60_000);
    expect((await login(WES)).status).toBe(200);
  });

  test('right passwords are not counted', async () => {
    for (let tries = 0; tries < 12; tries++) expect((await login(WES)).status).toBe(200);
  });

  test('wrong current passwords are throttled too', async () => {
    const change = (current) =>
      setPassword(world.worker, world.worker, { password: 'a new secret', current });
    for (let tries = 0; tries < 10; tries++) expect((await change('wrong')).status).toBe(400);
    expect((await change(PASSWORD)).status).toBe(429);
  });
});

describe('behind a trusted proxy', () => {
  const world = testWorld({ trustProxy: 1 });
  const { login } = accountsOf(world);

  test('a stranger’s wrong passwords do not lock the worker out', async () => {
    for (let tries = 0; tries < 10; tries++) await login(WES, 'wrong', from(`192.0.2.${tries}, 203.0.113.9`));
    expect((await login(WES, PASSWORD, from('203.0.113.9'))).status).toBe(429);
    expect((await login(WES, PASSWORD, from('198.51.100.4'))).status).toBe(200);
  });

  test('an address is closed after 300 wrong passwords over all accounts', async () => {
    const office = from('203.0.113.9');
    const wrong = (index) => login(`user${index}@example.org`, 'wrong', office);
    // Hashing 300 times would take half a minute.
    const compare = jest.spyOn(bcrypt, 'compare').mockResolvedValue(false);
    for (let index = 0; index < 300; index++) expect((await wrong(index)).status).toBe(401);
    compare.mockRestore();
    expect((await login(WES, PASSWORD, office)).status).toBe(429);
    expect((await login(WES, PASSWORD, from('198.51.100.4'))).status).toBe(200);
  });
});
