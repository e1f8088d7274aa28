import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { objectName, type AttributeDef, type Layer, type LayerObject } from '../../../domain';
import { Button, Card, EmptyState, Loading, Page, Text } from '../../components/ui';
import { useChildren, useRecord, useRecords, useSyncStatus } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { valueText } from '../../services/valueText';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import { compareNames } from '../../utils/text';

function Cell({ column, object }: { column: AttributeDef; object: LayerObject }) {
  const text = useRecords((records) => valueText(column, object.attributes[column.key], records));
  return <Text tone="muted">{`${column.label}: ${text || '–'}`}</Text>;
}

function Rows({ name, layer, columns }: { name: string; layer: Layer; columns: AttributeDef[] }) {
  const navigation = useNavigation();
  const objects = useChildren('object', layer.id);
  const loading = useSyncStatus((status) => status.loaded !== 'all');
  const rows = useMemo(
    () =>
      objects
        .map((object) => ({ id: object.id, title: objectName(object, layer), object }))
        .sort((a, b) => compareNames(a.title, b.title)),
    [objects, layer],
  );
  const add = layer.geometryType === 'point' && (
    <Button
      grow
      icon="plus"
      label="Add point"
      onPress={() => navigation.navigate('ObjectEditor', { layerId: layer.id })}
    />
  );
  return (
    <Page scroll={false} actions={add}>
      <FlatList
        data={rows}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Text variant="heading">{`${name} · ${formatCount(rows.length, 'row')}`}</Text>}
        ListEmptyComponent={
          loading ? (
            <Loading />
          ) : (
            <EmptyState icon="table" title="No rows yet" hint={`Objects of “${layer.name}” appear here.`} />
          )
        }
        renderItem={({ item: { id, title, object } }) => (
          <Card onPress={() => navigation.navigate('ObjectEditor', { objectId: id })}>
            <Text variant="label">{title}</Text>
            {columns.map((column) => (
              <Cell key={column.key} column={column} object={object} />
            ))}
          </Card>
        )}
      />
    </Page>
  );
}

export function DataTableRows() {
  const table = useRecord('dataTable', useParams<'DataTableRows'>().id);
  const layer = useRecord('layer', table?.layerId);
  if (!table || !layer || table.deleted)
    return <EmptyState icon="table" title="Table not found" hint="Go back and choose from the list." />;
  // The layer's own definitions, since a table's copy is as old as its last save.
  const columns = table.columns.flatMap(({ key }) => layer.schema.find((def) => def.key === key) ?? []);
  return <Rows name={table.name} layer={layer} columns={columns} />;
}

const styles = StyleSheet.create({ list: { padding: space.md, gap: space.sm } });
