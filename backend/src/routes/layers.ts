import { Router } from 'express';
import type { Backend } from '../services/backend';

export function layerRoutes(_backend: Backend): Router {
  return Router();
}
