import { expect, expectAccessible, openTab, test } from './support/fixtures';

test('each tab has an address that survives a reload', async ({ open, crew }) => {
  const page = await open(crew.worker);
  for (const tab of ['Map', 'Reports', 'Settings']) {
    await openTab(page, tab);
    await expect(page).toHaveURL(`/${tab.toLowerCase()}`);
    await page.reload();
    await expect(page.getByRole('tab', { name: tab })).toHaveAttribute('aria-selected', 'true');
    await expectAccessible(page);
  }
});
