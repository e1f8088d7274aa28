import { Router } from 'express';
import type { Backend } from '../services/backend';

export function userRoutes(_backend: Backend): Router {
  return Router();
}
