import sharp from 'sharp';
import { SITE } from '../tests/support/crew';
import { TILE_COLOR, startTileServer } from '../tests/support/tileServer';
import { test as base, button, expect, expectAccessible, openTab, shown } from './support/fixtures';
import { drawnIds } from './support/map';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async tiles({}, use) {
    const tiles = await startTileServer();
    await use(tiles);
    await tiles.close();
  },
  settings: async ({ tiles }, use) => use({ mapStyleUrl: tiles.styleUrl }),
});

const mapOf = (page) => page.getByTestId('map').filter({ visible: true });

/** Whether a tile is drawn a little way from the middle of the map, where no pin is. */
async function drawsTiles(page) {
  const { x, y, width, height } = await mapOf(page).boundingBox();
  const clip = { x: x + width / 2 + 30, y: y + height / 2 + 30, width: 1, height: 1 };
  const pixel = await sharp(await page.screenshot({ clip }))
    .raw()
    .toBuffer();
  return TILE_COLOR.every((channel, at) => Math.abs(pixel[at] - channel) < 3);
}

const storedTiles = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('field-survey-tiles').onsuccess = ({ target: { result: db } }) => {
          db.transaction('tiles').objectStore('tiles').count().onsuccess = ({ target }) =>
            resolve(target.result);
          db.close();
        };
      }),
  );

async function drawArea(page) {
  await page.goto('/offline-areas');
  await button(page, 'New area').click();
  await expect.poll(() => drawsTiles(page)).toBe(true);
  const { width, height } = await mapOf(page).boundingBox();
  await mapOf(page).click({ position: { x: 40, y: 90 } });
  await expect(shown(page, 'Now tap the opposite corner.')).toBeVisible();
  await mapOf(page).click({ position: { x: width - 40, y: height - 70 } });
  await expect(shown(page, /^About [\d.]+ MB/)).toBeVisible();
}

test('the map draws a downloaded area with no signal, until the area is deleted', async ({
  open,
  crew,
  tiles,
}) => {
  const task = await crew.addTask({ location: SITE });
  const page = await open(crew.worker, { serviceWorkers: 'allow' });
  await expect(shown(page, 'Inspect hydrant')).toBeVisible();
  await openTab(page, 'Map');
  await button(page, 'Offline areas').click();
  await expect(shown(page, 'No offline areas yet.')).toBeVisible();
  await expectAccessible(page);
  await drawArea(page);
  await expectAccessible(page);

  const askedByMap = tiles.served.find((url) => url.startsWith('/16/34322/22949'));
  tiles.served.length = 0;
  tiles.onTile = (url) => (url.startsWith('/5/') ? 503 : undefined);
  await button(page, 'Download').click();
  await expect(shown(page, /refused the download \(error 503\)/)).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Incomplete')).toBeVisible();
  tiles.reset();
  await button(page, 'Resume: Area 1').click();
  await expect(shown(page, 'Ready offline')).toBeVisible();
  expect(tiles.served).toContain(askedByMap);
  expect(tiles.served.filter((url) => url.startsWith('/0/'))).toHaveLength(1);
  const kilobytes = parseFloat(await shown(page, /KB of 500 MB used/).textContent());
  // Besides tiles, the style and its TileJSON are stored.
  expect(Math.abs(kilobytes - (((await storedTiles(page)) - 2) * tiles.tileBytes) / 1024)).toBeLessThan(1);
  await expectAccessible(page);

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  tiles.onTile = () => 503;
  await page.goto('/map');
  await expect.poll(() => drawsTiles(page)).toBe(true);
  // Nearby, only the area's wider tiles reach.
  await mapOf(page).evaluate(
    ({ map }, center) =>
      map
        .jumpTo({ center, zoom: 15 })
        .once('idle')
        .then(() => undefined),
    [SITE.lng + 0.03, SITE.lat],
  );
  await expect.poll(() => drawsTiles(page)).toBe(true);

  await page.goto('/offline-areas');
  await button(page, 'Delete: Area 1').click();
  await expect(button(page, 'Delete area')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete area').click();
  await expect(shown(page, 'No offline areas yet.')).toBeVisible();
  expect([await storedTiles(page), tiles.sawToken]).toEqual([0, false]);
  await page.goto('/map');
  await expect.poll(() => drawnIds(page)).toContain(task.id);
  expect(await drawsTiles(page)).toBe(false);
});

test('a vector base map is saved and drawn too', async ({ open, crew, tiles }) => {
  tiles.style = {
    version: 8,
    sources: { base: { type: 'vector', maxzoom: 14, tiles: [`${tiles.url}/{z}/{x}/{y}.pbf`] } },
    layers: [
      {
        id: 'base',
        type: 'fill',
        source: 'base',
        'source-layer': 'land',
        paint: { 'fill-color': `rgb(${TILE_COLOR})` },
      },
    ],
  };
  await crew.addTask({ location: SITE });
  const page = await open(crew.worker);
  await page.goto('/offline-areas');
  await button(page, 'New area').click();
  await expect.poll(() => drawsTiles(page)).toBe(true);
  await button(page, 'Use this view').click();
  await button(page, 'Download').click();
  await expect(shown(page, 'Ready offline')).toBeVisible();

  tiles.onTile = () => 503;
  await page.goto('/map');
  await expect.poll(() => drawsTiles(page)).toBe(true);
});

test('field case 18: storage fills during a download, and the next write is reported as not saved', async ({
  open,
  crew,
  tiles,
}) => {
  const task = await crew.addTask({ location: SITE, status: 'inProgress' });
  await crew.addTask({ title: 'Read meter', location: SITE });
  const page = await open(crew.worker);
  await expect(shown(page, 'Read meter')).toBeVisible();
  await page.route('**/outbox', (route) => route.abort());
  await button(page, /Read meter/).click();
  await button(page, 'Accept').click();
  await expect(shown(page, /1 pending upload/)).toBeVisible();
  await drawArea(page);

  let fill;
  const filled = new Promise((resolve) => (fill = resolve));
  tiles.onTile = (url) => (url.startsWith('/8/') ? filled : undefined);
  await button(page, 'Download').click();
  await expect(shown(page, /^[1-9]\d% /)).toBeVisible();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  fill();
  await expect(shown(page, /storage is full\. Free some space/)).toBeVisible();
  await expect(shown(page, 'Incomplete')).toBeVisible();

  await page.getByRole('link', { name: /back/i }).filter({ visible: true }).click();
  await openTab(page, 'Tasks');
  await button(page, /Inspect hydrant/).click();
  await button(page, 'Complete').click();
  await expect(shown(page, /not saved/i).first()).toBeVisible();

  await page.unroute('**/outbox');
  await page.goto('/offline-areas');
  await expect(shown(page, 'Incomplete')).toBeVisible();
  const statuses = async () =>
    (await crew.dispatcher.pull()).tasks.map(({ id, status }) => [id === task.id, status]).sort();
  await expect.poll(statuses).toEqual([
    [false, 'accepted'],
    [true, 'inProgress'],
  ]);

  await crew.admin.update('user', crew.worker.user, { blocked: true });
  await page.reload();
  await expect(shown(page, /Your account is blocked/)).toBeVisible();
  expect(await storedTiles(page)).toBe(0);
});
