import { useDeferredValue, useMemo } from 'react';
import { canDispatch, canSeeTask } from '../../domain';
import { captureOf, isWaiting, targetOf } from '../services/sync';
import { groupTasks, listItems, sortTasks, type TaskFilter } from '../services/taskList';
import { useNow } from './useNow';
import { useList, useMe, useSyncStatus } from './workspace';

/** The user's tasks under a filter: grouped, as list rows, and flat for the map. */
export function useTaskList(chosen: TaskFilter) {
  const me = useMe();
  const now = useNow();
  const held = useList('task');
  const entries = useSyncStatus((status) => status.entries);
  const filter = useDeferredValue(chosen);

  const all = useMemo(() => sortTasks(held.filter((task) => canSeeTask(me, task))), [held, me]);
  // Only a due filter depends on the time; without one, the clock must not redraw the map.
  const dueNow = filter.due ? now : 0;
  const groups = useMemo(() => groupTasks(all, filter, dueNow), [all, filter, dueNow]);
  const items = useMemo(() => listItems(groups, filter.status), [groups, filter.status]);
  const shown = useMemo(() => items.flatMap((item) => (item.type === 'task' ? [item.task] : [])), [items]);
  const unsent = useMemo(
    () => new Set(entries.filter(isWaiting).map((entry) => captureOf(entry)?.taskId ?? targetOf(entry).id)),
    [entries],
  );

  return { board: canDispatch(me), total: all.length, groups, items, shown, unsent, now };
}
