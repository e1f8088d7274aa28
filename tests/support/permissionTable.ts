import { randomUUID } from 'node:crypto';
import { ROLES } from '../../domain';
import { deviceOf } from './crew';
import { POINT, photoForm } from './tenants';

const DISPATCHERS = ['dispatcher', 'orgAdmin', 'admin', 'sysAdmin'];
const ADMINS = ['orgAdmin', 'admin', 'sysAdmin'];
const SYS_ADMIN = ['sysAdmin'];

/** Routes that answer without a token. They hold no organization's data, or check a secret of their own. */
export const OPEN_ROUTES = [
  'GET /health',
  'POST /auth/login',
  'POST /auth/link',
  'POST /auth/link/preview',
  'GET /map/style.json',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /sw.js',
  'GET /{*file}',
  'GET /{*page}',
];

const get = (url) => ({ method: 'GET', url });
const post = (url, data) => ({ method: 'POST', url, data });
const item = (kind, payload) => post('/outbox', { id: randomUUID(), kind, payload, createdAt: now() });
const now = () => new Date().toISOString();

/**
 * A row's `request(org, me)` makes what it needs in `org` and returns the request that `me` then sends.
 * - `may`: the roles that succeed in their own organization. The rest get `otherwise`, or `forbidden`.
 * - In another organization only a System Administrator succeeds, and everyone else gets `not_found`.
 * - `abroad`: the answers there, by role, where they differ from that.
 * - `personal`: it concerns the caller alone, so there is no other organization to try.
 */
const route = (covers, may, request, extra = {}) => ({ name: covers, covers, may, request, ...extra });
const variant = (row, how) => ({ ...row, name: `${row.covers} (${how})` });
const personal = { personal: true };

/** Refusing by role first gives nothing away, since no record is looked at. */
const roleFirst = (may) => ({ abroad: (role) => (may.includes(role) ? undefined : /forbidden|not_found/) });

const create = (entity, may, draft = () => ({}), extra = {}) =>
  route(
    `${entity}.create`,
    may,
    async (org, me) => item(`${entity}.create`, { ...org.draft(entity), ...(await draft(org, me)) }),
    { ...roleFirst(may), ...extra },
  );

const change = (entity, { id, version }, changes) =>
  item(`${entity}.update`, { id, baseVersion: version, changes });

const update = (entity, may, changes, draft = {}, extra = {}) =>
  route(`${entity}.update`, may, async (org) => change(entity, await org.add(entity, draft), changes), extra);

const remove = (entity, may, draft = {}) =>
  route(`${entity}.delete`, may, async (org) =>
    item(`${entity}.delete`, { id: (await org.add(entity, draft)).id }),
  );

const ownUser = (how, may, changes) =>
  variant(
    route('user.update', may, (_org, me) => change('user', me.user, changes(me)), personal),
    how,
  );

/** A task of `me` in their own organization, and of its worker in any other. */
const taskFor = (org, me) =>
  org.add('task', { assigneeId: me.user.orgId === org.id ? me.id : org.worker.id });
const assigneeOnly = { abroad: (role) => (role === 'sysAdmin' ? /forbidden/ : undefined) };

const ACCOUNT_ROUTES = [
  ['GET /users/:id/last-sync', (id) => get(`/users/${id}/last-sync`)],
  ['POST /users/:id/link', (id) => post(`/users/${id}/link`)],
  ['POST /users/:id/sign-out', (id) => post(`/users/${id}/sign-out`)],
  ['POST /users/:id/password', (id) => post(`/users/${id}/password`, { password: 'a new secret' })],
];

const MEDIA_ROUTES = [
  ['GET /media/:id', (url) => get(url)],
  ['GET /media/:id/thumbnail', (url) => get(`${url}/thumbnail`)],
  ['POST /media/:id/grant', (url) => post(`${url}/grant`)],
];

const SETUP = { directory: 'name', fieldDef: 'label', layer: 'name', dataTable: 'name' };
const locked = { layer: 'locked' };
const GEOJSON = {
  type: 'FeatureCollection',
  features: [{ type: 'Feature', geometry: POINT, properties: {} }],
};

export const PERMISSIONS = [
  route('GET /sync', ROLES, () => get('/sync?since='), personal),
  route('POST /outbox', ROLES, (_org, me) => change('user', me.user, { trackingEnabled: true }), personal),
  route('POST /outbox/audit', ROLES, () => post('/outbox/audit', { ids: [randomUUID()] }), personal),
  route('POST /tasks/delivered', ROLES, () => post('/tasks/delivered', { tasks: [] }), personal),
  route('POST /auth/logout', ROLES, () => post('/auth/logout'), {
    ...personal,
    // A token of its own, since this one ends it.
    sender: (server, me) => deviceOf(server, me.user),
    worksWithoutAccess: true,
  }),
  route(
    'POST /pings',
    ROLES,
    (_org, me) => post('/pings', { userId: me.id, lat: 1, lng: 2, at: now() }),
    personal,
  ),
  variant(
    route('POST /pings', [], (org) => post('/pings', { userId: org.worker.id, lat: 1, lng: 2, at: now() }), {
      abroad: () => /forbidden/,
    }),
    'for someone else',
  ),

  ...ACCOUNT_ROUTES.flatMap(([covers, to]) => [
    route(covers, ADMINS, async (org) => to((await org.add('user')).id)),
    variant(
      route(covers, SYS_ADMIN, async (org) => to((await org.add('user', { role: 'sysAdmin' })).id)),
      'of a System Administrator',
    ),
  ]),

  route(
    'POST /media',
    ROLES,
    async (org, me) => post('/media', await photoForm(await taskFor(org, me))),
    assigneeOnly,
  ),
  variant(
    route('POST /media', [], async (org) => post('/media', await photoForm(org.task))),
    'to a colleague’s task',
  ),
  ...MEDIA_ROUTES.map(([covers, to]) =>
    route(covers, DISPATCHERS, (org) => to(org.photoUrl), { otherwise: 'not_found' }),
  ),
  route(
    'POST /layers/:id/import',
    ADMINS,
    async (org) => post(`/layers/${(await org.add('layer')).id}/import`, GEOJSON),
    roleFirst(ADMINS),
  ),

  create('task', DISPATCHERS),
  update('task', DISPATCHERS, { title: 'Renamed' }),
  variant(update('task', DISPATCHERS, { status: 'cancelled' }), 'cancel'),
  variant(update('task', [], { status: 'accepted' }), 'accept a colleague’s'),
  ...[
    ['accept one’s own', ROLES, { status: 'accepted' }, assigneeOnly],
    ['rename one’s own', DISPATCHERS, { title: 'Renamed' }],
    ['cancel one’s own', DISPATCHERS, { status: 'cancelled' }],
  ].map(([how, may, changes, extra]) =>
    variant(
      route('task.update', may, async (org, me) => change('task', await taskFor(org, me), changes), extra),
      how,
    ),
  ),
  route('task.delete', [], (org) => item('task.delete', { id: org.task.id }), {
    otherwise: 'invalid',
    abroad: () => /invalid/,
  }),

  create('object', ROLES),
  update('object', ROLES, { attributes: { note: 'Leaks' } }),
  remove('object', ROLES),
  ...[
    create('object', ADMINS, (org) => org.draft('object', locked)),
    update('object', ADMINS, { attributes: { note: 'Leaks' } }, locked),
    remove('object', ADMINS, locked),
  ].map((row) => variant(row, 'on a layer with no editable roles')),

  ...Object.entries(SETUP).flatMap(([entity, naming]) => [
    create(entity, ADMINS),
    route(`${entity}.update`, ADMINS, async (org) =>
      change(entity, await org.add(entity), { [naming]: randomUUID() }),
    ),
    remove(entity, ADMINS),
  ]),

  create('user', ADMINS),
  update('user', ADMINS, { name: 'Renamed' }),
  remove('user', ADMINS),
  variant(update('user', ADMINS, { blocked: true }), 'block'),
  variant(update('user', ADMINS, { blocked: false }, { blocked: true }), 'unblock'),
  variant(update('user', ADMINS, { trackingEnabled: true }), 'track a colleague'),
  variant(update('user', SYS_ADMIN, { role: 'sysAdmin' }), 'grant System Administrator'),
  ...[
    create('user', SYS_ADMIN, () => ({ role: 'sysAdmin' })),
    update('user', SYS_ADMIN, { role: 'worker' }, { role: 'sysAdmin' }),
    remove('user', SYS_ADMIN, { role: 'sysAdmin' }),
  ].map((row) => variant(row, 'a System Administrator')),
  ownUser('own name', ADMINS, () => ({ name: randomUUID() })),
  ownUser('raise or lower own role', [], ({ user }) => ({
    role: user.role === 'sysAdmin' ? 'admin' : 'sysAdmin',
  })),
  ownUser('own role, by one step', [], ({ user }) => ({
    role: ROLES[(ROLES.indexOf(user.role) + 1) % ROLES.length],
  })),
  ownUser('block oneself', [], () => ({ blocked: true })),
  variant(
    route('user.update', [], (org, me) => change('user', me.user, { orgId: org.id }), {
      otherwise: 'invalid',
      abroad: () => /invalid/,
    }),
    'move oneself',
  ),
  variant(
    route('user.delete', [], (_org, me) => item('user.delete', { id: me.id }), personal),
    'oneself',
  ),

  create('organization', SYS_ADMIN, undefined, personal),
  route('organization.update', ADMINS, (org) => change('organization', org, { name: randomUUID() })),
  variant(
    route('organization.update', SYS_ADMIN, (org) => change('organization', org, { accessActive: true })),
    'access',
  ),
  route(
    'organization.delete',
    SYS_ADMIN,
    async (org) => item('organization.delete', { id: (await org.add('organization')).id }),
    { ...personal, otherwise: 'not_found' },
  ),
  variant(
    route('organization.delete', [], (org) => item('organization.delete', { id: org.id }), {
      otherwise: (role) => (role === 'sysAdmin' ? 'invalid' : 'forbidden'),
      abroad: (role) => (role === 'sysAdmin' ? /invalid/ : undefined),
    }),
    'one in use',
  ),
];

const choice = (directoryId) => ({ key: 'kind', label: 'Kind', type: 'choice', directoryId });
const valueOf = (def, value) => ({ fields: [{ defId: def.id, value }] });

/** Each place where a record names another: the entity, and the fields that name one of `there` from `here`. */
export const REFERENCES = [
  ['task', 'assigneeId', (_here, there) => ({ assigneeId: there.worker.id })],
  ['task', 'serviceObjectId', (_here, there) => ({ serviceObjectId: there.object.id })],
  ['task', 'a field', (_here, there) => valueOf(there.choiceField, null)],
  ['task', 'a choice', (here, there) => valueOf(here.choiceField, there.directory.items[0].id)],
  ['task', 'a Data Objects value', (here, there) => valueOf(here.objectsField, [there.object.id])],
  ['object', 'a choice', (_here, there) => ({ attributes: { kind: there.directory.items[0].id } })],
  ['layer', 'an attribute’s directory', (_here, there) => ({ schema: [choice(there.directory.id)] })],
  ['dataTable', 'layerId', (_here, there) => ({ layerId: there.layer.id })],
  ['dataTable', 'a column’s directory', (_here, there) => ({ columns: [choice(there.directory.id)] })],
  ['fieldDef', 'directoryId', (_here, there) => ({ type: 'choice', directoryId: there.directory.id })],
  ['fieldDef', 'dataTableId', (_here, there) => ({ type: 'dataObjects', dataTableId: there.table.id })],
];
