import { Refusal, canDispatch, editsOf, isClosed, movesFor, readerOf } from '../../domain';
import { NotSaved } from '../../src/services/sync';
import { addPhoto } from '../support/memoryDevice';
import { DUE, LONG_TEXT } from './office';

const ANYONE = { fill: 6, move: 6, photo: 3, editObject: 4, addObject: 0.5, deleteObject: 0.3 };
const OFFICE = { ...ANYONE, photo: 0, move: 1.5, addTask: 4, retitle: 2, reassign: 3, changeRole: 0.4 };

/** What a person does next, as `{ entity, id, action, edits, save }`. Texts are unique, so each can be traced. */
function choose({ random, office, crowded }, app, mark) {
  const { records, writes, device } = app;
  const { user } = app.engine.status;
  const open = records.all('task').filter((each) => !isClosed(each));
  // The first tasks are favoured, so that people meet on them.
  const task = random.pick(open.slice(0, random.pick([2, 99])));
  const object = random.pick(records.all('object').filter(({ deleted }) => !deleted));
  const [layer] = records.all('layer');
  const { worker, worker2, stranger } = office.people;
  const assigneeId = user.id === stranger.id ? user.id : random.pick([worker, worker2]).id;
  const some = (list) => (random.chance(0.3) ? list : [random.pick(list)]);

  const create = (entity, draft) => ({
    entity,
    id: draft.id,
    action: 'create',
    save: () => writes.create(entity, draft),
  });
  const update = (entity, record, changes) => {
    const edits = editsOf(changes).filter(({ path, value }) => readerOf(record)(path) !== value);
    for (const { path } of edits) device.seen.add(readerOf(record)(path));
    const save = () => writes.update(entity, record, changes);
    return edits.length > 0 && { entity, id: record.id, action: 'update', edits, save };
  };

  const choices = {
    fill: () =>
      task?.fields.length > 0 &&
      update('task', task, {
        fields: some(task.fields).map(({ defId }, n) => ({ defId, value: `${mark}.${n}` })),
      }),
    move() {
      const moves = task ? movesFor(user, task) : [];
      const status = random.chance(0.85) ? moves[0] : moves.at(-1);
      return status && update('task', task, { status, ...(status === 'rejected' && { rejectReason: mark }) });
    },
    photo() {
      const id = random.id();
      return task && { entity: 'media', id, action: 'upload', save: () => addPhoto(app, task.id, { id }) };
    },
    addTask() {
      const fields = records.all('fieldDef').map(({ id }) => ({ defId: id }));
      const text = { title: mark, description: crowded ? LONG_TEXT : '' };
      return create('task', { id: random.id(), ...text, assigneeId, dueAt: DUE, fields });
    },
    retitle: () => task && update('task', task, { title: mark, address: `${mark}.address` }),
    reassign: () => task && update('task', task, { assigneeId }),
    editObject() {
      const attributes = Object.fromEntries(some(['name', 'state']).map((key) => [key, `${mark}.${key}`]));
      return object && update('object', object, { attributes });
    },
    addObject: () =>
      layer &&
      create('object', {
        id: random.id(),
        layerId: layer.id,
        geometry: { type: 'Point', coordinates: [0, 0] },
      }),
    deleteObject: () =>
      object && {
        entity: 'object',
        id: object.id,
        action: 'delete',
        save: () => writes.remove('object', object.id),
      },
    changeRole() {
      const target = user.role === 'admin' && records.get('user', worker2.id);
      return target && update('user', target, { role: target.role === 'worker' ? 'dispatcher' : 'worker' });
    },
  };
  return choices[random.weighted(canDispatch(user) ? OFFICE : ANYONE)]();
}

/** Makes one random write. It joins `world.saved` at the moment that the app says it is saved. */
export function work(world, app) {
  const { device, clock } = app;
  const number = ++world.writes;
  const write = choose(world, app, `${device.name}#${number}`);
  if (!write) return;
  // No two writes share a time, so history shows which write each event came from.
  clock.wall = Math.floor(clock.wall / 1000) * 1000 + number;
  const at = new Date(clock.wall).toISOString();
  const { engine } = app;
  world.trace(
    `${device.name} ${write.entity}.${write.action} ${write.id} ${JSON.stringify(write.edits ?? '')}`,
  );
  write.save().then(
    () => {
      const { key } = engine.status.entries.find(({ item }) => item.createdAt === at) ?? {};
      world.saved.push({ ...write, device, at, key, seen: new Set(device.seen) });
    },
    (error) => {
      if (error instanceof NotSaved || error instanceof Refusal) world.notSaved.push({ ...write, at });
      else world.crashes.push(error);
    },
  );
}
