import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS, canDispatch, isOverdue, type Task } from '../../../domain';
import { useLasting } from '../../hooks/useLasting';
import { useNow } from '../../hooks/useNow';
import { useUnsent } from '../../hooks/useUnsent';
import { useMe, useRecord } from '../../hooks/workspace';
import { dueText } from '../../services/taskText';
import { space, statusColors } from '../../theme';
import { formatDateTime, toDayString } from '../../utils/dates';
import { formatCoordinates } from '../../utils/format';
import { ServiceObjectRow } from '../map/ServiceObjectRow';
import { Badge, Callout, Card, InfoRow, Section, Text } from '../ui';
import { OVERDUE, UNSENT, deliveryMark } from './marks';
import { PRIORITY_LABELS } from './priorityLabels';

/** What the task is, and where and when it is to be done. */
export const TaskSummary = memo(function TaskSummary({ task }: { task: Task }) {
  const navigation = useNavigation();
  const dispatches = canDispatch(useMe());
  const assignee = useRecord('user', task.assigneeId);
  const now = useNow();
  const overdue = isOverdue(task, now);
  const unsent = useLasting(useUnsent(task.id));
  const delivery = dispatches && deliveryMark(task, toDayString(now));
  const reassign = {
    label: 'Reassign',
    onPress: () => navigation.navigate('TaskEditor', { taskId: task.id }),
  };
  return (
    <>
      <Card stripe={statusColors[task.status]}>
        <View style={styles.badges}>
          <Badge label={STATUS_LABELS[task.status]} color={statusColors[task.status]} testID="task-status" />
          {overdue && <Badge {...OVERDUE} />}
          <View style={styles.gap} />
          {unsent ? <Badge {...UNSENT} /> : delivery && <Badge {...delivery} />}
        </View>
        <Text role="heading" aria-level={1} variant="title" selectable>
          {task.title}
        </Text>
        {task.description ? <Text selectable>{task.description}</Text> : null}
      </Card>
      {task.status === 'rejected' && (
        <Callout
          kind="warning"
          title="Reason for rejecting"
          message={task.rejectReason ?? ''}
          action={dispatches ? reassign : undefined}
        />
      )}
      <Section title="Details" gap={0}>
        {task.address ? <InfoRow label="Address" value={task.address} /> : null}
        {task.location && (
          <InfoRow
            label="Location"
            value={formatCoordinates(task.location)}
            icon="map-marker-outline"
            onPress={() => navigation.navigate('MapFocus', { taskId: task.id })}
          />
        )}
        {task.serviceObjectId && <ServiceObjectRow objectId={task.serviceObjectId} />}
        {dispatches && <InfoRow label="Assigned to" value={assignee?.name ?? 'Unknown'} />}
        <InfoRow label="Due date" value={dueText(task.dueAt)} tone={overdue ? 'error' : undefined} />
        {task.completedAt && <InfoRow label="Completed" value={formatDateTime(task.completedAt)} />}
        <InfoRow
          label="Priority"
          value={PRIORITY_LABELS[task.priority]}
          tone={task.priority === 'high' ? 'error' : undefined}
          last
        />
      </Section>
    </>
  );
});

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  gap: { flexGrow: 1 },
});
