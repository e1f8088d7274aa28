/* global RELEASE, FILES */
// Keeps the app itself, so that it opens with no signal. It never touches API replies, media or map tiles.
// The server puts two constants above this: FILES, the build's files, and RELEASE, their fingerprint.

const PREFIX = 'app-';
const CACHE = PREFIX + RELEASE;
const PAGE = '/index.html';
/** How long a weak signal may take to bring a newer page. */
const PATIENCE_MS = 3000;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(FILES))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const tidy = async () => {
    // The release before stays, since a page that is still open may yet ask for one of its files.
    const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
    await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
    await self.clients.claim();
  };
  event.waitUntil(tidy());
});

async function openPage(request) {
  const fresh = fetch(request);
  const kept = await caches.match(PAGE, { cacheName: CACHE, ignoreVary: true });
  if (!kept) return fresh;
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept));
  const working = fresh.then((reply) => (reply.status >= 500 ? kept : reply)).catch(() => kept);
  return Promise.race([working, late]);
}

const openFile = async (request) =>
  (await caches.match(request, { cacheName: CACHE, ignoreVary: true })) ??
  (await caches.match(request, { ignoreVary: true })) ??
  fetch(request);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  else if (FILES.includes(pathname) || /^\/(_expo|assets)\//.test(pathname))
    event.respondWith(openFile(request));
});
