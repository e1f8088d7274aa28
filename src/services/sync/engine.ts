import { KINDS, LANES } from '../../../domain';
import { Cache } from './cache';
import type { Context, EnginePorts, SyncStatus } from './context';
import { countUploads } from './entries';
import { Signal } from './flow';
import { Journal } from './journal';
import { CacheLease } from './lease';
import { Outbox } from './outbox';
import { Overlay } from './overlay';
import { Puller } from './puller';
import { Pusher } from './pusher';
import type { Records } from './records';
import { closable } from './storage';
import { Writes } from './writes';

const POLL_MS = 15_000;
/** A pull lets a push go first for this long, so that a video never holds up a new task. */
const PUSH_HEAD_START_MS = 1_500;
/** A burst of edits shares one pull. The screen has the server's reply meanwhile. */
const PULL_AFTER_PUSH_MS = 1_000;

/** One sign-in's outbox, cache and schedule. Plain TypeScript: all it touches is handed in. */
export class SyncEngine {
  status: SyncStatus;
  /** The cache with the outbox applied on top. */
  readonly records: Records;
  readonly writes: Writes;
  /** This sign-in's storage, which refuses writes after `stop`. */
  readonly storage: ReturnType<typeof closable>;
  /** The status or a record changed. */
  readonly changed = new Signal();
  /** An outbox item got its final answer. */
  readonly answered: Outbox['answered'];
  readonly assigned: Puller['assigned'];

  private readonly context: Context;
  private readonly lease: CacheLease | undefined;
  private readonly pusher: Pusher;
  private readonly puller: Puller;
  private readonly journal: Journal;
  private readonly timers = new Map<'poll' | 'pull', () => void>();
  private loading: Promise<void> = Promise.resolve();
  private stopped = false;

  constructor({ user, ...ports }: EnginePorts) {
    this.status = {
      user,
      loaded: 'nothing',
      syncedAt: null,
      offline: false,
      pulling: false,
      pullProblem: null,
      storageFull: false,
      entries: [],
      pending: 0,
      unreadable: 0,
      sending: null,
      nextRetryAt: null,
    };
    const storage = (this.storage = closable(ports.storage));
    this.lease = ports.peers && new CacheLease(storage, ports.peers, ports.newId());
    const cache = new Cache(this.lease?.storage ?? storage);
    const outbox = new Outbox(storage, ports.peers);
    const overlay = new Overlay(cache, outbox, () => cache.mark.user ?? user);
    const context: Context = (this.context = {
      ...ports,
      storage,
      cache,
      outbox,
      overlay,
      status: () => this.status,
      report: (change) => this.report(change),
      stopped: () => this.stopped,
    });
    this.records = overlay.records;
    this.writes = new Writes(context);
    this.journal = new Journal(context, this.writes.inTurn);
    this.pusher = new Pusher(context);
    this.puller = new Puller(context, this.journal, () => this.beforePull());
    this.answered = outbox.answered;
    this.assigned = this.puller.assigned;

    outbox.changed.listen(() =>
      this.report({ entries: outbox.entries, pending: countUploads(outbox.waiting) }),
    );
    for (const signal of [this.writes.queued, this.journal.requeued])
      signal.listen(() => void this.pusher.run());
    for (const signal of [outbox.answered, this.pusher.failed]) signal.listen(() => this.pullSoon());
    this.puller.reconnected.listen(() => void this.pusher.run(true));
  }

  /** Resolves once the outbox and the newest tasks are loaded; the rest follows. It sends nothing. */
  async open(): Promise<void> {
    const { storage, cache, outbox, overlay, peers } = this.context;
    peers?.onAnnounce((key) => this.followPeers(outbox.reload([key])));
    await this.lease?.take();
    await cache.loadMark();
    overlay.settle();
    const keys = await storage.keys();
    await outbox.load(keys);
    this.report({
      user: cache.mark.user ?? this.status.user,
      syncedAt: cache.mark.syncedAt,
      unreadable: outbox.unreadable,
    });
    await new Promise<void>((tasksLoaded) => {
      this.loading = this.loadCache(keys, tasksLoaded);
    });
  }

  /** Push, then pull. Resolves with whether the pull reached the end. */
  async sync({ skipWait = false } = {}): Promise<boolean> {
    if (this.context.outbox.head()) {
      await new Promise<void>((resolve) => {
        const cancel = this.context.clock.after(PUSH_HEAD_START_MS, resolve);
        void this.pusher.run(skipWait).then(cancel).then(resolve);
      });
    }
    return this.pull();
  }

  /** Sends all it can without waiting for a retry. Resolves with whether nothing is left to send or pull. */
  async syncNow(): Promise<boolean> {
    let pulled = await this.sync({ skipWait: true });
    await this.pusher.run();
    if (this.context.outbox.answeredUpTo() > this.context.cache.mark.settled) pulled = await this.pull();
    return pulled && this.status.pending === 0;
  }

  /** Resolves once every queued item is answered or waiting to retry. */
  push(): Promise<void> {
    return this.pusher.run();
  }

  /** In the foreground the engine syncs at once, then every 15 s. Retries go on either way. */
  setForeground(foreground: boolean): void {
    this.cancel('poll');
    if (!foreground || this.stopped) return;
    const poll = () => {
      this.timers.set('poll', this.context.clock.after(POLL_MS, poll));
      void this.sync();
    };
    const { peers, storage, outbox } = this.context;
    // A tab may have closed between storing an item and announcing it.
    if (peers) this.followPeers(storage.keys().then((keys) => outbox.load(keys)));
    poll();
  }

  /** The system's word on the network is only a hint: requests are still tried, and they decide. */
  hintConnection(connected: boolean): void {
    if (connected) void this.sync({ skipWait: true });
    else this.report({ offline: true });
  }

  retry(key: string): Promise<void> {
    return this.journal.retry(key);
  }

  dismiss(key: string): Promise<void> {
    return this.journal.dismiss(key);
  }

  /** After this resolves, the engine writes nothing more. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.pusher.endWait();
    for (const cancel of this.timers.values()) cancel();
    this.context.api.close();
    await Promise.all([this.storage.close(), this.lease?.storage.close()]);
    this.context.peers?.close();
  }

  private async loadCache(keys: readonly string[], tasksLoaded: () => void): Promise<void> {
    const { cache, clock } = this.context;
    for await (const kind of cache.loadRecords(keys)) {
      if (this.stopped) break;
      if (KINDS[kind].lane === LANES.setup) continue;
      this.report({ loaded: 'tasks' });
      tasksLoaded();
      // Lets the screen draw between batches.
      await clock.breathe();
    }
    // Another tab took over, and may have rewritten the cache while this one was reading it.
    if (this.lease && !(await this.lease.isHeld())) cache.distrust();
    this.report({ loaded: 'all', syncedAt: cache.mark.syncedAt });
    tasksLoaded();
  }

  /** The cache changes hands only between pulls, so that no flush is written in part. */
  private async beforePull(): Promise<void> {
    await this.loading;
    if (!this.lease) return;
    const claim = await this.lease.renew();
    if (claim === 'taken') this.context.cache.takeOverStorage();
    this.puller.storesCache = claim !== 'none';
  }

  private followPeers(reading: Promise<unknown>): void {
    // What could not be read now is read again when this tab next comes to the front.
    reading.then(
      () => this.pusher.follow(),
      () => undefined,
    );
  }

  private pull(): Promise<boolean> {
    this.cancel('pull');
    return this.puller.run();
  }

  private pullSoon(): void {
    if (this.stopped || this.timers.has('pull')) return;
    this.timers.set(
      'pull',
      this.context.clock.after(PULL_AFTER_PUSH_MS, () => void this.pull()),
    );
  }

  private cancel(timer: 'poll' | 'pull'): void {
    this.timers.get(timer)?.();
    this.timers.delete(timer);
  }

  private report(change?: Partial<SyncStatus>): void {
    if (this.stopped) return;
    this.status = { ...this.status, ...change };
    this.changed.emit();
  }
}
