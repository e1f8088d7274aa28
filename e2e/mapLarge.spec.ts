import { addValves, gridPlace, importValves } from '../tests/support/mapData';
import { button, expect, openTab, shown, test } from './support/fixtures';
import { drawn, expectCentred, mapCard } from './support/map';

const storedLengths = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const lengths = [];
    for (const { name } of await indexedDB.databases()) {
      const db = await result(indexedDB.open(name));
      for (const store of db.objectStoreNames) {
        const values = await result(db.transaction(store).objectStore(store).getAll());
        lengths.push(...values.map((value) => value.length ?? 0));
      }
      db.close();
    }
    return lengths;
  });

test('field case 19: a 50,000-point layer loads behind the tasks, and is searched after a restart without the server', async ({
  open,
  crew,
  server,
}) => {
  test.slow();
  const { layer } = await addValves(crew.admin);
  await importValves(crew.admin, layer, 50_000);
  await crew.addTask({ location: gridPlace(0) });

  // Only the first page arrives at first, so the task is used while the layer is surely still loading.
  let sendRest;
  server.fail('slow', { path: '/sync', ms: 0, times: 1 });
  server.fail('held', { path: '/sync', until: new Promise((resolve) => (sendRest = resolve)) });
  const page = await open(crew.worker);
  await button(page, /^Inspect hydrant/).click();
  await button(page, 'Accept').click();
  await expect(button(page, 'Start')).toBeVisible();
  sendRest();

  await page.goBack();
  await openTab(page, 'Map');
  await button(page, 'Jump to object').click();
  await expect(shown(page, /of 50,000/)).toBeVisible({ timeout: 120_000 });
  // A pull starts only once the one before it is stored.
  const pulls = () => server.requests.filter((request) => request === 'GET /sync').length;
  const before = pulls();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect.poll(pulls).toBeGreaterThan(before);
  expect(Math.max(...(await storedLengths(page)))).toBeLessThan(1_000_000);

  server.heal();
  server.fail('unreachable', { path: '/sync' });
  await page.reload();
  await button(page, 'Jump to object').click();
  await page.getByRole('searchbox', { name: 'Search objects' }).fill('valve 49999');
  await button(page, /^Valve 49999/).click();
  await expectCentred(page, gridPlace(49_999));
  await expect(mapCard(page)).toContainText('Valve 49999');
  await expect
    .poll(async () => (await drawn(page)).filter(({ kind }) => kind === 'object').length)
    .toBeGreaterThan(0);
});
