import { feedChooser } from './files';
import { button, expect, expectAccessible, openTab } from './fixtures';

export const fill = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

export const goBack = (page) => page.getByLabel(/back$/i).filter({ visible: true }).click();

export async function openSection(page, name) {
  await openTab(page, 'Settings');
  await button(page, new RegExp(name)).click();
}

export async function choose(page, field, option) {
  await button(page, new RegExp(`^${field}:`)).click();
  await page.getByRole('radio', { name: option }).click();
}

export const chooseFile = (page, name, text) =>
  feedChooser(page, /^(Choose|Add another) file/, {
    name,
    mimeType: 'application/geo+json',
    buffer: Buffer.from(text),
  });

/** Saves the open form and finds its record in the list. */
export async function save(page, name) {
  await button(page, 'Save').click();
  await expect(button(page, new RegExp(name))).toBeVisible();
}

/** From the tabs, a directory "Condition" and a required choice field "Found" that offers it. */
export async function addChoiceField(page, items) {
  await openSection(page, 'Directories');
  await button(page, 'Add directory').click();
  await fill(page, 'Name', 'Condition');
  for (const [at, item] of items.entries()) {
    await button(page, 'Add item').click();
    await fill(page, `Item ${at + 1}`, item);
  }
  await expectAccessible(page);
  await save(page, `Condition.*${items.length} items`);
  await goBack(page);

  await openSection(page, 'Task fields');
  await button(page, 'Add task field').click();
  await fill(page, 'Label', 'Found');
  await page.getByRole('radio', { name: 'Choice' }).click();
  await page.getByRole('switch', { name: /Required/ }).click();
  await expectAccessible(page);
  await choose(page, 'Directory', 'Condition');
  await save(page, 'Found.*Choice · Required');
  await expectAccessible(page);
  await goBack(page);
}
