import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Task } from '../../../domain';
import { useSite, useTaskMedia } from '../../hooks/useMedia';
import { useMe } from '../../hooks/workspace';
import { canCapture } from '../../services/media/capture';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import { Button, Callout, Section, Text } from '../ui';
import { CaptureButtons } from './CaptureButtons';
import { FailedUpload } from './FailedUpload';
import { MediaTile } from './MediaTile';

/** Each tile costs a download, so a long series starts with its newest. */
const FIRST_TILES = 12;

export function MediaSection({ task }: { task: Task }) {
  const me = useMe();
  const media = useTaskMedia(task.id);
  const site = useSite(task);
  const [limit, setLimit] = useState(FIRST_TILES);
  const here = new Set(media.map(({ id }) => id));
  const awaited = task.mediaIds.filter((id) => !here.has(id)).length;

  return (
    <Section title="Photos and video">
      {media.length === 0 && awaited === 0 && <Text tone="muted">No photos or video yet.</Text>}
      {media.length > limit && (
        <Button
          label={`Show earlier (${media.length - limit})`}
          variant="quiet"
          compact
          onPress={() => setLimit(limit * 3)}
        />
      )}
      {media.length > 0 && (
        <View style={styles.tiles}>
          {media.slice(-limit).map((item) => (
            <MediaTile key={item.id} media={item} site={site} />
          ))}
        </View>
      )}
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

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.md,
    marginBottom: space.xs,
  },
});
