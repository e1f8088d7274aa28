import { useMemo } from 'react';
import { centreOf } from '../../../domain';
import { TaskMap } from '../../components/map/TaskMap';
import { useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { placeOfMedia, type Hit } from '../../services/map/scene';

export function MapFocus() {
  const { taskId, objectId, mediaId } = useParams<'MapFocus'>() ?? {};
  const object = useRecord('object', objectId);
  const media = useRecord('media', mediaId);
  const task = useRecord('task', taskId ?? media?.taskId);
  const tasks = useMemo(() => (task ? [task] : []), [task]);

  const hit: Hit | undefined = media
    ? { kind: 'media', id: media.id }
    : object
      ? { kind: 'object', id: object.id }
      : task && { kind: 'task', id: task.id };
  const place = media ? placeOfMedia(media) : object ? centreOf(object.geometry) : task?.location;
  return <TaskMap key={hit?.id} tasks={tasks} focus={hit && place ? { hit, place } : undefined} />;
}
