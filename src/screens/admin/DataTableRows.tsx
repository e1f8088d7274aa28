import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AttributeDef, DataTable, Layer, LayerObject } from '../../../domain';
import { Missing } from '../../components/admin/Missing';
import { ObjectTable } from '../../components/admin/ObjectTable';
import { SearchAndAdd } from '../../components/admin/SearchAndAdd';
import { Button, EmptyState, Loading, Page, Text } from '../../components/ui';
import { useArriving, useChildren, useRecord, useRecords } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { columnsOf, rowFinder } from '../../services/tableRows';
import { valueText } from '../../services/valueText';
import { sizes, space } from '../../theme';
import { formatAmount, formatCount } from '../../utils/format';

const FEW_COLUMNS = 4;

function Rows({ table, layer }: { table: DataTable; layer: Layer }) {
  const navigation = useNavigation();
  const objects = useChildren('object', layer.id);
  const records = useRecords((all) => all);
  const directories = useRecords((all) => all.all('directory'));
  const loading = useArriving();
  const [query, setQuery] = useState('');
  const typed = useDeferredValue(query);

  const { columns, textOf, finder } = useMemo(() => {
    const columns = columnsOf(table, layer);
    const textOf = (object: LayerObject, column: AttributeDef) =>
      valueText(column, object.attributes[column.key], records);
    return { columns, textOf, finder: rowFinder(columns, textOf), directories };
  }, [table, layer, records, directories]);
  const sorted = useMemo(() => finder.sorted(objects), [finder, objects]);
  const rows = useMemo(() => finder.matching(sorted, typed), [finder, sorted, typed]);

  const count = formatCount(objects.length, 'row');
  const addPoint = () => navigation.navigate('ObjectEditor', { layerId: layer.id });

  function content() {
    if (columns.length === 0)
      return <EmptyState icon="table" title="No columns yet." hint="Choose some with Edit table." />;
    if (rows.length > 0) {
      const open = ({ id }: LayerObject) => navigation.navigate('ObjectEditor', { objectId: id });
      return <ObjectTable columns={columns} rows={rows} textOf={textOf} onOpen={open} />;
    }
    if (loading) return <Loading />;
    if (typed) return <EmptyState icon="magnify" title="Nothing matches." hint="Try fewer or other words." />;
    const importFile = () => navigation.navigate('LayerImport', { id: layer.id });
    return (
      <EmptyState
        icon="table"
        title="No rows yet."
        hint={`Each object of “${layer.name}” is a row.`}
        action={{ label: 'Import GeoJSON file', onPress: importFile }}
      />
    );
  }

  return (
    <Page scroll={false} maxWidth={columns.length > FEW_COLUMNS ? 2 * sizes.readable : sizes.readable}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="title" numberOfLines={2}>
            {table.name}
          </Text>
          <Text tone="muted" aria-live="polite">
            {typed ? `${formatAmount(rows.length)} of ${count}` : count}
          </Text>
        </View>
        <Button
          variant="secondary"
          compact
          icon="pencil-outline"
          label="Edit table"
          onPress={() => navigation.navigate('DataTableForm', { id: table.id })}
        />
      </View>
      <SearchAndAdd
        label="Search rows"
        query={query}
        onSearch={setQuery}
        add={layer.geometryType === 'point' ? { label: 'Add point', onPress: addPoint } : undefined}
      />
      {content()}
    </Page>
  );
}

export function DataTableRows() {
  const table = useRecord('dataTable', useParams<'DataTableRows'>().id);
  const layer = useRecord('layer', table?.layerId);
  const navigation = useNavigation();
  // Deleting the table in its form comes back here, with nothing left to show.
  const gone = useIsFocused() && table?.deleted;
  useEffect(() => void (gone && navigation.goBack()), [gone, navigation]);
  if (!table || !layer || table.deleted) return <Missing entity="dataTable" deleted={table?.deleted} />;
  return <Rows table={table} layer={layer} />;
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md, paddingBottom: 0 },
  words: { flex: 1 },
});
