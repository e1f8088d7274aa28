import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import type { Fix } from '../../../domain';
import type { Access } from './access';

const TASK = 'tracking';
const ALWAYS = Platform.OS === 'ios' ? '“Always”' : '“Allow all the time”';

export const PERMISSION_NOTE = `The phone will ask for your location. Choose ${ALWAYS}, so that tracking goes on while the app is closed.`;

export const ADVICE: Partial<Record<Access, string>> = {
  whileOpen: `Tracking may stop when the app is closed. Set its location access to ${ALWAYS}.`,
  approximate: 'Your dispatcher sees only roughly where you are. Turn on precise location for this app.',
  switchedOff: 'Location is switched off on this phone. Switch it on to be tracked.',
  unasked: 'Tracking needs access to your location.',
  denied: 'Tracking needs access to your location. Allow it in the phone’s settings.',
};

export const openSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();

export function onFixes(record: (fixes: Fix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) => {
    // iOS marks a position that it does not trust with a negative accuracy.
    const trusted = (data?.locations ?? []).filter(({ coords }) => (coords.accuracy ?? 0) >= 0);
    return record(
      trusted.map(({ coords, timestamp }) => ({
        lat: coords.latitude,
        lng: coords.longitude,
        at: new Date(timestamp).toISOString(),
      })),
    );
  });
}

export async function readAccess(): Promise<Access> {
  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? 'unasked' : 'denied';
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'full' : 'whileOpen';
}

/** Both systems offer background access only after foreground access. */
export async function askForAccess(): Promise<void> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return;
  // From Android 13 on, the notice that tracking is running stays hidden without this.
  if (Platform.OS === 'android' && Platform.Version >= 33)
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  await Location.requestBackgroundPermissionsAsync();
}

/** Resolves with false while the app is behind others, where Android refuses to start. */
export async function startUpdates(): Promise<boolean> {
  if (AppState.currentState === 'background') return false;
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    // Android waits for both intervals, so fixes come often and `isPingDue` chooses among them.
    timeInterval: 10_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Sharing your position',
      notificationBody: 'Your dispatcher sees where you are while a task is in progress.',
    },
  });
  return true;
}

export async function stopUpdates(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}
