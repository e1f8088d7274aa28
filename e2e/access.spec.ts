import { MESSAGES } from '../domain';
import { accountsOf } from '../tests/support/accounts';
import { DESK, button, expect, expectAccessible, openTab, shown, signIn, test } from './support/fixtures';
import { storedIn } from './support/storage';

const accounts = (server, crew) => accountsOf({ server, ...crew });
const home = (page) => page.getByRole('tab', { name: 'Tasks' });

test('acceptance check 1: a blocked user opens their link and gets only the message', async ({
  open,
  crew,
  server,
}) => {
  const { linkFor, setBlocked } = accounts(server, crew);
  const { url } = await linkFor(crew.worker);
  await setBlocked(crew.worker);
  const page = await open(null);
  await page.goto(url);
  await expect(shown(page, MESSAGES.blocked)).toBeVisible();
  expect(page.url()).toBe(`${server.url}/`);
  expect(server.requests).not.toContain('GET /sync');
  expect(await storedIn(page)).toEqual([]);
  await expectAccessible(page);
  await button(page, 'Use a personal link').click();
  await expectAccessible(page);
});

test('a link’s page spends nothing until a tap, and its code reaches no address', async ({
  open,
  crew,
  server,
}) => {
  const { url, code } = await accounts(server, crew).linkFor(crew.worker);
  const [scanner, page] = [await open(null), await open(null)];
  for (const visitor of [scanner, page]) {
    await visitor.goto(url);
    await expect(shown(visitor, 'Wes Turner')).toBeVisible();
    expect(visitor.url()).toBe(`${server.url}/`);
  }
  await expectAccessible(page);

  await page.context().setOffline(true);
  await button(page, 'Continue here').click();
  await expect(shown(page, 'No connection to the server.')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Try the link again').click();
  await expect(shown(page, MESSAGES.noTasks)).toBeVisible();
  await page.goto(url);
  await expect(shown(page, MESSAGES.noTasks)).toBeVisible();

  await button(scanner, 'Continue here').click();
  await expect(shown(scanner, /already used/)).toBeVisible();
  await expectAccessible(scanner);
  expect([...server.requests, ...server.logLines].join()).not.toContain(code);
});

test('"Open in the app" hands over the code unspent, and offers it for pasting', async ({
  open,
  crew,
  server,
}) => {
  const { linkFor, redeem } = accounts(server, crew);
  const { url, code } = await linkFor(crew.worker);
  const page = await open(null);
  await page.goto(url);
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  const asked = new Promise((resolve) => session.once('Page.frameRequestedNavigation', resolve));
  await button(page, 'Open in the app').click({ noWaitAfter: true });
  expect((await asked).url).toBe(`fieldsurvey://link?code=${code}`);
  await expect(shown(page, code)).toBeVisible();
  await expectAccessible(page);
  expect((await redeem(code)).status).toBe(200);
});

test('every tab follows a sign-out and the next sign-in, and none writes after the wipe', async ({
  open,
  crew,
}) => {
  await crew.addTask();
  const first = await open(crew.worker);
  // As on a server with plain HTTP. The other tests of several tabs have locks.
  await first.context().addInitScript(() => delete Navigator.prototype.locks);
  await first.reload();
  const second = await first.context().newPage();
  await second.goto('/settings/profile');
  await expect(shown(second, 'wes@example.org')).toBeVisible();
  await openTab(first, 'Settings');
  expect(await storedIn(first)).not.toEqual([]);

  await button(first, 'Sign out').click();
  await button(first, 'Yes, sign out').click();
  for (const page of [first, second]) await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storedIn(second)).toEqual([]);

  await signIn(second, crew.worker2.user.email);
  for (const page of [first, second]) await expect(shown(page, MESSAGES.noTasks)).toBeVisible();
});

test('a block wipes the browser and tells every tab', async ({ open, crew, server }) => {
  await crew.addTask();
  const first = await open(crew.worker);
  await expect(shown(first, 'Inspect hydrant')).toBeVisible();
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(shown(second, 'Inspect hydrant')).toBeVisible();
  await accounts(server, crew).setBlocked(crew.worker);
  // Coming back to a tab makes it sync.
  await second.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  for (const page of [first, second]) await expect(shown(page, MESSAGES.blocked)).toBeVisible();
  await expect.poll(() => storedIn(first)).toEqual([]);
});

test('field case 17: a colleague’s link in a new tab asks before unsent work goes', async ({
  open,
  crew,
  server,
}) => {
  await crew.addTask();
  const first = await open(crew.worker);
  server.fail('refusing', { status: 503, path: '/outbox' });
  await shown(first, 'Inspect hydrant').click();
  await button(first, 'Accept').click();
  await expect(button(first, 'Start')).toBeVisible();

  const second = await first.context().newPage();
  await second.goto((await accounts(server, crew).linkFor(crew.worker2)).url);
  await button(second, 'Continue here').click();
  await expect(second.getByRole('dialog')).toContainText('1 unsent item will be erased');
  await expectAccessible(second);
  await button(second, 'Erase and sign out').click();
  for (const page of [first, second]) await expect(shown(page, MESSAGES.noTasks)).toBeVisible();
  expect(JSON.stringify(await storedIn(first))).not.toMatch(/Inspect hydrant|outbox/);
});

test('no access locks the page until it returns', async ({ open, crew, server }) => {
  const { setAccess } = accounts(server, crew);
  const page = await open(crew.dispatcher, DESK);
  await setAccess(false);
  await page.reload();
  await expect(shown(page, MESSAGES.noAccess)).toBeVisible();
  await expectAccessible(page);
  await setAccess(true);
  await page.reload();
  await expect(home(page)).toBeVisible();
});

test('storage that cannot be read says so, and trying again finds the sign-in', async ({ open, crew }) => {
  const page = await open(crew.worker);
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.mendStorage = () => void (Storage.prototype.getItem = getItem);
    Storage.prototype.getItem = function (key) {
      if (key.includes('token')) throw new Error('Access is denied.');
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await expect(shown(page, /storage is not available/)).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => window.mendStorage());
  await button(page, 'Try again').click();
  await expect(home(page)).toBeVisible();
});
