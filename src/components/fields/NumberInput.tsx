import { useState } from 'react';
import { Platform } from 'react-native';
import { readNumber, writeNumber } from '../../../domain/numbers';
import { deviceMarks } from '../../services/valueText';
import { TextField, type FieldProps } from '../ui';

interface Props extends FieldProps {
  value: number | null;
  onChange: (value: number | null) => void;
  onProblem?: (problem: string | null) => void;
}

// The decimal pad of iOS has no minus sign.
const KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

export function NumberInput({ value, onChange, onProblem, error, ...field }: Props) {
  const [typed, setTyped] = useState<string | null>(null);
  const marks = deviceMarks();
  const stored = value === null ? '' : writeNumber(value, marks);
  const reading = typed === null ? undefined : readNumber(typed, marks);
  // What was typed stays, unless the value has since been changed elsewhere.
  const text = typed !== null && (reading?.problem || reading?.value === value) ? typed : stored;

  function change(next: string) {
    setTyped(next);
    const read = readNumber(next, marks);
    onProblem?.(read.problem ?? null);
    if (read.problem === undefined) onChange(read.value);
  }

  return (
    <TextField
      {...field}
      value={text}
      onChangeText={change}
      keyboardType={KEYPAD}
      autoCorrect={false}
      maxLength={40}
      error={reading?.problem ?? error}
      hint={stored && text !== stored ? `Understood as ${stored}` : undefined}
    />
  );
}
