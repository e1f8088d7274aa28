import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TaskMap } from '../../components/map/TaskMap';
import { useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import type { Hit } from '../../services/map/hits';
import { colors } from '../../theme';

export function MapFocus() {
  const { taskId, objectId, mediaId } = useParams<'MapFocus'>() ?? {};
  const { bottom } = useSafeAreaInsets();
  const media = useRecord('media', mediaId);
  const task = useRecord('task', taskId ?? media?.taskId);
  const tasks = useMemo(() => (task ? [task] : []), [task]);

  const id = mediaId ?? objectId ?? taskId;
  const focus: Hit | undefined = id
    ? { kind: mediaId ? 'media' : objectId ? 'object' : 'task', id }
    : undefined;
  return (
    <View style={[styles.fill, { paddingBottom: bottom }]}>
      <TaskMap key={id} tasks={tasks} focus={focus} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.mapLand } });
