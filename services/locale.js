import { getCalendars, getLocales } from 'expo-localization';

/** `firstWeekday` counts from 0 for Sunday, as date-fns does; expo-localization counts from 1. */
export function getLocale() {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    currency: locale.currencyCode ?? 'USD',
    decimalSeparator: locale.decimalSeparator ?? '.',
    uses24HourClock: calendar.uses24hourClock ?? false,
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
  };
}
