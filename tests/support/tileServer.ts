import { once } from 'node:events';
import { createServer } from 'node:http';
import sharp from 'sharp';

export const TILE_COLOR = [120, 170, 220];

/**
 * An organization's map server on loopback, with tiles of one colour.
 * A test may replace `style`, or set `onTile` to hold a tile back or answer it with a status.
 */
export async function startTileServer() {
  const [r, g, b] = TILE_COLOR;
  const create = { width: 512, height: 512, channels: 3, background: { r, g, b } };
  const png = await sharp({ create }).png().toBuffer();

  const server = createServer(async (request, response) => {
    const send = (status, type, body) =>
      response
        .writeHead(status, {
          'Content-Type': type,
          'Access-Control-Allow-Origin': '*',
          'Cache-Control': 'no-store',
        })
        .end(body);
    if (request.headers.authorization) tiles.sawToken = true;
    if (request.url === '/style.json') return send(200, 'application/json', JSON.stringify(tiles.style));
    if (request.url === '/tiles.json') return send(200, 'application/json', JSON.stringify(tiles.tileJson));
    const status = (await tiles.onTile(request.url)) ?? 200;
    if (status === 200) tiles.served.push(request.url);
    send(status, 'image/png', status === 200 ? png : undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${server.address().port}`;
  const styleWith = (source) => ({
    version: 8,
    sources: { base: { type: 'raster', ...source } },
    layers: [{ id: 'base', type: 'raster', source: 'base', paint: { 'raster-fade-duration': 0 } }],
  });
  const tiles = {
    url,
    styleUrl: `${url}/style.json`,
    tileBytes: png.length,
    served: [],
    sawToken: false,
    styleWith,
    reset() {
      tiles.style = styleWith({ url: `${url}/tiles.json` });
      tiles.tileJson = { tiles: [`${url}/{z}/{x}/{y}.png`] };
      tiles.onTile = () => undefined;
    },
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
  tiles.reset();
  return tiles;
}
