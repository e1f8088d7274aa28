import { Router } from 'express';
import { z } from 'zod';
import { emailKey, parseOrRefuse } from '../../../domain';
import { callerOf } from '../middleware/authenticate';
import { jsonBody } from '../middleware/json';
import { throttleGuesses } from '../middleware/throttle';
import type { Backend } from '../services/backend';
import { previewLink, redeemLink } from '../services/links';
import { signInWithPassword } from '../services/passwords';
import { endToken } from '../services/tokens';

const text = z.string().max(500);
const loginSchema = z.object({ email: text, password: text });
const linkSchema = z.object({ code: text, deviceId: text.optional() });

export function authRoutes(backend: Backend): Router {
  return Router()
    .post(
      '/auth/login',
      jsonBody,
      ...throttleGuesses((request) => emailKey(parseOrRefuse(loginSchema, request.body).email)),
      async (request, response) => {
        const { email, password } = parseOrRefuse(loginSchema, request.body);
        response.json(await signInWithPassword(backend, email, password));
      },
    )
    .post('/auth/link', jsonBody, async (request, response) => {
      const { code, deviceId } = parseOrRefuse(linkSchema, request.body);
      response.json(await redeemLink(backend, code, deviceId));
    })
    .post('/auth/link/preview', jsonBody, async (request, response) => {
      response.json(await previewLink(backend, parseOrRefuse(linkSchema, request.body).code));
    })
    .post('/auth/logout', async (request, response) => {
      await endToken(backend.db, (await callerOf(backend, request)).deviceId);
      response.json({});
    });
}
