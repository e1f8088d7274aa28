import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Task } from '../../../domain';
import { useChildren, useMe, useRecords, useSyncStatus } from '../../hooks/workspace';
import { sentenceOf } from '../../services/historyText';
import { historyOf, type HistoryItem } from '../../services/taskHistory';
import { colors, radius, space, statusColors, tint } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Button, Icon, Section, Text, type IconName } from '../ui';

const SHOWN_AT_FIRST = 8;
const SHOWN_NEXT = 50;

const LOOKS: Record<HistoryItem['type'], [icon: IconName, color: string]> = {
  created: ['plus', statusColors.new],
  reassigned: ['account-switch-outline', statusColors.new],
  accepted: ['check', statusColors.accepted],
  inProgress: ['play', statusColors.inProgress],
  done: ['check-all', statusColors.done],
  rejected: ['close', statusColors.rejected],
  cancelled: ['cancel', statusColors.cancelled],
  edited: ['pencil-outline', colors.textMuted],
  mediaAdded: ['camera-outline', colors.textMuted],
  conflict: ['alert-outline', colors.warning],
};

const HistoryLine = memo(function HistoryLine({ item, last }: { item: HistoryItem; last: boolean }) {
  const sentence = useRecords((records) => sentenceOf(item, records));
  const [icon, color] = LOOKS[item.type];
  return (
    <View accessible style={styles.line}>
      <View style={styles.track}>
        <View style={[styles.disc, { backgroundColor: tint(color) }]}>
          <Icon name={icon} size={16} color={color} />
        </View>
        {!last && <View style={styles.thread} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <Text selectable tone={item.type === 'conflict' ? 'warning' : 'default'}>
          {sentence}
        </Text>
        <Text variant="caption" tone="muted">
          {formatDateTime(item.at)}
          {item.unsent ? ' · waiting to send' : ''}
        </Text>
      </View>
    </View>
  );
});

export const TaskHistory = memo(function TaskHistory({ task }: { task: Task }) {
  const { id: userId } = useMe();
  const events = useChildren('event', task.id);
  const entries = useSyncStatus((status) => status.entries);
  const syncedAt = useSyncStatus((status) => status.syncedAt);
  const items = useMemo(
    () => historyOf(task, events, { entries, syncedAt, userId }),
    [task, events, entries, syncedAt, userId],
  );
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const shown = items.slice(0, count);
  return (
    <Section title="History" gap={0} testID="task-history">
      {items.length === 0 && <Text tone="muted">The history arrives with the next sync.</Text>}
      {shown.map((item) => (
        <HistoryLine key={item.id} item={item} last={item === shown.at(-1)} />
      ))}
      {items.length > count && (
        <Button label="Show earlier" variant="quiet" compact onPress={() => setCount(count + SHOWN_NEXT)} />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm + space.xs },
  track: { alignItems: 'center' },
  disc: { padding: space.xs + 2, borderRadius: radius.pill },
  thread: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { flex: 1, paddingTop: space.xs },
  spaced: { paddingBottom: space.sm + space.xs },
});
