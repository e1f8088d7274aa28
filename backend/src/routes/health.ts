import { Router } from 'express';
import { checkDatabase, type Backend } from '../services/backend';

export function healthRoutes(backend: Backend): Router {
  return Router().get('/health', async (_request, response) => {
    await checkDatabase(backend);
    response.json({ ok: true });
  });
}
