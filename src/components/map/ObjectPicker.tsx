import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { objectName, type Layer, type LayerObject } from '../../../domain';
import { useObjectSearch } from '../../hooks/useObjectSearch';
import { useEngine, useRecord } from '../../hooks/workspace';
import { objectDetails } from '../../services/map/objectDetails';
import { space } from '../../theme';
import { formatAmount } from '../../utils/format';
import { EmptyState, Loading, SearchBox, Sheet, Text } from '../ui';
import { ObjectRow } from './ObjectRow';

interface Props {
  title: string;
  layers: readonly Layer[];
  onPick: (object: LayerObject) => void;
  onClose: () => void;
}

/** Searches the attributes of the objects on this device. Mount it only while it is open. */
export function ObjectPicker({ title, layers, onPick, onClose }: Props) {
  const [query, setQuery] = useState('');
  const result = useObjectSearch(query, layers);
  const current = result?.query === query ? result : null;

  function pick(object: LayerObject) {
    onPick(object);
    onClose();
  }

  const nothing = !current ? (
    <Loading label="Searching…" />
  ) : query.trim() ? (
    <EmptyState icon="magnify" title="No matches." hint="Try fewer or other words." />
  ) : (
    <EmptyState
      icon="map-marker-off-outline"
      title="No objects yet."
      hint="An administrator adds layers and their objects in Settings."
    />
  );

  return (
    <Sheet visible title={title} scroll={false} onClose={onClose}>
      <SearchBox
        autoFocus
        label="Search objects"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => current?.total === 1 && pick(current.objects[0]!)}
        style={styles.search}
      />
      {result && result.total > result.objects.length && (
        <Text variant="caption" tone="muted" aria-live="polite" style={styles.search}>
          {`Showing ${result.objects.length} of ${formatAmount(result.total)}. Type more to narrow it down.`}
        </Text>
      )}
      <FlashList
        // Each result starts at its best match.
        key={result?.query}
        data={result?.objects}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={nothing}
        renderItem={({ item }) => <ResultRow object={item} onPress={() => pick(item)} />}
      />
    </Sheet>
  );
}

function ResultRow({ object, onPress }: { object: LayerObject; onPress: () => void }) {
  const { records } = useEngine();
  const layer = useRecord('layer', object.layerId);
  const details = objectDetails(object, layer?.schema ?? [], records);
  return (
    <ObjectRow
      name={objectName(object, layer)}
      details={layer ? [layer.name, ...details] : details}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.md, marginBottom: space.sm },
  list: { paddingHorizontal: space.md },
});
