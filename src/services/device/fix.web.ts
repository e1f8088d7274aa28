import type { Fix, LocationAccess } from '../media/types';

const locate = (options: PositionOptions) =>
  new Promise<Fix | null>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords, timestamp }) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          mocked: null,
          at: timestamp,
        }),
      () => resolve(null),
      options,
    ),
  );

/** A browser asks at first use. Waiting for its answer would outlast the tap that may open the picker. */
export async function askForLocation(): Promise<LocationAccess> {
  if (!window.isSecureContext || !('geolocation' in navigator)) return 'off';
  const status = await navigator.permissions?.query({ name: 'geolocation' }).catch(() => undefined);
  return status?.state === 'denied' ? 'denied' : 'precise';
}

/** The browser vouches that this is not cached, yet may keep the time at which the position last changed. */
export async function currentFix(): Promise<Fix | null> {
  const fix = await locate({ enableHighAccuracy: true, maximumAge: 0 });
  return fix && { ...fix, at: Date.now() };
}

export const lastFix = (): Promise<Fix | null> => locate({ maximumAge: Infinity, timeout: 0 });
