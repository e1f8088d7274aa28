import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Backend, Settings } from '../services/backend';

function mapOrigins({ mapboxToken, mapStyleUrl = '' }: Settings): string[] {
  return [
    ...(mapboxToken ? ['https://api.mapbox.com', 'https://*.tiles.mapbox.com'] : []),
    ...(/^https?:/i.test(mapStyleUrl) ? [new URL(mapStyleUrl).origin] : []),
  ];
}

/** Headers for every reply. */
export function protect({ settings }: Backend): RequestHandler[] {
  const local = ["'self'", 'blob:', 'data:'];
  const withMap = [...local, ...mapOrigins(settings)];
  return [
    helmet({
      contentSecurityPolicy: {
        directives: {
          styleSrc: ["'self'", "'unsafe-inline'"],
          fontSrc: local,
          imgSrc: withMap,
          connectSrc: withMap,
          mediaSrc: local,
          workerSrc: ["'self'", 'blob:'],
          // An office network may serve plain HTTP.
          upgradeInsecureRequests: null,
        },
      },
      // Map providers check the origin of a restricted token.
      referrerPolicy: { policy: 'strict-origin' },
      strictTransportSecurity: { includeSubDomains: false },
    }),
    cors({ origin: settings.corsOrigins?.length ? settings.corsOrigins : false }),
    (_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    },
  ];
}
