import { isClosed, isOverdue, type Priority, type Task, type TaskStatus } from '../../domain';
import { endOfDay, startOfDay, thisWeek, toDayString, type DayRange } from '../utils/dates';
import { matcherFor, searchKey } from '../utils/text';

/** What needs doing comes first. */
export const STATUS_ORDER: TaskStatus[] = ['new', 'inProgress', 'accepted', 'rejected', 'done', 'cancelled'];
const PRIORITY_RANK: Record<Priority, number> = { high: 0, normal: 1, low: 2 };

export interface TaskFilter {
  status: TaskStatus | null;
  due: 'overdue' | 'today' | 'week' | DayRange | null;
  assigneeId: string | null;
  query: string;
}

export const NO_FILTER: TaskFilter = { status: null, due: null, assigneeId: null, query: '' };

export type TaskGroups = Record<TaskStatus, Task[]>;

export type ListItem = { type: 'heading'; status: TaskStatus; count: number } | { type: 'task'; task: Task };

function dueTest(due: TaskFilter['due'], now: number): (task: Task) => boolean {
  if (due === null) return () => true;
  if (due === 'overdue') return (task) => isOverdue(task, now);
  const today = toDayString(now);
  const range = due === 'today' ? { from: today, to: today } : due === 'week' ? thisWeek(now) : due;
  const [from, to] = [startOfDay(range.from).getTime(), endOfDay(range.to).getTime()];
  return (task) => Date.parse(task.dueAt) >= from && Date.parse(task.dueAt) <= to;
}

/** Open tasks by due date, then priority; finished ones with the latest first. */
export function sortTasks(tasks: readonly Task[]): Task[] {
  const rank = (task: Task) =>
    isClosed(task) ? -Date.parse(task.completedAt ?? task.updatedAt) : Date.parse(task.dueAt);
  return tasks
    .map((task) => ({ task, at: rank(task) }))
    .sort(
      (a, b) =>
        a.at - b.at ||
        PRIORITY_RANK[a.task.priority] - PRIORITY_RANK[b.task.priority] ||
        (a.task.id < b.task.id ? -1 : 1),
    )
    .map(({ task }) => task);
}

// A record keeps its identity until it changes, so each is prepared for search once.
const searchKeys = new WeakMap<Task, string>();

function searchKeyOf(task: Task): string {
  const key = searchKeys.get(task) ?? searchKey(`${task.title} ${task.address ?? ''} ${task.description}`);
  searchKeys.set(task, key);
  return key;
}

/** Leaves the status filter out, so that every status can show its count. */
export function groupTasks(tasks: readonly Task[], filter: TaskFilter, now: number): TaskGroups {
  const { assigneeId, query } = filter;
  const isDue = dueTest(filter.due, now);
  const holdsWords = matcherFor(query);
  const groups: TaskGroups = { new: [], accepted: [], inProgress: [], done: [], rejected: [], cancelled: [] };
  for (const task of tasks) {
    if (assigneeId && task.assigneeId !== assigneeId) continue;
    if (isDue(task) && (!query || holdsWords(searchKeyOf(task)))) groups[task.status].push(task);
  }
  return groups;
}

export const listItems = (groups: TaskGroups, only: TaskStatus | null): ListItem[] =>
  (only ? [only] : STATUS_ORDER)
    .filter((status) => groups[status].length > 0)
    .flatMap((status): ListItem[] => [
      { type: 'heading', status, count: groups[status].length },
      ...groups[status].map((task) => ({ type: 'task' as const, task })),
    ]);
