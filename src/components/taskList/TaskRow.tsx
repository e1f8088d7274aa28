import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS, isActive, type Task } from '../../../domain';
import { useRecord } from '../../hooks/workspace';
import { colors, space, statusColors } from '../../theme';
import { endOfDay, formatDateTime, formatDay, toDayString } from '../../utils/dates';
import { Badge, Card, Icon, Text, type IconName } from '../ui';

interface Props {
  task: Task;
  overdue: boolean;
  unsent: boolean;
  /** The dispatcher's view, which adds the assignee and the delivery. */
  board: boolean;
}

interface Fact {
  icon: IconName;
  label: string;
  color?: string;
}

/** A task that is due at the end of a day has no time worth showing. */
function dueText(dueAt: string): string {
  const wholeDay = endOfDay(toDayString(dueAt)).getTime() - Date.parse(dueAt) < 60_000;
  return `Due ${wholeDay ? formatDay(dueAt) : formatDateTime(dueAt)}`;
}

const deliveryOf = ({ deliveredAt }: Task): Fact =>
  deliveredAt
    ? { icon: 'check-all', label: `Delivered ${formatDateTime(deliveredAt)}`, color: colors.success }
    : { icon: 'cellphone-off', label: 'Not on the phone yet', color: colors.warning };

export const TaskRow = memo(function TaskRow({ task, overdue, unsent, board }: Props) {
  const navigation = useNavigation();
  const assignee = useRecord('user', task.assigneeId);
  const status = STATUS_LABELS[task.status];

  const facts: Fact[] = [];
  if (task.address) facts.push({ icon: 'map-marker-outline', label: task.address });
  facts.push({
    icon: 'calendar-outline',
    label: dueText(task.dueAt),
    color: overdue ? colors.error : undefined,
  });
  if (board && assignee) facts.push({ icon: 'account-outline', label: assignee.name });
  if (board && (task.deliveredAt || isActive(task))) facts.push(deliveryOf(task));

  const marks: Fact[] = [];
  if (overdue) marks.push({ icon: 'clock-alert-outline', label: 'Overdue', color: colors.error });
  if (task.priority === 'high') marks.push({ icon: 'arrow-up', label: 'High priority', color: colors.error });
  if (task.priority === 'low') marks.push({ icon: 'arrow-down', label: 'Low priority' });
  if (unsent) marks.push({ icon: 'cloud-upload-outline', label: 'Not sent yet', color: colors.warning });

  return (
    <Card
      stripe={statusColors[task.status]}
      label={[task.title, status, ...[...marks, ...facts].map(({ label }) => label)].join(', ')}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      style={styles.card}
      contentStyle={styles.content}
    >
      <View style={styles.head}>
        <Text variant="heading" numberOfLines={3} style={styles.words}>
          {task.title}
        </Text>
        <Badge label={status} color={statusColors[task.status]} />
      </View>
      {facts.map(({ icon, label, color = colors.textMuted }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={16} color={color} />
          <Text color={color} numberOfLines={2} style={styles.words}>
            {label}
          </Text>
        </View>
      ))}
      {marks.length > 0 && (
        <View style={styles.marks}>
          {marks.map((mark) => (
            <Badge key={mark.label} {...mark} />
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: space.md, marginBottom: space.sm },
  content: { gap: space.xs },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
