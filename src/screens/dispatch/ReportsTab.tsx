import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { canDispatch } from '../../../domain';
import { buildReport } from '../../../domain/reports';
import { WorkingOrg } from '../../components/admin/WorkingOrg';
import { Metrics } from '../../components/reports/Metrics';
import { StatusChart } from '../../components/reports/StatusChart';
import { TimeChart } from '../../components/reports/TimeChart';
import { WorkerTotals } from '../../components/reports/WorkerTotals';
import {
  Chip,
  ChipRow,
  Columns,
  DateRangeDialog,
  EmptyState,
  Loading,
  Page,
  Text,
  useWideLayout,
} from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useArriving, useList, useMe, useSyncStatus } from '../../hooks/workspace';
import { sizes } from '../../theme';
import {
  endOfDay,
  formatAge,
  formatDayRange,
  shiftDay,
  startOfDay,
  toDayString,
  type DayRange,
} from '../../utils/dates';

const PRESETS = [
  { label: 'Today', days: 1 },
  { label: 'Last 7 days', days: 7 },
  { label: 'Last 30 days', days: 30 },
];

export function ReportsTab() {
  const me = useMe();
  const tasks = useList('task');
  const syncedAt = useSyncStatus((status) => status.syncedAt);
  const loading = useArriving();
  const now = useNow();
  const wide = useWideLayout();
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
    <Page maxWidth={wide ? sizes.spread : undefined}>
      <Text role="heading" variant="title">
        Reports
      </Text>
      <WorkingOrg />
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
      <View>
        <Text variant="heading">{formatDayRange({ from, to })}</Text>
        <Text tone="muted">{`${canDispatch(me) ? 'All workers' : 'Your tasks'} · ${synced}`}</Text>
      </View>
      {loading && <Loading />}
      {!loading && report.tasks > 0 && (
        <>
          <Metrics {...report} />
          <Columns first={<StatusChart {...report} />} second={<TimeChart {...report} />} />
          <WorkerTotals {...report} />
        </>
      )}
      {!loading && report.tasks === 0 && (
        <EmptyState
          icon="chart-box-outline"
          title="No tasks in this range."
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
