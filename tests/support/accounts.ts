import { clientFor } from './client';
import { PASSWORD } from './crew';

/** The account routes, as the people of a `testWorld` use them. */
export function accountsOf(world) {
  const post = (path, body, config) => clientFor(world.server.url).http.post(path, body, config);
  return {
    linkFor: async ({ id }) => (await world.sysAdmin.http.post(`/users/${id}/link`)).data,
    setBlocked: ({ user }, blocked = true) => world.sysAdmin.update('user', user, { blocked }),
    setAccess: (accessActive) => world.sysAdmin.update('organization', { id: world.orgId }, { accessActive }),
    signOutAll: ({ id }) => world.admin.http.post(`/users/${id}/sign-out`),
    login: (email, password = PASSWORD, config = {}) => post('/auth/login', { email, password }, config),
    redeem: (code, deviceId) => post('/auth/link', { code, deviceId }),
    preview: (code, deviceId) => post('/auth/link/preview', { code, deviceId }),
    /** `ok`, or the code that a token is refused with. */
    standingOf: async ({ token }) =>
      (await clientFor(world.server.url, token).http.get('/sync')).data.error ?? 'ok',
  };
}

/** Moves `Date.now` on, until the mocks are restored. */
export function skipTime(ms) {
  const later = Date.now() + ms;
  jest.spyOn(Date, 'now').mockImplementation(() => later);
}
