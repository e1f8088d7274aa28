import {
  Refusal,
  emptyReplySchema,
  lastSyncSchema,
  linkPreviewSchema,
  personalLinkSchema,
  signInReplySchema,
  type SignIn,
} from '../../domain';
import { createApi, type Api } from './api';
import { serverUrl } from './device/serverUrl';
import { deviceStorage } from './device/storage';
import { newId } from './ids';
import { LINK_DEVICE } from './savedSession';

const post = (url: string, data?: object) => ({ method: 'POST', url, data });

/** Carries no token, so its refusals can never end the current sign-in. */
const anonymous = () => createApi({ baseUrl: serverUrl() });

/** Covers a device whose storage is failing. */
let unansweredId: string | undefined;

const heldDeviceId = async () =>
  unansweredId ?? (await deviceStorage.getMany([LINK_DEVICE]).catch(() => []))[0] ?? undefined;

/** Whether trying the same link again cannot help. */
export const isFinalRefusal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.code !== 'unavailable';

export const requestSignIn = (email: string, password: string) =>
  anonymous().call(signInReplySchema, post('/auth/login', { email, password }));

export const previewLink = async (code: string) =>
  anonymous().call(linkPreviewSchema, post('/auth/link/preview', { code, deviceId: await heldDeviceId() }));

/** Spends a link and hands the sign-in to `keep`. Until that succeeds, this device may repeat it. */
export async function redeemLink(code: string, keep: (signIn: SignIn) => Promise<void>): Promise<void> {
  const deviceId = (unansweredId = (await heldDeviceId()) ?? newId());
  await deviceStorage.set(LINK_DEVICE, deviceId).catch(() => undefined);
  const forget = () => {
    unansweredId = undefined;
    return deviceStorage.remove([LINK_DEVICE]).catch(() => undefined);
  };
  try {
    await keep(await anonymous().call(signInReplySchema, post('/auth/link', { code, deviceId })));
    await forget();
  } catch (error) {
    if (isFinalRefusal(error)) await forget();
    throw error;
  }
}

/** Best effort: with no signal, the token is only erased from this device. */
export const revokeToken = (token: string | undefined) =>
  createApi({ baseUrl: serverUrl(), token })
    .call(emptyReplySchema, { ...post('/auth/logout'), timeout: 10_000 })
    .catch(() => undefined);

export const issueLink = (api: Api, userId: string) =>
  api.call(personalLinkSchema, post(`/users/${userId}/link`));

export const endAllSignIns = (api: Api, userId: string) =>
  api.call(emptyReplySchema, post(`/users/${userId}/sign-out`));

export const savePassword = (api: Api, userId: string, passwords: { password: string; current?: string }) =>
  api.call(emptyReplySchema, post(`/users/${userId}/password`, passwords));

export const fetchLastSync = (api: Api, userId: string) =>
  api.call(lastSyncSchema, { url: `/users/${userId}/last-sync`, timeout: 5_000 });
