import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS, canDispatch, isClosed, isOverdue, type Task } from '../../../domain';
import { useNow } from '../../hooks/useNow';
import { useMe, useRecord } from '../../hooks/workspace';
import { colors, space, statusColors } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { formatCoordinates } from '../../utils/format';
import { ServiceObjectRow } from '../map/ServiceObjectRow';
import { Badge, Callout, Card, InfoRow, Section, Text } from '../ui';
import { PRIORITY_LABELS } from './priorityLabels';

function Delivery({ task }: { task: Task }) {
  if (!task.deliveredAt) {
    return isClosed(task) ? null : (
      <Badge label="Not on the phone yet" icon="cellphone-off" color={colors.warning} />
    );
  }
  return <Badge label={`Delivered ${formatDateTime(task.deliveredAt)}`} icon="check-all" />;
}

/** What the task is, and where and when it is to be done. */
export function TaskSummary({ task }: { task: Task }) {
  const navigation = useNavigation();
  const me = useMe();
  const assignee = useRecord('user', task.assigneeId);
  const overdue = isOverdue(task, useNow());
  return (
    <>
      <Card stripe={statusColors[task.status]} contentStyle={styles.head}>
        <Text role="heading" variant="title" selectable>
          {task.title}
        </Text>
        <View style={styles.badges}>
          <Badge label={STATUS_LABELS[task.status]} color={statusColors[task.status]} testID="task-status" />
          {overdue && <Badge label="Overdue" icon="clock-alert-outline" color={colors.error} />}
          {canDispatch(me) && <Delivery task={task} />}
        </View>
        {task.description ? <Text selectable>{task.description}</Text> : null}
      </Card>
      {task.status === 'rejected' && (
        <Callout kind="warning" title="Reason for rejecting" message={task.rejectReason ?? ''} />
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
        <InfoRow label="Due" value={formatDateTime(task.dueAt)} tone={overdue ? 'error' : undefined} />
        <InfoRow
          label="Priority"
          value={PRIORITY_LABELS[task.priority]}
          tone={task.priority === 'high' ? 'error' : undefined}
        />
        <InfoRow label="Assigned to" value={assignee?.name ?? 'Unknown'} last />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
