import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Backend, Settings } from '../services/backend';

const PREFLIGHT_SECONDS = 600;

function mapOrigins({ mapboxToken, mapStyleUrl = '' }: Settings): string[] {
  return [
    ...(mapboxToken ? ['https://api.mapbox.com', 'https://*.tiles.mapbox.com'] : []),
    ...(/^https?:/i.test(mapStyleUrl) ? [new URL(mapStyleUrl).origin] : []),
  ];
}

/** What every reply needs. The routes that phones poll send nothing more. */
export function apiHeaders({ settings: { corsOrigins } }: Backend): RequestHandler[] {
  const plain: RequestHandler = (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store').setHeader('X-Content-Type-Options', 'nosniff');
    next();
  };
  return corsOrigins?.length ? [plain, cors({ origin: corsOrigins, maxAge: PREFLIGHT_SECONDS })] : [plain];
}

/** What a browser needs on pages and files: the content security policy and its companions. */
export function pageHeaders({ settings }: Backend): RequestHandler {
  const local = ["'self'", 'blob:', 'data:'];
  const withMap = [...local, ...mapOrigins(settings)];
  return helmet({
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
  });
}
