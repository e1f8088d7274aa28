import * as Location from 'expo-location';
import { LIMITS } from '../../../domain';
import type { Fix } from '../media/types';

function fixOf({ coords, timestamp, mocked }: Location.LocationObject): Fix | null {
  // iOS marks a position that it does not trust with a negative accuracy.
  if ((coords.accuracy ?? 0) < 0) return null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    mocked: mocked ?? null,
    at: Math.round(timestamp),
  };
}

export const allowLocation = async (): Promise<boolean> =>
  (await Location.requestForegroundPermissionsAsync()).granted;

/** May reject, or never settle. */
export const currentFix = async (): Promise<Fix | null> =>
  fixOf(
    await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }),
  );

export async function recentFix(): Promise<Fix | null> {
  const known = await Location.getLastKnownPositionAsync({ maxAge: LIMITS.fixAgeMs });
  return known && fixOf(known);
}
