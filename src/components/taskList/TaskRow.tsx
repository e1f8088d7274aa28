import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS, type Task } from '../../../domain';
import { useUnsent } from '../../hooks/useUnsent';
import { useRecord, useRecords } from '../../hooks/workspace';
import { nearDueText, placeText } from '../../services/taskText';
import { colors, space, statusColors } from '../../theme';
import { OVERDUE, PRIORITY_MARKS, UNSENT, deliveryMark, type Mark } from '../task/marks';
import { Badge, Card, Icon, Text } from '../ui';

interface Props {
  task: Task;
  today: string;
  overdue: boolean;
  /** The dispatcher's view, which adds the assignee and the delivery. */
  board: boolean;
}

type Marks = (Mark | false | '' | null | undefined)[];
const present = (marks: Marks) => marks.filter((mark) => !!mark);

export const TaskRow = memo(function TaskRow({ task, today, overdue, board }: Props) {
  const navigation = useNavigation();
  const assignee = useRecord('user', task.assigneeId);
  const place = useRecords((records) => placeText(task, records));
  const unsent = useUnsent(task.id);
  const status = STATUS_LABELS[task.status];

  const due = `Due ${nearDueText(task.dueAt, today)}`;
  const facts = present([
    place && { icon: 'map-marker-outline', label: place },
    { icon: 'calendar-outline', label: due, color: overdue ? colors.error : undefined },
  ]);
  const people = board
    ? present([assignee && { icon: 'account-outline', label: assignee.name }, deliveryMark(task, today)])
    : [];
  const marks = present([overdue && OVERDUE, PRIORITY_MARKS[task.priority], unsent && UNSENT]);

  return (
    <Card
      stripe={statusColors[task.status]}
      label={[task.title, status, ...[...marks, ...facts, ...people].map(({ label }) => label)].join(', ')}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      style={styles.card}
      contentStyle={styles.content}
    >
      <View style={styles.head}>
        <Text variant="heading" numberOfLines={3} style={styles.title}>
          {task.title}
        </Text>
        <Badge label={status} color={statusColors[task.status]} />
      </View>
      <Facts facts={facts} />
      {board && <Facts facts={people} />}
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

/** On one line where they fit. */
function Facts({ facts }: { facts: Mark[] }) {
  return (
    <View style={styles.facts}>
      {facts.map(({ icon, label, color = colors.textMuted }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={16} color={color} />
          <Text color={color} numberOfLines={2} style={styles.words}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.md, marginBottom: space.sm },
  content: { gap: space.xs, paddingVertical: space.sm + space.xs },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  title: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  words: { flexShrink: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
