import { useList } from '../../hooks/workspace';
import { compareNames } from '../../utils/text';
import { PickerField, type FieldProps } from '../ui';
import { SECTIONS } from './sections';

interface Props extends FieldProps {
  entity: 'directory' | 'dataTable' | 'layer';
  value: string | null;
  onChange: (id: string) => void;
}

export function RecordPicker({ entity, ...field }: Props) {
  const options = useList(entity)
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => compareNames(a.label, b.label));
  return (
    <PickerField
      required
      {...field}
      options={options}
      valueLabel="Deleted"
      emptyHint={`Add one in Settings › ${SECTIONS[entity].title} first.`}
    />
  );
}
