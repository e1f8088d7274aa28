import { TASK_STATUSES, type Task, type TaskStatus } from './records';

/** Epoch milliseconds, both ends included. */
export interface Period {
  from: number;
  to: number;
}

/** Where each band of completion time ends, in minutes. A last band takes the rest. */
export const TIME_BANDS = [15, 30, 60, 120, 240] as const;

export interface Totals {
  tasks: number;
  byStatus: Record<TaskStatus, number>;
  /** From Start to Complete, over the done tasks that have a possible span. */
  averageMs: number | null;
  /** How many of those took up to each of `TIME_BANDS`, then how many took longer. */
  byTime: number[];
  /** Done tasks whose times are missing or impossible. */
  untimed: number;
}

export interface Report extends Totals {
  /** Most done first. */
  workers: (Totals & { userId: string })[];
}

const YEAR_MS = 365 * 24 * 60 * 60_000;

/** A phone's time, unless it is so far from the server's that its clock was wrong. */
function believable(instant: string | null, { updatedAt }: Task): number | null {
  const at = Date.parse(instant ?? '');
  return Math.abs(at - Date.parse(updatedAt)) <= YEAR_MS ? at : null;
}

/** A done task counts when it was completed, or else when that arrived; any other, when it is due. */
const countedAt = (task: Task): number =>
  task.status === 'done'
    ? (believable(task.completedAt, task) ?? Date.parse(task.updatedAt))
    : Date.parse(task.dueAt);

function spanOf(task: Task): number | null {
  const [start, end] = [believable(task.startedAt, task), believable(task.completedAt, task)];
  return start !== null && end !== null && end >= start ? end - start : null;
}

function totalsOf(tasks: readonly Task[]): Totals {
  const byStatus = Object.fromEntries(TASK_STATUSES.map((status) => [status, 0])) as Totals['byStatus'];
  for (const { status } of tasks) byStatus[status] += 1;
  const spans = tasks.flatMap((task) => (task.status === 'done' ? (spanOf(task) ?? []) : []));
  const ends = [...TIME_BANDS.map((minutes) => minutes * 60_000), Infinity];
  const byTime = ends.map(() => 0);
  for (const span of spans) byTime[ends.findIndex((end) => span <= end)]! += 1;
  return {
    tasks: tasks.length,
    byStatus,
    averageMs: spans.length > 0 ? spans.reduce((sum, span) => sum + span) / spans.length : null,
    byTime,
    untimed: byStatus.done - spans.length,
  };
}

export function buildReport(tasks: readonly Task[], { from, to }: Period): Report {
  const counted = tasks.filter((task) => {
    const at = countedAt(task);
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
