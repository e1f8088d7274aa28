import fs from 'node:fs';
import path from 'node:path';
import { test as base, button, expect, shown } from './support/fixtures';

// A copy of the build, so that a test can release another.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async settings({}, use, info) {
    const webRoot = info.outputPath('web');
    fs.cpSync('dist/web', webRoot, { recursive: true });
    await use({ webRoot });
    fs.rmSync(webRoot, { recursive: true });
  },
});

const keptPaths = (page) =>
  page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });

test('the app reloads with no signal, with its tasks and unsent work, and picks up a new release', async ({
  open,
  crew,
  server,
  settings,
}) => {
  await crew.addTask();
  const page = await open(crew.worker, { serviceWorkers: 'allow' });
  await button(page, /Inspect hydrant/).click();
  await page.evaluate(() => navigator.serviceWorker.ready);

  server.fail('unreachable');
  await page.context().setOffline(true);
  await button(page, 'Accept').click();
  await expect(shown(page, /1 pending upload/)).toBeVisible();
  await page.reload();
  await expect(button(page, 'Start')).toBeVisible();
  await expect(shown(page, /1 pending upload/)).toBeVisible();
  expect(
    await page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'error').length),
  ).toBe(0);

  // A proxy whose server is down.
  server.heal();
  server.fail('portal', { status: 502 });
  await page.context().setOffline(false);
  await page.goto('/');
  await expect(shown(page, 'Inspect hydrant')).toBeVisible();

  const index = path.join(settings.webRoot, 'index.html');
  fs.writeFileSync(index, fs.readFileSync(index, 'utf8').replace('<body', '<body data-release="next"'));
  server.heal();
  await page.reload();
  await expect.poll(async () => (await crew.dispatcher.pull()).tasks[0].status).toBe('accepted');

  server.fail('unreachable', { path: '/settings' });
  await expect(async () => {
    await page.goto('/settings');
    expect(await page.locator('body').getAttribute('data-release')).toBe('next');
  }).toPass({ timeout: 30_000 });
  expect((await keptPaths(page)).filter((kept) => !/^\/(index\.html$|_expo\/|assets\/)/.test(kept))).toEqual(
    [],
  );
});

test('the browser is asked to protect the site’s storage once it holds work', async ({ open, crew }) => {
  await crew.addTask();
  const page = await open(crew.worker);
  await page.evaluate('window.asked = 0; void (navigator.storage.persist = async () => ++window.asked > 0)');
  await button(page, /Inspect hydrant/).click();
  await button(page, 'Accept').click();
  await button(page, 'Start').click();
  await expect(button(page, 'Complete')).toBeVisible();
  expect(await page.evaluate('window.asked')).toBe(1);
});
