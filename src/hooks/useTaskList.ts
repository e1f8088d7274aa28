import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { canDispatch, canSeeTask, type Task } from '../../domain';
import { groupTasks, isHeading, listItems, taskSorter, type TaskFilter } from '../services/taskList';
import { useNow } from './useNow';
import { useEngine, useMe, useOrgId, useRecords } from './workspace';

/** Every task held, as it stood when this screen was last in view: work on another screen redraws no list. */
function useTasksInView(): readonly Task[] {
  const focused = useIsFocused();
  const current = useRecords((records) => (focused ? records.all('task') : null));
  const [held, setHeld] = useState(current ?? []);
  if (current && current !== held) setHeld(current);
  return current ?? held;
}

/** The user's tasks under a filter: grouped, as list rows, and flat for the map. */
export function useTaskList(chosen: TaskFilter) {
  const me = useMe();
  const orgId = useOrgId();
  const { records } = useEngine();
  const now = useNow();
  const held = useTasksInView();
  const filter = useDeferredValue(chosen);
  const [sort] = useState(taskSorter);

  const all = useMemo(
    () => sort(held.filter((task) => task.orgId === orgId && canSeeTask(me, task))),
    [sort, held, orgId, me],
  );
  // Only a due filter depends on the time; without one, the clock must not redraw the map.
  const dueNow = filter.due ? now : 0;
  const groups = useMemo(() => groupTasks(all, filter, dueNow, records), [all, filter, dueNow, records]);
  const items = useMemo(() => listItems(groups, filter.status), [groups, filter.status]);
  const shown = useMemo(() => items.filter((item): item is Task => !isHeading(item)), [items]);

  return { board: canDispatch(me), total: all.length, groups, items, shown, now };
}
