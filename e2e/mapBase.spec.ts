import { once } from 'node:events';
import http from 'node:http';
import sharp from 'sharp';
import { SITE } from '../tests/support/crew';
import { addValves, near, pointAt } from '../tests/support/mapData';
import { test as base, expect, expectAccessible, openTab, shown } from './support/fixtures';
import { drawnIds } from './support/map';

const SEA = [40, 120, 200];

/** A map server on loopback, whose tiles are plain sea. It credits them to Mapbox but never calls there. */
const test = base.extend({
  async tileHost({}, use) {
    const [r, g, b] = SEA;
    const tile = await sharp({ create: { width: 8, height: 8, channels: 3, background: { r, g, b } } })
      .png()
      .toBuffer();
    const host = { style: true, tiles: true, headers: [] };
    const server = http.createServer((request, response) => {
      host.headers.push(...Object.keys(request.headers));
      response.setHeader('Access-Control-Allow-Origin', '*');
      if (request.url !== '/style.json') return host.tiles ? response.end(tile) : request.socket.destroy();
      const source = { type: 'raster', tiles: [`${host.url}/{z}/{x}/{y}`], attribution: '© Mapbox' };
      const style = {
        version: 8,
        sources: { source },
        layers: [{ id: 'sea', type: 'raster', source: 'source' }],
      };
      // Otherwise it never answers, as on a connection that is barely there.
      if (host.style) response.end(JSON.stringify(style));
      else setTimeout(() => request.socket.destroy(), 4000).unref();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    host.url = `http://127.0.0.1:${server.address().port}`;
    await use(host);
    server.close().closeAllConnections();
  },
  settings: ({ tileHost }, use) => use({ mapStyleUrl: `${tileHost.url}/style.json` }),
});

async function openMapWithWork(open, crew) {
  const valve = await (await addValves(crew.admin)).add('Main valve', pointAt(near(60)));
  const task = await crew.addTask({ location: SITE });
  const page = await open(crew.worker);
  await openTab(page, 'Map');
  return { page, ids: [task.id, valve.id] };
}

async function groundColour(page) {
  const picture = await page.screenshot({ clip: { x: 40, y: 300, width: 1, height: 1 } });
  return [...(await sharp(picture).removeAlpha().raw().toBuffer())];
}

test('layers and pins are drawn while the style hangs, and the base map joins them later', async ({
  open,
  crew,
  tileHost,
}) => {
  tileHost.style = false;
  const { page, ids } = await openMapWithWork(open, crew);
  await expect(shown(page, /No base map/)).toBeVisible();
  await expect.poll(() => drawnIds(page)).toEqual(ids);

  tileHost.style = true;
  await expect.poll(() => groundColour(page)).toEqual(SEA);
  await expect.poll(() => drawnIds(page)).toEqual(ids);
  expect(tileHost.headers).not.toContain('authorization');
});

test("layers, pins and the provider's credits are drawn when every tile fails", async ({
  open,
  crew,
  tileHost,
}) => {
  tileHost.tiles = false;
  const { page, ids } = await openMapWithWork(open, crew);
  await expect.poll(() => drawnIds(page)).toEqual(ids);
  for (const name of ['Mapbox', '© Mapbox', '© OpenStreetMap', 'Improve this map'])
    await expect(page.getByRole('link', { name, exact: true })).toBeInViewport();
  await expect(page.getByRole('link', { name: 'Mapbox', exact: true }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    264,
  );
  await expectAccessible(page);
});
