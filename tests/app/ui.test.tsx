import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import {
  Button,
  ChoiceChips,
  confirm,
  ConfirmHost,
  DateField,
  DateRangeDialog,
  dismissNotices,
  ErrorBoundary,
  Page,
  PickerField,
  Sheet,
  SwitchRow,
  Text,
  TextField,
  toast,
  ToastHost,
} from '../../src/components/ui';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) }));
afterEach(() => jest.useRealTimers());

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

test('a button acts once on a double tap, and again after its work ends', async () => {
  const save = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  render(
    <Page actions={<Button label="Save" onPress={save} />}>
      <Text>Form</Text>
    </Page>,
  );
  press('Save');
  press('Save');
  expect(save).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();

  await settle();
  press('Save');
  expect(save).toHaveBeenCalledTimes(2);
  await settle();
});

describe('confirm', () => {
  function ask() {
    let answer;
    act(() => {
      answer = confirm({ title: 'Sign out?', confirmLabel: 'Sign out', cancelLabel: 'Stay' });
    });
    return answer;
  }

  test('is true only for the confirming button', async () => {
    render(<ConfirmHost />);
    const stayed = ask();
    press('Stay');
    const wentBack = ask();
    fireEvent(screen.getByTestId('confirm'), 'requestClose');
    const replaced = ask();
    const confirmed = ask();
    press('Sign out');
    expect(await Promise.all([stayed, wentBack, replaced, confirmed])).toEqual([false, false, false, true]);
    expect(screen.queryByText('Sign out?')).toBeNull();
  });

  test('opens inside an open sheet, since iOS shows no modal beside another', () => {
    const tree = (visible) => (
      <>
        <Sheet visible={visible} title="Layers" onClose={() => {}} />
        <ConfirmHost />
      </>
    );
    render(tree(false));
    screen.rerender(tree(true));
    ask();
    expect(screen.getAllByText('Sign out?')).toHaveLength(1);
    expect(within(screen.UNSAFE_getByType(Sheet)).getByText('Sign out?')).toBeOnTheScreen();
  });
});

test('a picker finds an option among thousands, whatever its case and accents', async () => {
  const options = Array.from({ length: 5000 }, (_, at) => ({ value: `h${at}`, label: `Hydrant ${at}` }));
  options.push({ value: 'valve', label: 'Válvula 7', detail: 'Mill Street' });
  const onChange = jest.fn();
  render(<PickerField label="Object" options={options} value={null} onChange={onChange} />);
  press('Object: Choose');
  await settle();
  expect(screen.getByText('Hydrant 0')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Search'), 'mill VALVULA');
  await settle();
  expect(screen.queryByText('Hydrant 0')).toBeNull();
  press(/Válvula 7/, 'radio');
  expect(onChange).toHaveBeenCalledWith('valve');
  expect(screen.queryByLabelText('Search')).toBeNull();
});

test('a date field jumps by year and month, gives the tapped day, and clears', () => {
  const onChange = jest.fn();
  render(<DateField label="Due" value="2027-01-31" onChange={onChange} />);
  press('Due: Jan 31, 2027');
  press('Next year');
  press('Next month');
  press('February 29, 2028');
  press('Clear Due');
  expect(onChange.mock.calls).toEqual([['2028-02-29'], [null]]);
});

test('a date range takes its two days in either order', () => {
  const onChange = jest.fn();
  render(<DateRangeDialog visible value={null} onChange={onChange} onClose={() => {}} />);
  press('January 20, 2027');
  press('January 11, 2027');
  press('Apply');
  expect(onChange).toHaveBeenCalledWith({ from: '2027-01-11', to: '2027-01-20' });
});

test('chips and switches tell their state', () => {
  function Form() {
    const [roles, setRoles] = useState(['worker']);
    const [on, setOn] = useState(false);
    const options = ['worker', 'dispatcher'].map((value) => ({ value, label: value }));
    return (
      <>
        <ChoiceChips multiple label="Editors" options={options} value={roles} onChange={setRoles} />
        <SwitchRow label="Tracking" value={on} onChange={setOn} />
      </>
    );
  }
  render(<Form />);
  press('dispatcher', 'checkbox');
  press('worker', 'checkbox');
  press('Tracking', 'switch');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('dispatcher');
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a password field shows its error, and its text only on request', () => {
  render(<TextField secure label="Password" error="Enter your password." />);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter your password.');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  press('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a toast runs its action and goes when tapped', async () => {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => toast({ title: 'New task', onPress }));
  press(/New task/);
  await settle();
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('New task')).toBeNull();
});

test('news waits its turn behind a conflict, and the end of a sign-in takes every notice away', async () => {
  render(
    <>
      <ConfirmHost />
      <ToastHost />
    </>,
  );
  const news = (title) => act(() => toast({ title, onPress() {} }));
  news('Task changed by dispatcher');
  news('New task');
  expect(screen.getByText('Task changed by dispatcher')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.getByText('New task')).toBeOnTheScreen();

  news('Another task');
  let answer;
  act(() => void (answer = confirm({ title: 'Sure?', confirmLabel: 'Yes' })));
  act(dismissNotices);
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(await answer).toBe(false);
  expect(screen.queryByText(/task|Sure/)).toBeNull();
});

test('a screen that fails to draw can be tried again', () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Chart() {
    if (broken) throw new Error('No data');
    return <BarChart data={[{ value: 3, label: 'Done' }]} />;
  }
  render(
    <ErrorBoundary>
      <Chart />
    </ErrorBoundary>,
  );
  log.mockRestore();
  broken = false;
  press('Try again');
  expect(screen.getByText('Done')).toBeOnTheScreen();
});
