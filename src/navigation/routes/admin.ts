import type { RouteDefs } from '../routeDef';

export type AdminParams = Record<never, never>;

export const adminRoutes: RouteDefs<AdminParams> = {};
