import { v4 as uuid } from 'uuid';
import {
  LIMITS,
  attributeKeySchema,
  isFilled,
  nameSchema,
  typeProblem,
  type AttributeDef,
  type AttributeValue,
  type Directory,
  type LayerObject,
} from '../../../../domain';
import type { Stored } from '../../db/records';
import { demand } from '../edits/context';
import type { Feature } from './geojson';
import { TOO_MANY_ATTRIBUTES, type PropertyTypes } from './survey';

/** An attribute and the file's property that fills it, if any. */
export interface Column {
  def: AttributeDef;
  property?: string;
  /** A choice's item ids, by folded label. */
  items?: Map<string, string>;
}

const fold = (text: string) => text.normalize('NFKC').trim().toLowerCase();

function newColumn(property: string, type: AttributeDef['type']): Column {
  const label = nameSchema.safeParse(property).data;
  demand(
    label,
    `"${property.slice(0, LIMITS.nameLength)}" cannot be the name of an attribute. Rename that property.`,
  );
  const key = attributeKeySchema.safeParse(property).data ?? uuid();
  return { def: { key, label, type, required: false, directoryId: null }, property };
}

/**
 * The layer's attributes, matched to properties by key or label, then one for each property left over.
 * An attribute that an administrator removed does not come back.
 */
export function columnsFor(
  { record, meta }: Stored<'layer'>,
  types: PropertyTypes,
  directories: Directory[],
) {
  const left = new Map(types);
  const keys = new Set(record.schema.map(({ key }) => key));
  const columns = record.schema.map((def): Column => {
    const property = left.has(def.key)
      ? def.key
      : [...left.keys()].find((name) => !keys.has(name) && fold(name) === fold(def.label));
    if (property !== undefined) left.delete(property);
    const items = directories.find(({ id }) => id === def.directoryId)?.items;
    return { def, property, items: items && new Map(items.map(({ id, label }) => [fold(label), id])) };
  });
  const ignored = (meta.retired ?? []).map(([key]) => key).filter((key) => left.delete(key));
  demand(columns.length + left.size <= LIMITS.attributes, TOO_MANY_ATTRIBUTES);
  const added = [...left].map(([property, type = 'text']) => newColumn(property, type));
  return { columns: [...columns, ...added], added: added.map(({ def }) => def), ignored };
}

function valueOf(raw: unknown, { type }: AttributeDef): AttributeValue {
  if (raw === null || typeof raw === 'string') return raw;
  return type === 'number' && typeof raw === 'number' ? raw : JSON.stringify(raw);
}

/** The filled values of a feature, or why the layer cannot hold them. */
export function attributesOf({ properties }: Feature, columns: Column[]): LayerObject['attributes'] | string {
  const attributes: LayerObject['attributes'] = {};
  for (const { def, property, items } of columns) {
    if (property === undefined || !Object.hasOwn(properties, property)) continue;
    let value = valueOf(properties[property], def);
    if (!isFilled(value)) continue;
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
