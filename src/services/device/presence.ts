import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, Platform } from 'react-native';
import type { SyncEngine } from '../sync';

/** Tells the engine when the app is in front and when the network comes and goes. Returns the way to stop. */
export function watchPresence(engine: SyncEngine): () => void {
  let network: NetworkState = { isConnected: true };
  let foreground = true;
  const onNetwork = (now: NetworkState) => {
    const { isConnected = true } = now;
    // Another network may be a way out, such as from a portal's Wi-Fi. Android also reports each change of speed.
    const another = now.type !== network.type || now.isInternetReachable !== network.isInternetReachable;
    if (isConnected !== network.isConnected || (another && engine.status.offline))
      engine.hintConnection(isConnected);
    network = { ...now, isConnected };
  };
  const onAppState = (state: string | null) => {
    const wasAway = !foreground;
    foreground = state !== 'background';
    engine.setForeground(foreground);
    if (!foreground) return;
    // A phone stops timers and cuts requests in a pocket, and that failure says nothing of the signal.
    if (wasAway && Platform.OS !== 'web' && engine.status.pending > 0) void engine.sync({ skipWait: true });
    getNetworkStateAsync().then(onNetwork, () => undefined);
  };

  const subscriptions = [addNetworkStateListener(onNetwork), AppState.addEventListener('change', onAppState)];
  onAppState(AppState.currentState);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
