import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS, canEditObjects } from '../../../domain';
import { useNow } from '../../hooks/useNow';
import { useObjectName } from '../../hooks/useObjectName';
import { useEngine, useMe, useRecord } from '../../hooks/workspace';
import type { Hit } from '../../services/map/hits';
import { dueText } from '../../services/taskText';
import { valueText } from '../../services/valueText';
import { sizes, space, statusColors } from '../../theme';
import { formatAge, formatDateTime } from '../../utils/dates';
import { Thumbnail } from '../media/Thumbnail';
import { UPLOAD_STATES, nounOf } from '../media/words';
import { Button, InfoRow, Text } from '../ui';
import { CardFrame } from './CardFrame';

interface Props {
  id: string;
  onClose: () => void;
}

const GONE = 'No longer on the map';
/** The map is often opened from the very task or photo, which must not pile up a second time. */
const BACK_IF_OPEN = { pop: true };

function ObjectCard({ id, onClose }: Props) {
  const navigation = useNavigation();
  const me = useMe();
  const { records } = useEngine();
  const { name, exists } = useObjectName(id);
  const object = useRecord('object', id);
  const layer = useRecord('layer', object?.layerId);
  if (!exists || !object || !layer) return <CardFrame title={name} onClose={onClose} />;
  const edit = canEditObjects(me, layer) && (
    <Button compact label="Edit" onPress={() => navigation.navigate('ObjectEditor', { objectId: id })} />
  );
  return (
    <CardFrame title={name} caption={layer.name} action={edit} onClose={onClose}>
      <View>
        {layer.schema.map((def, at) => (
          <InfoRow
            key={def.key}
            label={def.label}
            value={valueText(def, object.attributes[def.key], records) || '—'}
            last={at === layer.schema.length - 1}
          />
        ))}
      </View>
    </CardFrame>
  );
}

function WorkerCard({ id, onClose }: Props) {
  const position = useRecord('position', id);
  const person = useRecord('user', id);
  const now = useNow();
  if (!position || !person) return <CardFrame title={GONE} onClose={onClose} />;
  return (
    <CardFrame title={person.name} caption="Last known position" onClose={onClose}>
      <Text tone="muted">Seen {formatAge(Date.parse(position.at), now)}</Text>
    </CardFrame>
  );
}

function TaskCard({ id, onClose }: Props) {
  const navigation = useNavigation();
  const task = useRecord('task', id);
  const assignee = useRecord('user', task?.assigneeId);
  const me = useMe();
  if (!task) return <CardFrame title={GONE} onClose={onClose} />;
  const { title, status, address, dueAt } = task;
  const facts = [address, `Due ${dueText(dueAt)}`, assignee?.id !== me.id && assignee?.name];
  return (
    <CardFrame
      title={title}
      caption={STATUS_LABELS[status]}
      captionColor={statusColors[status]}
      onClose={onClose}
    >
      <Text tone="muted">{facts.filter(Boolean).join(' · ')}</Text>
      <Button
        compact
        label="Open task"
        onPress={() => navigation.navigate('TaskDetail', { taskId: id }, BACK_IF_OPEN)}
      />
    </CardFrame>
  );
}

function MediaCard({ id, onClose }: Props) {
  const navigation = useNavigation();
  const media = useRecord('media', id);
  const task = useRecord('task', media?.taskId);
  if (!media || !task) return <CardFrame title={GONE} onClose={onClose} />;
  const { taskId, type, takenAt, uploadState } = media;
  return (
    <CardFrame title={task.title} caption={`${nounOf(media)} taken here`} onClose={onClose}>
      <View style={styles.row}>
        <Thumbnail media={media} size={sizes.control} />
        <Text tone="muted" style={styles.shrink}>
          {formatDateTime(takenAt)}
          {uploadState !== 'done' && ` · ${UPLOAD_STATES[uploadState].label}`}
        </Text>
      </View>
      <View style={styles.row}>
        <Button
          compact
          grow
          label={`Open ${type}`}
          onPress={() => navigation.navigate('MediaViewer', { taskId, mediaId: id }, BACK_IF_OPEN)}
        />
        <Button
          compact
          grow
          variant="secondary"
          label="Open task"
          onPress={() => navigation.navigate('TaskDetail', { taskId }, BACK_IF_OPEN)}
        />
      </View>
    </CardFrame>
  );
}

export const CARDS = {
  object: ObjectCard,
  position: WorkerCard,
  task: TaskCard,
  media: MediaCard,
} satisfies Record<Hit['kind'], unknown>;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
});
