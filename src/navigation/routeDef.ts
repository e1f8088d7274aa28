import type { ComponentType } from 'react';
import type { User } from '../../domain';

export interface RouteDef {
  /** Reads its params with `useParams`. */
  component: ComponentType;
  title: string;
  /** Its address in the web build. It must not start like one of the API's routes. */
  path: string;
  /** For a screen that the sync banner would only repeat. */
  noBanner?: boolean;
  /** Without this, everyone. For others the route does not exist, by link or by address. */
  allowed?: (user: User) => boolean;
}

export type RouteDefs<Params> = Record<keyof Params, RouteDef>;
