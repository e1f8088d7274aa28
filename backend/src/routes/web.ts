import type { ServerResponse } from 'node:http';
import express, { Router } from 'express';
import type { Backend } from '../services/backend';

/** Expo puts a content hash in the names of bundles and assets, so such a file never changes. */
const HASHED_NAME = /[-.][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;

function setHeaders(response: ServerResponse, file: string): void {
  response.setHeader(
    'Cache-Control',
    HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** The web build. Any page address gets the app, which routes itself. */
export function webRoutes({ settings: { webRoot } }: Backend): Router {
  const router = Router();
  if (!webRoot) return router;
  return router.use(express.static(webRoot, { setHeaders })).get('/{*page}', (request, response, next) => {
    if (request.headers.accept?.includes('text/html')) response.sendFile('index.html', { root: webRoot });
    else next();
  });
}
