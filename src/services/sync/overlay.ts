import {
  canSeeTask,
  recordAfterChanges,
  recordFromDraft,
  type AnyRecord,
  type EntityRecord,
  type Kind,
  type Media,
  type Task,
  type User,
} from '../../../domain';
import type { Cache } from './cache';
import { byOrder, captureOf, isWaiting, operationOf, targetOf, type Entry } from './entries';
import type { Outbox } from './outbox';
import { RecordIndex } from './records';

function withEdit(record: EntityRecord | undefined, entry: Entry, user: User): EntityRecord | undefined {
  // An answer stands in until a pull brings its version, or a newer one.
  if (!isWaiting(entry) && (entry.version ?? 0) <= (record?.version ?? 0)) return record;
  if (entry.record) return entry.record;
  const operation = operationOf(entry)!;
  const at = entry.item.createdAt;
  if (operation.action === 'create')
    return record ?? recordFromDraft(operation.entity, operation.payload, { user, at });
  if (!record) return undefined;
  if (operation.action === 'delete') return { ...record, deleted: true };
  return recordAfterChanges(operation.entity, record, operation.payload.changes, at);
}

/** Keeps `records` equal to the cache with the outbox applied on top, one changed record at a time. */
export class Overlay {
  readonly records = new RecordIndex();
  private readonly entriesById = new Map<string, Entry[]>();
  private uploadingKey: string | undefined;
  private settled = 0;

  constructor(
    private readonly cache: Cache,
    private readonly outbox: Outbox,
    private readonly user: () => User,
  ) {
    cache.changed.listen(({ kind, ids }) => ids.forEach((id) => this.refresh(kind, id)));
    outbox.changed.listen((entries) => this.reindex(entries));
  }

  /** The entries that still shape a record, oldest first. */
  entriesFor(id: string): readonly Entry[] {
    return this.entriesById.get(id) ?? [];
  }

  /** A record that has left the device, with the edits that still wait for it. */
  withUnsent(record: EntityRecord): EntityRecord {
    const waiting = this.entriesFor(record.id).filter(isWaiting);
    return waiting.reduce((held, entry) => withEdit(held, entry, this.user()) ?? held, record);
  }

  /** Lets go of the confirmed entries that the cache has caught up with. */
  settle(): void {
    const before = this.settled;
    this.settled = this.cache.mark.settled;
    if (this.settled !== before) this.reindex(this.outbox.entries.filter(({ order }) => order > before));
  }

  setUploading(entry: Entry | undefined): void {
    const previous = this.outbox.get(this.uploadingKey ?? '');
    this.uploadingKey = entry?.key;
    for (const each of [previous, entry])
      if (each && captureOf(each)) this.refresh('media', targetOf(each).id);
  }

  private reindex(touched: readonly Entry[]): void {
    const targets = new Map<string, { kind: Kind; keys: Set<string> }>();
    for (const entry of touched) {
      const { kind, id } = targetOf(entry);
      if (!targets.has(id))
        targets.set(id, { kind, keys: new Set(this.entriesFor(id).map(({ key }) => key)) });
      targets.get(id)!.keys.add(entry.key);
    }
    for (const [id, { kind, keys }] of targets) {
      const entries = [...keys].flatMap((key) => this.outbox.get(key) ?? []).filter(this.shapes);
      if (entries.length > 0) this.entriesById.set(id, entries.sort(byOrder));
      else this.entriesById.delete(id);
      this.refresh(kind, id);
    }
  }

  private readonly shapes = (entry: Entry): boolean =>
    isWaiting(entry) || !!captureOf(entry) || (entry.version !== undefined && entry.order > this.settled);

  private refresh(kind: Kind, id: string): void {
    const cached = this.cache.get(kind, id);
    const entries = this.entriesById.get(id)?.filter((entry) => targetOf(entry).kind === kind);
    this.records.set(kind, id, entries?.length ? this.shape(kind, cached, entries) : cached);
  }

  private shape(kind: Kind, cached: AnyRecord | undefined, entries: Entry[]): AnyRecord | undefined {
    if (kind === 'media') return this.localMedia(cached as Media | undefined, entries[0]!);
    const user = this.user();
    const record = entries.reduce(
      (held, entry) => withEdit(held, entry, user),
      cached as EntityRecord | undefined,
    );
    return kind === 'task' && record && !canSeeTask(user, record as Task) ? undefined : record;
  }

  private localMedia(cached: Media | undefined, entry: Entry): Media | undefined {
    const { contentType: _type, bytes: _bytes, ...capture } = captureOf(entry)!;
    if (entry.state === 'sent' && cached) return { ...cached, localUri: capture.localUri };
    if (entry.state === 'sent' && entry.order <= this.settled) return undefined;
    const waitingState = entry.key === this.uploadingKey ? 'uploading' : 'pending';
    const uploadState = isWaiting(entry) ? waitingState : entry.state === 'sent' ? 'done' : 'failed';
    return { ...capture, userId: this.user().id, remoteUrl: entry.remoteUrl ?? null, uploadState };
  }
}
