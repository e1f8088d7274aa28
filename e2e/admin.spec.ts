import { randomUUID } from 'node:crypto';
import { itemOf } from '../tests/support/client';
import { crs, feature, fileOf, pointAt, sendFile } from '../tests/support/geojson';
import { addChoiceField, chooseFile, fill, goBack, openSection, save } from './support/admin';
import { DESK, ON_SITE, button, expect, expectAccessible, openTab, shown, test } from './support/fixtures';

test('acceptance check 10: a new directory’s items are offered, and a worker has no Directories', async ({
  open,
  crew,
}) => {
  const office = await open(crew.admin);
  await addChoiceField(office, ['Good', 'Leaking']);
  await expectAccessible(office);
  await expect.poll(async () => (await crew.admin.pull()).fieldDefs.length).toBe(1);
  const [def] = (await crew.admin.pull()).fieldDefs;
  await crew.addTask({ status: 'inProgress', fields: [{ defId: def.id }] });

  const phone = await open(crew.worker);
  await openTab(phone, 'Settings');
  await expect(button(phone, /Offline areas/)).toBeVisible();
  await expect(button(phone, /Directories/)).toHaveCount(0);
  await openTab(phone, 'Tasks');
  await button(phone, /^Inspect hydrant/).click();
  await expect(phone.getByRole('radiogroup', { name: 'Found' }).getByRole('radio')).toHaveText([
    'Good',
    'Leaking',
  ]);
});

test('an address opens an administration screen only for those who may use it', async ({ open, crew }) => {
  for (const [person, paths] of [
    [crew.dispatcher, ['users', 'layers/import', 'directories/edit']],
    [crew.admin, ['organizations']],
  ]) {
    const page = await open(person);
    for (const path of paths) {
      await page.goto(`/settings/${path}`);
      await expect(page.getByRole('tab', { name: 'Tasks' })).toHaveAttribute('aria-selected', 'true');
    }
    if (person !== crew.admin) continue;
    for (const [id, text] of [
      [crew.sysAdmin.id, /^Only a System Administrator/],
      [randomUUID(), /^This user is not on this device/],
    ]) {
      await page.goto(`/settings/users/edit?id=${id}`);
      await expect(shown(page, text)).toBeVisible();
      await expectAccessible(page);
    }
    await page.goto('/settings/directories');
    await expect(shown(page, 'No directories yet.')).toBeVisible();
  }
});

test('field case 20: an import names a wrong projection, and asks before ids overwrite objects', async ({
  open,
  crew,
}) => {
  const layer = { id: randomUUID() };
  await sendFile(crew.admin, layer, fileOf([feature({ area: 'north' }, pointAt(8, 48), 1)]), {
    name: 'Wells',
  });
  const page = await open(crew.admin);
  await openSection(page, 'Layers');
  await expect(button(page, /Wells/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Wells/).click();
  await button(page, /Import GeoJSON file/).click();

  const south = [feature({ area: 'south', depth: 4 }, pointAt(8, 46), 1)];
  // Large enough that the refusal comes while the browser is still sending.
  const padded = fileOf(south, crs('EPSG:32632')).replace(/}$/, `${' '.repeat(8_000_000)}}`);
  await chooseFile(page, 'utm.geojson', padded);
  await expect(shown(page, /uses the projection EPSG:32632/)).toBeVisible();
  await chooseFile(page, 'south.geojson', fileOf(south));
  await expect(button(page, 'Update them')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add as new').click();
  await expect(shown(page, '1 object loaded')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(shown(page, 'The layer has 2 objects')).toBeVisible();
  await button(page, /depth.*Number/).click();
  await expectAccessible(page);
});

test('a table’s rows are added, searched, edited and deleted, and so is the table', async ({
  open,
  crew,
}) => {
  const file = fileOf(['Pump', 'Valve'].map((name) => feature({ name })));
  await sendFile(crew.admin, { id: randomUUID() }, file, { name: 'Assets' });
  const [{ id, schema }] = (await crew.admin.pull()).layers;
  await crew.admin.create('dataTable', { name: 'Register', layerId: id, columns: schema });
  const page = await open(crew.admin, { ...DESK, ...ON_SITE });
  await openSection(page, 'Data Tables');
  await expect(button(page, /Register/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Register/).click();
  await button(page, 'name: Pump').click();
  await fill(page, 'name', 'Well');
  await button(page, 'Save').click();
  await expect(button(page, 'name: Well')).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search rows' }).fill('val');
  await expect(shown(page, '1 of 2 rows')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'name: Valve').click();
  await button(page, 'Delete object').click();
  await button(page, 'Delete').click();
  await expect(shown(page, '0 of 1 row')).toBeVisible();

  await button(page, 'Add point').click();
  await fill(page, 'name', 'New valve');
  await button(page, /^Location/).click();
  await button(page, 'Place the pin at my position').click();
  await button(page, 'Use this location').click();
  await save(page, 'name: New valve');

  await button(page, 'Edit table').click();
  await expectAccessible(page);
  await button(page, 'Delete data table').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No data tables yet.')).toBeVisible();
  await expect
    .poll(() => crew.admin.pull())
    .toMatchObject({
      dataTables: [],
      objects: [
        { attributes: { name: 'Well' }, deleted: false },
        { deleted: true },
        { attributes: { name: 'New valve' } },
      ],
    });
});

test('a System Administrator adds an organization, works in it, and switches its access off', async ({
  open,
  crew,
}) => {
  await crew.admin.create('directory', { name: 'Ours' });
  const page = await open(crew.sysAdmin);
  await openTab(page, 'Settings');
  await expectAccessible(page);
  await button(page, /Organizations/).click();
  await button(page, 'Add organization').click();
  await fill(page, 'Name', 'Hill Gas');
  await expectAccessible(page);
  await save(page, 'Hill Gas.*Access on');
  await expectAccessible(page);
  await button(page, /^Working in:/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Hill Gas' }).click();
  await button(page, /Hill Gas.*Current/).click();
  await fill(page, 'Name', 'Hill Energy');
  await page.getByRole('switch', { name: /Access/ }).click();
  await save(page, 'Hill Energy.*Access off');

  await page.reload();
  await goBack(page);
  await openSection(page, 'Directories');
  await expect(shown(page, 'No directories yet.')).toBeVisible();
  await expect(shown(page, 'Working in Hill Energy')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add directory').click();
  await fill(page, 'Name', 'Theirs');
  await save(page, 'Theirs');
  await expect.poll(async () => (await crew.sysAdmin.pull()).directories.length).toBe(2);
  const { organizations, directories } = await crew.sysAdmin.pull();
  expect(organizations[1]).toMatchObject({
    id: directories[1].orgId,
    name: 'Hill Energy',
    accessActive: false,
  });
});

test('reports count the viewer’s days, and work offline', async ({ open, crew }) => {
  // Kiritimati is UTC+14 all year, so its days start at 10:00 UTC.
  const [MINUTE, DAY] = [60_000, 86_400_000];
  const midnight = Math.floor(Date.now() / DAY) * DAY - 2 * DAY + 600 * MINUTE;
  for (const [start, end] of [
    [-61, -1],
    [-20, 0],
    [60, 100],
  ]) {
    const { id, version } = await crew.addTask({ status: 'accepted' });
    for (const [status, minutes] of [
      ['inProgress', start],
      ['done', end],
    ]) {
      const item = itemOf('task.update', { id, baseVersion: version, changes: { status } });
      await crew.worker.http.post('/outbox', { ...item, createdAt: new Date(midnight + minutes * MINUTE) });
    }
  }
  const timeZone = 'Pacific/Kiritimati';
  const page = await open(crew.dispatcher, { timezoneId: timeZone });
  const figure = (name) => expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  await openTab(page, 'Reports');
  await figure('Done: 3');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(shown(page, 'No tasks in this range.')).toBeVisible();

  await button(page, 'Pick dates').click();
  const day = button(
    page,
    new RegExp(`^${new Date(midnight).toLocaleDateString('en-US', { dateStyle: 'long', timeZone })}`),
  );
  await expect(button(page, 'Apply')).toBeVisible();
  await expectAccessible(page);
  if ((await day.count()) === 0) await button(page, 'Previous month').click();
  await day.click();
  await button(page, 'Apply').click();
  await figure('Done: 2');
  await figure('Average time: 30 min');
  await expect(page.getByRole('img', { name: /up to 30 min: 1 task, up to 1 h: 1 task/ })).toBeVisible();
  await expect(page.getByRole('row').last().getByRole('cell')).toHaveText(['Wes Turner', '2', '2', '30 min']);
  await expect(shown(page, /All workers · Synced/)).toBeVisible();
  await expectAccessible(page);
});

test('a refused save scrolls a long form to its problem', async ({ open, crew }) => {
  const items = Array.from({ length: 30 }, (_, at) => ({ id: randomUUID(), label: `Street ${at + 1}` }));
  const { id } = await crew.admin.create('directory', { name: 'Streets', items });
  const page = await open(crew.admin);
  await page.goto(`/settings/directories/edit?id=${id}`);
  await fill(page, 'Item 15', '');
  await fill(page, 'Item 30', 'Mill Lane');
  await button(page, 'Save').click();
  await expect(shown(page, 'This is required.')).toBeInViewport();
});
