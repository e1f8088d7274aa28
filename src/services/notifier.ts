import type { Task } from '../../domain';
import type { SyncEngine } from './sync';

/** How the app hears of new tasks. A push service would be another implementation. */
export interface Notifier {
  /** Tasks that arrive together come in one call. Returns the way to stop listening. */
  onTaskAssigned(handler: (tasks: readonly Task[]) => void): () => void;
  /** Looks for new tasks now. Resolves with whether the server answered. */
  start(): Promise<boolean>;
}

/** Hears of new tasks through `/sync`, which the engine also polls while the app is in the foreground. */
export const localNotifier = (engine: SyncEngine): Notifier => ({
  onTaskAssigned: (handler) => engine.assigned.listen(handler),
  start: () => engine.sync({ skipWait: true }),
});
