import { Router } from 'express';
import type { Backend } from '../services/backend';

export function mapRoutes(_backend: Backend): Router {
  return Router();
}
