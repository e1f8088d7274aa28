import { MediaViewer } from '../../screens/field/MediaViewer';
import type { RouteDefs } from '../routeDef';

export type MediaParams = { MediaViewer: { taskId: string; mediaId: string } };

export const mediaRoutes: RouteDefs<MediaParams> = {
  MediaViewer: { component: MediaViewer, title: 'Photos and video', path: 'task/:taskId/view/:mediaId' },
};
