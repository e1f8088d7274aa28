import { useState } from 'react';
import type { LatLng } from '../../../domain';
import { formatCoordinates } from '../../utils/format';
import { SelectBox, type FieldProps } from '../ui';
import { PlacePicker } from './PlacePicker';

interface Props extends FieldProps {
  value: LatLng | null;
  onChange: (value: LatLng | null) => void;
}

export function LocationField({ value, onChange, ...field }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectBox
        {...field}
        text={value && formatCoordinates(value)}
        placeholder="Pick on the map"
        icon="map-marker-outline"
        onPress={() => setOpen(true)}
        onClear={field.required ? undefined : () => onChange(null)}
      />
      {open && (
        <PlacePicker title={field.label} start={value} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
