import { SITE } from '../tests/support/crew';
import { DESK, ON_SITE, button, expect, expectAccessible, openTab, shown, test } from './support/fixtures';
import { tapMap } from './support/map';

const toggle = (page) => page.getByRole('switch', { name: 'Background tracking' });

async function turnOn(page) {
  await openTab(page, 'Settings');
  await toggle(page).click();
  await expect(button(page, 'Turn on')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Turn on').click();
}

test('a dispatcher sees where a tracked worker is', async ({ open, crew }) => {
  const place = { lat: SITE.lat + 0.001, lng: SITE.lng };
  await crew.addTask({ status: 'inProgress', location: SITE });
  const worker = await open(crew.worker, {
    ...ON_SITE,
    geolocation: { latitude: place.lat, longitude: place.lng },
  });
  await turnOn(worker);
  await expect(toggle(worker)).toBeChecked();
  await expect.poll(async () => (await crew.dispatcher.pull()).positions).toMatchObject([place]);

  const desk = await open(crew.dispatcher, DESK);
  await openTab(desk, 'Map');
  await expect(async () => {
    await tapMap(desk, place);
    await expect(shown(desk, /just now/)).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test('a browser that refuses location leaves tracking off, and says what to do', async ({ open, crew }) => {
  const page = await open(crew.worker, { permissions: [] });
  await turnOn(page);
  await expect(shown(page, /Tracking needs access to your location/)).toBeVisible();
  await expect(toggle(page)).not.toBeChecked();
  await expectAccessible(page);
});
