import { Router } from 'express';
import { z } from 'zod';
import { emailKey, parseOrRefuse } from '../../../domain';
import { tokenOf } from '../middleware/authenticate';
import { jsonBody } from '../middleware/json';
import { throttleGuesses } from '../middleware/throttle';
import type { Backend } from '../services/backend';
import { previewLink, redeemLink } from '../services/links';
import { signInWithPassword } from '../services/passwords';
import { signOut } from '../services/tokens';

const text = z.string().max(500);
const loginSchema = z.object({ email: text, password: text });
const linkSchema = z.object({ code: text, deviceId: text.nullish().transform((id) => id?.trim()) });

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
      const { code, deviceId } = parseOrRefuse(linkSchema, request.body);
      response.json(await previewLink(backend, code, deviceId));
    })
    .post('/auth/logout', async (request, response) => {
      await signOut(backend, tokenOf(request));
      response.json({});
    });
}
