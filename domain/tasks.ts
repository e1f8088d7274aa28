import { Refusal } from './errors';
import { canDispatch } from './permissions';
import type { CustomFieldDef, Task, TaskStatus, User } from './records';
import { isFilled } from './values';

export const STATUS_LABELS: Record<TaskStatus, string> = {
  new: 'New',
  accepted: 'Accepted',
  inProgress: 'In progress',
  done: 'Done',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
};

const ASSIGNEE_MOVES: Partial<Record<TaskStatus, TaskStatus[]>> = {
  new: ['accepted', 'rejected'],
  accepted: ['inProgress'],
  inProgress: ['done'],
};

type Mover = Pick<User, 'id' | 'role'>;

/** Done and cancelled tasks are read-only, though they still take media that was captured for them. */
export const isClosed = (task: Pick<Task, 'status'>): boolean =>
  task.status === 'done' || task.status === 'cancelled';

/** Whether the assignee still has a move to make. */
export const isActive = (task: Pick<Task, 'status'>): boolean => task.status in ASSIGNEE_MOVES;

export const isOverdue = (task: Task, now: number): boolean =>
  !isClosed(task) && Date.parse(task.dueAt) < now;

/** Whether only the assignee may move a task to this status. */
export const isAssigneeMove = (status: TaskStatus): boolean => status !== 'new' && status !== 'cancelled';

/** The statuses to which `user` may move the task now. */
export function movesFor(user: Mover, task: Pick<Task, 'status' | 'assigneeId'>): TaskStatus[] {
  const own = task.assigneeId === user.id ? (ASSIGNEE_MOVES[task.status] ?? []) : [];
  return canDispatch(user) && !isClosed(task) ? [...own, 'cancelled'] : own;
}

type FindDef = (id: string) => CustomFieldDef | undefined;

/** The task's required fields that are still empty. */
export function missingFields(task: Pick<Task, 'fields'>, findDef: FindDef): CustomFieldDef[] {
  return task.fields.flatMap(({ defId, value }) => {
    const def = findDef(defId);
    return def?.required && !def.deleted && !isFilled(value) ? [def] : [];
  });
}

/** Refuses an edit from `before` to `after` that breaks the rules of a task's life. */
export function checkTaskEdit(user: Mover, before: Task, after: Task, findDef: FindDef): void {
  const label = (status: TaskStatus) => STATUS_LABELS[status].toLowerCase();
  if (isClosed(before))
    throw new Refusal('invalid', `This task is ${label(before.status)}, so it is read-only.`);

  const from = after.assigneeId === before.assigneeId ? before.status : 'new';
  if (after.status !== from) {
    if (isAssigneeMove(after.status) && after.assigneeId !== user.id) {
      throw new Refusal('forbidden', 'Only the assignee can accept, start, complete or reject a task.');
    }
    if (!movesFor(user, { ...after, status: from }).includes(after.status)) {
      throw new Refusal('invalid', `The status cannot move from ${label(from)} to ${label(after.status)}.`);
    }
  }
  if (after.status === 'rejected' && !isFilled(after.rejectReason)) {
    throw new Refusal('invalid', 'Rejecting a task needs a reason (rejectReason).');
  }
  const missing = after.status === 'done' ? missingFields(after, findDef) : [];
  if (missing.length > 0) {
    throw new Refusal(
      'invalid',
      `Fill in the required fields first: ${missing.map((def) => def.label).join(', ')}.`,
    );
  }
}
