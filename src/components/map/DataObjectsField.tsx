import type { FieldProps } from '../ui';
export function DataObjectsField(
  _props: FieldProps & { dataTableId: string; value: string[]; onChange: (ids: string[]) => void },
) {
  return null;
}
