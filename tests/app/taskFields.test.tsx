import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { toDayString } from '../../src/utils/dates';
import { launch, phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';
import {
  gone,
  killAtOnce,
  officeHas,
  openTaskAs,
  poll,
  statusIs,
  storedKeys,
  withStorageFull,
} from '../support/native/taskScreens';

const world = phoneWorld();
const NOTES = { label: 'Notes', type: 'text' };
const PRESSURE = { label: 'Pressure', type: 'number' };

/** A task in progress with these fields, open on the worker's phone. */
async function openWith(...defs) {
  const fields = [];
  for (const { value, ...def } of defs)
    fields.push({ defId: (await world.admin.create('fieldDef', { required: false, ...def })).id, value });
  const task = await world.addTask({ status: 'inProgress', fields });
  await openTaskAs(world.worker);
  return task;
}

async function typeKeys(label, text) {
  const input = await screen.findByLabelText(label);
  for (let length = 1; length <= text.length; length++) fireEvent.changeText(input, text.slice(0, length));
}

const leave = (label) => fireEvent(screen.getByLabelText(label), 'blur');
const officeHasValues = (...values) => officeHas(world, { fields: values.map((value) => ({ value })) });
const edits = async () => (await world.dispatcher.pull()).events.filter(({ type }) => type === 'edited');

test('typing is one change, sent after a pause with no Save step', async () => {
  await openWith(NOTES);
  await typeKeys('Notes', 'Cap is cracked');
  await officeHasValues('Cap is cracked');
  expect(await edits()).toHaveLength(1);
  expect(await storedKeys('typing:')).toEqual([]);
});

test('field case 6: values typed a moment before a kill survive, and are sent without opening the task', async () => {
  await openWith(NOTES, PRESSURE);
  await setAirplaneMode(true);
  await typeKeys('Notes', 'Cap is cracked');
  await typeKeys('Pressure', '4,25');
  await waitFor(async () => expect(await storedKeys('typing:')).toHaveLength(2));
  await killAtOnce();

  launch();
  await screen.findByText('1 pending upload');
  await setAirplaneMode(false);
  await officeHasValues('Cap is cracked', 4.25);
  expect(await edits()).toHaveLength(2);
});

test('field case 14: an unreadable number keeps the saved value and blocks Complete, also after a kill', async () => {
  await openWith({ ...PRESSURE, value: 5 });
  await typeKeys('Pressure', '1,2');
  await screen.findByText('Understood as 1.2');
  await officeHasValues(1.2);
  await type('Pressure', '1,2,3');
  await screen.findByText('Enter one number, such as 12 or 1.5.');
  leave('Pressure');
  await officeHasValues(5);

  await killAtOnce();
  launch();
  await press(/^Inspect hydrant/);
  await screen.findByDisplayValue('1,2,3');
  await press('Complete');
  await screen.findByText('Fill in the marked fields first');
  await statusIs('In progress');

  await typeKeys('Pressure', '-0,25');
  await press('Complete');
  await officeHas(world, { status: 'done', fields: [{ value: -0.25 }] });
  expect(await storedKeys('typing:')).toEqual([]);
});

test('dates and choices save when picked; an inactive item shows only while it is the value', async () => {
  const item = (label) => ({ id: randomUUID(), label });
  const [good, worn, old] = ['Good', 'Worn', 'Old'].map(item);
  const streets = [1, 2, 3, 4, 5, 6, 7, 8].map((number) => item(`Street ${number}`));
  const short = await world.admin.create('directory', { name: 'State', items: [good, worn, old] });
  const long = await world.admin.create('directory', { name: 'Streets', items: streets });
  await openWith(
    { label: 'Condition', type: 'choice', directoryId: short.id, value: worn.id },
    { label: 'Street', type: 'choice', directoryId: long.id, value: streets[0].id },
    { label: 'Checked on', type: 'date' },
  );
  await world.admin.update('directory', short, {
    items: [worn, old].map((it) => ({ ...it, active: false })),
  });
  await world.admin.update('directory', long, { items: [{ ...streets[0], active: false }] });
  await poll();
  await screen.findByText('“Worn” is no longer offered.');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Worn');
  expect(screen.queryByText('Old')).toBeNull();

  await press('Good', 'radio');
  await gone('Worn');
  await press('Street: Street 1');
  await screen.findByRole('radio', { name: 'Street 8' });
  expect(screen.queryByRole('radio', { name: 'Street 1' })).toBeNull();
  await press('Street 8', 'radio');
  await press(/^Checked on/);
  await press('Today');
  await officeHasValues(good.id, streets[7].id, toDayString());
  await press('Clear Checked on');
  await officeHasValues(good.id, streets[7].id, null);
});

test('a value that cannot be stored stays on screen, holds back Complete, and saves on a retry', async () => {
  await openWith(NOTES);
  await screen.findByLabelText('Notes');
  await withStorageFull(async () => {
    await type('Notes', 'Leaking');
    leave('Notes');
    await screen.findByText('A field was not saved');
    await press('Complete');
    await screen.findByText('Task not completed');
    screen.getByDisplayValue('Leaking');
  });
  await press('Try again');
  await officeHas(world, { status: 'inProgress', fields: [{ value: 'Leaking' }] });
  await gone('Try again');
});

test('a change that arrives during typing wins, and the typed value goes to history', async () => {
  const task = await openWith(NOTES);
  await screen.findByLabelText('Notes');
  await world.dispatcher.update('task', task, { fields: [{ ...task.fields[0], value: 'Use side gate' }] });
  await type('Notes', 'Gate locked');
  await poll();
  leave('Notes');
  await screen.findByText('Task changed by dispatcher');
  await screen.findByDisplayValue('Use side gate');
  await screen.findByText(/^Wes Turner set Notes to “Gate locked”, but the task had changed/);
});

test('what is being typed when the task is cancelled still reaches its history', async () => {
  const task = await openWith(NOTES);
  await screen.findByLabelText('Notes');
  await world.dispatcher.update('task', task, { status: 'cancelled' });
  await type('Notes', 'Half done');
  await poll();
  await screen.findByText('Task changed by dispatcher');
  const { events } = await world.dispatcher.pull();
  expect(Object.values(events.find(({ type }) => type === 'conflict').details.values)).toEqual(['Half done']);
});
