import type { RequestHandler } from 'express';
import type { Backend } from '../services/backend';

/** Headers for every reply. */
export function protect(_backend: Backend): RequestHandler[] {
  return [
    (_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    },
  ];
}
