import { Profile } from '../../screens/auth/Profile';
import type { RouteDefs } from '../routeDef';

export type AccessParams = { Profile: undefined };

export const accessRoutes: RouteDefs<AccessParams> = {
  Profile: { component: Profile, title: 'Profile', path: 'settings/profile' },
};
