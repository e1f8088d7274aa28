import {
  LIMITS,
  audienceOf,
  emptyReplySchema,
  sameValue,
  syncEnvelopeSchema,
  type SyncPage,
  type Task,
} from '../../../domain';
import { Unreachable, messageOf } from '../api';
import type { Context } from './context';
import { Signal, coalesced } from './flow';
import type { Journal } from './journal';

const PAGE_TIMEOUT_MS = 60_000;

interface Reply {
  page: SyncPage;
  /** Items up to this order were answered before the request, so the cache has them once the pull ends. */
  settled: number;
}

/** Brings the cache up to date, page by page. */
export class Puller {
  /** Tasks that have just been given to this user. */
  readonly assigned = new Signal<Task[]>();
  /** The server answers again after it could not be reached. */
  readonly reconnected = new Signal();
  /** False in a tab that leaves storing the cache to another. */
  storesCache = true;
  private wasUnreachable = false;
  private readonly undelivered = new Set<string>();

  constructor(
    private readonly context: Context,
    private readonly journal: Journal,
    private readonly cacheLoaded: () => Promise<void>,
  ) {
    const { cache, status } = context;
    cache.changed.listen(({ kind, ids }) => {
      for (const id of kind === 'task' ? ids : []) {
        const task = cache.get('task', id);
        if (task && !task.deliveredAt && audienceOf(task) === status().user.id) this.undelivered.add(id);
        else this.undelivered.delete(id);
      }
    });
  }

  /** Resolves with whether the pull reached the end. */
  readonly run = coalesced(async (): Promise<boolean> => {
    const { report } = this.context;
    await this.cacheLoaded();
    report({ pulling: true });
    try {
      await this.pullPages();
      await this.journal.prune();
      report({ pulling: false, pullProblem: null });
      return true;
    } catch (error) {
      this.wasUnreachable = error instanceof Unreachable;
      report({ pulling: false, pullProblem: messageOf(error), offline: this.wasUnreachable });
      return false;
    }
  });

  private async pullPages(): Promise<void> {
    const { cache, clock } = this.context;
    let next: Promise<Reply> | undefined = this.request(cache.mark.cursor);
    while (next) {
      const reply: Reply = await next;
      if (!(await this.continuesCache(reply.page))) {
        next = this.request('');
        continue;
      }
      next = reply.page.more ? this.request(reply.page.cursor) : undefined;
      if (next) {
        // It downloads while this page is stored, and its failure is met in the next round.
        next.catch(() => undefined);
        await clock.breathe();
      }
      await this.keep(reply);
    }
  }

  private async request(cursor: string): Promise<Reply> {
    const { api, outbox } = this.context;
    const settled = outbox.answeredUpTo();
    const request = { url: `/sync?since=${encodeURIComponent(cursor)}`, timeout: PAGE_TIMEOUT_MS };
    const page = (await api.call(syncEnvelopeSchema, request)) as SyncPage;
    if (this.wasUnreachable) this.reconnected.emit();
    this.wasUnreachable = false;
    return { page, settled };
  }

  /** False when the pull must start again. */
  private async continuesCache({ epoch, reset }: SyncPage): Promise<boolean> {
    const { cache } = this.context;
    if (epoch === cache.mark.epoch && !reset) return true;
    await this.journal.audit();
    if (!cache.ahead) return true;
    // The cursor cannot vouch for those records, and a restore may have undone them.
    cache.distrust();
    return false;
  }

  private async keep({ page, settled }: Reply): Promise<void> {
    const { cache, overlay, clock, report } = this.context;
    const fresh = this.newlyAssigned(page);
    cache.apply(
      page,
      { settled: Math.max(settled, cache.mark.settled), syncedAt: clock.now() },
      overlay.records,
    );
    overlay.settle();
    // The same object while nothing changed, so that a quiet poll redraws no screen.
    const { user } = this.context.status();
    report({
      user: sameValue(user, page.user) ? user : page.user,
      syncedAt: cache.mark.syncedAt,
      offline: false,
    });
    if (fresh.length > 0) this.assigned.emit(fresh);
    await this.store();
  }

  private newlyAssigned({ tasks = [], user, reset }: SyncPage): Task[] {
    const { cache, overlay } = this.context;
    if (reset || cache.mark.syncedAt === null) return [];
    return tasks.filter(
      (task) =>
        task.status === 'new' &&
        task.assigneeId === user.id &&
        overlay.records.get('task', task.id)?.assigneeId !== user.id,
    );
  }

  private async store(): Promise<void> {
    if (!this.storesCache) return;
    const { cache, report, status } = this.context;
    const storageFull = await cache.flush().then(
      () => false,
      () => true,
    );
    if (storageFull !== status().storageFull) report({ storageFull });
    if (!storageFull && this.undelivered.size > 0) await this.confirmDeliveries();
  }

  private async confirmDeliveries(): Promise<void> {
    const { api, cache } = this.context;
    const ids = [...this.undelivered].slice(0, LIMITS.idsPerRequest);
    const tasks = ids.map((id) => ({ id, version: cache.get('task', id)!.version }));
    await api.call(emptyReplySchema, { method: 'POST', url: '/tasks/delivered', data: { tasks } }).then(
      () => ids.forEach((id) => this.undelivered.delete(id)),
      // They stay undelivered, so the next pull says it again.
      () => undefined,
    );
  }
}
