import type { KeyValueStore, Peers } from './ports';
import { closable } from './storage';

const KEY = 'lease';

/**
 * Decides which browser tab stores the cache: the one in use, since a hidden tab does not poll.
 * A tab that lost the lease writes nothing more, which leaves the cache as a kill would.
 */
export class CacheLease {
  /** Where the cache is written. */
  readonly storage: ReturnType<typeof closable>;

  constructor(
    private readonly shared: KeyValueStore,
    private readonly peers: Peers,
    private readonly tabId: string,
  ) {
    this.storage = closable(peers.fenced(KEY, tabId));
  }

  /** Resolves with whether it worked: storage may be full. */
  take(): Promise<boolean> {
    return this.shared.set(KEY, this.tabId).then(
      () => true,
      () => false,
    );
  }

  async isHeld(): Promise<boolean> {
    const [holder] = await this.shared.getMany([KEY]).catch(() => []);
    return holder === this.tabId;
  }

  async renew(): Promise<'held' | 'taken' | 'none'> {
    if (await this.isHeld()) return 'held';
    return this.peers.inUse() && (await this.take()) ? 'taken' : 'none';
  }
}
