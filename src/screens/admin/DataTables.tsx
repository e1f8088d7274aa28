import { useNavigation } from '@react-navigation/native';
import type { DataTable } from '../../../domain';
import { NameField } from '../../components/admin/NameField';
import { RecordForm } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { RecordPicker } from '../../components/admin/RecordPicker';
import { ChoiceChips } from '../../components/ui';
import { useList } from '../../hooks/workspace';
import { columnsOf } from '../../services/tableRows';
import { formatCount } from '../../utils/format';

const BLANK: Pick<DataTable, 'name' | 'layerId' | 'columns'> = { name: '', layerId: '', columns: [] };
const FIRST_COLUMNS = 6;

export function DataTables() {
  const navigation = useNavigation();
  const layers = useList('layer');
  function describe(table: DataTable) {
    const layer = layers.find(({ id }) => id === table.layerId);
    return layer
      ? `${layer.name} · ${formatCount(columnsOf(table, layer).length, 'column')}`
      : 'Layer deleted';
  }
  return (
    <RecordList
      entity="dataTable"
      describe={describe}
      onOpen={(id) => navigation.navigate('DataTableRows', { id })}
    />
  );
}

export function DataTableForm() {
  const layers = useList('layer');
  const schemaOf = (layerId: string) => layers.find(({ id }) => id === layerId)?.schema ?? [];
  return (
    <RecordForm
      entity="dataTable"
      blank={BLANK}
      check={({ layerId }) => (layerId ? {} : { layerId: 'Choose a layer.' })}
      deleteWarning="The layer and its objects stay."
    >
      {(form) => {
        const { layerId, columns } = form.values;
        const schema = schemaOf(layerId);
        return (
          <>
            <NameField form={form} />
            <RecordPicker
              entity="layer"
              label="Layer"
              disabled={form.record !== undefined}
              hint={layerId && schema.length === 0 ? 'Give this layer attributes to get columns.' : undefined}
              value={layerId || null}
              error={form.problems.layerId}
              onChange={(id) =>
                id !== layerId && form.set({ layerId: id, columns: schemaOf(id).slice(0, FIRST_COLUMNS) })
              }
            />
            {schema.length > 0 && (
              <ChoiceChips
                multiple
                label="Columns"
                hint="Rows are sorted by the first column. A column that you add goes last."
                options={schema.map(({ key, label }) => ({ value: key, label }))}
                value={columns.map(({ key }) => key)}
                onChange={(keys: string[]) =>
                  form.set({ columns: keys.flatMap((key) => schema.find((def) => def.key === key) ?? []) })
                }
              />
            )}
          </>
        );
      }}
    </RecordForm>
  );
}
