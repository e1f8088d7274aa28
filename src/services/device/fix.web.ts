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

export const currentFix = (): Promise<Fix | null> => locate({ enableHighAccuracy: true, maximumAge: 0 });

export const lastFix = (): Promise<Fix | null> => locate({ maximumAge: Infinity, timeout: 0 });
