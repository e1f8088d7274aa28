import { Router, type Request } from 'express';
import { z } from 'zod';
import { Refusal, canManageUser, canSeeOrganization, parseOrRefuse, passwordSchema } from '../../../domain';
import { callerOf } from '../middleware/authenticate';
import { jsonBody } from '../middleware/json';
import { idOf } from '../middleware/pathId';
import { throttleGuesses } from '../middleware/throttle';
import { signOutEverywhere } from '../services/accounts';
import type { Backend } from '../services/backend';
import { issueLink } from '../services/links';
import { confirmPassword, storePassword } from '../services/passwords';
import { findAccount } from '../services/tokens';

const newPasswordSchema = z.object({ password: passwordSchema, current: z.string().max(500).nullish() });

export function userRoutes(backend: Backend): Router {
  const { db, settings } = backend;

  /** The account in the path, if the caller may manage it. */
  async function managed(request: Request, { orOwn = false } = {}) {
    const { user: caller } = await callerOf(backend, request);
    const account = await findAccount(db, idOf(request));
    if (!account || account.user.deleted || !canSeeOrganization(caller, account.user.orgId)) {
      throw new Refusal('not_found', 'There is no such user.');
    }
    const own = caller.id === account.user.id;
    if (!(own && orOwn) && !canManageUser(caller, account.user)) {
      throw new Refusal('forbidden', 'You may not manage this user.');
    }
    return { ...account, own };
  }

  const throttle = throttleGuesses(async (request) => (await callerOf(backend, request)).user.id);

  return Router()
    .get('/users/:id/last-sync', async (request, response) => {
      response.json({ lastSyncAt: (await managed(request)).lastSyncAt });
    })
    .post('/users/:id/link', async (request, response) => {
      const { user } = await managed(request);
      response.json(
        await issueLink(db, user.id, settings.publicUrl ?? `${request.protocol}://${request.host}`),
      );
    })
    .post('/users/:id/sign-out', async (request, response) => {
      await signOutEverywhere(db, (await managed(request)).user.id);
      response.json({});
    })
    .post('/users/:id/password', ...throttle, jsonBody, async (request, response) => {
      const { user, own } = await managed(request, { orOwn: true });
      const { password, current } = parseOrRefuse(newPasswordSchema, request.body);
      if (own) await confirmPassword(db, user.id, current ?? '');
      await storePassword(db, user.id, password);
      response.json({});
    });
}
