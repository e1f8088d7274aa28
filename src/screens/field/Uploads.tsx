import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DismissOverridden } from '../../components/sync/DismissOverridden';
import { EntryCard } from '../../components/sync/EntryCard';
import { SyncCard } from '../../components/sync/SyncCard';
import { EmptyState, Page, Text } from '../../components/ui';
import { useSyncStatus } from '../../hooks/workspace';
import { uploadsOf, type Upload } from '../../services/entryText';
import { isNotice, isWaiting } from '../../services/sync';
import { space } from '../../theme';

const under = (heading: string, uploads: Upload[]) => (uploads.length > 0 ? [heading, ...uploads] : []);

/** What waits to be sent, and what did not go through as it was made. */
export function Uploads() {
  const entries = useSyncStatus((status) => status.entries);
  const items = useMemo(() => {
    const notices = entries.filter(isNotice).map((entry): Upload => [entry]);
    return [
      ...under('To review', notices),
      ...under('Pending uploads', uploadsOf(entries.filter(isWaiting))),
    ];
  }, [entries]);
  return (
    <Page scroll={false}>
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item[0].key)}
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
            icon="cloud-upload-outline"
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
            <EntryCard upload={item} />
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
