import { LIMITS, isFilled, type AttributeDef, type CustomFieldDef, type FieldValue } from '../../../domain';
import { DataObjectsField } from '../map/DataObjectsField';
import { DateField, TextField } from '../ui';
import { ChoiceInput } from './ChoiceInput';
import { NumberInput } from './NumberInput';

interface Props {
  def: CustomFieldDef | AttributeDef;
  value: FieldValue;
  /** Unreadable text from an earlier visit to a number field. */
  unread?: string;
  /** Called with each value that is understood. */
  onChange: (value: FieldValue) => void;
  /** Why what is typed is not a value, or null once it is. A form must not save meanwhile. */
  onProblem?: (problem: string | null, typed: string) => void;
  /** A value was picked, or a typed field was left. */
  onDone?: () => void;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** The control for a task field or a layer attribute, by its type. */
export function ValueInput({ def, value, unread, onChange, onProblem, onDone, ...shown }: Props) {
  const field = { label: def.label, required: def.required, ...shown };
  const text = typeof value === 'string' && isFilled(value) ? value : null;

  function pick(picked: FieldValue) {
    onChange(picked);
    onDone?.();
  }

  switch (def.type) {
    case 'number':
      return (
        <NumberInput
          {...field}
          value={typeof value === 'number' ? value : null}
          unread={unread}
          onChange={onChange}
          onProblem={onProblem}
          onDone={onDone}
        />
      );
    case 'date':
      return <DateField {...field} value={text} onChange={pick} />;
    case 'choice':
      return <ChoiceInput {...field} directoryId={def.directoryId} value={text} onChange={pick} />;
    case 'dataObjects':
      return (
        <DataObjectsField
          {...field}
          dataTableId={def.dataTableId ?? ''}
          value={Array.isArray(value) ? value : []}
          onChange={pick}
        />
      );
    case 'text':
      return (
        <TextField
          {...field}
          grows
          value={String(value ?? '')}
          maxLength={LIMITS.textLength}
          onChangeText={(next) => onChange(next === '' ? null : next)}
          onBlur={() => onDone?.()}
        />
      );
  }
}
