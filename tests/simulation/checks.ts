import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { KINDS, KIND_NAMES, canSeeTask, readerOf } from '../../domain';
import { isWaiting } from '../../src/services/sync';
import { photoBytes } from '../support/memoryDevice';

const get = (office, { token }, path) =>
  office.request({ path, headers: { Authorization: `Bearer ${token}` } });

/** What a new device of this person's would get, by kind and id. */
async function viewOf(office, person) {
  const view = Object.fromEntries(KIND_NAMES.map((kind) => [kind, new Map()]));
  for (let page = { cursor: '', more: true }; page.more;) {
    page = JSON.parse((await get(office, person, `/sync?since=${page.cursor}`)).body);
    for (const kind of KIND_NAMES)
      for (const record of page[KINDS[kind].list] ?? []) view[kind].set(record.id, record);
  }
  return view;
}

const describe = ({ device, entity, action, id, state }, edit = '') =>
  `${device.name}'s ${entity}.${action} (${state}) of ${id} ${edit && JSON.stringify(edit)}`;

const sets = ({ type, details }, { path, value }) =>
  (path === 'status' && type === value) || details.values?.[path] === value;

function checkTaskEdit({ restoredText = '' }, write, edit, history, kept) {
  const own = history.filter((event) => event.at === write.at && sets(event, edit));
  const others = history.filter(
    ({ userId, type }) => userId !== write.device.person.id && type !== 'conflict',
  );
  // Setting a status or an assignee that already stands leaves no event.
  const stood = () => history.some((event) => event.type !== 'conflict' && sets(event, edit));
  const places = own.length + Number(kept);
  assert.ok(places === 1 || (places === 0 && stood()), `${describe(write, edit)} is held ${places} times`);

  const [event] = own;
  if (event?.type === 'conflict') {
    const rival = ({ type, details }) =>
      type === 'edited' ? edit.path in details.values : type !== 'created' && type !== 'mediaAdded';
    assert.ok(others.some(rival), `${describe(write, edit)} lost to nobody`);
  }
  const replaced = event?.type === 'edited' && event.details.previous[edit.path];
  if (replaced && replaced.includes('#') && !replaced.startsWith(`${write.device.name}#`)) {
    // A restore can bring back a value older than the one that the device saw and meant to replace.
    const older = restoredText.includes(`"${replaced}"`);
    assert.ok(older || write.seen.has(replaced), `${describe(write, edit)} replaced ${replaced} unseen`);
  }
}

function checkObjectEdit({ objectVersions }, write, edit, kept) {
  const holds = (record) => !!record && readerOf(record)(edit.path) === edit.value;
  const versions = objectVersions.filter(({ id }) => id === write.id);
  const applied = versions.filter((record, index) => holds(record) && !holds(versions[index - 1])).length;
  const places = applied + Number(kept || !!write.lostFields?.includes(edit.path));
  assert.equal(places, 1, `${describe(write, edit)} is held ${places} times`);
}

async function checkPhoto({ office }, write, view, kept) {
  const events = [...view.event.values()].filter(({ details }) => details.mediaId === write.id);
  assert.equal(
    events.length + Number(kept),
    1,
    `${describe(write)} is held ${events.length + Number(kept)} times`,
  );
  const media = view.media.get(write.id);
  const file = kept
    ? write.device.files.get(`${write.id}.jpg`)
    : (await get(office, write.owner, media.remoteUrl)).body;
  assert.ok(file?.equals(await photoBytes(write.id)), `${describe(write)} has lost its file`);
  if (!kept)
    assert.deepEqual([media.lat, media.takenAt], [47.3769, write.at], `${describe(write)} has lost its tag`);
}

async function answerTo({ db }, id) {
  const receipt = await db.selectFrom('receipts').selectAll().where('item_id', '=', id).executeTakeFirst();
  return [200, 409].includes(receipt?.status) && JSON.parse(receipt.body);
}

/** Each write is applied once, or is readable: in the task's history, or as a notice on its device. */
async function checkWrite(world, write, view) {
  const entry = write.device.apps[0].engine.status.entries.find(({ key }) => key === write.key);
  const state = entry?.state ?? 'forgotten';
  // After a restore one tab may resend an item with success, which makes the other's notice needless.
  const resent = world.restored && write.device.browser && (await answerTo(world.office, write.key));
  const kept = (state === 'refused' || state === 'lost') && !resent;
  const stillLost = (path) => !resent || resent.fields?.includes(path);
  const lostFields = state === 'lost' ? resent?.fields : entry?.lostFields?.filter(stillLost);
  Object.assign(write, { state, lostFields });
  if (write.entity === 'media') return checkPhoto(world, write, view, kept);
  const record = view[write.entity].get(write.id);
  if (write.action === 'create')
    assert.equal(Number(!!record) + Number(kept), 1, `${describe(write)} is not held once`);
  if (write.action === 'delete') assert.ok(kept || record?.deleted, `${describe(write)} is lost`);
  const history = [...view.event.values()].filter(({ taskId }) => taskId === write.id);
  for (const edit of write.edits ?? []) {
    if (write.entity === 'task') checkTaskEdit(world, write, edit, history, kept);
    if (write.entity === 'object') checkObjectEdit(world, write, edit, kept);
  }
}

function checkOrder({ saved, arrivals }, device) {
  const keys = saved.filter((write) => write.device === device).map(({ key }) => key);
  const arrived = [...arrivals].filter((key) => keys.includes(key));
  assert.deepEqual(arrived, keys, `${device.name}'s items did not all arrive, in order`);
}

export function checkApp({ device, engine, records, refusals }, view) {
  const { pending, unreadable, user } = engine.status;
  assert.equal(
    pending + unreadable,
    0,
    `${device.name} still queues ${JSON.stringify(engine.status.entries.filter(isWaiting))}`,
  );
  assert.ok(!refusals.includes('unauthorized'), `${device.name} was signed out`);
  for (const kind of KIND_NAMES) {
    // A file that the server refused shows on its own device alone.
    const shown = records.all(kind).filter(({ uploadState }) => uploadState !== 'failed');
    for (const held of shown) {
      const record = kind === 'media' ? { ...held, localUri: null } : held;
      if (!isDeepStrictEqual(record, view[kind].get(record.id)))
        assert.deepEqual(record, view[kind].get(record.id), `${device.name} differs on ${kind} ${record.id}`);
    }
    assert.equal(shown.length, view[kind].size, `${device.name} lacks a ${kind}`);
  }
  assert.ok(
    records.all('task').every((task) => canSeeTask(user, task)),
    `${device.name} holds another's task`,
  );
}

function checkSecrecy(device, foreign) {
  const stored = [...device.disk.values.values()].join();
  for (const id of KIND_NAMES.flatMap((kind) => [...foreign[kind].keys()]))
    assert.ok(!stored.includes(id), `${device.name} holds another organization's data`);
}

/** Throws at the first broken promise. Resolves with each device's view of the server. */
export async function check(world) {
  const { office, devices } = world;
  const { admin, dispatcher, stranger, worker, worker2 } = office.people;
  const views = new Map();
  for (const person of [admin, stranger, worker, worker2]) views.set(person, await viewOf(office, person));
  views.set(dispatcher, views.get(admin));
  const ownerOf = ({ person }) => (person === stranger ? stranger : admin);

  for (const write of world.saved) {
    const owner = ownerOf(write.device);
    await checkWrite(world, { ...write, owner }, views.get(owner));
  }
  const times = new Set(
    [admin, stranger].flatMap((owner) => [...views.get(owner).event.values()].map(({ at }) => at)),
  );
  for (const { at, entity, id } of world.notSaved)
    assert.ok(!times.has(at), `a write to ${entity} ${id} was called not saved, yet arrived`);

  for (const device of devices) {
    // A restore sends media again, and tabs have no order between them.
    if (!world.restored && !device.browser) checkOrder(world, device);
    for (const app of device.apps) checkApp(app, views.get(device.person));
    checkSecrecy(device, views.get(device.person === stranger ? admin : stranger));
  }
  return views;
}
