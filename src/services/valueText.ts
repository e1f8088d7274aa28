import {
  MESSAGES,
  isFilled,
  objectName,
  type AttributeDef,
  type CustomFieldDef,
  type FieldValue,
} from '../../domain';
import { marksOf, writeNumber } from '../../domain/numbers';
import { formatDay } from '../utils/dates';
import { lazy } from '../utils/lazy';
import { deviceLocale } from '../utils/locale';
import type { Records } from './sync';

export const deviceMarks = lazy(() => marksOf(deviceLocale()));

export function objectText(id: string, records: Records): string {
  const object = records.get('object', id);
  if (!object) return 'Object not on this device';
  return object.deleted ? MESSAGES.objectDeleted : objectName(object, records.get('layer', object.layerId));
}

/** A stored value as people read it; empty text for an empty value. */
export function valueText(
  def: CustomFieldDef | AttributeDef,
  value: FieldValue | undefined,
  records: Records,
): string {
  if (!isFilled(value)) return '';
  if (Array.isArray(value)) return value.map((id) => objectText(id, records)).join(', ');
  if (typeof value === 'number') return writeNumber(value, deviceMarks());
  if (def.type === 'date') return formatDay(value);
  if (def.type !== 'choice') return value;
  const items = records.get('directory', def.directoryId)?.items;
  return items?.find(({ id }) => id === value)?.label ?? 'Unknown item';
}
