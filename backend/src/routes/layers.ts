import { Router } from 'express';
import {
  IMPORT_BYTES,
  IMPORT_LIMIT_TEXT,
  Refusal,
  importOptionsSchema,
  parseOrRefuse,
} from '../../../domain';
import { callerOf } from '../middleware/authenticate';
import type { Backend } from '../services/backend';
import { importLayer } from '../services/import/importLayer';

export function layerRoutes(backend: Backend): Router {
  return Router().post('/layers/:id/import', async (request, response) => {
    const { user } = await callerOf(backend, request);
    const options = parseOrRefuse(importOptionsSchema, request.query);
    if (Number(request.get('Content-Length')) > IMPORT_BYTES)
      throw new Refusal('too_large', IMPORT_LIMIT_TEXT);
    try {
      const file = request.iterator({ destroyOnReturn: false });
      response.json(await importLayer(backend, user, request.params.id, options, file));
    } catch (error) {
      throw request.readableAborted ? new Refusal('unavailable', 'The request was cut off.') : error;
    } finally {
      // A browser reads a refusal only once it has sent the rest of the file.
      request.resume();
    }
  });
}
