import type { Request } from 'express';
import type { Backend } from '../services/backend';
import { authenticate, type Caller } from '../services/tokens';

/** The request's bearer token; empty when it has none. */
export const tokenOf = (request: Request): string =>
  /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** The caller behind a request's bearer token. Every route that holds data starts here. */
export const callerOf = (backend: Backend, request: Request): Promise<Caller> =>
  authenticate(backend, tokenOf(request));
