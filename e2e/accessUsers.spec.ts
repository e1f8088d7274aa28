import { accountsOf } from '../tests/support/accounts';
import { PASSWORD } from '../tests/support/crew';
import { DESK, button, expect, expectAccessible, openTab, shown, test } from './support/fixtures';

async function openUsers(page) {
  await openTab(page, 'Settings');
  await button(page, /^Users/).click();
}
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('an administrator adds a worker, whose link takes them to their tasks', async ({ open, crew }) => {
  const page = await open(crew.admin, { ...DESK, permissions: ['clipboard-read', 'clipboard-write'] });
  await openUsers(page);
  await expect(button(page, /^Wes Turner/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add user').click();
  await expect(page.getByRole('radio', { name: 'System Administrator' })).toHaveCount(0);
  await field(page, 'Name').fill('Nia Patel');
  await field(page, 'Email').fill(' WES@example.org');
  await button(page, 'Save').click();
  await expect(shown(page, 'Another user has this email.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Email').fill('nia@example.org');
  await button(page, 'Save').click();

  await button(page, 'Create personal link').click();
  await expect(page.getByRole('img', { name: 'QR code of the personal link' })).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('Works once, until');
  await expectAccessible(page);
  await button(page, 'Copy link').click();
  await expect(button(page, 'Copied')).toBeVisible();

  const phone = await open(null);
  await phone.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(shown(phone, 'Nia Patel')).toBeVisible();
  await button(phone, 'Continue here').click();
  await expect(shown(phone, 'No tasks assigned.')).toBeVisible();
});

test('an administrator sets a password, and is warned before each way of ending access', async ({
  open,
  crew,
  server,
}) => {
  const { login, standingOf } = accountsOf({ server, ...crew });
  const page = await open(crew.admin);
  await openUsers(page);
  await button(page, /^Wes Turner/).click();

  await button(page, 'Set password').click();
  await page.getByLabel('New password').fill('short');
  await button(page, 'Save password').click();
  await expect(page.getByRole('dialog')).toContainText('The password must be at least 8 characters.');
  await expectAccessible(page);
  await page.getByLabel('New password').fill('a new secret');
  await button(page, 'Save password').click();
  await expect(shown(page, 'Password saved')).toBeVisible();
  const signedIn = (await login('wes@example.org', 'a new secret')).data;

  await button(page, 'Sign out all devices').click();
  await expect(
    shown(page, 'They have never synced. Any unsent work on their phone will be erased.'),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  expect(await standingOf(signedIn)).toBe('ok');
  await button(page, 'Sign out all devices').click();
  await button(page, 'Sign out').click();
  await expect.poll(() => standingOf(signedIn)).toBe('unauthorized');

  await button(page, 'Block user').click();
  await expect(shown(page, /^They last synced .*unsent work on their phone will be erased/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Block').click();
  await expect(shown(page, 'The block takes effect once this device reaches the server.')).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(false);
  await expect.poll(() => standingOf(signedIn)).toBe('blocked');
  await button(page, 'Unblock user').click();
  await expect.poll(() => standingOf(signedIn)).toBe('unauthorized');

  await button(page, 'Delete user').click();
  await expect(shown(page, /^They last synced/)).toBeVisible();
  await button(page, 'Delete').click();
  await expect(button(page, /^Vera Novak/)).toBeVisible();
  await expect(button(page, /^Wes Turner/)).toHaveCount(0);
  await expect.poll(async () => (await login('wes@example.org', 'a new secret')).status).toBe(401);
});

test('a worker changes their password, and a wrong current one signs nobody out', async ({
  open,
  crew,
  server,
}) => {
  const page = await open(crew.worker);
  await page.goto('/settings/profile');
  await expect(shown(page, 'Riverside Water')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill('wrong');
  await page.getByLabel('New password').fill('a new secret');
  await button(page, 'Save password').click();
  await expect(shown(page, 'That is not your current password.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').press('Enter');
  await expect(shown(page, 'Password saved')).toBeVisible();
  expect((await accountsOf({ server }).login('wes@example.org', 'a new secret')).status).toBe(200);
});
