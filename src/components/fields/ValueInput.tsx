import { LIMITS, type AttributeDef, type CustomFieldDef, type FieldValue } from '../../../domain';
import { useRecord } from '../../hooks/workspace';
import { DataObjectsField } from '../map/DataObjectsField';
import { DateField, PickerField, TextField } from '../ui';
import { NumberInput } from './NumberInput';

interface Props {
  def: CustomFieldDef | AttributeDef;
  value: FieldValue;
  /** Called with each value that is understood. */
  onChange: (value: FieldValue) => void;
  /** Why what is typed is not a value, or null once it is. A form must not save meanwhile. */
  onProblem?: (problem: string | null) => void;
  error?: string;
  disabled?: boolean;
}

/** The control for a task field or a layer attribute, by its type. */
export function ValueInput({ def, value, onChange, onProblem, error, disabled }: Props) {
  const items = useRecord('directory', def.directoryId)?.items ?? [];
  const field = { label: def.label, required: def.required, error, disabled };
  const text = typeof value === 'string' && value !== '' ? value : null;

  switch (def.type) {
    case 'number':
      return (
        <NumberInput
          {...field}
          value={typeof value === 'number' ? value : null}
          onChange={onChange}
          onProblem={onProblem}
        />
      );
    case 'date':
      return <DateField {...field} value={text} onChange={onChange} />;
    case 'choice':
      return (
        <PickerField
          {...field}
          options={items.filter(({ active }) => active).map(({ id, label }) => ({ value: id, label }))}
          value={text}
          valueLabel={items.find(({ id }) => id === text)?.label ?? 'Unknown item'}
          emptyHint="Ask an administrator to add items to this directory."
          onChange={onChange}
          onClear={() => onChange(null)}
        />
      );
    case 'dataObjects':
      return (
        <DataObjectsField
          {...field}
          dataTableId={def.dataTableId ?? ''}
          value={Array.isArray(value) ? value : []}
          onChange={onChange}
        />
      );
    case 'text':
      return (
        <TextField
          {...field}
          value={String(value ?? '')}
          maxLength={LIMITS.textLength}
          onChangeText={(next) => onChange(next === '' ? null : next)}
        />
      );
  }
}
