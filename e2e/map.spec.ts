import { statusColors } from '../src/theme/palette';
import { SITE } from '../tests/support/crew';
import { addValves, near, pointAt, positionOf } from '../tests/support/mapData';
import { addPhoto } from './support/files';
import { DESK, ON_SITE, button, expect, expectAccessible, openTab, shown, test } from './support/fixtures';
import { drawn, drawnIds, expectCentred, mapCard, tapMap } from './support/map';

test('acceptance check 5: a photo that is not sent yet has a pin, which opens it', async ({ open, crew }) => {
  await crew.addTask({ status: 'inProgress', location: near(120) });
  const page = await open(crew.worker, ON_SITE);
  await button(page, /^Inspect hydrant/).click();
  await page.route('**/media', (route) => route.abort());
  await addPhoto(page);
  await page.goBack();
  await openTab(page, 'Map');

  const coordinates = [expect.closeTo(SITE.lng, 4), expect.closeTo(SITE.lat, 4)];
  await expect
    .poll(() => drawn(page))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ kind: 'media', coordinates }),
        expect.objectContaining({ source: 'me', coordinates }),
        expect.objectContaining({ kind: 'task', color: statusColors.inProgress }),
      ]),
    );
  await tapMap(page, SITE);
  await expect(mapCard(page)).toContainText('Waiting to send');
  await button(page, 'Open photo').click();
  await expect(page).toHaveURL(/\/view\//);
  await expect(page.locator('img[src^="blob:"]').filter({ visible: true }).first()).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});

test('acceptance check 11: Jump to object switches its layer on, centres the map and opens the card', async ({
  open,
  crew,
}) => {
  const { add } = await addValves(crew.admin, { editableRoles: [] });
  const far = near(5000, 5000);
  const [wanted, other] = [await add('Zürich valve', pointAt(far), { bore: 150 }), await add('Bern valve')];
  const task = await crew.addTask({ location: near(60) });
  const page = await open(crew.worker);
  await openTab(page, 'Map');
  await expect.poll(() => drawnIds(page)).toEqual([task.id, other.id]);
  await button(page, 'Layers').click();
  await page.getByRole('dialog').getByRole('switch', { name: 'Valves' }).click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect.poll(() => drawnIds(page)).toEqual([task.id]);

  await button(page, 'Jump to object').click();
  await expect(button(page, /^Bern valve/)).toBeVisible();
  await page.getByRole('dialog').getByRole('searchbox', { name: 'Search objects' }).fill('ZURICH');
  await expect(button(page, /^Bern valve/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, /^Zürich valve/).click();

  await expectCentred(page, far);
  await expect.poll(() => drawnIds(page)).toContain(wanted.id);
  await expect(mapCard(page)).toContainText(/Zürich valve.*Bore150/);
  await expect(button(page, 'Edit')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Show all tasks').click();
  await expectCentred(page, near(60));
});

test('a tap reaches every pin, point, line and area beneath it, likeliest first', async ({ open, crew }) => {
  const ring = [near(-90, -90), near(90, -90), near(90, 90), near(-90, 90), near(-90, -90)].map(positionOf);
  await (await addValves(crew.admin)).add('Main valve');
  const mains = await addValves(crew.admin, { name: 'Mains', geometryType: 'line' });
  await mains.add('Mill Road main', {
    type: 'LineString',
    coordinates: [near(-150), near(150)].map(positionOf),
  });
  const zones = await addValves(crew.admin, { name: 'Zones', geometryType: 'polygon' });
  await zones.add('North zone', { type: 'Polygon', coordinates: [ring] });
  await crew.addTask({ title: 'Flush', location: SITE });
  await crew.addTask({ title: 'Flush again', location: near(14) });
  const page = await open(crew.worker);
  await openTab(page, 'Map');
  await expect.poll(async () => new Set(await drawnIds(page)).size).toBe(5);

  await tapMap(page, near(-2));
  for (const title of ['Flush', 'Main valve', 'Flush again', 'Mill Road main', 'North zone']) {
    await expect(mapCard(page).getByRole('heading')).toHaveText(title);
    await button(page, 'Next at this spot').click();
  }
  await button(page, 'Open task').click();
  await expect(button(page, 'Accept')).toBeVisible();
  await expect(shown(page, 'Flush')).toBeVisible();
});

test("the Dispatcher board shows a worker's last position with its age", async ({ open, crew }) => {
  const { worker } = crew;
  await worker.update('user', worker.user, { trackingEnabled: true });
  await crew.addTask({ status: 'inProgress', location: near(100) });
  const at = new Date(Date.now() - 10 * 60_000).toISOString();
  await worker.http.post('/pings', { userId: worker.id, ...SITE, at });
  const page = await open(crew.dispatcher, DESK);
  await expectCentred(page, near(100));
  await expect.poll(() => drawnIds(page)).toContain(worker.id);
  await tapMap(page, SITE);
  await expect(mapCard(page)).toContainText(/Wes Turner.*Seen 1\d min/);
  await expectAccessible(page);
});
