import type { ServerResponse } from 'node:http';
import path from 'node:path';
import express, { Router, type RequestHandler } from 'express';
import type { Backend } from '../services/backend';
import { HASHED_NAME, brotliOf, serviceWorkerOf } from '../services/webBuild';

/** Scripts, styles and fonts. The pattern lets no path climb out of the build. */
const COMPRESSIBLE = /^(\/[\w@-][\w@.-]*)+\.(js|css|ttf)$/;

function setHeaders(response: ServerResponse, file: string): void {
  response.setHeader(
    'Cache-Control',
    HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

const precompressed =
  (webRoot: string): RequestHandler =>
  async (request, response, next) => {
    const name = request.path;
    if (!COMPRESSIBLE.test(name) || !HASHED_NAME.test(name) || !request.acceptsEncodings('br')) return next();
    const body = await brotliOf(path.join(webRoot, name)).catch(() => null);
    if (!body) return next();
    setHeaders(response, name);
    response.type(path.extname(name)).vary('Accept-Encoding').set('Content-Encoding', 'br').send(body);
  };

/** The web build. Any page address gets the app, which routes itself. */
export function webRoutes({ settings: { webRoot } }: Backend): Router {
  const router = Router();
  if (!webRoot) return router;
  return router
    .get('/sw.js', async (_request, response) => {
      response.type('js').send(await serviceWorkerOf(webRoot));
    })
    .get('/{*file}', precompressed(webRoot))
    .use(express.static(webRoot, { setHeaders }))
    .get('/{*page}', (request, response, next) => {
      if (request.headers.accept?.includes('text/html')) response.sendFile('index.html', { root: webRoot });
      else next();
    });
}
