import {
  emptyReplySchema,
  lastSyncSchema,
  linkPreviewSchema,
  personalLinkSchema,
  signInReplySchema,
} from '../../domain';
import { createApi, type Api } from './api';
import { serverUrl } from './device/serverUrl';
import { newId } from './ids';

const post = (url: string, data?: object) => ({ method: 'POST', url, data });

/** Carries no token, so its refusals can never end the current sign-in. */
const anonymous = () => createApi({ baseUrl: serverUrl() });

/** Lets this run of the app repeat a redemption whose reply was lost. */
let deviceId: string | undefined;

export const requestSignIn = (email: string, password: string) =>
  anonymous().call(signInReplySchema, post('/auth/login', { email, password }));

export const previewLink = (code: string) =>
  anonymous().call(linkPreviewSchema, post('/auth/link/preview', { code }));

export const redeemLink = (code: string) =>
  anonymous().call(signInReplySchema, post('/auth/link', { code, deviceId: (deviceId ??= newId()) }));

/** Best effort: with no signal, the token is only erased from this device. */
export const revokeToken = (token: string | undefined) =>
  createApi({ baseUrl: serverUrl(), token })
    .call(emptyReplySchema, { ...post('/auth/logout'), timeout: 3_000 })
    .catch(() => undefined);

export const issueLink = (api: Api, userId: string) =>
  api.call(personalLinkSchema, post(`/users/${userId}/link`));

export const endAllSignIns = (api: Api, userId: string) =>
  api.call(emptyReplySchema, post(`/users/${userId}/sign-out`));

export const savePassword = (api: Api, userId: string, passwords: { password: string; current?: string }) =>
  api.call(emptyReplySchema, post(`/users/${userId}/password`, passwords));

export const fetchLastSync = (api: Api, userId: string) =>
  api.call(lastSyncSchema, { url: `/users/${userId}/last-sync`, timeout: 5_000 });
