import { MESSAGES } from '../../domain';
import { accountsOf, skipTime } from '../support/accounts';
import { clientFor } from '../support/client';
import { testWorld } from '../support/testWorld';

const MINUTE = 60_000;
const WEEK = 7 * 24 * 60 * MINUTE;

const world = testWorld({ publicUrl: 'https://survey.example.org' });
const { linkFor, redeem, preview, setBlocked, setAccess, signOutAll, standingOf } = accountsOf(world);
const errorOf = async (reply) => (await reply).data.error;

afterEach(() => jest.restoreAllMocks());

test('a link holds 128 bits in its fragment, is stored hashed and signs in once', async () => {
  const { code, url } = await linkFor(world.worker);
  expect(code).toMatch(/^[0-9a-f]{32}$/);
  expect(url).toBe(`https://survey.example.org/link#${code}`);
  const { data } = await redeem(` ${code}\n`, 'phone-one');
  expect(data.user).toEqual(world.worker.user);
  expect(await standingOf(data)).toBe('ok');
  const stored = await world.server.backend.db.selectFrom('links').selectAll().execute();
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${code}|phone-one`));

  expect(await redeem(code)).toMatchObject({
    status: 400,
    data: { error: 'link_invalid', message: expect.stringContaining('Ask your administrator') },
  });
  expect(await errorOf(preview(code))).toBe('link_invalid');
});

test('previews spend nothing', async () => {
  const { code } = await linkFor(world.worker);
  for (const deviceId of [undefined, 'scanner'])
    expect((await preview(code, deviceId)).data).toMatchObject({
      name: 'Wes Turner',
      organization: 'Riverside Water',
    });
  expect((await redeem(code)).status).toBe(200);
});

test('a link lasts 7 days', async () => {
  skipTime(0);
  const { code, expiresAt } = await linkFor(world.worker);
  expect(Date.parse(expiresAt)).toBe(Date.now() + WEEK);
  skipTime(WEEK - 1);
  expect((await preview(code)).status).toBe(200);
  skipTime(1);
  expect([await errorOf(preview(code)), await errorOf(redeem(code))]).toEqual([
    'link_invalid',
    'link_invalid',
  ]);
});

test('a newer link voids the older, and not a colleague’s', async () => {
  const [older, colleagues, newer] = [
    await linkFor(world.worker),
    await linkFor(world.worker2),
    await linkFor(world.worker),
  ];
  expect(await errorOf(redeem(older.code))).toBe('link_invalid');
  for (const { code } of [newer, colleagues]) expect((await redeem(code)).status).toBe(200);
});

test('only the same device may repeat a redemption, for 10 minutes from the first', async () => {
  skipTime(0);
  const { code } = await linkFor(world.worker);
  const { data } = await redeem(code, 'phone');
  skipTime(10 * MINUTE - 1);
  expect((await redeem(code, 'phone')).data).toEqual(data);
  expect((await preview(code, 'phone')).status).toBe(200);
  for (const other of ['tablet', '', null, undefined])
    expect(await errorOf(redeem(code, other))).toBe('link_invalid');
  skipTime(1);
  expect(await errorOf(redeem(code, 'phone'))).toBe('link_invalid');
  expect(await standingOf(data)).toBe('ok');
});

test.each([undefined, null, '', '  '])('a deviceId of %p allows no repeat', async (deviceId) => {
  const { code } = await linkFor(world.worker);
  expect((await redeem(code, deviceId)).status).toBe(200);
  expect(await errorOf(redeem(code, deviceId))).toBe('link_invalid');
});

test.each([
  ['signing out', ({ token }) => clientFor(world.server.url, token).http.post('/auth/logout')],
  ['signing out all devices', () => signOutAll(world.worker)],
  ['blocking and unblocking', () => setBlocked(world.worker).then(() => setBlocked(world.worker, false))],
])('a repeat does not undo %s', async (_name, end) => {
  const { code } = await linkFor(world.worker);
  await end((await redeem(code, 'phone')).data);
  expect(await errorOf(redeem(code, 'phone'))).toBe('link_invalid');
});

test('simultaneous redemptions from different devices give one token', async () => {
  const { code } = await linkFor(world.worker);
  const replies = await Promise.all(
    Array.from({ length: 8 }, (_, device) => redeem(code, `phone-${device}`)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(400)]);
});

test('blocked outranks no access, and neither refusal spends the link', async () => {
  const { code } = await linkFor(world.worker);
  async function expectRefusal(error, message) {
    for (const reply of [await preview(code), await redeem(code, 'phone')])
      expect([reply.status, reply.data]).toEqual([403, { error, message }]);
  }
  await setAccess(false);
  await setBlocked(world.worker);
  await expectRefusal('blocked', MESSAGES.blocked);
  await setBlocked(world.worker, false);
  await expectRefusal('no_access', MESSAGES.noAccess);
  await setAccess(true);
  expect(await standingOf((await redeem(code)).data)).toBe('ok');
});

test('a blocked user who opens the link that they once used is told of the block', async () => {
  const { code } = await linkFor(world.worker);
  await redeem(code);
  await setBlocked(world.worker);
  expect(await errorOf(redeem(code))).toBe('blocked');
});

test('deleting a user or signing them out everywhere voids their link', async () => {
  const links = [await linkFor(world.worker), await linkFor(world.worker2)];
  await world.admin.remove('user', world.worker.user);
  await signOutAll(world.worker2);
  for (const { code } of links) expect(await errorOf(redeem(code))).toBe('link_invalid');
  expect(await linkFor(world.worker)).toMatchObject({ error: 'not_found' });
});

test('a mistyped code is an invalid link, and a missing one an invalid request', async () => {
  for (const code of ['', 'nonsense', '0'.repeat(32), 'a\0b'])
    expect(await errorOf(redeem(code))).toBe('link_invalid');
  for (const code of [undefined, 7, {}]) expect(await errorOf(redeem(code))).toBe('invalid');
});
