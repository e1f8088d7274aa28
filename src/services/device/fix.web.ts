import { LIMITS } from '../../../domain';
import type { Fix } from '../media/types';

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
export const allowLocation = async (): Promise<boolean> => 'geolocation' in navigator;

export const currentFix = (): Promise<Fix | null> => locate({ enableHighAccuracy: true });

export const recentFix = (): Promise<Fix | null> => locate({ maximumAge: LIMITS.fixAgeMs, timeout: 0 });
