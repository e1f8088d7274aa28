import { createSecretKey, randomBytes } from 'node:crypto';
import os from 'node:os';
import { createApp } from '../../backend/src/app';
import { DRAFT_SCHEMAS, ERROR_STATUS, ROLES } from '../../domain';
import { clientFor } from '../support/client';
import { deviceOf, seedCrew } from '../support/crew';
import { OPEN_ROUTES, PERMISSIONS, REFERENCES } from '../support/permissionTable';
import { startStandIn } from '../support/standIn';
import { seedOrganization } from '../support/tenants';

let server, home, abroad, people, outsiders;

/** Callers whose standing settles the answer on every route, each with the role that may do the most. */
async function seedOutsiders(sysAdmin) {
  const [blocked, ended, deleted] = await Promise.all([1, 2, 3].map(() => home.addPerson('sysAdmin')));
  await sysAdmin.update('user', blocked.user, { blocked: true });
  await ended.http.post('/auth/logout');
  await sysAdmin.remove('user', deleted.user);
  const closed = await sysAdmin.create('organization', { name: 'Closed', accessActive: false });
  const lockedOut = await deviceOf(server, await home.add('user', { role: 'admin', orgId: closed.id }));
  const elsewhere = {
    ...server,
    backend: { ...server.backend, signingKey: createSecretKey(randomBytes(32)) },
  };
  return {
    blocked,
    ended,
    deleted,
    lockedOut,
    anonymous: clientFor(server.url),
    otherInstallation: await deviceOf(elsewhere, sysAdmin.user),
  };
}

beforeAll(async () => {
  server = await startStandIn();
  const { sysAdmin } = await seedCrew(server);
  home = await seedOrganization(server, sysAdmin, 'Home');
  abroad = await seedOrganization(server, sysAdmin, 'Abroad');
  people = {};
  for (const role of ROLES) people[role] = await home.addPerson(role);
  outsiders = await seedOutsiders(sysAdmin);
});
afterAll(() => server.close());

/** Every change of a record raises `seq`; the other tables hold what is not a record. */
async function storedState() {
  const { db } = server.backend;
  const tables = {
    installation: 'seq',
    accounts: 'user_id',
    links: 'user_id',
    ended_tokens: 'id',
    pings: 'at',
  };
  const read = ([table, order]) => db.selectFrom(table).selectAll().orderBy(order).execute();
  return JSON.stringify(await Promise.all(Object.entries(tables).map(read)));
}

/** `ok`, or the refusal's code once it is seen to have changed nothing. */
async function outcomeOf(send) {
  const before = await storedState();
  const { status, data } = await send();
  if (status === 200) return 'ok';
  if (status !== ERROR_STATUS[data.error]) return `status ${status}`;
  return before === (await storedState()) ? data.error : 'refused after a change';
}

function routesOf({ stack }) {
  return stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? routesOf(handle) : [];
    const paths = [route.path].flat();
    return Object.keys(route.methods).flatMap((method) =>
      paths.map((path) => `${method.toUpperCase()} ${path}`),
    );
  });
}

test('the table has every route and every kind of outbox item', () => {
  const everythingOn = {
    webRoot: os.tmpdir(),
    iosAppId: 'a',
    androidAppId: 'b',
    androidCertFingerprints: ['c'],
  };
  const app = createApp({ ...server.backend, settings: { ...server.backend.settings, ...everythingOn } });
  const kinds = Object.keys(DRAFT_SCHEMAS).flatMap((entity) =>
    ['create', 'update', 'delete'].map((action) => `${entity}.${action}`),
  );
  const listed = [...OPEN_ROUTES, ...PERMISSIONS.map(({ covers }) => covers)];
  expect([...new Set(listed)].sort()).toEqual([...new Set([...routesOf(app.router), ...kinds])].sort());
});

describe.each(PERMISSIONS)('$name', (row) => {
  const { may, otherwise = 'forbidden' } = row;
  const atHome = (role) => (may.includes(role) ? 'ok' : (otherwise.call?.(null, role) ?? otherwise));

  async function tryAsEachRole(org) {
    const outcomes = {};
    for (const role of ROLES) {
      const request = await row.request(org, people[role]);
      const { http } = (await row.sender?.(server, people[role])) ?? people[role];
      outcomes[role] = await outcomeOf(() => http.request(request));
    }
    return outcomes;
  }
  const byRole = (expected) => Object.fromEntries(ROLES.map((role) => [role, expected(role)]));

  test('in the caller’s organization', async () => {
    expect(await tryAsEachRole(home)).toEqual(byRole(atHome));
  });

  if (!row.personal) {
    test('in another organization', async () => {
      const expected = (role) => row.abroad?.(role) ?? (role === 'sysAdmin' ? atHome(role) : 'not_found');
      expect(await tryAsEachRole(abroad)).toEqual(byRole((role) => expect.stringMatching(expected(role))));
    });
  }

  if (row.name === row.covers) {
    test('without a sign-in in good standing', async () => {
      const request = await row.request(home, people.sysAdmin);
      const outcomes = {};
      for (const [name, caller] of Object.entries(outsiders)) {
        const { http } = name === 'lockedOut' ? await deviceOf(server, caller.user) : caller;
        outcomes[name] = await outcomeOf(() => http.request(request));
      }
      expect(outcomes).toEqual({
        blocked: 'blocked',
        ended: 'unauthorized',
        deleted: 'unauthorized',
        lockedOut: row.worksWithoutAccess ? 'ok' : 'no_access',
        anonymous: 'unauthorized',
        otherInstallation: 'unavailable',
      });
    });
  }
});

describe.each(['admin', 'sysAdmin'])('another organization’s ids in a payload from an %s', (role) => {
  test.each(REFERENCES)('%s with %s', async (entity, _place, fields) => {
    const { send } = people[role];
    async function outcomes(there) {
      const { id, version } = await home.add(entity);
      const changes = fields(home, there);
      return [
        await outcomeOf(() => send(`${entity}.create`, home.draft(entity, changes))),
        await outcomeOf(() => send(`${entity}.update`, { id, baseVersion: version, changes })),
      ];
    }
    expect(await outcomes(home)).toEqual(['ok', 'ok']);
    const refused = expect.stringMatching(/^(not_found|invalid)$/);
    expect(await outcomes(abroad)).toEqual([refused, refused]);
  });

  test.each(Object.keys(DRAFT_SCHEMAS))('a new %s cannot take the id of one there', async (entity) => {
    const { id } = await abroad.add(entity);
    const outcome = await outcomeOf(() => people[role].send(`${entity}.create`, home.draft(entity, { id })));
    expect(outcome).toMatch(/^(not_found|invalid|forbidden)$/);
  });
});

test.each(ROLES)('%s cannot mark or look up others’ records by id', async (role) => {
  const { http } = people[role];
  const before = await storedState();
  const tasks = [home.task, abroad.task].map(({ id, version }) => ({ id, version }));
  await http.post('/tasks/delivered', { tasks });
  expect(await storedState()).toBe(before);
  const ids = [home, abroad].map(({ photoUrl }) => photoUrl.split('/').at(-1));
  expect((await http.post('/outbox/audit', { ids })).data.missing).toEqual(ids);
});

test.each(ROLES)('what /sync gives a %s', async (role) => {
  const page = await people[role].pull();
  const holds = ({ id }) => JSON.stringify(page).includes(id);
  const photoOf = ({ photoUrl }) => ({ id: photoUrl.split('/').at(-1) });
  const sharedIn = (org) => [
    org,
    org.worker,
    org.directory,
    org.layer,
    org.object,
    org.table,
    org.choiceField,
  ];
  const workIn = (org) => [org.task, photoOf(org)];
  const dispatches = role !== 'worker';

  expect(sharedIn(home).every(holds)).toBe(true);
  expect(workIn(home).map(holds)).toEqual([dispatches, dispatches]);
  expect(page.positions.some(({ userId }) => userId === home.worker.id)).toBe(dispatches);
  expect(holds({ id: home.worker.user.email })).toBe(dispatches);
  expect(new Set([...sharedIn(abroad), ...workIn(abroad)].map(holds))).toEqual(
    new Set([role === 'sysAdmin']),
  );
});
