import type { LayerObject } from '../../../domain';
import type { FieldProps } from '../ui';
export function ObjectField(
  _props: FieldProps & { objectId: string | null; onChange: (object: LayerObject | null) => void },
) {
  return null;
}
