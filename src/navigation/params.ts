import { useRoute, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native';
import type { AccessParams } from './routes/access';
import type { AdminParams } from './routes/admin';
import type { MapParams } from './routes/map';
import type { MediaParams } from './routes/media';
import type { OfflineParams } from './routes/offline';
import type { TaskParams } from './routes/tasks';

export type TabParams = { Tasks: undefined; Map: undefined; Reports: undefined; Settings: undefined };

export type StackParams = TaskParams & MediaParams & MapParams & OfflineParams & AdminParams & AccessParams;
export type RootParams = { Home: NavigatorScreenParams<TabParams> | undefined } & StackParams;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}

export const useParams = <Name extends keyof RootParams>(): RouteProp<RootParams, Name>['params'] =>
  useRoute<RouteProp<RootParams, Name>>().params;
