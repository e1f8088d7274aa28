import { accountsOf } from '../support/accounts';
import { PASSWORD } from '../support/crew';
import { photoForm } from '../support/tenants';
import { testWorld } from '../support/testWorld';

const preflight = ({ http }, origin) =>
  http.options('/outbox', {
    headers: {
      Origin: origin,
      'Access-Control-Request-Method': 'POST',
      'Access-Control-Request-Headers': 'authorization',
    },
  });

describe('by default', () => {
  const world = testWorld();
  const { linkFor, login, redeem } = accountsOf(world);

  test('data is never cached or sniffed', async () => {
    const { headers } = await world.worker.http.get('/sync');
    expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });

  test.each(['/health', '/no-such-route'])('%s has the security headers and is not cached', async (path) => {
    const { headers } = await world.worker.http.get(path);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'strict-origin',
      'strict-transport-security': expect.stringContaining('max-age'),
    });
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining([
        "script-src 'self'",
        "object-src 'none'",
        "frame-ancestors 'self'",
        "connect-src 'self' blob: data:",
      ]),
    );
    expect(headers['x-powered-by']).toBeUndefined();
  });

  test('no other origin may read a reply', async () => {
    const origin = 'https://other.example.org';
    for (const { headers } of [
      await preflight(world.worker, origin),
      await world.worker.http.get('/sync', { headers: { Origin: origin } }),
    ])
      expect(headers['access-control-allow-origin']).toBeUndefined();
  });

  test('a body that cannot be read gets the API’s own error', async () => {
    const send = (body, type) =>
      world.worker.http.post('/auth/login', Buffer.from(body), { headers: { 'Content-Type': type } });
    for (const [body, type, error] of [
      ['{"email":', 'application/json', 'invalid'],
      ['email=a', 'application/x-www-form-urlencoded', 'invalid'],
      ['{}', 'application/json; charset=latin1', 'unsupported_media'],
      [JSON.stringify({ email: 'x'.repeat(2 ** 20) }), 'application/json', 'too_large'],
    ])
      expect((await send(body, type)).data.error).toBe(error);
  });

  test('no hash, code or token reaches /sync or the log, also when requests fail', async () => {
    const { db } = world.server.backend;
    const { code } = await linkFor(world.worker);
    const { token } = (await redeem(code, 'phone')).data;
    const { remoteUrl } = (await world.worker.http.post('/media', await photoForm(await world.addTask())))
      .data;
    const { url: grantUrl } = (await world.worker.http.post(`${remoteUrl}/grant`)).data;
    const { code_hash } = await db.selectFrom('links').selectAll().executeTakeFirst();
    const { secret } = await db.selectFrom('installation').selectAll().executeTakeFirst();
    const pulled = JSON.stringify([await world.sysAdmin.pull(), await world.worker.pull()]);

    await db.schema.alterTable('accounts').renameTo('away').execute();
    const failing = [
      login('wes@example.org'),
      redeem(code),
      world.worker.http.get(grantUrl),
      world.worker.http.get('/sync'),
    ];
    for (const reply of failing) expect((await reply).status).toBe(503);
    const logged = world.server.logLines.join('');
    expect(logged).toContain('/auth/link');

    const secrets = [
      code,
      code_hash,
      token,
      world.worker.token,
      grantUrl.split('=')[1],
      secret,
      PASSWORD,
      '$2b$',
    ];
    expect(secrets.filter((each) => pulled.includes(each) || logged.includes(each))).toEqual([]);
  });
});

describe('with origins configured', () => {
  const world = testWorld({
    corsOrigins: ['https://gis.example.org'],
    mapStyleUrl: 'https://maps.example.org/style.json',
  });

  test('only those may call the API', async () => {
    const allowed = async (origin) =>
      (await preflight(world.worker, origin)).headers['access-control-allow-origin'];
    expect(await allowed('https://gis.example.org')).toBe('https://gis.example.org');
    expect(await allowed('https://other.example.org')).toBeUndefined();
  });

  test('pages may reach the map server, but run no script of it', async () => {
    const policy = (await world.worker.http.get('/health')).headers['content-security-policy'].split(';');
    const naming = policy.filter((directive) => directive.includes('https://maps.example.org'));
    expect(naming.map((directive) => directive.split(' ')[0]).sort()).toEqual(['connect-src', 'img-src']);
  });
});
