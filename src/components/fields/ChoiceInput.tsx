import { useMemo } from 'react';
import { useRecord } from '../../hooks/workspace';
import { ChoiceChips, PickerField, type FieldProps } from '../ui';

interface Props extends FieldProps {
  directoryId: string | null;
  value: string | null;
  onChange: (itemId: string | null) => void;
}

/** More than these are chosen from a list with search. */
const MOST_CHIPS = 6;

/** Offers a directory's active items. An inactive one shows only while it is the value. */
export function ChoiceInput({ directoryId, value, onChange, ...field }: Props) {
  const items = useRecord('directory', directoryId)?.items;
  const options = useMemo(
    () => (items ?? []).flatMap(({ id, label, active }) => (active ? { value: id, label } : [])),
    [items],
  );
  const chosen = items?.find(({ id }) => id === value);
  const label = chosen?.label ?? 'Unknown item';
  const retired = value !== null && !chosen?.active;
  const hint = retired ? `“${label}” is no longer offered.` : field.hint;

  if (options.length > 0 && options.length <= MOST_CHIPS) {
    return (
      <ChoiceChips
        {...field}
        hint={hint}
        options={retired ? [...options, { value, label }] : options}
        value={value}
        onChange={onChange}
        // A second tap must not empty a field that has to be filled.
        onClear={field.required ? undefined : () => onChange(null)}
      />
    );
  }
  return (
    <PickerField
      {...field}
      hint={hint}
      options={options}
      value={value}
      valueLabel={label}
      emptyHint="Ask an administrator to add items to this directory."
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
