import { button, expect, expectAccessible, shown, signIn, test } from './support/fixtures';

const row = (page, title) => button(page, new RegExp(`^${title}`));
const sends = (server) => server.requests.filter((request) => request === 'POST /outbox').length;

/** What a browser withholds from a page on plain HTTP, as on an office network. */
function withoutSecureContext() {
  delete Navigator.prototype.locks;
  delete Navigator.prototype.serviceWorker;
  delete Crypto.prototype.randomUUID;
  delete Crypto.prototype.subtle;
}

async function accept(page, title) {
  await row(page, title).click();
  await button(page, 'Accept').click();
  await expect(button(page, 'Start')).toBeVisible();
}

for (const secure of [true, false]) {
  test.describe(secure ? 'with Web Locks' : 'on plain HTTP', () => {
    async function twoTabs({ open, crew }) {
      for (const title of ['North', 'South']) await crew.addTask({ title });
      const first = await open(null);
      const context = first.context();
      if (!secure) await context.addInitScript(withoutSecureContext);
      await first.goto('/');
      await signIn(first, crew.worker.user.email);
      await expect(row(first, 'North')).toBeVisible();
      expect(await first.evaluate(() => 'locks' in navigator)).toBe(secure);
      const second = await context.newPage();
      await second.goto('/');
      await expect(row(second, 'South')).toBeVisible();
      return [first, second];
    }

    const movesAt = async ({ dispatcher }) =>
      (await dispatcher.pull()).events.map(({ type }) => type).filter((type) => type !== 'created');

    test('two tabs neither lose nor repeat what each saved offline', async ({ open, crew, server }) => {
      const [first, second] = await twoTabs({ open, crew });
      await first.context().setOffline(true);
      await Promise.all([accept(first, 'North'), accept(second, 'South')]);
      await button(second, 'Start').click();
      for (const page of [first, second]) await expect(shown(page, '2 pending uploads')).toBeVisible();
      await expectAccessible(second);

      const before = sends(server);
      await first.context().setOffline(false);
      for (const page of [first, second]) await expect(shown(page, /pending upload/)).toHaveCount(0);
      expect(await movesAt(crew)).toEqual(['accepted', 'accepted', 'inProgress']);
      // Without locks both tabs may send an item; the server applies it once.
      if (secure) expect(sends(server) - before).toBe(3);
    });

    test('when the leading tab closes in mid-send, the other sends and stores', async ({
      open,
      crew,
      server,
    }) => {
      const [remaining, leading] = await twoTabs({ open, crew });
      let release;
      server.fail('held', {
        path: '/outbox',
        times: 1,
        until: new Promise((resolve) => (release = resolve)),
      });
      const before = sends(server);
      await accept(leading, 'North');
      await button(leading, 'Start').click();
      await expect.poll(() => sends(server)).toBeGreaterThan(before);
      await expect(row(remaining, 'North')).toHaveAccessibleName(/In progress/);
      await leading.close();
      release();
      await expect.poll(() => movesAt(crew), { timeout: 20_000 }).toEqual(['accepted', 'inProgress']);

      await crew.addTask({ title: 'West' });
      await button(remaining, 'Refresh').click();
      await expect
        .poll(async () => (await crew.dispatcher.pull()).tasks.every((task) => task.deliveredAt))
        .toBe(true);
      server.fail('unreachable', { path: '/sync' });
      await remaining.reload();
      await expect(row(remaining, 'West')).toBeVisible();
      await expect(row(remaining, 'North')).toHaveAccessibleName(/In progress/);
      await expect(shown(remaining, /pending upload/)).toHaveCount(0);
    });
  });
}
