import { daySchema } from './primitives';
import type { AttributeDef, AttributeValue, FieldType, FieldValue, Layer, LayerObject } from './records';

/** Zero is filled; spaces and an empty list are not. */
export function isFilled(value: FieldValue | undefined): value is NonNullable<FieldValue> {
  if (typeof value === 'string') return value.trim() !== '';
  return Array.isArray(value) ? value.length > 0 : value != null;
}

const EXPECTED: Record<FieldType, { fits: (value: FieldValue) => boolean; name: string }> = {
  text: { fits: (value) => typeof value === 'string', name: 'text' },
  number: { fits: (value) => typeof value === 'number', name: 'a number' },
  date: { fits: (value) => daySchema.safeParse(value).success, name: 'a date written YYYY-MM-DD' },
  choice: { fits: (value) => typeof value === 'string', name: 'the id of a directory item' },
  dataObjects: { fits: Array.isArray, name: 'a list of object ids' },
};

/** Why `value` is not of the field's type, or null when it is. An empty value fits every type. */
export function typeProblem(
  def: { label: string; type: FieldType },
  value: FieldValue | undefined,
): string | null {
  const { fits, name } = EXPECTED[def.type];
  return !isFilled(value) || fits(value) ? null : `${def.label} must be ${name}.`;
}

/** An attribute that was added by hand has a random key, so its label counts too. */
const isName = ({ key, label }: AttributeDef) =>
  [key, label].some((word) => /^(name|title|label)$/i.test(word));

/** What people call an object: its name attribute, else its first text, else its layer. */
export function objectName(object: LayerObject, layer: Layer | undefined): string {
  const filled = (key: string): AttributeValue | undefined =>
    isFilled(object.attributes[key]) ? object.attributes[key] : undefined;
  const defs = (layer?.schema ?? []).filter((def) => def.type !== 'choice' && filled(def.key) !== undefined);
  const named = defs.find(isName) ?? defs.find((def) => def.type === 'text');
  if (named) return String(filled(named.key));
  return [layer?.name ?? 'Object', defs[0] && filled(defs[0].key)].join(' ').trim();
}
