import { getCalendars, getLocales } from 'expo-localization';

/** Browsers on Linux can report a tag such as `en-US@posix`, which Intl refuses. */
export const deviceLocale = (): string => getLocales()[0].languageTag.replace(/@.*/, '');

/** 0 is Sunday, as in `Date.getDay`. Monday where the device does not say. */
export function firstWeekday(): number {
  const fromDevice = getCalendars()[0].firstWeekday;
  if (fromDevice) return fromDevice - 1;
  // expo-localization gives none on the web. Intl counts from Monday as 1.
  const locale: { getWeekInfo?: () => { firstDay: number } } | undefined =
    Intl.Locale && (new Intl.Locale(deviceLocale()) as object);
  return (locale?.getWeekInfo?.().firstDay ?? 1) % 7;
}
