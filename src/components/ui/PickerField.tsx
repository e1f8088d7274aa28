import { useState } from 'react';
import type { Option } from './ChoiceChips';
import type { FieldProps } from './Labeled';
import { PickerSheet } from './PickerSheet';
import { SelectBox } from './SelectBox';

interface Props<T extends string> extends FieldProps {
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
  /** When given, the field has a button that clears it. */
  onClear?: () => void;
  /** Words for a value that is no longer among the options. */
  valueLabel?: string;
  placeholder?: string;
  emptyHint?: string;
}

export function PickerField<T extends string>({
  options,
  value,
  onChange,
  valueLabel,
  placeholder = 'Choose',
  emptyHint,
  ...field
}: Props<T>) {
  const [open, setOpen] = useState(false);
  const text =
    value === null ? null : (options.find((option) => option.value === value)?.label ?? valueLabel);
  return (
    <>
      <SelectBox {...field} text={text} placeholder={placeholder} onPress={() => setOpen(true)} />
      <PickerSheet
        visible={open}
        title={field.label}
        options={options}
        value={value}
        emptyHint={emptyHint}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
