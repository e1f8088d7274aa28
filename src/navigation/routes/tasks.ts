import { canDispatch } from '../../../domain';
import { TaskEditor } from '../../screens/dispatch/TaskEditor';
import { TaskDetail } from '../../screens/field/TaskDetail';
import { Uploads } from '../../screens/field/Uploads';
import type { RouteDefs } from '../routeDef';

export type TaskParams = {
  TaskDetail: { taskId: string };
  TaskEditor: { taskId?: string } | undefined;
  Uploads: undefined;
};

export const taskRoutes: RouteDefs<TaskParams> = {
  TaskDetail: { component: TaskDetail, title: 'Task', path: 'task/:taskId' },
  TaskEditor: {
    component: TaskEditor,
    title: 'Task editor',
    path: 'edit-task/:taskId?',
    allowed: canDispatch,
  },
  Uploads: { component: Uploads, title: 'Uploads', path: 'uploads', noBanner: true },
};
