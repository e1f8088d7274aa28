import { useState } from 'react';
import { formatDay, formatDayRange, type DayRange } from '../../utils/dates';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { MonthView } from './MonthView';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title?: string;
  value: DayRange | null;
  /** The dialog asks to close after this. */
  onChange: (range: DayRange) => void;
  onClose: () => void;
}

export function DateRangeDialog(props: Props) {
  return props.visible ? <OpenDialog {...props} /> : null;
}

function OpenDialog({ title = 'Date range', value, onChange, onClose }: Props) {
  const [draft, setDraft] = useState<{ from: string; to?: string } | null>(value);

  function pick(day: string) {
    if (!draft || draft.to) setDraft({ from: day });
    else setDraft(day < draft.from ? { from: day, to: draft.from } : { from: draft.from, to: day });
  }

  function apply() {
    if (draft) onChange({ from: draft.from, to: draft.to ?? draft.from });
    onClose();
  }

  let summary = 'Tap the first day.';
  if (draft?.to) summary = formatDayRange({ from: draft.from, to: draft.to });
  else if (draft) summary = `From ${formatDay(draft.from)}. Tap the last day.`;

  return (
    <Dialog
      visible
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" variant="quiet" onPress={onClose} />
          <Button label="Apply" disabled={!draft} onPress={apply} />
        </>
      }
    >
      <Text tone="muted" aria-live="polite">
        {summary}
      </Text>
      <MonthView from={draft?.from ?? null} to={draft?.to} onPick={pick} />
    </Dialog>
  );
}
