import { FIELD_TYPES, type CustomFieldDef, type FieldType } from '../../../domain';
import { TYPE_LABELS, describeField, optionsOf } from '../../components/admin/fieldTypes';
import { RecordForm } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { RecordPicker } from '../../components/admin/RecordPicker';
import { ChoiceChips, SwitchRow, TextField } from '../../components/ui';
import { fieldProblems } from '../../services/setupChecks';

type Values = Pick<CustomFieldDef, 'label' | 'type' | 'required' | 'directoryId' | 'dataTableId'>;

const BLANK: Values = { label: '', type: 'text', required: false, directoryId: null, dataTableId: null };

export function TaskFields() {
  return <RecordList entity="fieldDef" describe={describeField} />;
}

export function TaskFieldForm() {
  return (
    <RecordForm
      entity="fieldDef"
      blank={BLANK}
      check={(values, id, records) => fieldProblems(records, id, values)}
      deleteWarning="Finished tasks keep their values. This cannot be undone."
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
            error={problems.type}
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
