import type { LatLng } from '../../../domain';
import type { FieldProps } from '../ui';
export function LocationField(
  _props: FieldProps & { value: LatLng | null; onChange: (value: LatLng | null) => void },
) {
  return null;
}
