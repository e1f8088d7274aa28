import { hash } from 'node:crypto';
import { v4 as uuid } from 'uuid';
import type { Feature } from './geojson';

const digest = (text: string) => hash('sha256', text, 'base64');

/** Gives each feature the same object id in every import, so that a retry or a newer export finds its objects. */
export class Identities {
  /** Whether each feature id stands for one feature of the file. */
  private readonly unique = new Map<string, boolean>();
  private readonly copies = new Map<string, number>();

  constructor(private readonly layerId: string) {}

  note({ id }: Feature): void {
    if (id === undefined) return;
    const key = keyOf(id);
    this.unique.set(key, !this.unique.has(key));
  }

  /** Call once the whole file is noted. */
  byId({ id }: Feature): string | undefined {
    return id !== undefined && this.unique.get(keyOf(id)) ? this.objectId(`id/${id}`) : undefined;
  }

  /** Call once a feature: equal features of one file are numbered apart. */
  byContent({ id, geometry, properties }: Feature): string {
    const sorted = Object.entries(properties).sort(([a], [b]) => (a < b ? -1 : 1));
    const content = digest(JSON.stringify([id, geometry, sorted]));
    const copy = this.copies.get(content) ?? 0;
    this.copies.set(content, copy + 1);
    return this.objectId(`content/${content}/${copy}`);
  }

  private objectId(name: string): string {
    return uuid({ random: hash('sha256', `${this.layerId}/${name}`, 'buffer') });
  }
}

/** Long ids are not kept whole, so that memory follows the count of features and not the file's size. */
function keyOf(id: string): string {
  return id.length > 44 ? digest(id) : id;
}
