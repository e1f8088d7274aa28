import * as Location from 'expo-location';
import { LIMITS, type LatLng } from '../../../domain';
import { askForLocation, currentFix } from '../device/fix';
import { canLocate } from '../media/types';

const REFRESH_MS = 10_000;
const GIVE_UP_MS = 20_000;

async function readPosition(allowed: () => Promise<boolean>): Promise<LatLng | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await allowed())) return null;
    const tooLate = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), GIVE_UP_MS)));
    const fix = await Promise.race([currentFix(), tooLate]);
    return fix && { lat: fix.lat, lng: fix.lng };
  } catch {
    // Location is switched off, or has no signal.
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** Asks for permission if need be. */
export const findPosition = (): Promise<LatLng | null> =>
  readPosition(() => askForLocation().then(canLocate));

const alreadyAllowed = async () => (await Location.getForegroundPermissionsAsync()).granted;

/** Reports the position until the returned function is called, and null once the last one is stale. */
export function followPosition(report: (place: LatLng | null) => void): () => void {
  let following = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let foundAt = -Infinity;
  async function refresh() {
    const place = await readPosition(alreadyAllowed);
    if (!following) return;
    if (place) foundAt = Date.now();
    if (place || Date.now() - foundAt > LIMITS.fixAgeMs) report(place);
    timer = setTimeout(refresh, REFRESH_MS);
  }
  void refresh();
  return () => {
    following = false;
    clearTimeout(timer);
  };
}
