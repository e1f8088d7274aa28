import { useMemo } from 'react';
import { ROLE_LABELS, isActive } from '../../../domain';
import { useList, useRecord } from '../../hooks/workspace';
import { formatCount } from '../../utils/format';
import { compareNames } from '../../utils/text';
import { PickerField, type FieldProps } from '../ui';

interface Props extends Pick<FieldProps, 'hint' | 'error'> {
  value: string | null;
  onChange: (assigneeId: string) => void;
}

/** Offers field workers first, each with the work that they already have. */
export function AssigneeField(props: Props) {
  const users = useList('user');
  const tasks = useList('task');
  const assignee = useRecord('user', props.value);
  const options = useMemo(() => {
    const load = new Map<string, number>();
    for (const { assigneeId } of tasks.filter(isActive))
      load.set(assigneeId, (load.get(assigneeId) ?? 0) + 1);
    return users
      .filter(({ blocked }) => !blocked)
      .sort(
        (a, b) => Number(b.role === 'worker') - Number(a.role === 'worker') || compareNames(a.name, b.name),
      )
      .map(({ id, name, role = 'worker' }) => ({
        value: id,
        label: name,
        detail: `${ROLE_LABELS[role]} · ${formatCount(load.get(id) ?? 0, 'open task')}`,
      }));
  }, [users, tasks]);
  return (
    <PickerField
      {...props}
      label="Assignee"
      required
      options={options}
      valueLabel={assignee?.name}
      hint={assignee?.blocked ? 'This person is blocked, and cannot get the task.' : props.hint}
      emptyHint="An administrator adds people in Settings."
    />
  );
}
