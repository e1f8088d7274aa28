import { getCalendars, getLocales } from 'expo-localization';

export const deviceLocale = (): string => getLocales()[0].languageTag;

/** 0 is Sunday, as in `Date.getDay`. */
export const firstWeekday = (): number => (getCalendars()[0].firstWeekday ?? 2) - 1;

/** Making an Intl formatter costs far more than using one, so each is made once, on first use. */
export function lazy<T>(make: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= make());
}
