import { FIELD_TYPES, type CustomFieldDef, type FieldType } from '../../../domain';
import { TYPE_LABELS, optionsOf } from '../../components/admin/fieldTypes';
import { RecordForm, type Problems } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { RecordPicker } from '../../components/admin/RecordPicker';
import { ChoiceChips, SwitchRow, TextField } from '../../components/ui';

type Values = Pick<CustomFieldDef, 'label' | 'type' | 'required' | 'directoryId' | 'dataTableId'>;

const BLANK: Values = { label: '', type: 'text', required: false, directoryId: null, dataTableId: null };

function check({ type, directoryId, dataTableId }: Values): Problems {
  if (type === 'choice' && !directoryId) return { directoryId: 'Choose a directory.' };
  return type === 'dataObjects' && !dataTableId ? { dataTableId: 'Choose a data table.' } : {};
}

export function TaskFields() {
  return (
    <RecordList
      entity="fieldDef"
      describe={({ type, required }) => `${TYPE_LABELS[type]} · ${required ? 'Required' : 'Optional'}`}
    />
  );
}

export function TaskFieldForm() {
  return (
    <RecordForm
      entity="fieldDef"
      blank={BLANK}
      check={check}
      deleteWarning="Finished tasks keep their values. A field that an open task needs stays."
    >
      {({ values, set, problems, record }) => (
        <>
          <TextField
            label="Label"
            required
            value={values.label}
            error={problems.label}
            onChangeText={(label) => set({ label })}
          />
          <ChoiceChips
            label="Type"
            hint={record && 'It cannot change once a task holds a value.'}
            options={optionsOf(FIELD_TYPES, TYPE_LABELS)}
            value={values.type}
            onChange={(type: FieldType) => set({ type, directoryId: null, dataTableId: null })}
          />
          {values.type === 'choice' && (
            <RecordPicker
              entity="directory"
              label="Directory"
              value={values.directoryId}
              error={problems.directoryId}
              onChange={(directoryId) => set({ directoryId })}
            />
          )}
          {values.type === 'dataObjects' && (
            <RecordPicker
              entity="dataTable"
              label="Data table"
              value={values.dataTableId}
              error={problems.dataTableId}
              onChange={(dataTableId) => set({ dataTableId })}
            />
          )}
          <SwitchRow
            label="Required"
            hint="A task cannot be completed while it is empty."
            value={values.required}
            onChange={(required) => set({ required })}
          />
        </>
      )}
    </RecordForm>
  );
}
