import { useState } from 'react';
import type { LayerObject } from '../../../domain';
import { useObjectName } from '../../hooks/useObjectName';
import { useList } from '../../hooks/workspace';
import { SelectBox, type FieldProps } from '../ui';
import { ObjectPicker } from './ObjectPicker';

interface Props extends FieldProps {
  objectId: string | null;
  onChange: (object: LayerObject | null) => void;
}

export function ObjectField({ objectId, onChange, ...field }: Props) {
  const [open, setOpen] = useState(false);
  const layers = useList('layer');
  const { name } = useObjectName(objectId);
  return (
    <>
      <SelectBox
        {...field}
        text={name}
        placeholder="Choose an object"
        onPress={() => setOpen(true)}
        onClear={() => onChange(null)}
      />
      {open && (
        <ObjectPicker title={field.label} layers={layers} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
