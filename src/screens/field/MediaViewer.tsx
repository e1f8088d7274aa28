import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaStage } from '../../components/media/MediaStage';
import { nounOf } from '../../components/media/MediaTile';
import { Button, EmptyState, IconButton, Page, Text } from '../../components/ui';
import { useTaskMedia } from '../../hooks/useMedia';
import { useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { describePlace } from '../../services/media/geotag';
import { space } from '../../theme';
import { formatDateTime } from '../../utils/dates';

export function MediaViewer() {
  const navigation = useNavigation();
  const { taskId, mediaId } = useParams<'MediaViewer'>();
  const task = useRecord('task', taskId);
  const all = useTaskMedia(taskId);
  const [attempt, setAttempt] = useState(0);
  const index = all.findIndex(({ id }) => id === mediaId);
  const media = all[index];
  if (!media) {
    return (
      <EmptyState
        icon="image-off-outline"
        title="This photo or video is not here"
        hint="Go back to the task to see what it has."
      />
    );
  }

  const { accuracy, distance } = describePlace(media, task?.location ?? null);
  const show = (step: number) =>
    navigation.dispatch(CommonActions.setParams({ mediaId: all[index + step]?.id }));
  return (
    <Page
      scroll={false}
      actions={
        media.lat !== null && (
          <Button
            label="Show on map"
            icon="map-marker"
            grow
            onPress={() => navigation.navigate('MapFocus', { mediaId })}
          />
        )
      }
    >
      <MediaStage key={`${media.id}/${attempt}`} media={media} onRetry={() => setAttempt(attempt + 1)} />
      <View style={styles.bar}>
        <IconButton icon="chevron-left" label="Previous" disabled={index === 0} onPress={() => show(-1)} />
        <View style={styles.caption}>
          <Text variant="label" center>{`${nounOf(media)} ${index + 1} of ${all.length}`}</Text>
          <Text variant="caption" tone="muted" center>
            {[formatDateTime(media.takenAt), accuracy, distance].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label="Next"
          disabled={index === all.length - 1}
          onPress={() => show(1)}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  caption: { flex: 1 },
});
