import { colors, roleColors, statusColors, tint } from '../../src/theme';
import {
  endOfDay,
  formatAge,
  formatDay,
  formatDuration,
  startOfDay,
  thisWeek,
  toDayString,
} from '../../src/utils/dates';
import { formatBytes, formatCount, formatDistance } from '../../src/utils/format';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

test('a day runs from local midnight to local midnight', () => {
  expect(startOfDay('2027-03-14')).toEqual(new Date(2027, 2, 14));
  expect(toDayString(endOfDay('2027-03-14'))).toBe('2027-03-14');
  expect(toDayString(endOfDay('2027-03-14').getTime() + 1)).toBe('2027-03-15');
  expect(formatDay('2027-03-14')).toBe('14 Mar 2027');
});

test("a week starts on the locale's first weekday", () => {
  expect(thisWeek('2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  expect(thisWeek('2027-01-04')).toEqual({ from: '2027-01-04', to: '2027-01-10' });
});

test('amounts roll over into the next unit', () => {
  expect([45_000, 59_900, 3_599_000, 7_500_000, 100_800_000].map(formatDuration)).toEqual([
    '45 s',
    '1 min',
    '1 h',
    '2 h 5 min',
    '1 d 4 h',
  ]);
  expect([-5000, 300_000, 7_200_000].map((age) => formatAge(0, age))).toEqual([
    'just now',
    '5 min ago',
    '2 h ago',
  ]);
  expect([0, 1536, 500 * 1024 ** 2].map(formatBytes)).toEqual(['0 B', '1.5 KB', '500 MB']);
  expect([12.4, 999.6].map(formatDistance)).toEqual(['12 m', '1 km']);
  expect([1, 1200].map((count) => formatCount(count, 'task'))).toEqual(['1 task', '1,200 tasks']);
});

function luminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(color.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries({ ...statusColors, ...roleColors }))(
  '%s is readable on its tint and the page',
  (_, color) => {
    for (const ground of [tint(color), colors.page]) {
      expect((luminance(ground) + 0.05) / (luminance(color) + 0.05)).toBeGreaterThanOrEqual(4.5);
    }
  },
);
