import { useNavigation } from '@react-navigation/native';
import type { DataTable } from '../../../domain';
import { RecordForm } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { RecordPicker } from '../../components/admin/RecordPicker';
import { Button, ChoiceChips, TextField } from '../../components/ui';
import { useList } from '../../hooks/workspace';
import { formatCount } from '../../utils/format';

const BLANK: Pick<DataTable, 'name' | 'layerId' | 'columns'> = { name: '', layerId: '', columns: [] };

export function DataTables() {
  return <RecordList entity="dataTable" describe={({ columns }) => formatCount(columns.length, 'column')} />;
}

export function DataTableForm() {
  const navigation = useNavigation();
  const layers = useList('layer');
  const schemaOf = (layerId: string) => layers.find(({ id }) => id === layerId)?.schema ?? [];
  return (
    <RecordForm
      entity="dataTable"
      blank={BLANK}
      check={({ layerId }) => (layerId ? {} : { layerId: 'Choose a layer.' })}
      deleteWarning="The layer and its objects stay. So does a table that is still needed."
    >
      {({ values: { name, layerId, columns }, set, problems, record }) => (
        <>
          <TextField
            label="Name"
            required
            value={name}
            error={problems.name}
            onChangeText={(text) => set({ name: text })}
          />
          <RecordPicker
            entity="layer"
            label="Layer"
            value={layerId || null}
            error={problems.layerId}
            onChange={(id) => id !== layerId && set({ layerId: id, columns: schemaOf(id) })}
          />
          {schemaOf(layerId).length > 0 && (
            <ChoiceChips
              multiple
              label="Columns"
              options={schemaOf(layerId).map(({ key, label }) => ({ value: key, label }))}
              value={columns.map(({ key }) => key)}
              onChange={(keys: string[]) =>
                set({ columns: schemaOf(layerId).filter(({ key }) => keys.includes(key)) })
              }
            />
          )}
          {record && (
            <Button
              variant="secondary"
              icon="table"
              label="View rows"
              onPress={() => navigation.navigate('DataTableRows', { id: record.id })}
            />
          )}
        </>
      )}
    </RecordForm>
  );
}
