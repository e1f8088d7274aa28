import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ERROR_STATUS, Refusal } from '../../../domain';
import { TooBusy } from '../services/load';

/** Express and its body parser mark the faults of a request with an HTTP status. */
function requestFault(error: unknown): Refusal | undefined {
  const { status, type } = error as { status?: number; type?: string };
  // A body that was cut off says nothing about the item, so it must not get a final answer.
  if (type === 'request.aborted' || type === 'request.size.invalid') {
    return new Refusal('unavailable', 'The request was cut off.');
  }
  if (status === 413) return new Refusal('too_large', 'The request is too large.');
  if (status === 415) return new Refusal('unsupported_media', 'The request must be UTF-8 JSON.');
  if (status === 400)
    return new Refusal('invalid', 'The request is not valid JSON, or its address is malformed.');
  if (status === 412 || status === 416)
    return new Refusal('invalid', 'The file has no such range or version.');
  return undefined;
}

/** Database errors also carry the failing row, which may hold a hash. */
function describe(error: unknown) {
  const { name, message, stack, code } = Object(error) as NodeJS.ErrnoException;
  return { name, message, stack, code };
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    let refusal = error instanceof Refusal ? error : requestFault(error);
    if (!refusal) {
      // The route's pattern, since an address may hold a link's code or a grant.
      const route = (request.route as { path: string } | undefined)?.path;
      log.error({ error: describe(error), method: request.method, route }, 'request failed');
      refusal = new Refusal('unavailable', 'The server cannot do that right now. Try again shortly.');
    }
    response.locals.refusal = refusal;
    if (response.headersSent) return void response.destroy();
    // A file route may already have set its own type and caching.
    response.type('json').set('Cache-Control', 'no-store');
    if (refusal instanceof TooBusy) response.set('Retry-After', String(refusal.retryAfterSeconds));
    response.status(ERROR_STATUS[refusal.code]).json(refusal.body);
  };
