import { isFilled, type AttributeDef, type CustomFieldDef, type FieldValue } from '../../domain';
import type { Records } from './sync';

/** A stored value as people read it; empty text for an empty value. */
export function valueText(
  _def: CustomFieldDef | AttributeDef,
  value: FieldValue | undefined,
  _records: Records,
): string {
  return isFilled(value) ? String(value) : '';
}
