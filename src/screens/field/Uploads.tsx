import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DismissOverridden } from '../../components/sync/DismissOverridden';
import { EntryCard } from '../../components/sync/EntryCard';
import { SyncCard } from '../../components/sync/SyncCard';
import { EmptyState, Page, Text } from '../../components/ui';
import { useSyncStatus } from '../../hooks/workspace';
import { isNotice, isWaiting, type Entry } from '../../services/sync';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';

const under = (heading: string, entries: Entry[]) => (entries.length > 0 ? [heading, ...entries] : []);

/** What waits to be sent, and what did not go through as it was made. */
export function Uploads() {
  const entries = useSyncStatus((status) => status.entries);
  const items = useMemo(() => {
    const waiting = entries.filter(isWaiting);
    return [
      ...under('To review', entries.filter(isNotice)),
      ...under(`${formatCount(waiting.length, 'saved change')}, sent in this order`, waiting),
    ];
  }, [entries]);
  return (
    <Page scroll={false}>
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.key)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.summary}>
            <SyncCard />
            <DismissOverridden />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="tray"
            title="Nothing is waiting."
            hint="Work that you save without a signal waits here until it is sent."
          />
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text role="heading" aria-level={2} variant="overline" tone="primary" style={styles.heading}>
              {item}
            </Text>
          ) : (
            <EntryCard entry={item} />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.lg },
  summary: { padding: space.md, gap: space.sm },
  heading: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
