import { byOrder, isWaiting, outranks, type Entry } from './entries';
import { Signal } from './flow';
import { STORAGE_FORMAT, type KeyValueStore, type Peers } from './ports';
import { parseStored } from './storage';

const PREFIX = 'outbox:';

const isEntry = (stored: Entry | undefined): stored is Entry =>
  stored?.format === STORAGE_FORMAT && typeof stored.item?.kind === 'string' && !!stored.item.payload;

/** A new list, still in order. It works from the end, where nearly all changes are. */
function revised(list: readonly Entry[], gone: Entry[], added: Entry[]): Entry[] {
  const next = list.slice();
  for (const entry of gone) next.splice(next.lastIndexOf(entry), 1);
  for (const entry of added) {
    let at = next.length;
    while (at > 0 && byOrder(next[at - 1]!, entry) > 0) at--;
    next.splice(at, 0, entry);
  }
  return next;
}

/** The durable queue: one storage key an item, so no write can damage another. */
export class Outbox {
  /** Tells of the entries that changed or went. */
  readonly changed = new Signal<Entry[]>();
  /** A waiting item got its final answer, in this browser tab or another. */
  readonly answered = new Signal<Entry>();
  /** Oldest first. A new array after each change. */
  entries: readonly Entry[] = [];
  waiting: readonly Entry[] = [];
  /** Stored items that are damaged or of a newer format. They are left as they are. */
  unreadable = 0;
  private readonly byKey = new Map<string, Entry>();
  private readonly unsaved = new Set<Entry>();
  private lastOrder = 0;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly peers?: Peers,
  ) {}

  get(key: string): Entry | undefined {
    return this.byKey.get(key);
  }

  head(): Entry | undefined {
    return this.waiting[0];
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
      const [known, text] = [held[index], texts[index]];
      // What this tab wrote during the read is newer than what was read.
      if (known !== this.byKey.get(key) || text === JSON.stringify(known)) return;
      const entry = parseStored<Entry>(text);
      if (text != null && !isEntry(entry)) unreadable++;
      else if (known && entry && outranks(known, entry)) this.unsaved.add(known);
      else changes.set(key, entry);
    });
    this.apply(changes);
    return unreadable;
  }

  /** Takes effect only once it is on disk. */
  async save(entry: Entry): Promise<void> {
    try {
      await this.storage.set(PREFIX + entry.key, JSON.stringify(entry));
    } catch (error) {
      // iOS keeps a failed write in memory and stores it with the next, which would send what was "not saved".
      if (!this.peers && !this.byKey.has(entry.key))
        await this.storage.remove([PREFIX + entry.key]).catch(() => undefined);
      throw error;
    }
    this.apply(new Map([[entry.key, entry]]));
    this.peers?.announce(entry.key);
  }

  /** Takes effect even with storage full: after a restart the item is sent again and gets the same answer. */
  async saveOutcome(entry: Entry): Promise<void> {
    await this.save(entry).catch(() => {
      this.unsaved.add(entry);
      this.apply(new Map([[entry.key, entry]]));
    });
  }

  /** Stores the outcomes for which there was no room, or which another tab wrote over. */
  async saveLate(): Promise<void> {
    if (this.unsaved.size === 0) return;
    if (this.peers) await this.reload([...this.unsaved].map(({ key }) => key));
    for (const entry of [...this.unsaved]) {
      this.unsaved.delete(entry);
      if (this.byKey.get(entry.key) === entry && !isWaiting(entry)) await this.saveOutcome(entry);
    }
  }

  async remove(entries: Entry[]): Promise<void> {
    await this.storage.remove(entries.map(({ key }) => PREFIX + key));
    this.apply(new Map(entries.map(({ key }) => [key, undefined])));
    for (const { key } of entries) this.peers?.announce(key);
  }

  private apply(changes: Map<string, Entry | undefined>): void {
    const gone = [...changes.keys()].flatMap((key) => this.byKey.get(key) ?? []);
    const added = [...changes.values()].flatMap((entry) => entry ?? []).sort(byOrder);
    if (gone.length + added.length === 0) return;
    for (const { key } of gone) this.byKey.delete(key);
    for (const entry of added) this.byKey.set(entry.key, entry);
    this.lastOrder = Math.max(this.lastOrder, added.at(-1)?.order ?? 0);
    this.entries = revised(this.entries, gone, added);
    this.waiting = revised(this.waiting, gone.filter(isWaiting), added.filter(isWaiting));

    this.changed.emit([...gone, ...added]);
    for (const { key } of gone.filter(isWaiting)) {
      const entry = changes.get(key);
      if (entry && !isWaiting(entry)) this.answered.emit(entry);
    }
  }
}
