import { once } from 'node:events';
import { createServer } from 'node:http';
import sharp from 'sharp';

export const TILE_COLOR = [120, 170, 220];

// A vector tile in protobuf, with one layer, "land", that is one square over the whole tile.
const field = (number, bytes) => [number * 8 + 2, bytes.length, ...bytes];
const SQUARE = [24, 3, ...field(4, [9, 0, 0, 26, 128, 64, 0, 0, 128, 64, 255, 63, 0, 15])];
const VECTOR_TILE = Buffer.from(
  field(3, [120, 2, ...field(1, Buffer.from('land')), ...field(2, SQUARE), 40, 128, 32]),
);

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
    if (request.url.endsWith('.pbf')) return send(status, 'application/x-protobuf', VECTOR_TILE);
    send(status, 'image/png', status === 200 ? png : undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${server.address().port}`;
  const tiles = {
    url,
    styleUrl: `${url}/style.json`,
    tileBytes: png.length,
    served: [],
    sawToken: false,
    reset() {
      tiles.style = {
        version: 8,
        sources: { base: { type: 'raster', url: `${url}/tiles.json` } },
        layers: [{ id: 'base', type: 'raster', source: 'base' }],
      };
      tiles.tileJson = { tiles: [`${url}/{z}/{x}/{y}{ratio}.png?box={bbox-epsg-3857}&key={quadkey}`] };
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
