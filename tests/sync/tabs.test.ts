import { memoryStorage, openDevice } from '../support/memoryDevice';
import { memoryBrowser } from '../support/memoryTabs';
import { countOf, until, withTask } from '../support/syncedDevice';
import { testWorld } from '../support/testWorld';

const world = testWorld();

describe.each([true, false])('two tabs, with Web Locks: %s', (locks) => {
  async function twoTabs() {
    const [task, storage, browser] = [await world.addTask(), memoryStorage(), memoryBrowser({ locks })];
    const openTab = async () => {
      const peers = browser.openTab(storage);
      return { ...withTask(await openDevice(world.server, world.worker, { storage, peers }), task), peers };
    };
    const tabs = [await openTab(), await openTab()];
    for (const { engine } of tabs) await engine.syncNow();
    world.server.requests.length = 0;
    return { tabs, browser, openTab };
  }

  test('an item is sent once, and both tabs hear its answer', async () => {
    const [one, two] = (await twoTabs()).tabs;
    const heard = new Promise((resolve) => two.engine.answered.listen(resolve));
    await one.move('accepted');
    expect((await heard).state).toBe('sent');
    expect([two.shown().status, countOf(world.server, 'POST /outbox')]).toEqual(['accepted', 1]);
  });

  test('they share one retry schedule, and a hidden tab carries on when the other closes', async () => {
    const [hidden, closing] = (await twoTabs()).tabs;
    world.server.fail('refusing', { status: 503, path: '/outbox', times: 2 });
    await closing.move('accepted');
    await closing.engine.push();
    closing.clock.advance(5_000);
    await until(hidden.engine, ({ nextRetryAt }) => nextRetryAt === hidden.clock.now() + 30_000);
    await closing.engine.stop();
    hidden.clock.advance(30_000);
    await until(hidden.engine, ({ pending }) => pending === 0);
    expect(countOf(world.server, 'POST /outbox')).toBe(3);
  });

  test('the tab in use stores what it pulls, and reports it delivered', async () => {
    const { tabs, browser, openTab } = await twoTabs();
    const deliveredAt = async () => (await world.dispatcher.pull()).tasks.at(-1).deliveredAt;
    const next = await world.addTask();
    await tabs[0].engine.syncNow();
    expect(await deliveredAt()).toBeNull();
    browser.focused = tabs[0].peers;
    await tabs[0].engine.syncNow();
    expect(await deliveredAt()).toEqual(expect.any(String));
    expect((await openTab()).records.get('task', next.id)).toBeDefined();
  });
});
