import { LAND_STYLE } from '../../domain/mapStyle';
import { clientFor } from '../support/client';
import { startStandIn } from '../support/standIn';

/** Asked without a token. The client follows no redirect and fetches no tile. */
async function styleWith(settings) {
  const server = await startStandIn(settings);
  try {
    return await clientFor(server.url).http.get('/map/style.json');
  } finally {
    await server.close();
  }
}

test('with no setting the style is plain land', async () => {
  expect((await styleWith({})).data).toEqual(LAND_STYLE);
});

test("a public token gives Mapbox's raster tiles with linked credits", async () => {
  const { base } = (await styleWith({ mapboxToken: 'pk.a+b' })).data.sources;
  expect(base).toMatchObject({
    type: 'raster',
    tileSize: 512,
    tiles: [
      'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/512/{z}/{x}/{y}@2x?access_token=pk.a%2Bb',
    ],
  });
  expect(base.attribution).toMatch(/>© Mapbox<\/a>.*>© OpenStreetMap<\/a>.*>Improve this map<\/a>/);
});

test('a secret token is never served', async () => {
  expect((await styleWith({ mapboxToken: 'sk.secret' })).data).toEqual(LAND_STYLE);
});

test("the organization's own style wins over a token", async () => {
  const mapStyleUrl = 'https://maps.example.org/style.json';
  const { status, headers } = await styleWith({ mapStyleUrl, mapboxToken: 'pk.test' });
  expect([status, headers.location]).toEqual([302, mapStyleUrl]);
});
