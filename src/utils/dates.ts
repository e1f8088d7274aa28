import type { Day } from 'date-fns';
// One by one, since Metro would bundle the whole library.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getCalendars } from 'expo-localization';
import { deviceLocale, firstWeekday } from './locale';

/** A Date, epoch milliseconds, an ISO instant, or a local day as `YYYY-MM-DD`. */
export type Moment = Date | number | string;

/** Local days as `YYYY-MM-DD`, both included. */
export interface DayRange {
  from: string;
  to: string;
}

const MINUTE = 60_000;
const DAY_STRING = /^\d{4}-\d{2}-\d{2}$/;

// A bare day parses as UTC midnight, which is the day before in the Americas; with a time it parses as local.
export const startOfDay = (day: string): Date => new Date(`${day}T00:00:00.000`);
export const endOfDay = (day: string): Date => new Date(`${day}T23:59:59.999`);

const toDate = (moment: Moment): Date =>
  typeof moment === 'string' && DAY_STRING.test(moment) ? startOfDay(moment) : new Date(moment);

export const toDayString = (moment: Moment = Date.now()): string =>
  formatISO(toDate(moment), { representation: 'date' });

/** Whether an instant is the last of its day on this device, as a due date without a time is. */
export const isEndOfDay = (moment: Moment): boolean =>
  endOfDay(toDayString(moment)).getTime() - toDate(moment).getTime() < 1000;

export const shiftDay = (day: string, days: number): string => toDayString(addDays(startOfDay(day), days));

export const shiftMonth = (day: string, months: number): string =>
  toDayString(addMonths(startOfDay(day), months));

export function thisWeek(now: Moment = Date.now()): DayRange {
  const from = toDayString(startOfWeek(toDate(now), { weekStartsOn: firstWeekday() as Day }));
  return { from, to: shiftDay(from, 6) };
}

function formatter(options: Intl.DateTimeFormatOptions): (moment: Moment) => string {
  let cached: { offset: number; format: Intl.DateTimeFormat } | undefined;
  return (moment) => {
    const date = toDate(moment);
    if (Number.isNaN(date.getTime())) return String(moment);
    // A formatter keeps the time zone that it was made in, and phones travel.
    const offset = new Date().getTimezoneOffset();
    if (cached?.offset !== offset) {
      const uses24Hours = getCalendars()[0].uses24hourClock;
      const clock =
        options.hour && uses24Hours !== null ? ({ hourCycle: uses24Hours ? 'h23' : 'h12' } as const) : {};
      cached = { offset, format: new Intl.DateTimeFormat(deviceLocale(), { ...options, ...clock }) };
    }
    return cached.format.format(date);
  };
}

const DAY = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export const formatDay = formatter(DAY);
export const formatShortDay = formatter({ month: 'short', day: 'numeric' });
export const formatLongDay = formatter({ ...DAY, month: 'long' });
export const formatMonth = formatter({ year: 'numeric', month: 'long' });
export const formatWeekday = formatter({ weekday: 'short' });
export const formatTime = formatter(TIME);
export const formatDateTime = formatter({ ...DAY, ...TIME });

/** "today", "tomorrow", "yesterday", or the date, with its year only when that is not this one. */
export function formatNearDay(moment: Moment, today: string): string {
  const day = toDayString(moment);
  const near = { [shiftDay(today, -1)]: 'yesterday', [today]: 'today', [shiftDay(today, 1)]: 'tomorrow' };
  return near[day] ?? (day.slice(0, 4) === today.slice(0, 4) ? formatShortDay(day) : formatDay(day));
}

export const formatDayRange = ({ from, to }: DayRange): string =>
  from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;

/** "45 s", "12 min", "2 h 5 min", "3 d 4 h". */
export function formatDuration(milliseconds: number): string {
  const seconds = Math.round(milliseconds / 1000);
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.round(milliseconds / MINUTE);
  if (minutes < 60) return `${minutes} min`;
  const pair = (large: string, small: number, unit: string) => (small ? `${large} ${small} ${unit}` : large);
  if (minutes < 24 * 60) return pair(`${Math.floor(minutes / 60)} h`, minutes % 60, 'min');
  const hours = Math.round(minutes / 60);
  return pair(`${Math.floor(hours / 24)} d`, hours % 24, 'h');
}

/** "just now", "5 min ago", "3 h ago", "2 d ago". */
export function formatAge(moment: Moment, now: Moment = Date.now()): string {
  const minutes = Math.floor((toDate(now).getTime() - toDate(moment).getTime()) / MINUTE);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return `${Math.floor(minutes / (24 * 60))} d ago`;
}
