import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { centreOf, type Task } from '../../domain';
import { useList, useRecords } from './workspace';

/** What the map pins for these tasks. A task with no location of its own stands at its Service Object. */
export function useWorkPins(given: readonly Task[]) {
  const objects = useRecords(
    useShallow((records) => given.map((task) => records.get('object', task.serviceObjectId))),
  );
  const tasks = useMemo(
    () =>
      given.map((task, at) => {
        const object = objects[at];
        return task.location || !object || object.deleted
          ? task
          : { ...task, location: centreOf(object.geometry) };
      }),
    [given, objects],
  );

  const allMedia = useRecords((records) => records.all('media'));
  const media = useMemo(() => {
    const ids = new Set(given.map(({ id }) => id));
    return allMedia.filter(({ taskId }) => ids.has(taskId));
  }, [allMedia, given]);

  const people = useList('user');
  const allPositions = useRecords((records) => records.all('position'));
  const positions = useMemo(() => {
    const ids = new Set(people.map(({ id }) => id));
    return allPositions.filter(({ userId }) => ids.has(userId));
  }, [people, allPositions]);

  return { tasks, media, positions };
}
