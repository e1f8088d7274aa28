import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { PING_KEPT_MS, centreOf, type Task } from '../../domain';
import { useNow } from './useNow';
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
  const now = useNow();
  const positions = useMemo(() => {
    const ids = new Set(people.map(({ id }) => id));
    // The server erases old positions without telling devices.
    return allPositions.filter(({ userId, at }) => ids.has(userId) && now - Date.parse(at) < PING_KEPT_MS);
  }, [people, allPositions, now]);

  return { tasks, media, positions };
}
