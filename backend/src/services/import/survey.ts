import { BASE_TYPE, LIMITS, daySchema, type AttributeType, type GeometryType } from '../../../../domain';
import { demand } from '../edits/context';
import type { Feature } from './geojson';

export const TOO_MANY_ATTRIBUTES = `A layer can have at most ${LIMITS.attributes} attributes. Export the file with fewer properties.`;

/** Each property's type: that of all its values, text where they differ, undefined where all are empty. */
export type PropertyTypes = Map<string, AttributeType | undefined>;

function typeOf(value: unknown): AttributeType | undefined {
  if (value === null || (typeof value === 'string' && value.trim() === '')) return undefined;
  if (typeof value === 'number') return 'number';
  return typeof value === 'string' && value.length === 10 && daySchema.safeParse(value).success
    ? 'date'
    : 'text';
}

/** What a file holds, by kind of geometry, since a layer takes only one. */
export class Survey {
  private readonly kinds = new Map<GeometryType, { count: number; types: PropertyTypes }>();

  add({ geometry, properties }: Feature): void {
    const base = BASE_TYPE[geometry.type];
    const kind = this.kinds.get(base) ?? { count: 0, types: new Map() as PropertyTypes };
    this.kinds.set(base, kind);
    kind.count += 1;
    for (const [name, value] of Object.entries(properties)) {
      const known = kind.types.get(name);
      if (known === 'text') continue;
      const type = typeOf(value) ?? known;
      kind.types.set(name, known && known !== type ? 'text' : type);
    }
    demand(kind.types.size <= LIMITS.attributes, TOO_MANY_ATTRIBUTES);
  }

  /** The kind that most features have. */
  get commonest(): GeometryType | undefined {
    return [...this.kinds].sort(([, a], [, b]) => b.count - a.count)[0]?.[0];
  }

  /** Undefined if no feature is of that kind. */
  typesOf(kind: GeometryType): PropertyTypes | undefined {
    return this.kinds.get(kind)?.types;
  }
}
