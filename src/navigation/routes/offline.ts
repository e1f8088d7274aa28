import { NewOfflineArea } from '../../screens/field/NewOfflineArea';
import { OfflineAreas } from '../../screens/field/OfflineAreas';
import type { RouteDefs } from '../routeDef';

export type OfflineParams = { OfflineAreas: undefined; NewOfflineArea: undefined };

export const offlineRoutes: RouteDefs<OfflineParams> = {
  OfflineAreas: { component: OfflineAreas, title: 'Offline areas', path: 'offline-areas' },
  NewOfflineArea: { component: NewOfflineArea, title: 'New offline area', path: 'offline-areas/new' },
};
