import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { STATUS_LABELS, TASK_STATUSES } from '../../../domain';
import type { Totals } from '../../../domain/reports';
import { colors, space, statusColors } from '../../theme';
import { formatAmount } from '../../utils/format';
import { Icon, Section, Text } from '../ui';

export function StatusChart({ byStatus }: Pick<Totals, 'byStatus'>) {
  const slices = TASK_STATUSES.filter((status) => byStatus[status] > 0).map((status) => ({
    value: byStatus[status],
    color: statusColors[status],
  }));
  return (
    <Section title="Tasks by status">
      <Text variant="caption" tone="muted">
        A done task counts on the day it was completed, any other on the day it is due.
      </Text>
      <View style={styles.chart}>
        <View aria-hidden>
          <PieChart data={slices} donut radius={68} innerRadius={42} innerCircleColor={colors.surface} />
        </View>
        <View style={styles.legend}>
          {TASK_STATUSES.map((status) => (
            <View key={status} accessible style={styles.entry}>
              <Icon name="circle" size={12} color={statusColors[status]} />
              <Text style={styles.name}>{STATUS_LABELS[status]}</Text>
              <Text variant="label">{formatAmount(byStatus[status])}</Text>
            </View>
          ))}
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  legend: { flexGrow: 1, minWidth: 140, maxWidth: 320, gap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
