import { useMemo, useState } from 'react';
import { useList, useRecord } from '../../hooks/workspace';
import { compareNames } from '../../utils/text';
import { Chip, PickerSheet } from '../ui';

interface Props {
  value: string | null;
  onChange: (assigneeId: string | null) => void;
}

const EVERYONE = { value: '', label: 'Everyone' };

export function AssigneeChip({ value, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const users = useList('user');
  const chosen = useRecord('user', value);
  const options = useMemo(() => {
    const people = users.map(({ id, name }) => ({ value: id, label: name }));
    return [EVERYONE, ...people.sort((a, b) => compareNames(a.label, b.label))];
  }, [users]);
  return (
    <>
      <Chip
        role="button"
        icon="account-outline"
        label={chosen?.name ?? EVERYONE.label}
        selected={value !== null}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        title="Show the tasks of"
        options={options}
        value={value ?? EVERYONE.value}
        onChange={(id) => onChange(id || null)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
