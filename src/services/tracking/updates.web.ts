import { recordFixes } from './pings';

const POLL_MS = 10_000;
let timer: ReturnType<typeof setInterval> | undefined;

export const PERMISSION_HELP =
  'Tracking needs location access for this site, and in a browser it runs only while this page is open.';

/** Resolves with whether the browser allows it. */
const locate = (onFix?: PositionCallback) =>
  new Promise<boolean>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      (position) => {
        onFix?.(position);
        resolve(true);
      },
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      { enableHighAccuracy: true, timeout: POLL_MS },
    ),
  );

const poll = () =>
  locate(({ coords }) => {
    void recordFixes([{ lat: coords.latitude, lng: coords.longitude, at: new Date().toISOString() }]);
  });

export const askPermission = (): Promise<boolean> => locate();

/** Polls, since a browser reports nothing while its user stands still. */
export async function startUpdates(): Promise<void> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'denied') throw new Error(PERMISSION_HELP);
  timer ??= setInterval(() => void poll(), POLL_MS);
  void poll();
}

export async function stopUpdates(): Promise<void> {
  clearInterval(timer);
  timer = undefined;
}
