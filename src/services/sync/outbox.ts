import { isWaiting, type Entry } from './entries';
import { Signal } from './flow';
import { STORAGE_FORMAT, type KeyValueStore, type Peers } from './ports';
import { parseStored } from './storage';

const PREFIX = 'outbox:';

/** The durable queue: one storage key an item, so no write can damage another. */
export class Outbox {
  /** Tells of the entries that changed or went. */
  readonly changed = new Signal<Entry[]>();
  /** Oldest first. A new array after each change. */
  entries: readonly Entry[] = [];
  /** Stored items that are damaged or of a newer format. They are left as they are. */
  unreadable = 0;
  private readonly byKey = new Map<string, Entry>();
  private lastOrder = 0;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly peers?: Peers,
  ) {}

  get(key: string): Entry | undefined {
    return this.byKey.get(key);
  }

  head(): Entry | undefined {
    return this.entries.find(isWaiting);
  }

  /** The order up to which every item has its answer. */
  answeredUpTo(): number {
    return (this.head()?.order ?? this.lastOrder + 1) - 1;
  }

  /** Never reuses an order up to `floor`. */
  nextOrder(floor: number): number {
    return Math.max(this.lastOrder, floor) + 1;
  }

  async load(storageKeys: readonly string[]): Promise<void> {
    const keys = storageKeys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
    this.unreadable = await this.reload([...new Set([...keys, ...this.byKey.keys()])]);
  }

  /** Reads entries again, which another tab may have changed. Returns how many could not be read. */
  async reload(keys: string[]): Promise<number> {
    const held = keys.map((key) => this.byKey.get(key));
    const texts = await this.storage.getMany(keys.map((key) => PREFIX + key));
    const changes = new Map<string, Entry | undefined>();
    let unreadable = 0;
    keys.forEach((key, index) => {
      const entry = parseStored<Entry>(texts[index]);
      if (texts[index] != null && entry?.format !== STORAGE_FORMAT) unreadable++;
      // What this tab wrote during the read is newer than what was read.
      else if (held[index] === this.byKey.get(key) && !this.knowsAnswer(entry)) changes.set(key, entry);
    });
    this.apply(changes);
    return unreadable;
  }

  /** Takes effect only once it is on disk. */
  async save(entry: Entry): Promise<void> {
    await this.storage.set(PREFIX + entry.key, JSON.stringify(entry));
    this.apply(new Map([[entry.key, entry]]));
    this.peers?.announce(entry.key);
  }

  /** Takes effect even with storage full: after a restart the item is sent again and gets the same answer. */
  async saveOutcome(entry: Entry): Promise<void> {
    await this.save(entry).catch(() => this.apply(new Map([[entry.key, entry]])));
  }

  async remove(entries: Entry[]): Promise<void> {
    await this.storage.remove(entries.map(({ key }) => PREFIX + key));
    this.apply(new Map(entries.map(({ key }) => [key, undefined])));
    for (const { key } of entries) this.peers?.announce(key);
  }

  /** Whether `stored` still waits only because its answer could not be written. */
  private knowsAnswer(stored: Entry | undefined): boolean {
    const held = stored && this.byKey.get(stored.key);
    return !!held && isWaiting(stored) && !isWaiting(held) && held.order === stored.order;
  }

  private apply(changes: Map<string, Entry | undefined>): void {
    const touched: Entry[] = [];
    for (const [key, entry] of changes) {
      const either = entry ?? this.byKey.get(key);
      if (either) touched.push(either);
      if (entry) this.byKey.set(key, entry);
      else this.byKey.delete(key);
      this.lastOrder = Math.max(this.lastOrder, entry?.order ?? 0);
    }
    if (touched.length === 0) return;
    this.entries = [...this.byKey.values()].sort((a, b) => a.order - b.order || (a.key < b.key ? -1 : 1));
    this.changed.emit(touched);
  }
}
