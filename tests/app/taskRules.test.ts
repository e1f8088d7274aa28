import fc from 'fast-check';
import { marksOf, readNumber, writeNumber } from '../../domain/numbers';
import { dueAtOf, formOf, formProblems } from '../../src/services/taskForm';
import { taskSorter } from '../../src/services/taskList';
import { nearDueText } from '../../src/services/taskText';

test.each([
  ['en-US', '1,500', '1.500'],
  ['de-DE', '1.500', '1,500'],
])('field case 14: decimal marks in %s', (locale, grouped, decimal) => {
  const read = (text) => readNumber(text, marksOf(locale));
  const typed = ['1,5', '1.5', '0', '-0,25', decimal, ' ', '−2', '１２', '٣٫٥'];
  expect(typed.map((text) => read(text).value)).toEqual([1.5, 1.5, 0, -0.25, 1.5, null, -2, 12, 3.5]);
  for (const text of ['1,2,3', '-', '1e3', '12 m', '10²', '1½'])
    expect(read(text)).toEqual({ problem: expect.stringContaining('one number') });
  for (const text of [grouped, '1,500.25', '1.500,25', '1 500'])
    expect(read(text)).toEqual({ problem: expect.stringContaining('thousands') });
  expect(read('12345678901234567')).toEqual({ problem: expect.stringContaining('15 digits') });
});

test('a number reads back as it is written, in any locale', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG');
  fc.assert(
    fc.property(locales, fc.integer(), fc.integer({ min: 0, max: 9 }), (locale, digits, places) => {
      const value = Number(`${digits}e-${places}`);
      expect(readNumber(writeNumber(value, marksOf(locale)), marksOf(locale))).toEqual({ value });
    }),
    { seed: 14 },
  );
});

test('a due time is read as people type it', () => {
  const form = (dueTime) => ({ ...formOf(undefined), dueDay: '2027-03-10', dueTime });
  const timeOf = (typed) => new Date(dueAtOf(form(typed))).toTimeString().slice(0, 5);
  const read = {
    '14:30': '14:30',
    '9.05': '09:05',
    930: '09:30',
    14: '14:00',
    '2:30 PM': '14:30',
    '12am': '00:00',
    '12 p.m.': '12:00',
    '': '23:59',
  };
  for (const [typed, time] of Object.entries(read)) expect([typed, timeOf(typed)]).toEqual([typed, time]);
  for (const typed of ['24:00', '9:5', '13pm', 'noon', '9:60'])
    expect(formProblems(form(typed)).dueTime).toMatch(/^Enter a time/);
});

test('a due date reads by its distance from today', () => {
  const times = [
    '2027-03-10T23:59:59.999',
    '2027-03-11T09:30',
    '2027-03-09T23:59',
    '2027-04-01T23:59:59.999',
    '2026-04-01T23:59:59.999',
  ];
  expect(times.map((time) => nearDueText(new Date(time).toISOString(), '2027-03-10'))).toEqual([
    'today',
    'tomorrow, 09:30',
    'yesterday, 23:59',
    'Apr 1',
    'Apr 1, 2026',
  ]);
});

const taskOf = (id, status, day, priority = 'normal') => {
  const at = new Date(2027, 0, day).toISOString();
  return { id, status, priority, dueAt: at, updatedAt: at };
};

test('open tasks go by due date, then priority; finished ones by the latest', () => {
  const tasks = [
    taskOf('c', 'new', 2),
    taskOf('b', 'new', 1),
    taskOf('a', 'new', 1, 'low'),
    taskOf('y', 'done', 1),
    taskOf('z', 'done', 2),
  ];
  expect(
    taskSorter()(tasks)
      .map(({ id }) => id)
      .join(''),
  ).toBe('zybac');
});

test('merging changed tasks into the order gives what a full sort gives', () => {
  const change = fc.tuple(
    fc.nat(12),
    fc.constantFrom('new', 'done', 'gone'),
    fc.nat(4),
    fc.constantFrom('low', 'high'),
  );
  fc.assert(
    fc.property(fc.array(fc.array(change)), (rounds) => {
      const sort = taskSorter();
      const held = new Map();
      for (const round of rounds) {
        for (const [id, status, ...rest] of round) {
          if (status === 'gone') held.delete(id);
          else held.set(id, taskOf(String(id), status, ...rest));
        }
        expect(sort([...held.values()])).toEqual(taskSorter()([...held.values()]));
      }
    }),
    { seed: 4 },
  );
});
