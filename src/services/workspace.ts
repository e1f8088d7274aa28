import type { Refusal, SignIn } from '../../domain';
import { createApi, type Api } from './api';
import { connectPeers } from './device/peers';
import { watchPresence } from './device/presence';
import { serverUrl } from './device/serverUrl';
import { deviceStorage, protectStorage } from './device/storage';
import { newId } from './ids';
import { createMediaPort } from './media/port';
import { SyncEngine, systemClock } from './sync';

/** Everything that belongs to one sign-in. */
export interface Workspace {
  api: Api;
  engine: SyncEngine;
  /** Stops syncing and aborts requests. After it resolves, the engine writes nothing more. */
  close(): Promise<void>;
}

/** Resolves once stored tasks can be shown. Syncing starts by itself. */
export async function openWorkspace(
  { token, user }: SignIn,
  onRefusal: (refusal: Refusal) => void,
): Promise<Workspace> {
  const api = createApi({ baseUrl: serverUrl(), token, onRefusal });
  const media = createMediaPort(api);
  const engine = new SyncEngine({
    user,
    api,
    media,
    newId,
    storage: deviceStorage,
    clock: systemClock,
    peers: connectPeers(),
  });
  try {
    await engine.open();
  } catch (error) {
    await engine.stop();
    throw error;
  }
  engine.writes.queued.listen(protectStorage);
  const unwatch = watchPresence(engine);
  return {
    api,
    engine,
    close() {
      unwatch();
      return engine.stop();
    },
  };
}
