import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { LIMITS, canDispatch, type Media, type Task } from '../../../domain';
import { useTaskMedia } from '../../hooks/useMedia';
import { useEngine, useMe } from '../../hooks/workspace';
import { messageOf } from '../../services/api';
import { captureMedia } from '../../services/media/capture';
import { CameraDenied } from '../../services/media/types';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import { Button, Callout, Section, Text } from '../ui';
import { FailedUpload } from './FailedUpload';
import { MediaTile } from './MediaTile';

const OPEN_SETTINGS = { label: 'Open settings', onPress: () => Linking.openSettings() };

export function MediaSection({ task }: { task: Task }) {
  const engine = useEngine();
  const me = useMe();
  const media = useTaskMedia(task.id);
  const [taking, setTaking] = useState<Media['type']>();
  const [problem, setProblem] = useState<unknown>();
  const mine = task.assigneeId === me.id;
  const canAdd = mine && task.status === 'inProgress' && media.length < LIMITS.taskMedia;
  const notStarted = mine && (task.status === 'new' || task.status === 'accepted');
  const awaited = task.mediaIds.filter((id) => !media.some((item) => item.id === id)).length;

  async function add(type: Media['type']) {
    setProblem(undefined);
    setTaking(type);
    await captureMedia(engine, task.id, type).catch(setProblem);
    setTaking(undefined);
  }

  return (
    <Section title="Photos and video">
      {media.length === 0 && awaited === 0 && (
        <Text tone="muted">
          {notStarted ? 'Start the task to add photos and video.' : 'No photos or video yet.'}
        </Text>
      )}
      <View style={styles.wrap}>
        {media.map((item) => (
          <MediaTile key={item.id} media={item} site={task.location} showDoubt={canDispatch(me)} />
        ))}
      </View>
      {awaited > 0 && (
        <Callout
          kind="warning"
          message={`${formatCount(awaited, 'file')} from the field not received yet.`}
        />
      )}
      {media.map((item) => item.uploadState === 'failed' && <FailedUpload key={item.id} media={item} />)}
      {problem instanceof CameraDenied ? (
        <Callout
          kind="warning"
          title="Camera access is off"
          message={problem.message}
          action={OPEN_SETTINGS}
        />
      ) : (
        problem !== undefined && <Callout kind="error" title="Not saved" message={messageOf(problem)} />
      )}
      {canAdd && (
        <View style={styles.wrap}>
          <Button
            label="Add photo"
            icon="camera"
            variant="secondary"
            grow
            disabled={taking === 'video'}
            onPress={() => add('photo')}
          />
          <Button
            label="Add video"
            icon="video"
            variant="secondary"
            grow
            disabled={taking === 'photo'}
            onPress={() => add('video')}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
