import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '../../../domain';
import { STATUS_ORDER, type TaskFilter, type TaskGroups } from '../../services/taskList';
import { space } from '../../theme';
import { formatDayRange } from '../../utils/dates';
import { Chip, ChipRow, DateRangeDialog, useWideLayout } from '../ui';
import { AssigneeChip } from './AssigneeChip';

interface Props {
  filter: TaskFilter;
  onChange: (change: Partial<TaskFilter>) => void;
  groups: TaskGroups;
  board: boolean;
}

const DUE_CHOICES = [
  { due: 'overdue', label: 'Overdue' },
  { due: 'today', label: 'Today' },
  { due: 'week', label: 'This week' },
] as const;

export function TaskFilters({ filter, onChange, groups, board }: Props) {
  const [pickingDates, setPickingDates] = useState(false);
  // A mouse cannot easily scroll a row sideways.
  const wrap = useWideLayout();
  const inset = wrap ? 0 : space.md;
  const range = typeof filter.due === 'object' ? filter.due : null;
  const statuses = STATUS_ORDER.filter((status) => groups[status].length > 0 || status === filter.status);
  return (
    <View style={wrap && styles.spread}>
      <ChipRow role="radiogroup" label="Filter by status" inset={inset} wrap={wrap}>
        <Chip role="radio" label="All" selected={!filter.status} onPress={() => onChange({ status: null })} />
        {statuses.map((status) => (
          <Chip
            key={status}
            role="radio"
            label={STATUS_LABELS[status]}
            count={groups[status].length}
            selected={filter.status === status}
            onPress={() => onChange({ status })}
          />
        ))}
      </ChipRow>
      <ChipRow
        label={board ? 'Filter by assignee and due date' : 'Filter by due date'}
        inset={inset}
        wrap={wrap}
      >
        {board && (
          <AssigneeChip value={filter.assigneeId} onChange={(assigneeId) => onChange({ assigneeId })} />
        )}
        <Chip
          role={range ? 'checkbox' : 'button'}
          icon={range ? 'close' : 'calendar-range'}
          label={range ? formatDayRange(range) : 'Due date'}
          selected={range !== null}
          onPress={() => (range ? onChange({ due: null }) : setPickingDates(true))}
        />
        {DUE_CHOICES.map(({ due, label }) => (
          <Chip
            key={due}
            label={label}
            selected={filter.due === due}
            onPress={() => onChange({ due: filter.due === due ? null : due })}
          />
        ))}
      </ChipRow>
      <DateRangeDialog
        visible={pickingDates}
        title="Due between"
        value={range}
        onChange={(due) => onChange({ due })}
        onClose={() => setPickingDates(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.md,
  },
});
