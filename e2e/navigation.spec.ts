import { SITE } from '../tests/support/crew';
import { upload } from '../tests/support/mediaSamples';
import { button, expect, expectAccessible, openTab, shown, test } from './support/fixtures';

const row = (page) => button(page, /^Inspect hydrant/);
const goUp = (page) => page.getByLabel(/back$/i).filter({ visible: true }).click();
const dialog = (page) => page.getByRole('dialog');

test("the browser's Back takes an open sheet or question away with its screen", async ({ open, crew }) => {
  await crew.addTask();
  const page = await open(crew.dispatcher);
  await row(page).click();
  await button(page, 'Cancel task').click();
  await expect(dialog(page)).toContainText('Cancel this task?');
  await expectAccessible(page);
  await page.goBack();
  await expect(dialog(page)).toHaveCount(0);
  await expect(row(page)).toHaveAccessibleName(/New/);

  await openTab(page, 'Map');
  await button(page, 'Layers').click();
  await expect(dialog(page)).toBeVisible();
  await page.goBack();
  await expect(row(page)).toBeVisible();
  await expect(dialog(page)).toHaveCount(0);
});

test('from a pasted address, Back leads to the task or to Settings', async ({ open, crew }) => {
  const task = await crew.addTask({ status: 'inProgress', location: SITE });
  await upload(crew.worker, task);
  const [photo] = (await crew.dispatcher.pull()).media;
  const page = await open(crew.admin);
  await page.goto(`/task/${task.id}/view/${photo.id}`);
  await expect(shown(page, 'Photo 1 of 1')).toBeVisible();
  await goUp(page);

  // The map's card returns to the task beneath, so one more step reaches the list.
  await button(page, /^Location: /).click();
  await expect(button(page, 'Open task')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open task').click();
  await expect(button(page, 'Cancel task')).toBeVisible();
  await goUp(page);
  await expect(row(page)).toBeVisible();

  await page.goto('/settings/users');
  await goUp(page);
  await expect(button(page, 'Sync now')).toBeVisible();
});

test('an address of something that is not here offers the way back', async ({ open, crew }) => {
  const page = await open(crew.worker);
  for (const [address, way] of [
    ['/task/gone', 'Back to tasks'],
    ['/object/gone', 'Go back'],
  ]) {
    await page.goto(address);
    await expect(button(page, way)).toBeVisible();
    await expectAccessible(page);
    await button(page, way).click();
    await expect(shown(page, 'No tasks assigned.')).toBeVisible();
  }
  await expectAccessible(page);
});

test('the notice of several new tasks returns to the one task list', async ({ open, crew }) => {
  await crew.addTask();
  const page = await open(crew.worker);
  await row(page).click();
  await page.context().setOffline(true);
  for (const title of ['Read meter', 'Flush main']) await crew.addTask({ title });
  await page.context().setOffline(false);
  await shown(page, '2 new tasks').click();
  await expect(button(page, /^Read meter/)).toBeVisible();
  await expect(page.getByTestId('task-list')).toHaveCount(1);
});
