// Left alone, a browser looks for a new release only some time later.
const register = async () => (await navigator.serviceWorker.register('/sw.js')).update();

/** Has the browser keep the app for opening with no signal. Plain HTTP and some private windows cannot. */
export function keepAppShell(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // After loading, so that it takes no bandwidth from the first screen.
  addEventListener('load', () => void register().catch(() => undefined));
}
