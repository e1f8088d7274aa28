import type { Fix } from '../../../domain';
import type { Access } from './access';

const POLL_MS = 10_000;
let timer: ReturnType<typeof setInterval> | undefined;
let record: ((fixes: Fix[]) => Promise<void>) | undefined;
/** Safari goes on reporting "prompt" after it has given a position. */
let answered = false;

export const PERMISSION_NOTE =
  'The browser will ask for your location. Here, tracking runs only while this page is open.';

export const ADVICE: Partial<Record<Access, string>> = {
  unasked: 'Tracking needs access to your location.',
  denied: 'Tracking needs access to your location. Allow it in the browser’s settings for this site.',
};

/** A page cannot open the browser's settings. */
export const openSettings = undefined;

export function onFixes(listener: NonNullable<typeof record>): void {
  record = listener;
}

export async function readAccess(): Promise<Access> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'prompt') return answered ? 'full' : 'unasked';
  return state === 'granted' ? 'full' : 'denied';
}

const locate = () =>
  new Promise<GeolocationCoordinates | null>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(coords),
      () => resolve(null),
      { enableHighAccuracy: true, timeout: POLL_MS, maximumAge: 0 },
    ),
  );

export async function askForAccess(): Promise<void> {
  answered = (await locate()) !== null;
}

async function poll(): Promise<void> {
  const place = await locate();
  if (!place) return;
  // A position that cannot be stored is made good by the next.
  await record?.([{ lat: place.latitude, lng: place.longitude, at: new Date().toISOString() }]).catch(
    () => undefined,
  );
}

/** Polls, since a browser reports nothing while its user stands still. */
export async function startUpdates(): Promise<boolean> {
  timer ??= setInterval(() => void poll(), POLL_MS);
  void poll();
  return true;
}

export async function stopUpdates(): Promise<void> {
  clearInterval(timer);
  timer = undefined;
}
