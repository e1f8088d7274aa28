import { useMemo } from 'react';
import type { Geometry, Task } from '../../domain';
import type { Hit } from '../services/map/hits';
import { placeOfMedia, pointAt } from '../services/map/scene';
import { useRecord } from './workspace';

/** Where something that was picked lies now, or null once it has left the map. */
export function useHitShape(hit: Hit | undefined, tasks: readonly Task[]): Geometry | null {
  const id = hit?.id;
  const object = useRecord('object', id);
  const media = useRecord('media', id);
  const position = useRecord('position', id);
  return useMemo(() => {
    if (object) return object.deleted ? null : object.geometry;
    const place = position ?? (media ? placeOfMedia(media) : tasks.find((task) => task.id === id)?.location);
    return place ? pointAt(place) : null;
  }, [id, object, media, position, tasks]);
}
