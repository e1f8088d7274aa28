import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { readNumber, writeNumber } from '../../../domain/numbers';
import { deviceMarks } from '../../services/valueText';
import { TextField, type FieldProps } from '../ui';

interface Props extends FieldProps {
  value: number | null;
  /** Unreadable text from an earlier visit, shown in place of the value. */
  unread?: string;
  onChange: (value: number | null) => void;
  onProblem?: (problem: string | null, typed: string) => void;
  onDone?: () => void;
}

// The decimal pad of iOS has no minus sign.
const KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);
const JUST_BEGUN = /^[+-]?[.,]?$/;

export function NumberInput({ value, unread, onChange, onProblem, onDone, error, hint, ...field }: Props) {
  const [entered, setEntered] = useState<string>();
  const [focused, setFocused] = useState(false);
  const before = useRef<{ value: number | null }>(undefined);
  const marks = deviceMarks();
  const stored = value === null ? '' : writeNumber(value, marks);
  const typed = entered ?? unread;
  const reading = typed === undefined ? undefined : readNumber(typed, marks);
  // What was typed stays, unless the value has since been changed elsewhere.
  const text = typed !== undefined && (reading?.problem || reading?.value === value) ? typed : stored;
  const problem = focused && JUST_BEGUN.test(text) ? undefined : reading?.problem;

  function change(next: string) {
    const read = readNumber(next, marks);
    before.current ??= { value };
    setEntered(next);
    onProblem?.(read.problem ?? null, next);
    if (read.problem === undefined) onChange(read.value);
    // The "1,2" on the way to "1,2,3" was never meant, so the earlier value comes back.
    else if (reading?.value === value && value !== before.current.value) onChange(before.current.value);
  }

  return (
    <TextField
      {...field}
      value={text}
      onChangeText={change}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        before.current = undefined;
        setFocused(false);
        onDone?.();
      }}
      keyboardType={KEYPAD}
      enterKeyHint="done"
      autoCorrect={false}
      maxLength={40}
      error={problem ?? error}
      hint={stored && text !== stored && !reading?.problem ? `Understood as ${stored}` : hint}
    />
  );
}
