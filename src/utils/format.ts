import { lazy } from './lazy';
import { deviceLocale } from './locale';

// Making a formatter costs far more than using one.
const upToOneDecimal = lazy(() => new Intl.NumberFormat(deviceLocale(), { maximumFractionDigits: 1 }));

/** Grouped, and rounded to one decimal: for counts and sizes, not for values that users entered. */
export const formatAmount = (value: number): string => upToOneDecimal().format(value);

/** "1 task", "1,200 tasks". */
export const formatCount = (count: number, noun: string, plural = `${noun}s`): string =>
  `${formatAmount(count)} ${count === 1 ? noun : plural}`;

export function formatBytes(bytes: number): string {
  const units = ['B', 'KB', 'MB', 'GB', 'TB'];
  const power = Math.min(units.length - 1, Math.floor(Math.log2(Math.max(bytes, 1)) / 10));
  return `${formatAmount(bytes / 1024 ** power)} ${units[power]}`;
}

export const formatDistance = (metres: number): string =>
  Math.round(metres) < 1000 ? `${Math.round(metres)} m` : `${formatAmount(metres / 1000)} km`;

/** To about a metre, with dots in every locale, as map apps take them. */
export const formatCoordinates = ({ lat, lng }: { lat: number; lng: number }): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
