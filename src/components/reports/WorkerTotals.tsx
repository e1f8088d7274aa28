import { StyleSheet, View } from 'react-native';
import type { Report } from '../../../domain/reports';
import { useRecord } from '../../hooks/workspace';
import { colors, radius, space } from '../../theme';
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
          variant={head ? 'captionStrong' : 'body'}
          style={at === 0 ? styles.name : styles.figure}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

const useName = (userId: string) => useRecord('user', userId)?.name ?? 'Unknown user';

function WorkerRow({ userId, tasks, byStatus, averageMs }: Worker) {
  const name = useName(userId);
  return <Cells cells={[name, formatAmount(tasks), formatAmount(byStatus.done), averageText(averageMs)]} />;
}

function TimeBar({ userId, ms, longest }: { userId: string; ms: number; longest: number }) {
  const name = useName(userId);
  return (
    <View accessible>
      <Text>{`${name} · ${formatDuration(ms)}`}</Text>
      <View style={[styles.bar, { width: `${Math.max(1, (100 * ms) / longest)}%` }]} />
    </View>
  );
}

export function WorkerTotals({ workers }: Pick<Report, 'workers'>) {
  const timed = workers.flatMap(({ userId, averageMs: ms }) => (ms === null ? [] : { userId, ms }));
  const longest = Math.max(1, ...timed.map(({ ms }) => ms));
  return (
    <>
      {timed.length > 0 && (
        <Section title="Average completion time">
          {timed.map((worker) => (
            <TimeBar key={worker.userId} {...worker} longest={longest} />
          ))}
        </Section>
      )}
      <Section title="Worker totals">
        <View role="table" aria-label="Worker totals">
          <Cells head cells={['Worker', 'Tasks', 'Done', 'Avg. time']} />
          {workers.map((worker) => (
            <WorkerRow key={worker.userId} {...worker} />
          ))}
        </View>
      </Section>
    </>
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
  name: { flex: 2 },
  figure: { flex: 1, textAlign: 'right' },
  bar: { height: 12, marginTop: space.xs, borderRadius: radius.sm, backgroundColor: colors.primaryLight },
});
