import { Router } from 'express';
import {
  IMPORT_BYTES,
  IMPORT_LIMIT_TEXT,
  Refusal,
  importOptionsSchema,
  parseOrRefuse,
} from '../../../domain';
import { callerOf } from '../middleware/authenticate';
import { idOf } from '../middleware/pathId';
import type { Backend } from '../services/backend';
import { importLayer } from '../services/import/importLayer';

export function layerRoutes(backend: Backend): Router {
  return Router().post('/layers/:id/import', async (request, response) => {
    const { user } = await callerOf(backend, request);
    const options = parseOrRefuse(importOptionsSchema, request.query);
    if (Number(request.get('Content-Length')) > IMPORT_BYTES)
      throw new Refusal('too_large', IMPORT_LIMIT_TEXT);
    try {
      if (request.is('multipart'))
        throw new Refusal('unsupported_media', 'Send the GeoJSON file as the body, not in a form.');
      const report = await backend.load.asImport(request.iterator({ destroyOnReturn: false }), (file) =>
        importLayer(backend, user, idOf(request), options, file),
      );
      response.json(report);
    } catch (error) {
      throw request.readableAborted ? new Refusal('unavailable', 'The request was cut off.') : error;
    } finally {
      // A browser reads a refusal only once it has sent the rest of the file.
      request.resume();
    }
  });
}
