import { StyleSheet, View } from 'react-native';
import type { Report } from '../../../domain/reports';
import { useRecord } from '../../hooks/workspace';
import { colors, space } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { formatAmount } from '../../utils/format';
import { Section, Text } from '../ui';

type Worker = Report['workers'][number];

export const averageText = (ms: number | null): string => (ms === null ? '–' : formatDuration(ms));

function Cells({ cells, head }: { cells: string[]; head?: boolean }) {
  return (
    <View role="row" style={styles.row}>
      {cells.map((cell, at) => (
        <Text
          key={at}
          role={head ? 'columnheader' : 'cell'}
          numberOfLines={at === 0 ? 2 : undefined}
          variant={head ? 'captionStrong' : 'body'}
          style={[at === 0 ? styles.name : styles.figure, at === cells.length - 1 && styles.time]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

function WorkerRow({ userId, tasks, byStatus, averageMs }: Worker) {
  const name = useRecord('user', userId)?.name ?? 'Unknown user';
  return <Cells cells={[name, formatAmount(tasks), formatAmount(byStatus.done), averageText(averageMs)]} />;
}

export function WorkerTotals({ workers }: Pick<Report, 'workers'>) {
  return (
    <Section title="Worker totals">
      <View role="table" aria-label="Worker totals">
        <Cells head cells={['Worker', 'Tasks', 'Done', 'Avg. time']} />
        {workers.map((worker) => (
          <WorkerRow key={worker.userId} {...worker} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  name: { flex: 2.4 },
  figure: { flex: 1, textAlign: 'right' },
  time: { flex: 1.7 },
});
