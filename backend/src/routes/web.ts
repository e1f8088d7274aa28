import express, { Router } from 'express';
import type { Backend } from '../services/backend';

/** The web build. Any page address gets the app, which routes itself. */
export function webRoutes({ settings: { webRoot } }: Backend): Router {
  const router = Router();
  if (!webRoot) return router;
  return router.use(express.static(webRoot)).get('/{*page}', (request, response, next) => {
    if (request.headers.accept?.includes('text/html')) response.sendFile('index.html', { root: webRoot });
    else next();
  });
}
