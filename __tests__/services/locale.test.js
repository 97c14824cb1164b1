import { getCalendars, getLocales } from 'expo-localization';
import { getLocale } from '../../services/locale';
import { GERMAN_LOCALE, US_LOCALE } from '../../test/builders';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

test('maps the device’s locale and calendar', () => {
  getLocales.mockReturnValue([
    { languageTag: 'de-DE', currencyCode: 'EUR', decimalSeparator: ',' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);

  expect(getLocale()).toEqual(GERMAN_LOCALE);
});

test('uses defaults for values that the device reports as null', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', currencyCode: null, decimalSeparator: null },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);

  expect(getLocale()).toEqual(US_LOCALE);
});
