import { SITE } from '../tests/support/crew';
import { addObjectsField, addValves, near } from '../tests/support/mapData';
import { DESK, button, expect, expectAccessible, openTab, shown, test } from './support/fixtures';
import { drawn, drawnIds, expectCentred, mapCard, tapMap } from './support/map';

const closeTo = ({ lat, lng }) => [expect.closeTo(lng, 4), expect.closeTo(lat, 4)];

test('acceptance check 8: a Service Object opens on the map until it is deleted', async ({ open, crew }) => {
  const valve = await (await addValves(crew.admin)).add('Main valve');
  await crew.addTask({ serviceObjectId: valve.id });
  const page = await open(crew.worker);
  await button(page, /^Inspect hydrant/).click();
  await button(page, 'Service Object: Main valve').click();
  await expectCentred(page, SITE);
  await expect.poll(() => drawnIds(page)).toContain(valve.id);
  await expect(mapCard(page)).toContainText('Main valve');

  await crew.admin.remove('object', valve);
  await page.goto('/');
  await button(page, /^Inspect hydrant/).click();
  await expect(shown(page, 'Object deleted')).toBeVisible();
  const address = page.url();
  await shown(page, 'Object deleted').click();
  await expect(button(page, /Object deleted/)).toHaveCount(0);
  await expect(button(page, 'Accept')).toBeVisible();
  expect(page.url()).toBe(address);
});

test('acceptance check 9: an object edited through a Data Objects field, offline, shows on the map', async ({
  open,
  crew,
}) => {
  const { layer, add } = await addValves(crew.admin);
  const valve = await add('Main valve', undefined, { bore: 100 });
  const def = await addObjectsField(crew.admin, layer);
  await crew.addTask({ status: 'inProgress', location: near(-80), fields: [{ defId: def.id }] });
  const page = await open(crew.worker);
  await button(page, /^Inspect hydrant/).click();
  await page.context().setOffline(true);
  await button(page, 'Add object to Serviced valves').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Main valve/ })
    .click();
  await button(page, /^Main valve/).click();

  const moved = near(40, 30);
  await page.getByRole('textbox', { name: 'Bore' }).fill('150');
  await expectAccessible(page);
  await button(page, /^Location/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await tapMap(page, moved);
  await expectAccessible(page);
  await button(page, 'Use this location').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Main valve.*Bore: 150/)).toBeVisible();

  await page.goBack();
  await openTab(page, 'Map');
  await expect
    .poll(() => drawn(page))
    .toContainEqual(expect.objectContaining({ id: valve.id, coordinates: closeTo(moved) }));
  await tapMap(page, moved);
  await expect(mapCard(page)).toContainText('Bore150');

  await page.context().setOffline(false);
  await expect
    .poll(() => crew.dispatcher.pull())
    .toMatchObject({
      objects: [{ attributes: { bore: 150 }, geometry: { coordinates: closeTo(moved) } }],
      tasks: [{ fields: [{ value: [valve.id] }] }],
    });
});

test("a dispatcher picks a task's location on the map, and its Service Object", async ({ open, crew }) => {
  const valve = await (await addValves(crew.admin)).add('Main valve');
  const page = await open(crew.dispatcher, DESK);
  await button(page, /New task/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Dig here');
  await button(page, /^Assignee/).click();
  await shown(page, crew.worker.user.name).last().click();

  const place = near(-70, 50);
  await button(page, /^Location/).click();
  await expect(button(page, 'Use this location')).toBeDisabled();
  await tapMap(page, place);
  await expect.poll(() => drawn(page)).toContainEqual({ source: 'place', coordinates: closeTo(place) });
  await button(page, 'Use this location').click();
  await button(page, /^Service Object/).click();
  await button(page, /^Main valve/).click();
  await button(page, 'Save and send').click();

  const [lng, lat] = closeTo(place);
  await expect
    .poll(async () => (await crew.worker.pull()).tasks)
    .toMatchObject([{ location: { lat, lng }, serviceObjectId: valve.id }]);
});
