import { testWorld } from '../support/testWorld';

const world = testWorld({
  iosAppId: 'TEAM.org.example.survey',
  androidAppId: 'org.example.survey',
  androidCertFingerprints: ['AB:CD'],
});

test('the verification files name the configured apps', async () => {
  const read = async (name) => (await world.worker.http.get(`/.well-known/${name}`)).data;
  expect((await read('apple-app-site-association')).applinks.details[0].appIDs).toEqual([
    'TEAM.org.example.survey',
  ]);
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'org.example.survey', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});
