import {
  LIMITS,
  Refusal,
  auditReplySchema,
  hasConflicts,
  type EntityRecord,
  type OutboxItem,
} from '../../../domain';
import type { Context } from './context';
import { captureOf, isNotice, isOnlyHere, operationOf, type Entry } from './entries';
import { Signal, type serial } from './flow';
import { orNotSaved } from './writes';

/** How much confirmed work a device remembers, to outlast a restore. Not by age: the clock may jump. */
export const KEEP = { items: 1_000, mediaBytes: 300 * 1024 * 1024 };

const LOST = 'The server was restored from a backup and no longer has this.';

const withoutAnswer = ({ format, key, order, item, subject }: Entry) => ({
  format,
  key,
  order,
  item,
  subject,
  attempts: 0,
});

/** What happens to outbox items after their answer. */
export class Journal {
  readonly requeued = new Signal();

  constructor(
    private readonly context: Context,
    /** Shared with new writes, so that two never take the same place in the queue. */
    private readonly inTurn: ReturnType<typeof serial>,
  ) {}

  /** Puts a refused or lost item at the end of the queue. */
  retry(key: string): Promise<void> {
    return this.inTurn(async () => {
      const entry = this.context.outbox.get(key);
      if (entry && isNotice(entry) && isOnlyHere(entry))
        await orNotSaved(this.requeue(entry, this.renewed(entry)));
    });
  }

  /** Forgets a notice, and a failed upload's file with it. */
  dismiss(key: string): Promise<void> {
    return this.inTurn(async () => {
      const { outbox } = this.context;
      const entry = outbox.get(key);
      if (!entry || !isNotice(entry)) return;
      await orNotSaved(isOnlyHere(entry) ? this.forget([entry]) : outbox.save({ ...entry, state: 'sent' }));
    });
  }

  /** Finds confirmed work that the server no longer has. Media goes again by itself, since it cannot conflict. */
  async audit(): Promise<void> {
    const { api, outbox } = this.context;
    const confirmed = outbox.entries.filter((entry) => !isOnlyHere(entry));
    for (let start = 0; start < confirmed.length; start += LIMITS.idsPerRequest) {
      const batch = confirmed.slice(start, start + LIMITS.idsPerRequest);
      const data = { ids: batch.map(({ item }) => item.id) };
      const missing = new Set(
        (await api.call(auditReplySchema, { method: 'POST', url: '/outbox/audit', data })).missing,
      );
      for (const entry of batch.filter(({ item }) => missing.has(item.id))) {
        await this.inTurn(() =>
          captureOf(entry)
            ? this.requeue(entry, entry.item)
            : outbox.save({ ...withoutAnswer(entry), state: 'lost', problem: LOST }),
        );
      }
    }
  }

  async prune(): Promise<void> {
    const { outbox, cache } = this.context;
    await this.inTurn(() => outbox.saveLate());
    const settled = outbox.entries.filter(
      ({ state, order }) => state === 'sent' && order <= cache.mark.settled,
    );
    let mediaBytes = 0;
    const surplus = settled.reverse().filter((entry, newer) => {
      const bytes = captureOf(entry)?.bytes ?? 0;
      mediaBytes += bytes;
      return newer >= KEEP.items || (bytes > 0 && mediaBytes > KEEP.mediaBytes);
    });
    // The server holds all of it, so a failure here only delays the clean-up.
    if (surplus.length > 0) await this.forget(surplus).catch(() => undefined);
  }

  private async requeue(entry: Entry, item: OutboxItem): Promise<void> {
    const { outbox, cache } = this.context;
    const order = outbox.nextOrder(cache.mark.settled);
    await outbox.save({ ...withoutAnswer(entry), order, item, state: 'waiting' });
    this.requeued.emit();
  }

  /** Files first, so that a kill leaves none that nothing names. */
  private async forget(entries: Entry[]): Promise<void> {
    for (const capture of entries.map(captureOf))
      if (capture) await this.context.media.release(capture.localUri);
    await this.context.outbox.remove(entries);
  }

  /** An edit goes again as a new item, since the server replays the old one's answer. */
  private renewed(entry: Entry): OutboxItem {
    const operation = operationOf(entry);
    if (!operation) return entry.item;
    const item = { ...entry.item, id: this.context.newId() };
    if (operation.action !== 'update' || !hasConflicts(operation.entity)) return item;
    const record = this.context.overlay.records.get(operation.entity, operation.payload.id) as
      EntityRecord | undefined;
    if (!record)
      throw new Refusal(
        'not_found',
        `"${entry.subject}" is not on this device now, so this cannot be sent again.`,
      );
    return { ...item, payload: { ...operation.payload, ...this.context.cache.baseOf(record) } };
  }
}
