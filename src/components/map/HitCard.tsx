import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MESSAGES, STATUS_LABELS, canEditObjects, objectName } from '../../../domain';
import { useNow } from '../../hooks/useNow';
import { useEngine, useMe, useRecord } from '../../hooks/workspace';
import type { Hit } from '../../services/map/scene';
import { valueText } from '../../services/valueText';
import { colors, radius, shadows, sizes, space } from '../../theme';
import { formatAge } from '../../utils/dates';
import { Button, IconButton, InfoRow, Text } from '../ui';

interface Props {
  hit: Hit;
  onClose: () => void;
}

/** The card of whatever was tapped on the map. */
export function HitCard(props: Props) {
  if (props.hit.kind === 'position') return <WorkerCard {...props} />;
  return props.hit.kind === 'object' ? <ObjectCard {...props} /> : <PinCard {...props} />;
}

function ObjectCard({ hit, onClose }: Props) {
  const navigation = useNavigation();
  const me = useMe();
  const { records } = useEngine();
  const object = useRecord('object', hit.id);
  const layer = useRecord('layer', object?.layerId);
  if (!object || object.deleted || !layer || layer.deleted)
    return <Frame title={MESSAGES.objectDeleted} onClose={onClose} />;
  return (
    <Frame title={objectName(object, layer)} caption={layer.name} onClose={onClose}>
      <ScrollView>
        {layer.schema.map((def, at) => (
          <InfoRow
            key={def.key}
            label={def.label}
            value={valueText(def, object.attributes[def.key], records) || '—'}
            last={at === layer.schema.length - 1}
          />
        ))}
      </ScrollView>
      {canEditObjects(me, layer) && (
        <Button
          label="Edit"
          icon="pencil-outline"
          onPress={() => navigation.navigate('ObjectEditor', { objectId: object.id })}
        />
      )}
    </Frame>
  );
}

function WorkerCard({ hit, onClose }: Props) {
  const position = useRecord('position', hit.id);
  const person = useRecord('user', hit.id);
  const now = useNow();
  if (!position || !person) return null;
  return (
    <Frame title={person.name} caption="Last known position" onClose={onClose}>
      <Text tone="muted">Seen {formatAge(Date.parse(position.at), now)}</Text>
    </Frame>
  );
}

function PinCard({ hit, onClose }: Props) {
  const navigation = useNavigation();
  const media = useRecord('media', hit.id);
  const task = useRecord('task', media?.taskId ?? hit.id);
  if (!task) return null;
  const caption = media
    ? `${media.type === 'photo' ? 'Photo' : 'Video'} taken here`
    : STATUS_LABELS[task.status];
  return (
    <Frame title={task.title} caption={caption} onClose={onClose}>
      {task.address ? <Text tone="muted">{task.address}</Text> : null}
      <Button label="Open task" onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })} />
    </Frame>
  );
}

function Frame({
  title,
  caption,
  onClose,
  children,
}: {
  title: string;
  caption?: string;
  onClose: () => void;
  children?: ReactNode;
}) {
  return (
    <View style={styles.card} testID="map-card">
      <View style={styles.head}>
        <View style={styles.words}>
          {caption ? (
            <Text variant="overline" tone="muted">
              {caption}
            </Text>
          ) : null}
          <Text variant="heading" role="heading" numberOfLines={2}>
            {title}
          </Text>
        </View>
        <IconButton icon="close" label="Close card" onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    // Clear of the map's credits and the home bar.
    bottom: sizes.touch,
    maxWidth: sizes.dialog,
    maxHeight: '42%',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
