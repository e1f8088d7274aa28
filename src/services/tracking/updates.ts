import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { recordFixes } from './pings';

const TASK = 'tracking';

// At module scope: the system may start the app for this task alone, with no screen.
TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  const fixes = (data?.locations ?? []).map(({ coords, timestamp }) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    at: new Date(timestamp).toISOString(),
  }));
  if (!(await recordFixes(fixes))) await stopUpdates();
});

export const PERMISSION_HELP =
  'Tracking needs location access set to "Always" or "Allow all the time" in the phone’s settings.';

export const askPermission = async (): Promise<boolean> =>
  (await Location.requestForegroundPermissionsAsync()).granted &&
  (await Location.requestBackgroundPermissionsAsync()).granted;

export async function startUpdates(): Promise<void> {
  if (!(await Location.getBackgroundPermissionsAsync()).granted) throw new Error(PERMISSION_HELP);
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
}

export async function stopUpdates(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}
