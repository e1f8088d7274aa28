import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { SyncEngine } from '../sync';

/** Tells the engine when the app is in front and when the network comes and goes. Returns the way to stop. */
export function watchPresence(engine: SyncEngine): () => void {
  let connected = true;
  const onNetwork = ({ isConnected = true }: NetworkState) => {
    // A change of network while offline may also be a way out, such as from a portal's Wi-Fi to mobile data.
    if (isConnected !== connected || engine.status.offline) engine.hintConnection(isConnected);
    connected = isConnected;
  };
  const onAppState = (state: string | null) => {
    const foreground = state !== 'background';
    engine.setForeground(foreground);
    if (foreground) getNetworkStateAsync().then(onNetwork, () => undefined);
  };

  const subscriptions = [addNetworkStateListener(onNetwork), AppState.addEventListener('change', onAppState)];
  onAppState(AppState.currentState);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
