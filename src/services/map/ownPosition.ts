import * as Location from 'expo-location';
import { LIMITS, type LatLng } from '../../../domain';
import { askForLocation, currentFix } from '../device/fix';
import { canLocate } from '../media/types';
import { within } from '../media/within';

const REFRESH_MS = 10_000;
const GIVE_UP_MS = 20_000;

/** Null when location is not allowed, is switched off, or has no signal. */
async function readPosition(allowed: () => Promise<boolean>): Promise<LatLng | null> {
  const fix = (await allowed().catch(() => false)) && (await within(GIVE_UP_MS, currentFix()));
  return fix ? { lat: fix.lat, lng: fix.lng } : null;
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
