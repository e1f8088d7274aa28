import { Router } from 'express';
import { z } from 'zod';
import { auditRequestSchema, deliveryRequestSchema, outboxItemSchema, parseOrRefuse } from '../../../domain';
import { callerOf } from '../middleware/authenticate';
import { jsonBody, sendJson } from '../middleware/json';
import type { Backend } from '../services/backend';
import { recordDeliveries } from '../services/delivery';
import { findMissing, receiveItem } from '../services/outbox';
import { pullPage } from '../services/sync';

const querySchema = z.object({ since: z.string().max(200).default('') });

export function syncRoutes(backend: Backend): Router {
  return Router()
    .get('/sync', async (request, response) => {
      const caller = await callerOf(backend, request);
      sendJson(response, await pullPage(backend, caller, parseOrRefuse(querySchema, request.query).since));
    })
    .post('/outbox', jsonBody, async (request, response) => {
      const caller = await callerOf(backend, request);
      const item = parseOrRefuse(outboxItemSchema, request.body);
      const minimal = request.headers.prefer === 'return=minimal';
      const { status, body } = await receiveItem(backend, caller, item, { minimal });
      sendJson(response, body, status);
    })
    .post('/outbox/audit', jsonBody, async (request, response) => {
      const caller = await callerOf(backend, request);
      const { ids } = parseOrRefuse(auditRequestSchema, request.body);
      response.json({ missing: await findMissing(backend, caller, ids) });
    })
    .post('/tasks/delivered', jsonBody, async (request, response) => {
      const caller = await callerOf(backend, request);
      await recordDeliveries(backend, caller, parseOrRefuse(deliveryRequestSchema, request.body).tasks);
      response.json({});
    });
}
