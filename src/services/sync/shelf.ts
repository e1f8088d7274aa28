import type { AnyRecord, Kind } from '../../../domain';
import type { KeyValueStore } from './ports';

export const CACHE_PREFIX = 'cache:';

/** Chunks are filled to half their limit, so that records can grow without moving. In characters. */
const CHUNK_FILL = 20_000;
const CHUNK_LIMIT = 2 * CHUNK_FILL;
/** No record is shorter than 100 characters, so a larger chunk is split without being measured first. */
const MOST_THAT_FIT = CHUNK_LIMIT / 100;

/** One kind's records, stored in bounded chunks: a change rewrites only the chunk that holds it. */
export class Shelf {
  private readonly chunks: Map<string, AnyRecord>[] = [];
  private readonly homes = new Map<string, number>();
  private readonly dirty = new Set<number>();

  constructor(readonly kind: Kind) {}

  get chunkCount(): number {
    return this.chunks.length;
  }

  get isDirty(): boolean {
    return this.dirty.size > 0;
  }

  keyOf(index: number): string {
    return `${CACHE_PREFIX}${this.kind}:${index}`;
  }

  get(id: string): AnyRecord | undefined {
    return this.chunks[this.homes.get(id) ?? -1]?.get(id);
  }

  all(): AnyRecord[] {
    return this.chunks.flatMap((chunk) => [...chunk.values()]);
  }

  put(record: AnyRecord): void {
    const index = this.homes.get(record.id) ?? Math.max(0, this.chunks.length - 1);
    this.place(record, index);
    this.dirty.add(index);
  }

  delete(id: string): void {
    const index = this.homes.get(id);
    if (index === undefined) return;
    this.chunks[index]!.delete(id);
    this.homes.delete(id);
    this.dirty.add(index);
  }

  /** Load the last chunk first: after a kill in mid-split a record is in two, and the later copy counts. */
  restore(index: number, records: AnyRecord[]): void {
    this.chunks[index] ??= new Map();
    for (const record of records) {
      if (this.homes.has(record.id)) this.dirty.add(index);
      else this.place(record, index);
    }
  }

  markAllDirty(): void {
    this.chunks.forEach((_chunk, index) => this.dirty.add(index));
  }

  async flush(storage: KeyValueStore): Promise<void> {
    const texts = new Map([...this.dirty].flatMap((index) => this.serialize(index)));
    // Later chunks first, so that a record which moves is never on disk nowhere.
    for (const index of [...texts.keys()].sort((a, b) => b - a)) {
      await storage.set(this.keyOf(index), texts.get(index)!);
      this.dirty.delete(index);
    }
  }

  private place(record: AnyRecord, index: number): void {
    (this.chunks[index] ??= new Map()).set(record.id, record);
    this.homes.set(record.id, index);
  }

  /** A chunk's text, after moving what exceeds its limit into new chunks. */
  private serialize(index: number): [index: number, text: string][] {
    const records = [...this.chunks[index]!.values()];
    const whole = records.length <= MOST_THAT_FIT ? JSON.stringify(records) : undefined;
    if (whole && whole.length <= CHUNK_LIMIT) return [[index, whole]];

    let part = { index, size: 0, jsons: [] as string[] };
    const parts = [part];
    for (const record of records) {
      const json = JSON.stringify(record);
      if (part.size > 0 && part.size + json.length > CHUNK_FILL) {
        parts.push((part = { index: this.chunks.length, size: 0, jsons: [] }));
        this.dirty.add(part.index);
      }
      if (part.index !== index) {
        this.chunks[index]!.delete(record.id);
        this.place(record, part.index);
      }
      part.size += json.length;
      part.jsons.push(json);
    }
    return parts.map((each) => [each.index, `[${each.jsons.join(',')}]`]);
  }
}
