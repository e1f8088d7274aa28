import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { objectName, type LayerObject } from '../../../domain';
import { useEngine } from '../../hooks/workspace';
import { objectDetails } from '../../services/map/objectDetails';
import type { SearchResult } from '../../services/map/objectSearch';
import { space } from '../../theme';
import { formatAmount } from '../../utils/format';
import { EmptyState, Text } from '../ui';
import { ObjectRow } from './ObjectRow';

interface Props extends SearchResult {
  query: string;
  onPick: (object: LayerObject) => void;
}

/** Drawn again when a search ends, not at each key press. */
export const ObjectResults = memo(function ObjectResults({ query, objects, total, onPick }: Props) {
  const { records } = useEngine();
  const list = useRef<FlashListRef<LayerObject>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  if (total === 0)
    return query.trim() ? (
      <EmptyState icon="magnify" title="No matches." hint="Try fewer or other words." />
    ) : (
      <EmptyState
        icon="map-marker-off-outline"
        title="No objects yet."
        hint="An administrator adds layers and their objects in Settings."
      />
    );

  function renderItem({ item }: { item: LayerObject }) {
    const layer = records.get('layer', item.layerId);
    const details = layer ? [layer.name, ...objectDetails(item, layer.schema, records)] : [];
    return <ObjectRow name={objectName(item, layer)} details={details} onPress={() => onPick(item)} />;
  }

  return (
    <>
      {total > objects.length && (
        <Text variant="caption" tone="muted" aria-live="polite" style={styles.inset}>
          {`Showing ${objects.length} of ${formatAmount(total)}. Type more to narrow it down.`}
        </Text>
      )}
      <FlashList
        ref={list}
        data={objects}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.inset}
        renderItem={renderItem}
      />
    </>
  );
});

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.md } });
