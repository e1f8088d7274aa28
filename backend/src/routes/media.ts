import { Router } from 'express';
import type { Backend } from '../services/backend';

export function mediaRoutes(_backend: Backend): Router {
  return Router();
}
