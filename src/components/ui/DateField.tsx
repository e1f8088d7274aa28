import { useState } from 'react';
import { formatDay, toDayString } from '../../utils/dates';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { FieldProps } from './Labeled';
import { MonthView } from './MonthView';
import { SelectBox } from './SelectBox';

interface Props extends FieldProps {
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange: (day: string | null) => void;
  clearable?: boolean;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  clearable = true,
  placeholder = 'Choose a date',
  ...field
}: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function pick(day: string) {
    close();
    onChange(day);
  }

  return (
    <>
      <SelectBox
        {...field}
        text={value && formatDay(value)}
        placeholder={placeholder}
        icon="calendar-blank-outline"
        onPress={() => setOpen(true)}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      <Dialog
        visible={open}
        title={field.label}
        onClose={close}
        actions={
          <>
            <Button label="Cancel" variant="quiet" onPress={close} />
            <Button label="Today" variant="secondary" onPress={() => pick(toDayString())} />
          </>
        }
      >
        <MonthView from={value || null} onPick={pick} />
      </Dialog>
    </>
  );
}
