import { Router } from 'express';
import { locationPingSchema, parseOrRefuse } from '../../../domain';
import { callerOf } from '../middleware/authenticate';
import { jsonBody } from '../middleware/json';
import type { Backend } from '../services/backend';
import { receivePing } from '../services/pings';

export function pingRoutes(backend: Backend): Router {
  return Router().post('/pings', jsonBody, async (request, response) => {
    const { user } = await callerOf(backend, request);
    await receivePing(backend, user, parseOrRefuse(locationPingSchema, request.body));
    response.json({});
  });
}
