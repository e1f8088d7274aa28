import {
  LIMITS,
  attributeKeySchema,
  daySchema,
  isFilled,
  typeProblem,
  type AttributeDef,
  type AttributeType,
  type AttributeValue,
  type Directory,
  type LayerObject,
} from '../../../../domain';
import { demand } from '../edits/context';
import type { Feature } from './geojson';

/** An attribute and the file's property that fills it, if any. */
export interface Column {
  def: AttributeDef;
  property?: string;
  /** A choice's item ids, by folded label. */
  items?: Map<string, string>;
}

const fold = (text: string) => text.trim().toLowerCase();
const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));

function typeOf(value: unknown): AttributeType | undefined {
  if (value === null || value === '') return undefined;
  if (typeof value === 'number') return 'number';
  return typeof value === 'string' && value.length === 10 && daySchema.safeParse(value).success
    ? 'date'
    : 'text';
}

/** Each property's type: that of all its values, or text where they differ. */
function propertyTypes(features: Feature[]) {
  const types = new Map<string, AttributeType | undefined>();
  for (const { properties } of features) {
    for (const [name, value] of Object.entries(properties)) {
      // Parsing has already rounded it, so loading it would store a different number.
      demand(
        !Number.isInteger(value) || Number.isSafeInteger(value),
        `"${name}" holds a number too long to keep exactly. Export that property as text.`,
      );
      const known = types.get(name);
      if (known === 'text') continue;
      const type = typeOf(value) ?? known;
      types.set(name, known && known !== type ? 'text' : type);
    }
  }
  return types;
}

/** The layer's attributes, matched to properties by key or label, then one for each property left over. */
export function columnsFor(schema: AttributeDef[], features: Feature[], directories: Directory[]): Column[] {
  const left = propertyTypes(features);
  const keys = new Set(schema.map(({ key }) => key));
  const columns = schema.map((def): Column => {
    const property = left.has(def.key)
      ? def.key
      : [...left.keys()].find((name) => !keys.has(name) && fold(name) === fold(def.label));
    if (property !== undefined) left.delete(property);
    const items = directories.find(({ id }) => id === def.directoryId)?.items;
    return { def, property, items: items && new Map(items.map(({ id, label }) => [fold(label), id])) };
  });
  demand(
    columns.length + left.size <= LIMITS.attributes,
    `A layer can have at most ${LIMITS.attributes} attributes. Export the file with fewer properties.`,
  );
  for (const [key, type = 'text'] of left) {
    demand(
      key.trim() && attributeKeySchema.safeParse(key).success,
      `"${key.slice(0, LIMITS.nameLength)}" cannot be the name of an attribute. Rename that property.`,
    );
    columns.push({
      def: { key, label: key.trim(), type, required: false, directoryId: null },
      property: key,
    });
  }
  return columns;
}

/** A feature's attribute values, or why the layer cannot hold them. */
export function attributesOf({ properties }: Feature, columns: Column[]): LayerObject['attributes'] | string {
  const attributes: LayerObject['attributes'] = {};
  for (const { def, property, items } of columns) {
    const raw = property !== undefined && Object.hasOwn(properties, property) ? properties[property] : null;
    let value: AttributeValue =
      raw === null || (def.type === 'number' && Number.isFinite(raw)) ? (raw as number | null) : asText(raw);
    if (!isFilled(value)) {
      if (def.required) return `${def.label} is required.`;
      continue;
    }
    if (typeof value === 'string' && value.length > LIMITS.textLength)
      return `${def.label} must be at most ${LIMITS.textLength} characters.`;
    if (def.type === 'choice') value = items?.get(fold(String(value))) ?? null;
    const problem =
      value === null ? `${def.label} must be an item of its directory.` : typeProblem(def, value);
    if (problem) return problem;
    attributes[def.key] = value;
  }
  return attributes;
}
