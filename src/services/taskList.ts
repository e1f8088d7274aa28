import { isClosed, isOverdue, type Priority, type Task, type TaskStatus } from '../../domain';
import { endOfDay, startOfDay, thisWeek, toDayString, type DayRange } from '../utils/dates';
import { matcherFor, searchKey } from '../utils/text';
import type { Records } from './sync';
import { objectText } from './valueText';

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

export interface Heading {
  heading: TaskStatus;
  count: number;
}

export type ListItem = Heading | Task;

export const isHeading = (item: ListItem): item is Heading => 'heading' in item;

function dueTest(due: TaskFilter['due'], now: number): (task: Task) => boolean {
  if (due === null) return () => true;
  if (due === 'overdue') return (task) => isOverdue(task, now);
  const today = toDayString(now);
  const range = due === 'today' ? { from: today, to: today } : due === 'week' ? thisWeek(now) : due;
  const [from, to] = [startOfDay(range.from).getTime(), endOfDay(range.to).getTime()];
  return (task) => {
    const at = Date.parse(task.dueAt);
    return at >= from && at <= to;
  };
}

type Ranked = { task: Task; at: number };

const ranked = (task: Task): Ranked => ({
  task,
  at: isClosed(task) ? -Date.parse(task.completedAt ?? task.updatedAt) : Date.parse(task.dueAt),
});

const compare = (a: Ranked, b: Ranked) =>
  a.at - b.at ||
  PRIORITY_RANK[a.task.priority] - PRIORITY_RANK[b.task.priority] ||
  (a.task.id < b.task.id ? -1 : 1);

/**
 * Orders open tasks by due date, then priority, and finished ones with the latest first. A record keeps its
 * identity until it changes, so only those that changed since the last call are sorted, and merged in.
 */
export function taskSorter(): (tasks: readonly Task[]) => Task[] {
  let sorted: Ranked[] = [];
  return (tasks) => {
    const changed = new Set(tasks);
    const kept = sorted.filter(({ task }) => changed.delete(task));
    let next = 0;
    sorted = [];
    for (const added of [...changed].map(ranked).sort(compare)) {
      while (next < kept.length && compare(kept[next]!, added) < 0) sorted.push(kept[next++]!);
      sorted.push(added);
    }
    sorted = sorted.concat(kept.slice(next));
    return sorted.map(({ task }) => task);
  };
}

const searchKeys = new WeakMap<object, string>();

/** Each record is prepared for search once. */
function keyOf<Item extends object>(record: Item | undefined, words: (record: Item) => string): string {
  if (!record) return '';
  const key = searchKeys.get(record) ?? searchKey(words(record));
  searchKeys.set(record, key);
  return key;
}

/** Finds words in the title, address and description, and in the names of the assignee and Service Object. */
function wordsTest(query: string, records: Records): (task: Task) => boolean {
  if (!query.trim()) return () => true;
  const holdsWords = matcherFor(query);
  return (task) =>
    holdsWords(
      keyOf(task, ({ title, address, description }) => `${title} ${address ?? ''} ${description}`),
      keyOf(records.get('user', task.assigneeId), ({ name }) => name),
      keyOf(records.get('object', task.serviceObjectId), ({ id }) => objectText(id, records)),
    );
}

/** Leaves the status filter out, so that every status can show its count. */
export function groupTasks(
  tasks: readonly Task[],
  { assigneeId, due, query }: TaskFilter,
  now: number,
  records: Records,
): TaskGroups {
  const isDue = dueTest(due, now);
  const holdsWords = wordsTest(query, records);
  const groups: TaskGroups = { new: [], accepted: [], inProgress: [], done: [], rejected: [], cancelled: [] };
  for (const task of tasks) {
    if (assigneeId && task.assigneeId !== assigneeId) continue;
    if (isDue(task) && holdsWords(task)) groups[task.status].push(task);
  }
  return groups;
}

export function listItems(groups: TaskGroups, only: TaskStatus | null): ListItem[] {
  const parts = (only ? [only] : STATUS_ORDER)
    .filter((status) => groups[status].length > 0)
    .flatMap((status) => [[{ heading: status, count: groups[status].length }], groups[status]]);
  return ([] as ListItem[]).concat(...parts);
}
