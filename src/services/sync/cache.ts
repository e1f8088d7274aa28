import {
  KINDS,
  KIND_NAMES,
  type AnyRecord,
  type Base,
  type Kind,
  type RecordOf,
  type SyncPage,
  type User,
} from '../../../domain';
import { Signal } from './flow';
import { STORAGE_FORMAT, type KeyValueStore } from './ports';
import type { Records } from './records';
import { CACHE_PREFIX, Shelf } from './shelf';
import { parseStored } from './storage';

const MARK_KEY = `${CACHE_PREFIX}mark`;
const CHUNKS_PER_READ = 16;

/** Where the cache stands. Stored only after the records that it speaks for. */
export interface Mark {
  cursor: string;
  epoch: string;
  user?: User;
  /** Outbox items up to this order are reflected in the cache. */
  settled: number;
  /** When a pull last reached the end; null until the first does. */
  syncedAt: number | null;
}

interface StoredMark extends Mark {
  format: number;
  chunks: Partial<Record<Kind, number>>;
  /** Set while chunks are being written, when they may hold more than the cursor says. */
  ahead?: boolean;
}

const emptyShelves = () =>
  Object.fromEntries(KIND_NAMES.map((kind) => [kind, new Shelf(kind)])) as Record<Kind, Shelf>;

/** The server's records as last pulled. All of it can be pulled again, so damage costs only time. */
export class Cache {
  readonly changed = new Signal<{ kind: Kind; ids: string[] }>();
  mark: Mark = { cursor: '', epoch: '', settled: 0, syncedAt: null };
  /** Whether records were loaded that the cursor does not account for. */
  ahead = false;
  private shelves = emptyShelves();
  private stored: StoredMark | undefined;
  private mustReplace = false;

  constructor(private readonly storage: KeyValueStore) {}

  get<K extends Kind>(kind: K, id: string): RecordOf[K] | undefined {
    return this.shelves[kind].get(id) as RecordOf[K] | undefined;
  }

  /** The base of an edit that is made now on `record`. */
  baseOf(record: { version: number }): Base {
    return { baseVersion: record.version, baseEpoch: this.mark.epoch || undefined };
  }

  async loadMark(): Promise<void> {
    const [text] = await this.storage.getMany([MARK_KEY]).catch(() => []);
    const stored = parseStored<StoredMark>(text);
    if (stored?.format !== STORAGE_FORMAT) return;
    const { format: _format, chunks: _chunks, ahead, ...mark } = stored;
    [this.stored, this.mark, this.ahead] = [stored, mark, !!ahead];
  }

  /** Loads kind by kind, newest first, pausing after each batch so that tasks show before the rest is read. */
  async *loadRecords(storageKeys: readonly string[]): AsyncGenerator<Kind> {
    // Only an interrupted flush leaves chunks that the mark does not count.
    const uncounted = this.stored?.ahead ? storageKeys : [];
    const present = new Set(uncounted);
    for (const shelf of this.stored ? Object.values(this.shelves) : []) {
      const prefix = shelf.keyOf(0).slice(0, -1);
      const found = uncounted
        .filter((key) => key.startsWith(prefix))
        .map((key) => Number(key.slice(prefix.length)) + 1);
      const expected = this.stored?.chunks[shelf.kind] ?? 0;

      for (let end = Math.max(expected, ...found); end > 0; end -= CHUNKS_PER_READ) {
        const indexes = Array.from({ length: Math.min(end, CHUNKS_PER_READ) }, (_, step) => end - 1 - step);
        const texts = await this.storage.getMany(indexes.map((index) => shelf.keyOf(index))).catch(() => []);
        const ids = indexes.flatMap((index, at) => {
          const parsed = parseStored<AnyRecord[]>(texts[at]);
          const whole = Array.isArray(parsed) && parsed.every((record) => typeof record?.id === 'string');
          // A kill can leave gaps among the chunks that the mark does not count yet.
          if (!whole && (index < expected || present.has(shelf.keyOf(index)))) this.distrust();
          shelf.restore(index, whole ? parsed : []);
          if (!whole) shelf.markAllDirty();
          return whole ? parsed.map(({ id }) => id) : [];
        });
        this.changed.emit({ kind: shelf.kind, ids });
        yield shelf.kind;
      }
    }
  }

  /** Keeps what is held for reading offline, and has the next pull replace it. */
  distrust(): void {
    this.mark = { ...this.mark, cursor: '', syncedAt: null };
    this.ahead = false;
  }

  /** Has the next flush write everything, over whatever another tab stored. */
  takeOverStorage(): void {
    this.mustReplace = true;
  }

  /** `shown` finds a removed task's media and history without a pass over all of them. */
  apply(page: SyncPage, end: Pick<Mark, 'settled' | 'syncedAt'>, shown: Records): void {
    const changed = new Map(KIND_NAMES.map((kind) => [kind, [] as string[]]));
    const put = (kind: Kind, record: AnyRecord) => {
      this.shelves[kind].put(record);
      changed.get(kind)!.push(record.id);
    };
    const drop = (kind: Kind, id: string) => {
      this.shelves[kind].delete(id);
      changed.get(kind)!.push(id);
    };

    if (page.reset || this.mark.cursor === '') {
      for (const kind of KIND_NAMES)
        changed.set(
          kind,
          this.shelves[kind].all().map(({ id }) => id),
        );
      [this.shelves, this.mustReplace, this.mark] = [emptyShelves(), true, { ...this.mark, syncedAt: null }];
    }
    for (const kind of KIND_NAMES) for (const record of page[KINDS[kind].list] ?? []) put(kind, record);

    for (const { kind, id, record } of page.removed ?? []) {
      if (record) put(kind, record);
      else drop(kind, id);
      for (const childKind of kind === 'task' ? (['media', 'event'] as const) : []) {
        for (const child of shown.childrenOf(childKind, id)) drop(childKind, child.id);
      }
    }

    this.mark = {
      ...this.mark,
      cursor: page.cursor,
      epoch: page.epoch,
      user: page.user,
      ...(page.more ? {} : end),
    };
    this.ahead = false;
    for (const [kind, ids] of changed) if (ids.length > 0) this.changed.emit({ kind, ids });
  }

  /** What fails to be written stays marked, and the stored cursor stays behind it. */
  async flush(): Promise<void> {
    const shelves = Object.values(this.shelves);
    if (this.mustReplace) {
      await this.storage.remove([MARK_KEY]);
      this.stored = undefined;
      await this.storage.remove((await this.storage.keys()).filter((key) => key.startsWith(CACHE_PREFIX)));
      for (const shelf of shelves) shelf.markAllDirty();
      this.mustReplace = false;
    }
    const dirty = shelves.filter((shelf) => shelf.isDirty);
    if (dirty.length > 0 && !this.stored?.ahead) {
      const blank = { format: STORAGE_FORMAT, chunks: {}, ...this.mark, cursor: '', syncedAt: null };
      await this.storeMark({ ...(this.stored ?? blank), epoch: this.mark.epoch, ahead: true });
    }
    for (const shelf of dirty) await shelf.flush(this.storage);
    const chunks = Object.fromEntries(shelves.map((shelf) => [shelf.kind, shelf.chunkCount]));
    await this.storeMark({ format: STORAGE_FORMAT, chunks, ...this.mark });
  }

  private async storeMark(mark: StoredMark): Promise<void> {
    await this.storage.set(MARK_KEY, JSON.stringify(mark));
    this.stored = mark;
  }
}
