import { SITE } from '../tests/support/crew';
import { addPhoto } from './support/files';
import { DESK, ON_SITE, button, expect, openTab, shown, test } from './support/fixtures';
import { drawnIds } from './support/map';

const TITLE = 'Flush hydrant 12';
const row = (page, title = TITLE) => button(page, new RegExp(`^${title}`));

test('acceptance check 2: a worker with no tasks is told so', async ({ open, crew }) => {
  await expect(shown(await open(crew.worker), 'No tasks assigned.')).toBeVisible();
});

test('acceptance checks 3, 4 and 5: a task is sent, completed offline with a geotagged photo, and seen at the office', async ({
  open,
  crew,
  server,
}) => {
  const office = await open(crew.dispatcher, DESK);
  const phone = await open(crew.worker, ON_SITE);
  await button(office, /New task/).click();
  await office.getByRole('textbox', { name: 'Title' }).fill(TITLE);
  await button(office, /^Assignee/).click();
  await shown(office, crew.worker.user.name).last().click();
  await button(office, 'Save and send').click();
  await expect.poll(async () => (await crew.dispatcher.pull()).tasks.length).toBe(1);

  await button(phone, 'Refresh').click();
  await expect(row(phone)).toHaveAccessibleName(/New/);
  await row(phone).click();
  await button(phone, 'Accept').click();
  await button(phone, 'Start').click();
  await expect.poll(async () => (await crew.dispatcher.pull()).tasks[0].status).toBe('inProgress');

  await phone.context().setOffline(true);
  await addPhoto(phone);
  await button(phone, 'Complete').click();
  await expect(shown(phone, 'Done').first()).toBeVisible();
  await expect(shown(phone, '2 pending uploads')).toBeVisible();
  await phone.context().setOffline(false);
  await expect(shown(phone, /pending upload/)).toHaveCount(0);

  await server.restart();
  const { media } = await crew.dispatcher.pull();
  expect(media).toMatchObject([SITE]);
  await office.goto('/');
  await expect(row(office)).toHaveAccessibleName(/Done/);
  await row(office).click();
  await expect(
    button(office, /^Photo/)
      .locator('img')
      .first(),
  ).not.toHaveJSProperty('naturalWidth', 0);
  await office.goto('/');
  await openTab(office, 'Map');
  await expect.poll(() => drawnIds(office)).toContain(media[0].id);
});

test('acceptance check 6: a photo without location permission is saved and marked', async ({
  open,
  crew,
}) => {
  await crew.addTask({ title: TITLE, status: 'inProgress' });
  const phone = await open(crew.worker);
  await row(phone).click();
  await addPhoto(phone);
  await expect(shown(phone, 'no location')).toBeVisible();
});

test('acceptance check 7: an empty required field blocks Complete', async ({ open, crew }) => {
  const def = await crew.admin.create('fieldDef', { label: 'Pressure', type: 'number', required: true });
  await crew.addTask({ title: TITLE, status: 'inProgress', fields: [{ defId: def.id }] });
  const phone = await open(crew.worker);
  await row(phone).click();
  await button(phone, 'Complete').click();
  await expect(phone.getByRole('textbox', { name: 'Pressure' })).toHaveAttribute('aria-invalid', 'true');
  expect((await crew.dispatcher.pull()).tasks[0].status).toBe('inProgress');
});
