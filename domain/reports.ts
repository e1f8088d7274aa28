import { TASK_STATUSES, type Task, type TaskStatus } from './records';

/** Epoch milliseconds, both ends included. */
export interface Period {
  from: number;
  to: number;
}

export interface Totals {
  tasks: number;
  byStatus: Record<TaskStatus, number>;
  /** From Start to Complete, over the done tasks that have a possible span. */
  averageMs: number | null;
  /** Done tasks whose times are missing or run backwards. */
  untimed: number;
}

export interface Report extends Totals {
  /** Most done first. */
  workers: (Totals & { userId: string })[];
}

function spanOf({ startedAt, completedAt }: Task): number | null {
  const span = startedAt && completedAt ? Date.parse(completedAt) - Date.parse(startedAt) : -1;
  return span >= 0 ? span : null;
}

function totalsOf(tasks: readonly Task[]): Totals {
  const byStatus = Object.fromEntries(TASK_STATUSES.map((status) => [status, 0])) as Totals['byStatus'];
  for (const { status } of tasks) byStatus[status] += 1;
  const spans = tasks.flatMap((task) => (task.status === 'done' ? (spanOf(task) ?? []) : []));
  return {
    tasks: tasks.length,
    byStatus,
    averageMs: spans.length > 0 ? spans.reduce((sum, span) => sum + span) / spans.length : null,
    untimed: byStatus.done - spans.length,
  };
}

/** A done task counts when it was completed; any other, when it is due. */
export function buildReport(tasks: readonly Task[], { from, to }: Period): Report {
  const counted = tasks.filter((task) => {
    const at = Date.parse((task.status === 'done' && task.completedAt) || task.dueAt);
    return at >= from && at <= to;
  });
  const byWorker = new Map<string, Task[]>();
  for (const task of counted) {
    const own = byWorker.get(task.assigneeId);
    if (own) own.push(task);
    else byWorker.set(task.assigneeId, [task]);
  }
  const workers = [...byWorker]
    .map(([userId, own]) => ({ userId, ...totalsOf(own) }))
    .sort((a, b) => b.byStatus.done - a.byStatus.done || b.tasks - a.tasks);
  return { ...totalsOf(counted), workers };
}
