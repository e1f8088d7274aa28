import { addPhoto } from '../support/memoryDevice';
import { deviceWithTask, reopen } from '../support/syncedDevice';
import { testWorld } from '../support/testWorld';

const world = testWorld();

async function deviceWithFields(status) {
  const defs = [];
  for (const label of ['Notes', 'Meter'])
    defs.push(await world.admin.create('fieldDef', { label, type: 'text' }));
  const device = await deviceWithTask(world, { status, fields: defs.map(({ id }) => ({ defId: id })) });
  const set = (...values) => ({ fields: values.map((value, index) => ({ defId: defs[index].id, value })) });
  const values = () => device.shown().fields.map(({ value }) => value);
  return { ...device, set, values, path: `fields.${defs[0].id}` };
}

test("the server's value wins its field, the rest applies, and the worker is told once", async () => {
  const { engine, task, edit, set, values, path } = await deviceWithFields();
  const told = [];
  engine.answered.listen((entry) => told.push([entry.problem, entry.lostFields]));
  await world.dispatcher.update('task', task, set('Theirs'));
  await edit(set('Mine', '42'));
  await engine.push();
  expect(values()).toEqual(['Theirs', '42']);

  await engine.dismiss(engine.status.entries[0].key);
  expect(values()).toEqual(['Theirs', '42']);
  await edit(set('Mine, knowingly'));
  await engine.syncNow();
  expect(values()).toEqual(['Mine, knowingly', '42']);
  expect(told).toEqual([
    ['Task changed by dispatcher', [path]],
    [undefined, undefined],
  ]);
});

test("an unsent edit hides the dispatcher's value, so typing on does not replace it unseen", async () => {
  const { engine, task, edit, set, values } = await deviceWithFields();
  world.server.fail('refusing', { status: 503, path: '/outbox', times: 1 });
  await edit(set('Mi'));
  await engine.push();
  await world.dispatcher.update('task', task, set('Theirs'));
  await engine.sync();
  expect(values()[0]).toBe('Mi');
  await edit(set('Mine'));
  await engine.syncNow();
  expect(values()[0]).toBe('Theirs');
});

test.each([
  ['cancelled', () => ({ status: 'cancelled' })],
  ['reassigned', () => ({ assigneeId: world.worker2.id })],
])(
  'work on a task %s meanwhile goes to history, its photo counts, and a notice stays',
  async (_name, change) => {
    const device = await deviceWithFields('inProgress');
    const { status } = await world.dispatcher.update('task', device.task, change());
    const photo = await addPhoto(device, device.task.id);
    await device.edit(device.set('Fixed'));
    await device.move('done');
    expect(await device.engine.syncNow()).toBe(true);

    const { engine, records } = await reopen(world, device);
    await engine.syncNow();
    expect(['task', 'event', 'media'].flatMap((kind) => records.all(kind))).toEqual([]);
    const notice = { state: 'overridden', subject: device.task.title };
    expect(engine.status.entries).toMatchObject([{ state: 'sent' }, notice, notice]);

    const { tasks, events, media } = await world.dispatcher.pull();
    expect([tasks[0].status, tasks[0].fields[0].value, media[0].id]).toEqual([status, null, photo]);
    expect(events.filter(({ type }) => type === 'conflict')).toMatchObject([
      { userId: world.worker.id, details: { values: { [device.path]: 'Fixed' } } },
      { details: { values: { status: 'done' } } },
    ]);
  },
);
