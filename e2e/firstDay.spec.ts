import fs from 'node:fs';
import { runCli, startCli } from '../tests/support/cli';
import { feature, fileOf } from '../tests/support/geojson';
import { addChoiceField, choose, chooseFile, fill, goBack, openSection, save } from './support/admin';
import { DESK, test as base, button, expect, openTab, shown } from './support/fixtures';

/** The built command, as an operator runs it on an empty folder. */
const test = base.extend({
  async server({ settings: _unused }, use, info) {
    const data = info.outputPath('data');
    const person = ['--org', 'Hill Water', '--name', 'Sam Okafor', '--email', 'sam@example.org'];
    const { out } = await runCli(['init', '--data', data, ...person]);
    const serving = startCli(['serve', '--data', data, '--port', '0']);
    await use({ url: await serving.listening(), firstLink: out.trim().split('\n').at(-1) });
    await serving.stop('SIGKILL');
    fs.rmSync(data, { recursive: true });
  },
});

async function follow(page, link) {
  await page.goto(`/link${new URL(link).hash}`);
  await button(page, 'Continue here').click();
  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
  return page;
}

test('from init, the screens alone set an organization up and take a task into Reports', async ({
  open,
  server,
}) => {
  test.slow();
  const office = await follow(await open(null, DESK), server.firstLink);

  await openSection(office, 'Users');
  await button(office, 'Add user').click();
  await fill(office, 'Name', 'Wes Turner');
  await fill(office, 'Email', 'wes@example.org');
  await button(office, 'Save').click();
  await button(office, 'Create personal link').click();
  const link = await office.getByTestId('personal-link').innerText();
  await office.goto('/');

  await openSection(office, 'Layers');
  await button(office, 'New layer from a GeoJSON file').click();
  await chooseFile(office, 'Hydrants.geojson', fileOf([feature({ name: 'Mill Lane 4' })]));
  await button(office, 'Done').click();
  await button(office, /Hydrants/).click();
  await office.getByRole('checkbox', { name: 'Field worker' }).click();
  await button(office, 'Add attribute').click();
  await fill(office, 'Label', 'Depth');
  await office.getByRole('radio', { name: 'Number' }).click();
  await save(office, 'Hydrants.*2 attributes');
  await goBack(office);

  await openSection(office, 'Data Tables');
  await button(office, 'Add data table').click();
  await fill(office, 'Name', 'Register');
  await choose(office, 'Layer', 'Hydrants');
  await save(office, 'Register.*2 columns');
  await goBack(office);

  await addChoiceField(office, ['Good', 'Leaking']);
  await openSection(office, 'Task fields');
  await button(office, 'Add task field').click();
  await fill(office, 'Label', 'Visited');
  await office.getByRole('radio', { name: 'Data Objects' }).click();
  await choose(office, 'Data table', 'Register');
  await save(office, 'Visited.*Data Objects');
  await goBack(office);

  await openTab(office, 'Tasks');
  await button(office, /New task/)
    .first()
    .click();
  await fill(office, 'Title', 'Flush the hydrant');
  await choose(office, 'Assignee', 'Wes Turner');
  for (const name of ['Found', 'Visited']) {
    await button(office, 'Add field').click();
    await office.getByRole('radio', { name }).click();
  }
  await button(office, 'Add object to Visited').click();
  await shown(office, 'Mill Lane 4').last().click();
  await button(office, 'Save and send').click();

  const phone = await follow(await open(null), link);
  await button(phone, /^Flush the hydrant/).click();
  await button(phone, 'Accept').click();
  await button(phone, 'Start').click();
  await phone.getByRole('radio', { name: 'Leaking' }).click();
  await shown(phone, 'Mill Lane 4').first().click();
  await fill(phone, 'Depth', '2,5');
  await button(phone, 'Save').click();
  await button(phone, 'Complete').click();
  await expect(shown(phone, 'Done').first()).toBeVisible();
  await expect(shown(phone, /pending upload/)).toHaveCount(0);

  await office.goto('/reports');
  await expect(office.getByRole('group', { name: 'Done: 1' })).toBeVisible();
  await expect(office.getByRole('row').last()).toContainText('Wes Turner');
  await openSection(office, 'Data Tables');
  await button(office, /Register/).click();
  await expect(button(office, 'name: Mill Lane 4, Depth: 2.5')).toBeVisible();
});
