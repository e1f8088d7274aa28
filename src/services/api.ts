import axios, { isAxiosError, type AxiosRequestConfig, type CreateAxiosDefaults } from 'axios';
import type { z } from 'zod';
import { ERROR_STATUS, Refusal, type ErrorBody } from '../../domain';

const TIMEOUT_MS = 30_000;

/** No answer from our API: no signal, a timeout, or a proxy's or Wi-Fi portal's page in its place. */
export class Unreachable extends Error {}

const noSignal = () => new Unreachable('No connection to the server.');
const stranger = () =>
  new Unreachable('Something other than the server answered. If this Wi-Fi has a login page, sign in there.');

export interface Api {
  readonly baseUrl: string;
  readonly token: string | undefined;
  /** Resolves with a reply that fits `reply`. Rejects with a `Refusal` or `Unreachable`, and nothing else. */
  call<Schema extends z.ZodType>(reply: Schema, request: AxiosRequestConfig): Promise<z.output<Schema>>;
  /** Aborts what is in flight and drops every later reply. */
  close(): void;
}

export interface ApiOptions {
  baseUrl: string;
  token?: string;
  /** Hears each of the API's own refusals of this token's requests. */
  onRefusal?: (refusal: Refusal) => void;
  defaults?: CreateAxiosDefaults;
}

/** Only our own JSON, under its own status, counts as the API's word. */
function failureOf(error: unknown): Refusal | Unreachable {
  if (!isAxiosError<Partial<ErrorBody> | null>(error) || !error.response?.status) return noSignal();
  const { status, data } = error.response;
  if (data?.error && ERROR_STATUS[data.error] === status && typeof data.message === 'string') {
    return Refusal.from(data as ErrorBody);
  }
  if (status === 413)
    return new Unreachable('A proxy in front of the server refuses this much data. Tell your administrator.');
  return status >= 500
    ? new Unreachable(`The server is not working right now (error ${status}).`)
    : stranger();
}

/** One client a sign-in, so that a late reply can never be taken for the next person's. */
export function createApi({ baseUrl, token, onRefusal, defaults }: ApiOptions): Api {
  const inFlight = new Set<AbortController>();
  let closed = false;

  // No default Content-Type: axios would turn multipart bodies into JSON.
  const http = axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    timeout: TIMEOUT_MS,
    ...defaults,
  });
  // The API has one kind of reply, and each poll would pay for the header.
  http.defaults.headers.common.Accept = false;
  if (token) http.defaults.headers.common.Authorization = `Bearer ${token}`;
  http.interceptors.response.use(undefined, (error: unknown) => {
    const failure = closed ? noSignal() : failureOf(error);
    if (failure instanceof Refusal) onRefusal?.(failure);
    throw failure;
  });

  return {
    baseUrl,
    token,
    async call(reply, request) {
      if (closed || request.signal?.aborted) throw noSignal();
      const controller = new AbortController();
      request.signal?.addEventListener?.('abort', () => controller.abort());
      inFlight.add(controller);
      try {
        const { data } = await http.request<unknown>({ ...request, signal: controller.signal });
        if (closed) throw noSignal();
        const parsed = reply.safeParse(data);
        if (!parsed.success) throw stranger();
        return parsed.data;
      } finally {
        inFlight.delete(controller);
      }
    },
    close() {
      closed = true;
      for (const controller of inFlight) controller.abort();
    },
  };
}

/** What to tell a person about a failure. */
export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong.';
