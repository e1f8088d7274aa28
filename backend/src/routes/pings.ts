import { Router } from 'express';
import { parseOrRefuse, pingRequestSchema } from '../../../domain';
import { callerOf } from '../middleware/authenticate';
import { jsonBody } from '../middleware/json';
import type { Backend } from '../services/backend';
import { receivePing, trackingState } from '../services/pings';

export function pingRoutes(backend: Backend): Router {
  return Router().post('/pings', jsonBody, async (request, response) => {
    const { user } = await callerOf(backend, request);
    const { taskIds, ...ping } = parseOrRefuse(pingRequestSchema, request.body);
    await receivePing(backend, user, ping);
    response.json(taskIds ? await trackingState(backend, user, taskIds) : {});
  });
}
