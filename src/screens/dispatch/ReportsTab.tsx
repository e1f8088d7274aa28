import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { canDispatch } from '../../../domain';
import { buildReport, type Report } from '../../../domain/reports';
import { StatusChart } from '../../components/reports/StatusChart';
import { WorkerTotals, averageText } from '../../components/reports/WorkerTotals';
import { Card, Chip, ChipRow, DateRangeDialog, EmptyState, Loading, Page, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useList, useMe, useSyncStatus } from '../../hooks/workspace';
import { space } from '../../theme';
import {
  endOfDay,
  formatAge,
  formatDayRange,
  shiftDay,
  startOfDay,
  toDayString,
  type DayRange,
} from '../../utils/dates';
import { formatAmount, formatCount } from '../../utils/format';

const PRESETS = [
  { label: 'Today', days: 1 },
  { label: 'Last 7 days', days: 7 },
  { label: 'Last 30 days', days: 30 },
];

function Figures({ report }: { report: Report }) {
  const tiles = [
    ['Tasks', formatAmount(report.tasks)],
    ['Done', formatAmount(report.byStatus.done)],
    ['Average time', averageText(report.averageMs)],
  ];
  return (
    <>
      <View style={styles.tiles}>
        {tiles.map(([label, figure]) => (
          <Card key={label} style={styles.tile}>
            <Text variant="title" tone="primary">
              {figure}
            </Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </Card>
        ))}
      </View>
      <StatusChart byStatus={report.byStatus} />
      <WorkerTotals workers={report.workers} />
      <Text variant="caption" tone="muted">
        A done task counts on the day it was completed, any other on the day it is due. Time runs from Start
        to Complete.
        {report.untimed > 0 &&
          ` The time leaves out ${formatCount(report.untimed, 'task')} with a missing or impossible span.`}
      </Text>
    </>
  );
}

export function ReportsTab() {
  const me = useMe();
  const tasks = useList('task');
  const syncedAt = useSyncStatus((status) => status.syncedAt);
  const loading = useSyncStatus((status) => status.loaded === 'nothing');
  const now = useNow();
  // A preset is kept as a number of days, so that it moves on at midnight.
  const [choice, setChoice] = useState<number | DayRange>(7);
  const [picking, setPicking] = useState(false);

  const today = toDayString(now);
  const custom = typeof choice !== 'number';
  const from = custom ? choice.from : shiftDay(today, 1 - choice);
  const to = custom ? choice.to : today;
  const report = useMemo(
    () => buildReport(tasks, { from: startOfDay(from).getTime(), to: endOfDay(to).getTime() }),
    [tasks, from, to],
  );
  const synced = syncedAt === null ? 'Not synced yet' : `Synced ${formatAge(syncedAt, now)}`;

  return (
    <Page>
      <Text role="heading" variant="title">
        Reports
      </Text>
      <ChipRow wrap label="Date range">
        {PRESETS.map(({ label, days }) => (
          <Chip
            key={days}
            role="radio"
            label={label}
            selected={choice === days}
            onPress={() => setChoice(days)}
          />
        ))}
        <Chip
          role="button"
          icon="calendar-range"
          label="Pick dates"
          selected={custom}
          onPress={() => setPicking(true)}
        />
      </ChipRow>
      <Text tone="muted">
        {[formatDayRange({ from, to }), canDispatch(me) ? 'All workers' : 'Your tasks', synced].join(' · ')}
      </Text>
      {loading && <Loading />}
      {report.tasks > 0 && <Figures report={report} />}
      {!loading && report.tasks === 0 && (
        <EmptyState
          icon="chart-box-outline"
          title="No tasks in this range"
          hint="No task was completed or due on these days. Pick other dates."
        />
      )}
      <DateRangeDialog
        visible={picking}
        value={{ from, to }}
        onChange={setChoice}
        onClose={() => setPicking(false)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, minWidth: 96 },
});
