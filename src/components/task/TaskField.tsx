import { isFilled, type CustomFieldValue, type FieldValue } from '../../../domain';
import { useRecord, useRecords } from '../../hooks/workspace';
import { valueText } from '../../services/valueText';
import { ValueInput } from '../fields/ValueInput';
import { Labeled, Text } from '../ui';

interface Props {
  field: CustomFieldValue;
  editable: boolean;
  /** Marks the field if it is required and empty. */
  demanded: boolean;
  onChange: (value: FieldValue) => void;
  onProblem: (problem: string | null) => void;
}

export function TaskField({ field: { defId, value }, editable, demanded, onChange, onProblem }: Props) {
  const def = useRecord('fieldDef', defId);
  const text = useRecords((records) => (def ? valueText(def, value, records) : ''));
  if (!def || (def.deleted && !text)) return null;

  const open = editable && !def.deleted;
  if (!open && (def.type !== 'dataObjects' || !text)) {
    return (
      <Labeled label={def.label}>
        <Text selectable tone={text ? 'default' : 'muted'}>
          {text || 'Not filled in'}
        </Text>
      </Labeled>
    );
  }
  const missing = open && demanded && def.required && !isFilled(value);
  return (
    <ValueInput
      def={def}
      value={value}
      disabled={!open}
      error={missing ? 'Fill this in to complete the task.' : undefined}
      onChange={onChange}
      onProblem={onProblem}
    />
  );
}
