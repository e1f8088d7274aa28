import { useMemo } from 'react';
import { TaskMap } from '../../components/map/TaskMap';
import { useList } from '../../hooks/workspace';

export function MapTab() {
  const all = useList('task');
  const tasks = useMemo(() => all.filter(({ status }) => status !== 'cancelled'), [all]);
  return <TaskMap tasks={tasks} />;
}
