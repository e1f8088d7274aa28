import { isFinalAnswer, outboxReplySchema, retryDelayMs } from '../../../domain';
import { messageOf } from '../api';
import type { Context } from './context';
import { captureOf, isWaiting, type Entry } from './entries';
import { Signal, coalesced } from './flow';

/** Sends the outbox in order, one item at a time. An item leaves the head only with a final answer. */
export class Pusher {
  readonly answered = new Signal<Entry>();
  readonly failed = new Signal();
  private cancelWait: (() => void) | undefined;
  private skipWait = false;

  constructor(private readonly context: Context) {}

  /** Resolves when the queue is empty or waiting to retry. */
  run(skipWait = false): Promise<void> {
    this.skipWait ||= skipWait;
    return this.drain();
  }

  stop(): void {
    this.cancelWait?.();
    this.cancelWait = undefined;
  }

  private readonly drain = coalesced(async () => {
    const { outbox, peers, stopped, report } = this.context;
    // Another tab may have sent the item that this one was waiting to retry.
    if (this.cancelWait && (this.skipWait || !outbox.head()?.attempts)) {
      this.stop();
      report({ nextRetryAt: null });
    }
    this.skipWait = false;
    const sendAll = async () => {
      for (let head; !this.cancelWait && !stopped() && (head = outbox.head());) {
        if (peers) await outbox.reload([head.key]).catch(() => undefined);
        const entry = outbox.get(head.key);
        if (entry && isWaiting(entry)) await this.attempt(entry);
      }
    };
    if (outbox.head() && !this.cancelWait) await (peers ? peers.whileSending(sendAll) : sendAll());
  });

  private async attempt(entry: Entry): Promise<void> {
    const { outbox, overlay, clock, report, stopped } = this.context;
    overlay.setUploading(entry);
    report({ sending: { key: entry.key, progress: 0 } });
    const outcome = await this.send(entry).catch((error: unknown) => this.outcomeOf(error));
    if (stopped()) return;

    const next: Entry = { ...entry, attempts: entry.attempts + 1, problem: undefined, ...outcome };
    await outbox.saveOutcome(isWaiting(next) ? next : { ...next, answeredAt: clock.now() });
    overlay.setUploading(undefined);
    report({ sending: null });
    if (isWaiting(next)) this.waitAfter(next.attempts);
    else this.answered.emit(next);
  }

  private async send(entry: Entry): Promise<Partial<Entry>> {
    const { api, media, report } = this.context;
    const capture = captureOf(entry);
    const reply = capture
      ? await media.upload(capture, (progress) => {
          if (this.context.status().sending?.key === entry.key)
            report({ sending: { key: entry.key, progress } });
        })
      : await api.call(outboxReplySchema, { method: 'POST', url: '/outbox', data: entry.item });
    return { state: 'sent', ...reply };
  }

  private outcomeOf(error: unknown): Partial<Entry> {
    const problem = messageOf(error);
    if (!isFinalAnswer(error)) return { problem };
    if (error.code !== 'conflict') return { state: 'refused', problem };
    return {
      state: 'overridden',
      problem,
      record: error.conflict?.record,
      lostFields: error.conflict?.fields,
    };
  }

  private waitAfter(attempts: number): void {
    const { clock, report, stopped } = this.context;
    if (stopped()) return;
    const delay = retryDelayMs(attempts);
    this.cancelWait = clock.after(delay, () => void this.run(true));
    report({ nextRetryAt: clock.now() + delay });
    this.failed.emit();
  }
}
