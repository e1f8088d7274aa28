import express, { Router, type Request, type Response } from 'express';
import { IMPORT_BYTES, IMPORT_LIMIT_TEXT, Refusal } from '../../../domain';
import { callerOf } from '../middleware/authenticate';
import type { Backend } from '../services/backend';
import { findLayerToFill, importLayer } from '../services/import/importLayer';

const rawBody = express.raw({ type: () => true, limit: IMPORT_BYTES });

const readFile = (request: Request, response: Response) =>
  new Promise<Uint8Array>((resolve, reject) =>
    rawBody(request, response, (error?: { status?: number }) => {
      if (error) reject(error.status === 413 ? new Refusal('too_large', IMPORT_LIMIT_TEXT) : error);
      else resolve((request.body as Buffer | undefined) ?? new Uint8Array());
    }),
  );

export function layerRoutes(backend: Backend): Router {
  return Router().post('/layers/:id/import', async (request, response) => {
    const { user } = await callerOf(backend, request);
    // Before the body, so that only an administrator can make the server hold a large file.
    await findLayerToFill(backend.db, user, request.params.id);
    response.json(await importLayer(backend, user, request.params.id, await readFile(request, response)));
  });
}
