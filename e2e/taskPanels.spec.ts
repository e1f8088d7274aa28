import { button, expect, expectAccessible, shown, test } from './support/fixtures';

const SMALL = { viewport: { width: 320, height: 568 } };

async function checkPanel(page, opener) {
  await button(page, opener).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('the filters and the editor open panels that are accessible and close with Escape', async ({
  open,
  crew,
}) => {
  await crew.admin.create('fieldDef', { label: 'Pressure', type: 'number' });
  await crew.addTask();
  const page = await open(crew.dispatcher, SMALL);
  for (const chip of ['Everyone', 'Due date']) await checkPanel(page, chip);
  await button(page, '+ New task').click();
  await button(page, 'Save and send').click();
  await expect(shown(page, 'Give the task a title.')).toBeVisible();
  await expectAccessible(page);
  for (const field of [/^Assignee/, /^Due date/, /^Service Object/, 'Add field'])
    await checkPanel(page, field);
});

test('a rejection that the dispatcher overrode is accessible from its dialog to Uploads', async ({
  open,
  crew,
}) => {
  const task = await crew.addTask();
  const page = await open(crew.worker);
  await button(page, /^Inspect hydrant/).click();
  await page.context().setOffline(true);
  await button(page, 'Reject').click();
  await button(page, 'Reject task').click();
  await expect(shown(page, 'Say why you cannot do this task.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Reason' }).fill('Road closed');
  await button(page, 'Reject task').click();
  await expect(button(page, 'Back to tasks')).toBeVisible();

  await crew.dispatcher.update('task', task, { status: 'cancelled' });
  await page.context().setOffline(false);
  await button(page, /Task changed by dispatcher/).click();
  await expect(shown(page, 'Reason (not applied)')).toBeVisible();
  await expectAccessible(page);
});

test('Complete, from far down the page, shows that the task is done and leads back to the list', async ({
  open,
  crew,
}) => {
  await crew.addTask({ status: 'inProgress' });
  const page = await open(crew.worker, SMALL);
  await button(page, /^Inspect hydrant/).click();
  await shown(page, /created the task/).scrollIntoViewIfNeeded();
  const status = page.getByTestId('task-status');
  await expect(status).not.toBeInViewport();
  await button(page, 'Complete').click();
  await expect(status).toHaveText('Done');
  await expect(status).toBeInViewport();
  await button(page, 'Back to tasks').click();
  await expect(button(page, /^Inspect hydrant, Done/)).toBeVisible();
});
