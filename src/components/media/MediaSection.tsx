import type { Task } from '../../../domain';
import { useSite, useTaskMedia } from '../../hooks/useMedia';
import { useMe } from '../../hooks/workspace';
import { canCapture } from '../../services/media/capture';
import { formatCount } from '../../utils/format';
import { Callout, Section, Text } from '../ui';
import { CaptureButtons } from './CaptureButtons';
import { FailedUpload } from './FailedUpload';
import { MediaGrid } from './MediaGrid';

export function MediaSection({ task }: { task: Task }) {
  const me = useMe();
  const media = useTaskMedia(task.id);
  const site = useSite(task);
  const here = new Set(media.map(({ id }) => id));
  const awaited = task.mediaIds.filter((id) => !here.has(id)).length;

  return (
    <Section title="Photos and video">
      {media.length === 0 && awaited === 0 && <Text tone="muted">No photos or video yet.</Text>}
      {media.length > 0 && <MediaGrid media={media} site={site} />}
      {awaited > 0 && (
        <Callout
          kind="warning"
          message={`${formatCount(awaited, 'file')} from the field not received yet.`}
        />
      )}
      {media.map((item) => item.uploadState === 'failed' && <FailedUpload key={item.id} media={item} />)}
      {canCapture(me, task, media.length) && <CaptureButtons taskId={task.id} />}
    </Section>
  );
}
