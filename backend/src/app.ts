import compression from 'compression';
import express, { type Express } from 'express';
import { Refusal } from '../../domain';
import { answerErrors } from './middleware/errors';
import { apiHeaders, pageHeaders } from './middleware/protect';
import { appLinkRoutes } from './routes/appLinks';
import { authRoutes } from './routes/auth';
import { healthRoutes } from './routes/health';
import { layerRoutes } from './routes/layers';
import { mapRoutes } from './routes/map';
import { mediaRoutes } from './routes/media';
import { pingRoutes } from './routes/pings';
import { syncRoutes } from './routes/sync';
import { userRoutes } from './routes/users';
import { webRoutes } from './routes/web';
import type { Backend } from './services/backend';

const ROUTES = [
  healthRoutes,
  authRoutes,
  userRoutes,
  mediaRoutes,
  mapRoutes,
  pingRoutes,
  layerRoutes,
  appLinkRoutes,
  webRoutes,
];

/** A shorter reply leaves in one burst of packets, so compressing it only delays it. */
const COMPRESS_FROM = '4kb';

export function createApp(backend: Backend): Express {
  return express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', backend.settings.trustProxy ?? false)
    .use(apiHeaders(backend), compression({ threshold: COMPRESS_FROM }))
    .use(syncRoutes(backend))
    .use(pageHeaders(backend))
    .use(ROUTES.map((routes) => routes(backend)))
    .use(() => {
      throw new Refusal('not_found', 'There is no such route.');
    })
    .use(answerErrors(backend.log));
}
