import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { Refusal } from '../../../domain';
import { WrongPassword } from '../services/passwords';

const WINDOW_MINUTES = 15;
const PER_ACCOUNT = 10;
const PER_ADDRESS = 300;

const addressOf = (request: Request) => ipKeyGenerator(request.ip ?? '');

const failuresUpTo = (limit: number, keyGenerator: (request: Request) => string | Promise<string>) =>
  rateLimit({
    limit,
    keyGenerator,
    windowMs: WINDOW_MINUTES * 60_000,
    legacyHeaders: false,
    // For Retry-After.
    standardHeaders: true,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => !(response.locals.refusal instanceof WrongPassword),
    handler: (_request, _response, next) =>
      next(
        new Refusal(
          'rate_limited',
          `Too many wrong passwords. Try again in ${WINDOW_MINUTES} minutes, or use a personal link.`,
        ),
      ),
  });

/** Counts by account and address together, so that neither a stranger nor a colleague on the same Wi-Fi locks a worker out. */
export const throttleGuesses = (
  accountOf: (request: Request) => string | Promise<string>,
): RequestHandler[] => [
  failuresUpTo(PER_ADDRESS, addressOf),
  failuresUpTo(PER_ACCOUNT, async (request) => `${addressOf(request)} ${await accountOf(request)}`),
];
