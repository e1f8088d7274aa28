import sharp from 'sharp';
import { SITE } from '../tests/support/crew';
import { addValves, near, pointAt } from '../tests/support/mapData';
import { TILE_COLOR, startTileServer } from '../tests/support/tileServer';
import { test as base, expect, expectAccessible, openTab, shown } from './support/fixtures';
import { drawnIds } from './support/map';

const test = base.extend({
  async tiles({ browserName: _ }, use) {
    const tiles = await startTileServer();
    await use(tiles);
    await tiles.close();
  },
  settings: ({ tiles }, use) => use({ mapStyleUrl: tiles.styleUrl }),
});

async function openMapWithWork(open, crew) {
  const valve = await (await addValves(crew.admin)).add('Main valve', pointAt(near(60)));
  const task = await crew.addTask({ location: SITE });
  const page = await open(crew.worker);
  await openTab(page, 'Map');
  return { page, ids: [task.id, valve.id] };
}

async function groundColor(page) {
  const picture = await page.screenshot({ clip: { x: 40, y: 300, width: 1, height: 1 } });
  return [...(await sharp(picture).removeAlpha().raw().toBuffer())];
}

test('layers and pins are drawn while the style hangs, and the base map joins them later', async ({
  open,
  crew,
  server,
  tiles,
}) => {
  let answer;
  server.fail('held', { path: '/map/style.json', until: new Promise((resolve) => (answer = resolve)) });
  const { page, ids } = await openMapWithWork(open, crew);
  await expect(shown(page, /No base map/)).toBeVisible();
  await expect.poll(() => drawnIds(page)).toEqual(ids);

  answer();
  await expect.poll(() => groundColor(page)).toEqual(TILE_COLOR);
  await expect.poll(() => drawnIds(page)).toEqual(ids);
  expect(tiles.sawToken).toBe(false);
});

test("layers, pins and Mapbox's credits are drawn when every tile fails", async ({ open, crew, tiles }) => {
  // The tiles are only credited to Mapbox: they are asked of the loopback server.
  tiles.style.sources.base.attribution = '© Mapbox';
  tiles.onTile = () => 503;
  const { page, ids } = await openMapWithWork(open, crew);
  await expect.poll(() => drawnIds(page)).toEqual(ids);
  const link = (name) => page.getByRole('link', { name, exact: true });
  for (const name of ['© Mapbox', '© OpenStreetMap', 'Improve this map'])
    await expect(link(name)).toBeInViewport();
  await expect(link('Mapbox').locator('img')).toHaveJSProperty('naturalWidth', 88);
  await expectAccessible(page);
});
