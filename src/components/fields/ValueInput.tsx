import type { AttributeDef, CustomFieldDef, FieldValue } from '../../../domain';

interface Props {
  def: CustomFieldDef | AttributeDef;
  value: FieldValue;
  /** Called with each value that is understood. */
  onChange: (value: FieldValue) => void;
  /** Why what is typed is not a value, or null once it is. A form must not save meanwhile. */
  onProblem?: (problem: string | null) => void;
  error?: string;
  disabled?: boolean;
}

export function ValueInput(_props: Props) {
  return null;
}
