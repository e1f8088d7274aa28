import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Fix, LocationAccess } from '../media/types';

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

export async function askForLocation(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { granted, android, ios } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
}

/** May reject, or never settle. */
export async function currentFix(): Promise<Fix | null> {
  const position = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  // Android's answer is always fresh, but may carry the satellites' time, which the phone's clock can be far from.
  return fixOf(Platform.OS === 'android' ? { ...position, timestamp: Date.now() } : position);
}

/** Of any age: it is judged against the moment of capture, not the moment of asking. */
export async function lastFix(): Promise<Fix | null> {
  const known = await Location.getLastKnownPositionAsync();
  return known && fixOf(known);
}
