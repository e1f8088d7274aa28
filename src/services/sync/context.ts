import type { User } from '../../../domain';
import type { Api } from '../api';
import type { Cache } from './cache';
import type { Entry } from './entries';
import type { Outbox } from './outbox';
import type { Overlay } from './overlay';
import type { Clock, KeyValueStore, MediaPort, Peers } from './ports';

/** Everything that the engine is handed. The app, the simulation and the benchmark differ only here. */
export interface EnginePorts {
  user: User;
  api: Api;
  storage: KeyValueStore;
  clock: Clock;
  media: MediaPort;
  newId: () => string;
  peers?: Peers;
}

export interface SyncStatus {
  /** The signed-in user, as the server last described them. */
  user: User;
  /** How much of the stored cache is in memory. Screens can show from `tasks` on. */
  loaded: 'nothing' | 'tasks' | 'all';
  /** When a pull last reached the end; null until the first does. */
  syncedAt: number | null;
  offline: boolean;
  pulling: boolean;
  /** Why the last pull failed. */
  pullProblem: string | null;
  /** Pulled records could not be stored. They are shown, and pulled again after a restart. */
  storageFull: boolean;
  /** Oldest first, confirmed ones included. */
  entries: readonly Entry[];
  /** The banner's count: unsent media files plus records with unsent changes. */
  pending: number;
  /** Stored outbox items that this version cannot read. */
  unreadable: number;
  sending: { key: string; progress: number } | null;
  nextRetryAt: number | null;
}

/** What the engine's parts share. */
export interface Context extends Omit<EnginePorts, 'user'> {
  cache: Cache;
  outbox: Outbox;
  overlay: Overlay;
  status(): SyncStatus;
  /** Changes the status and tells subscribers, who then also see any changed records. */
  report(change?: Partial<SyncStatus>): void;
  stopped(): boolean;
}
