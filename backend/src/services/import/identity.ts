import { hash } from 'node:crypto';
import { v4 as uuid } from 'uuid';
import type { Feature } from './geojson';

/** A feature with the id that its object has, unless its own id proves not to identify it. */
export type Keyed = Feature & { objectId: string };

/** Gives each feature the same object id in every import, so that a retry or a newer export finds its objects. */
export class Identities {
  private readonly claimed = new Set<string>();
  /** Object ids that several features of the file claim. */
  private readonly shared = new Set<string>();
  private readonly copies = new Map<string, number>();

  constructor(private readonly layerId: string) {}

  key(feature: Feature): Keyed {
    if (feature.id === undefined) return { ...feature, objectId: this.byContent(feature) };
    const objectId = this.uuidOf(`id/${feature.id}`);
    (this.claimed.has(objectId) ? this.shared : this.claimed).add(objectId);
    return { ...feature, objectId };
  }

  /** Undefined where the file gives one id to several features. Call once the whole file is keyed. */
  idOf({ objectId }: Keyed): string | undefined {
    return this.shared.has(objectId) ? undefined : objectId;
  }

  /** Call once a feature: equal features of one file are numbered apart. */
  byContent({ id, geometry, properties }: Feature): string {
    const sorted = Object.entries(properties).sort(([a], [b]) => (a < b ? -1 : 1));
    const content = JSON.stringify([id, geometry, sorted]);
    const first = this.uuidOf(`content/${content}`);
    const copy = this.copies.get(first) ?? 0;
    this.copies.set(first, copy + 1);
    return copy === 0 ? first : this.uuidOf(`copy/${first}/${copy}`);
  }

  private uuidOf(name: string): string {
    return uuid({ random: hash('sha256', `${this.layerId}/${name}`, 'buffer') });
  }
}
