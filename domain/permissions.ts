import type { Layer, Role, Task, User } from './records';

type Viewer = Pick<User, 'id' | 'orgId' | 'role'>;

export const ROLE_LABELS: Record<Role, string> = {
  worker: 'Field worker',
  dispatcher: 'Dispatcher',
  orgAdmin: 'Organization Administrator',
  admin: 'Administrator',
  sysAdmin: 'System Administrator',
};

/** Dispatchers and above. */
export const canDispatch = (user: Pick<User, 'role'>): boolean => user.role !== 'worker';

export const canAdminister = (user: Pick<User, 'role'>): boolean =>
  canDispatch(user) && user.role !== 'dispatcher';

export const isSysAdmin = (user: Pick<User, 'role'>): boolean => user.role === 'sysAdmin';

export const canSeeOrganization = (user: Viewer, orgId: string): boolean =>
  isSysAdmin(user) || user.orgId === orgId;

/** The worker whose device holds the task, if any. */
export const audienceOf = (task: Pick<Task, 'assigneeId' | 'status'>): string | null =>
  task.status === 'cancelled' ? null : task.assigneeId;

export const canSeeTask = (user: Viewer, task: Task): boolean =>
  canSeeOrganization(user, task.orgId) && (canDispatch(user) || audienceOf(task) === user.id);

export const canEditObjects = (user: Viewer, layer: Layer): boolean =>
  canSeeOrganization(user, layer.orgId) && (canAdminister(user) || layer.editableRoles.includes(user.role));

export const canGrantRole = (user: Viewer, role: Role): boolean =>
  role === 'sysAdmin' ? isSysAdmin(user) : canAdminister(user);

/** Whether `user` may edit `target`, issue their link, set their password or sign them out. */
export const canManageUser = (user: Viewer, target: Pick<User, 'orgId' | 'role'>): boolean =>
  canSeeOrganization(user, target.orgId) && canGrantRole(user, target.role);
