import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Task } from '../../../domain';
import { useChildren, useMe, useRecords, useSyncStatus } from '../../hooks/workspace';
import { historyOf, sentenceOf, type HistoryItem } from '../../services/historyText';
import { space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Button, Section, Text } from '../ui';

const SHOWN_AT_FIRST = 8;

function HistoryLine({ item }: { item: HistoryItem }) {
  const sentence = useRecords((records) => sentenceOf(item, records));
  return (
    <View accessible>
      <Text tone={item.type === 'conflict' ? 'warning' : 'default'}>{sentence}</Text>
      <Text variant="caption" tone="muted">
        {formatDateTime(item.at)}
        {item.unsent ? ' · waiting to be sent' : ''}
      </Text>
    </View>
  );
}

export function TaskHistory({ task }: { task: Task }) {
  const { id: userId } = useMe();
  const events = useChildren('event', task.id);
  const entries = useSyncStatus((status) => status.entries);
  const items = useMemo(() => historyOf(task, events, entries, userId), [task, events, entries, userId]);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Section title="History" gap={space.md}>
      {items.length === 0 && <Text tone="muted">The history arrives with the next sync.</Text>}
      {items.slice(0, shown).map((item) => (
        <HistoryLine key={item.id} item={item} />
      ))}
      {items.length > shown && (
        <Button label="Show earlier" variant="quiet" compact onPress={() => setShown(shown + 50)} />
      )}
    </Section>
  );
}
