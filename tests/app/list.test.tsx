import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TaskList } from '../../src/components/taskList/TaskList';
import { formatLongDay, shiftDay, toDayString } from '../../src/utils/dates';
import { SITE } from '../support/crew';
import { launchAs, phoneWorld, press, setAirplaneMode, type } from '../support/native/phone';
import { gone, poll, row, statusIs } from '../support/native/taskScreens';

const world = phoneWorld();
const titles = () =>
  screen
    .queryAllByRole('button', { name: /, Due / })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
// Recycled rows are drawn in order, but not listed in it.
const listShows = (...expected) => waitFor(() => expect(titles().sort()).toEqual(expected.sort()));

test('acceptance check 2: a new worker sees "No tasks assigned.", but not before the first sync', async () => {
  await world.addTask({ assigneeId: world.worker2.id });
  world.server.fail('unreachable', { path: '/sync' });
  await launchAs(world.worker);
  await screen.findByText('Your tasks have not arrived yet.');
  expect(screen.queryByText('No tasks assigned.')).toBeNull();
  world.server.heal();
  await press('Try again');
  await screen.findByText('No tasks assigned.');
  expect(screen.queryByText('+ New task')).toBeNull();
});

test('acceptance check 3: a pull brings the new task, with a notice that opens it', async () => {
  await launchAs(world.worker);
  await screen.findByText('No tasks assigned.');
  await world.addTask({ address: '4 Mill Lane' });
  fireEvent(screen.UNSAFE_getByType(TaskList), 'refresh');
  await row(/^Inspect hydrant, New, 4 Mill Lane, Due /);
  expect(screen.queryByText('No tasks assigned.')).toBeNull();
  await press(/New task: Inspect hydrant/);
  await statusIs('New');
});

test('a refresh with no signal says so and keeps the list', async () => {
  await world.addTask();
  await launchAs(world.worker);
  await row(/^Inspect hydrant/);
  await setAirplaneMode(true);
  await press('Refresh');
  await screen.findByText('Could not refresh');
  await listShows('Inspect hydrant');
});

test('rows are grouped by status, and name the Service Object or the coordinates for want of an address', async () => {
  const schema = [{ key: 'name', label: 'Name', type: 'text' }];
  const layer = await world.admin.create('layer', {
    name: 'Valves',
    geometryType: 'point',
    schema,
    editableRoles: [],
  });
  const geometry = { type: 'Point', coordinates: [SITE.lng, SITE.lat] };
  const valve = await world.admin.create('object', {
    layerId: layer.id,
    geometry,
    attributes: { name: 'V-17' },
  });
  await world.addTask({ title: 'Finished', status: 'done' });
  await world.addTask({ title: 'Begun', status: 'inProgress', location: SITE, priority: 'low' });
  await world.addTask({ title: 'Fresh', serviceObjectId: valve.id, location: SITE });
  await launchAs(world.worker);
  await listShows('Fresh', 'Begun', 'Finished');
  expect(titles()).toEqual(['Fresh', 'Begun', 'Finished']);
  await row(/^Fresh, New, V-17, Due/);
  await row(/^Begun, In progress, Low priority, 47.37690, 8.54170, Due/);
  screen.getByText('In progress · 1');
});

test('filters narrow the list, and an empty result does not deny the tasks', async () => {
  const first = `${toDayString().slice(0, 8)}10`;
  const at = (day) => new Date(`${day}T12:00`).toISOString();
  await world.addTask({ title: 'Late', dueAt: at('2020-01-01') });
  await world.addTask({ title: 'Begun', status: 'inProgress', dueAt: at('2099-01-01') });
  await world.addTask({ title: 'Within', status: 'done', dueAt: at(shiftDay(first, 2)) });
  await launchAs(world.worker);
  await press('In progress 1', 'radio');
  await listShows('Begun');
  await press('Overdue', 'checkbox');
  await screen.findByText('No tasks match these filters.');
  expect(screen.queryByText('No tasks assigned.')).toBeNull();
  await press('Clear filters');
  await row(/^Late, New, Overdue/);

  await press('Due date');
  await press(formatLongDay(first));
  await press(formatLongDay(shiftDay(first, 2)));
  await press('Apply');
  await listShows('Within');
  await press(/ – /, 'checkbox');
  await listShows('Late', 'Begun', 'Within');
});

test('the board searches by words and people, filters by assignee, and shows delivery', async () => {
  await world.addTask({ title: 'Café meter', status: 'accepted' });
  await world.addTask({ title: 'Valve', assigneeId: world.worker2.id, address: 'Łódź' });
  await launchAs(world.dispatcher);
  await row(/^Valve, New, .*Vera Novak, Not on the phone yet/);
  await row(/^Café meter, .*Wes Turner, Delivered (today|yesterday), \d/);
  await type('Search tasks', 'cafe');
  await listShows('Café meter');
  await type('Search tasks', 'lodz novak');
  await listShows('Valve');
  await press('Clear search');
  await press('Everyone');
  await press('Wes Turner', 'radio');
  await listShows('Café meter');
  await gone('New · 1');
});

test('an empty pull gives the list nothing to redraw', async () => {
  await world.addTask();
  await launchAs(world.dispatcher);
  await row(/^Inspect hydrant/);
  await poll();
  const { items } = screen.UNSAFE_getByType(TaskList).props;
  await poll();
  await setAirplaneMode(true);
  await screen.findByText('Offline');
  expect(screen.UNSAFE_getByType(TaskList).props.items).toBe(items);
});
