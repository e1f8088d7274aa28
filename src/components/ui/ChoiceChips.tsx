import { Chip, ChipRow } from './Chip';
import { Labeled, type FieldProps } from './Labeled';

export interface Option<T extends string = string> {
  value: T;
  label: string;
  /** A second line in a picker's list; searched too. */
  detail?: string;
}

type Props<T extends string> = FieldProps & { options: readonly Option<T>[] } & (
    | {
        multiple?: false;
        value: T | null;
        onChange: (value: T) => void;
        /** When given, tapping the chosen chip again clears the choice. */
        onClear?: () => void;
      }
    | { multiple: true; value: readonly T[]; onChange: (values: T[]) => void }
  );

export function ChoiceChips<T extends string>(props: Props<T>) {
  const isChosen = (value: T) => (props.multiple ? props.value.includes(value) : props.value === value);

  function choose(value: T) {
    if (props.multiple) {
      props.onChange(
        isChosen(value) ? props.value.filter((other) => other !== value) : [...props.value, value],
      );
    } else if (isChosen(value)) {
      props.onClear?.();
    } else {
      props.onChange(value);
    }
  }

  return (
    <Labeled {...props}>
      <ChipRow wrap role={props.multiple ? 'group' : 'radiogroup'} label={props.label}>
        {props.options.map(({ value, label }) => (
          <Chip
            key={value}
            role={props.multiple ? 'checkbox' : 'radio'}
            label={label}
            icon={isChosen(value) ? 'check' : undefined}
            selected={isChosen(value)}
            invalid={!!props.error}
            disabled={props.disabled}
            onPress={() => choose(value)}
          />
        ))}
      </ChipRow>
    </Labeled>
  );
}
