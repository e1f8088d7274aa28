import { button, expect, shown, test } from './support/fixtures';

const linkFor = async ({ admin }, { id }) =>
  `/link#${(await admin.http.post(`/users/${id}/link`)).data.code}`;

test('acceptance check 1: a blocked user opens their link and gets only the message', async ({
  open,
  crew,
  server,
}) => {
  const link = await linkFor(crew, crew.worker);
  await crew.admin.update('user', crew.worker.user, { blocked: true });
  const page = await open(null);
  await page.goto(link);
  await expect(shown(page, 'Your account is blocked. Contact your administrator.')).toBeVisible();
  expect(server.requests).not.toContain('GET /sync');
});

test('a personal link leaves the address bar, and signs in with one tap', async ({ open, crew }) => {
  const page = await open(null);
  await page.goto(await linkFor(crew, crew.worker));
  await expect(button(page, 'Continue here')).toBeVisible();
  expect(page.url()).not.toContain('#');
  await button(page, 'Continue here').click();
  await expect(shown(page, 'No tasks assigned.')).toBeVisible();
});
