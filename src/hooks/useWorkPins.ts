import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { PING_KEPT_MS, centreOf, type Task } from '../../domain';
import { useNow } from './useNow';
import { useList, useRecords } from './workspace';

/** What the map pins for these tasks. A task with no location of its own stands at its Service Object. */
export function useWorkPins(given: readonly Task[]) {
  // The selector runs at every change of the sync status, so it gets only the tasks that need it.
  const unplaced = useMemo(() => given.filter((task) => !task.location && task.serviceObjectId), [given]);
  const objects = useRecords(
    useShallow((records) => unplaced.map((task) => records.get('object', task.serviceObjectId))),
  );
  const tasks = useMemo(() => {
    const objectOf = new Map(unplaced.map((task, at) => [task, objects[at]]));
    return given.map((task) => {
      const object = objectOf.get(task);
      return object && !object.deleted ? { ...task, location: centreOf(object.geometry) } : task;
    });
  }, [given, unplaced, objects]);

  const allMedia = useRecords((records) => records.all('media'));
  const media = useMemo(() => {
    const ids = new Set(given.map(({ id }) => id));
    return allMedia.filter(({ taskId }) => ids.has(taskId));
  }, [allMedia, given]);

  const people = useList('user');
  const allPositions = useRecords((records) => records.all('position'));
  const now = useNow();
  const positions = useMemo(() => {
    const ids = new Set(people.map(({ id }) => id));
    // The server erases old positions without telling devices.
    return allPositions.filter(({ userId, at }) => ids.has(userId) && now - Date.parse(at) < PING_KEPT_MS);
  }, [people, allPositions, now]);

  return { tasks, media, positions };
}
