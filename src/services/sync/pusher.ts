import { isFinalAnswer, outboxReplySchema, retryDelayMs } from '../../../domain';
import { messageOf } from '../api';
import type { Context } from './context';
import { captureOf, isWaiting, outranks, type Entry } from './entries';
import { Signal, coalesced } from './flow';

/** Sends the outbox in order, one item at a time. An item leaves the head only with a final answer. */
export class Pusher {
  readonly failed = new Signal();
  /** The wait before the next try, and the state of the head that it is for. */
  private wait: { head: Entry; cancel(): void } | undefined;
  private skipWait = false;

  constructor(private readonly context: Context) {}

  /** Resolves when the queue is empty or waiting to retry. */
  run(skipWait = false): Promise<void> {
    this.skipWait ||= skipWait;
    return this.drain();
  }

  /** Keeps to the schedule of another tab that is sending, so as to carry on if that one closes. */
  follow(): void {
    const head = this.context.outbox.head();
    if (!head) this.endWait();
    else if (head.key !== this.wait?.head.key || head.attempts !== this.wait.head.attempts)
      this.waitFor(head);
  }

  endWait(): void {
    if (!this.wait) return;
    this.wait.cancel();
    this.wait = undefined;
    this.context.report({ nextRetryAt: null });
  }

  private readonly drain = coalesced(async () => {
    const { outbox, peers } = this.context;
    if (this.skipWait || !outbox.head()?.attempts) this.endWait();
    this.skipWait = false;
    if (outbox.head() && !this.wait) await (peers ? peers.whileSending(this.sendAll) : this.sendAll());
  });

  private readonly sendAll = async (): Promise<void> => {
    const { outbox, peers, stopped } = this.context;
    // Another tab tried and failed while this one waited for its turn.
    if (this.wait?.head.attempts) return;
    for (let head; !stopped() && (head = outbox.head());) {
      if (peers) await outbox.reload([head.key]).catch(() => undefined);
      const entry = outbox.head();
      if (entry?.key !== head.key) continue;
      if (entry.attempts > head.attempts) return this.waitFor(entry);
      if (!(await this.attempt(entry))) return;
    }
  };

  /** Resolves with whether the item got its final answer. */
  private async attempt(entry: Entry): Promise<boolean> {
    const { outbox, overlay, report, stopped } = this.context;
    this.endWait();
    overlay.setUploading(entry);
    report({ sending: { key: entry.key, progress: 0 } });
    const outcome = await this.send(entry).catch((error: unknown) => this.outcomeOf(error));
    if (stopped()) return false;

    const next: Entry = { ...entry, attempts: entry.attempts + 1, problem: undefined, ...outcome };
    // Where tabs cannot take turns, another may have stored the answer meanwhile.
    const current = outbox.get(entry.key);
    const open = current?.order === entry.order && (isWaiting(current) || outranks(next, current));
    if (open) await outbox.saveOutcome(next);
    overlay.setUploading(undefined);
    report({ sending: null });
    if (!open || !isWaiting(next)) {
      this.endWait();
      return true;
    }
    this.waitFor(next);
    this.failed.emit();
    return false;
  }

  private async send(entry: Entry): Promise<Partial<Entry>> {
    const { api, media, report } = this.context;
    const capture = captureOf(entry);
    if (capture) {
      const { remoteUrl } = await media.upload(capture, (progress) => {
        if (this.context.status().sending?.key === entry.key)
          report({ sending: { key: entry.key, progress } });
      });
      return { state: 'sent', remoteUrl };
    }
    const { record } = await api.call(outboxReplySchema, {
      method: 'POST',
      url: '/outbox',
      data: entry.item,
      // The device knows what it sent, and the next pull brings the rest.
      headers: { Prefer: 'return=minimal' },
    });
    return { state: 'sent', version: record.version };
  }

  private outcomeOf(error: unknown): Partial<Entry> {
    const problem = messageOf(error);
    if (!isFinalAnswer(error)) return { problem };
    if (error.code !== 'conflict') return { state: 'refused', problem };
    const { record, fields } = error.conflict ?? {};
    return { state: 'overridden', problem, record, version: record?.version, lostFields: fields };
  }

  private waitFor(head: Entry): void {
    const { clock, report, stopped } = this.context;
    if (stopped()) return;
    this.wait?.cancel();
    const delay = retryDelayMs(Math.max(1, head.attempts));
    this.wait = { head, cancel: clock.after(delay, () => void this.run(true)) };
    report({ nextRetryAt: head.attempts > 0 ? clock.now() + delay : null });
  }
}
