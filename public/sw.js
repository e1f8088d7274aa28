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

/** The browser may install a new release's worker late, so the page last seen is kept now, after its bundles. */
async function keepIfNewer(reply) {
  if (!reply.ok || !reply.headers.get('Content-Type')?.includes('text/html')) return;
  const page = reply.clone();
  const [text, cache] = await Promise.all([page.clone().text(), caches.open(CACHE)]);
  // A Wi-Fi login page names no bundle.
  const bundles = text.match(/(?<=")\/_expo\/[^"]+/g);
  if (!bundles || text === (await (await cache.match(PAGE, { ignoreVary: true }))?.text())) return;
  await cache.addAll([...new Set(bundles)]);
  await cache.put(PAGE, page);
}

async function openPage(event) {
  const fresh = fetch(event.request);
  event.waitUntil(fresh.then(keepIfNewer).catch(() => undefined));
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
  if (request.mode === 'navigate') event.respondWith(openPage(event));
  else if (FILES.includes(pathname) || /^\/(_expo|assets)\//.test(pathname))
    event.respondWith(openFile(request));
});
