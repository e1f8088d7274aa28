import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import path from 'node:path';
import { PASSWORD, SITE, seedCrew } from '../../tests/support/crew';
import { startStandIn } from '../../tests/support/standIn';

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 } };
export const DESK = { viewport: { width: 1280, height: 800 } };
export const ON_SITE = {
  permissions: ['geolocation'],
  geolocation: { latitude: SITE.lat, longitude: SITE.lng, accuracy: 8 },
};

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens beneath the top one stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function signIn(page, email, password = PASSWORD) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

export async function expectAccessible(page) {
  // A dialog gets its role only once it has faded in.
  await expect(page.locator('[aria-modal]').last().and(page.locator(':not([role])'))).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

export const test = base.extend({
  /** Backend settings for a file's tests: `test.use({ settings: {...} })`. */
  settings: [{}, { option: true }],

  async server({ settings }, use) {
    const server = await startStandIn({ onDisk: true, webRoot: path.resolve('dist/web'), ...settings });
    await use(server);
    await server.close();
  },

  crew: async ({ server }, use) => use(await seedCrew(server)),

  /** `open(person, contextOptions)` gives a page in a browser of its own, signed in unless `person` is null. */
  async open({ browser, server }, use) {
    const contexts = [];
    const crashes = [];
    await use(async (person, options = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...PHONE, ...options });
      contexts.push(context);
      context.on('weberror', (error) => crashes.push(error.error().message));
      const page = await context.newPage();
      if (!person) return page;
      await page.goto('/');
      await signIn(page, person.user.email);
      await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
      return page;
    });
    for (const context of contexts) await context.close();
    expect(crashes).toEqual([]);
  },
});
