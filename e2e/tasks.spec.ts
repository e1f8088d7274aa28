import { DESK, button, expect, expectAccessible, openTab, shown, test } from './support/fixtures';

const row = (page, title = 'Inspect hydrant') => button(page, new RegExp(`^${title}`));
const input = (page, name) => page.getByRole('textbox', { name, exact: true });
const officeTask = async (crew) => (await crew.dispatcher.pull()).tasks[0];

const mayUnload = (page) =>
  page.evaluate(() => window.dispatchEvent(new Event('beforeunload', { cancelable: true })));

async function addFields(crew, ...defs) {
  const fields = [];
  for (const def of defs) fields.push({ defId: (await crew.admin.create('fieldDef', def)).id });
  return fields;
}

test('on a small phone a blocked Complete scrolls to the missing field, and typing outlives a reload', async ({
  open,
  crew,
}) => {
  const extras = [1, 2, 3, 4, 5, 6].map((number) => ({ label: `Remark ${number}`, type: 'text' }));
  const fields = await addFields(crew, ...extras, { label: 'Seal', type: 'text', required: true });
  await crew.addTask({ status: 'inProgress', fields });
  const phone = await open(crew.worker, { viewport: { width: 320, height: 568 } });
  await expect(row(phone)).toBeVisible();
  await expectAccessible(phone);
  await row(phone).click();
  // A field that grows moves those beneath it.
  await input(phone, 'Remark 1').fill('A long remark. '.repeat(30));
  await expect(input(phone, 'Seal')).not.toBeInViewport();
  await button(phone, 'Complete').click();
  await expect(shown(phone, 'Fill this in to complete the task.')).toBeInViewport({ ratio: 1 });
  await expect(input(phone, 'Seal')).toBeInViewport({ ratio: 1 });
  const bottomOf = (locator) => locator.boundingBox().then(({ y, height }) => y + height);
  const { y: buttonTop } = await button(phone, 'Complete').boundingBox();
  await expect.poll(() => bottomOf(phone.getByTestId('toast'))).toBeLessThan(buttonTop);
  await phone.getByTestId('toast').click();
  await expectAccessible(phone);

  await input(phone, 'Seal').pressSequentially('A-4471');
  // Until the last key is stored, the browser would ask before it reloads.
  await expect.poll(() => mayUnload(phone)).toBe(true);
  await phone.reload();
  await expect(input(phone, 'Seal')).toHaveValue('A-4471');
  await expect.poll(async () => (await officeTask(crew)).fields.at(-1).value).toBe('A-4471');
});

test('field case 14: a German phone reads both decimal marks, and refuses what could be thousands', async ({
  open,
  crew,
}) => {
  const fields = await addFields(crew, { label: 'Pressure', type: 'number', required: true });
  await crew.addTask({ status: 'inProgress', fields, dueAt: '2020-03-10T14:30:00Z' });
  const phone = await open(crew.worker, { locale: 'de-DE', timezoneId: 'Europe/Berlin' });
  await expect(row(phone)).toHaveAccessibleName(/Due 10\. März 2020, 15:30/);
  await row(phone).click();
  await input(phone, 'Pressure').pressSequentially('1.500');
  await button(phone, 'Complete').click();
  await expect(shown(phone, '"." could separate thousands here. Type 1500 or 1,500.')).toBeVisible();
  await input(phone, 'Pressure').fill('1.5');
  await expect(shown(phone, 'Understood as 1,5')).toBeVisible();
  await button(phone, 'Complete').click();
  await expect.poll(() => officeTask(crew)).toMatchObject({ status: 'done', fields: [{ value: 1.5 }] });
});

// New York's clocks go forward on 14 March 2027.
for (const { day, dueAt } of [
  { day: 10, dueAt: '2027-03-11T04:59:59.999Z' },
  { day: 14, dueAt: '2027-03-15T03:59:59.999Z' },
]) {
  test(`field case 13: a task due on ${day} March is listed all that day, and overdue only after it`, async ({
    open,
    crew,
  }) => {
    const page = await open(crew.dispatcher, { timezoneId: 'America/New_York' });
    const setClock = (local) =>
      page.evaluate((text) => Date.parse(text), local).then((time) => page.clock.setFixedTime(time));
    await setClock('2027-03-08T17:30');
    await button(page, '+ New task').click();
    await input(page, 'Title').fill('Read meter');
    await button(page, /^Assignee/).click();
    await page.getByRole('radio', { name: /^Wes Turner/ }).click();
    await button(page, /^Due date/).click();
    await button(page, `March ${day}, 2027`).click();
    await button(page, 'Save and send').click();
    await expect.poll(() => officeTask(crew)).toMatchObject({ dueAt });

    for (const [time, filter, name] of [
      [`${day}T00:05`, 'Today', 'New, Due today'],
      [`${day}T23:30`, 'Today', 'New, Due today'],
      [`${day + 1}T00:00`, 'Overdue', 'New, Overdue, Due yesterday'],
    ]) {
      await setClock(`2027-03-${time}`);
      await page.reload();
      await page.getByRole('checkbox', { name: filter }).click();
      await expect(page.getByRole('checkbox', { name: filter })).toBeChecked();
      await expect(row(page, `Read meter, ${name}`)).toBeVisible();
    }
  });
}

test('the board follows delivery and progress by itself', async ({ open, crew }) => {
  await crew.addTask();
  const office = await open(crew.dispatcher, DESK);
  await expect(row(office)).toHaveAccessibleName(/Not on the phone yet/);
  await expectAccessible(office);
  const phone = await open(crew.worker);
  await row(phone).click();
  await button(phone, 'Accept').dblclick({ delay: 40 });
  await expect(row(office)).toHaveAccessibleName(/Accepted.*Delivered /, { timeout: 45_000 });
  await expect(button(phone, 'Start')).toBeVisible();
});

test('the editor asks before typed text is lost, and what it saves offline waits under Uploads', async ({
  open,
  crew,
}) => {
  await crew.addTask();
  const office = await open(crew.dispatcher, DESK);
  await row(office).click();
  await expectAccessible(office);
  await button(office, 'Edit').click();
  await input(office, 'Title').fill('Flush hydrant');
  await expectAccessible(office);
  await office.getByLabel(/back$/i).filter({ visible: true }).click();
  await button(office, 'Keep editing').click();
  await office.goBack();
  await button(office, 'Keep editing').click();
  await expect(input(office, 'Title')).toHaveValue('Flush hydrant');
  expect(await mayUnload(office)).toBe(false);

  await office.context().setOffline(true);
  await button(office, 'Save').click();
  await office.getByTestId('toast').click();
  await button(office, 'Offline, 1 pending upload').click();
  await expect(shown(office, /^Next try /)).toBeVisible();
  await expectAccessible(office);
  await office.context().setOffline(false);
  await expect(shown(office, 'Nothing is waiting.')).toBeVisible();
  expect((await officeTask(crew)).title).toBe('Flush hydrant');
});

test('a long list keeps its place, and draws no more rows, behind an open task or another tab', async ({
  open,
  crew,
}) => {
  for (let number = 1; number <= 80; number++) await crew.addTask({ title: `Job ${number}` });
  const phone = await open(crew.worker);
  await expect(row(phone, 'Job 1,')).toBeVisible();
  await phone.mouse.move(200, 500);
  await phone.mouse.wheel(0, 2400);
  await row(phone, 'Job 30,').click();
  await expect(button(phone, 'Accept')).toBeVisible();
  const drawn = phone.locator('[aria-label^="Job "]');
  expect(await drawn.count()).toBeLessThan(40);
  await phone.goBack();
  await expect(row(phone, 'Job 30,')).toBeInViewport();
  await openTab(phone, 'Settings');
  await expect(button(phone, 'Sync now')).toBeVisible();
  expect(await drawn.count()).toBeLessThan(40);
  await openTab(phone, 'Tasks');
  await expect(row(phone, 'Job 30,')).toBeInViewport();
});
