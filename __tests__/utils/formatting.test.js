import { GERMAN_LOCALE, US_LOCALE } from '../../test/builders';
import { formatDate, formatDateTime } from '../../utils/dateText';
import { formatDecimalInput } from '../../utils/decimalInput';
import { formatDuration, formatRemainingDuration } from '../../utils/durationText';
import { formatMoney } from '../../utils/numberText';
import { createTimestamp } from '../../utils/timestamps';

test.each([
  [5.208, 'USD', US_LOCALE, '$5.21'],
  [1234.5, 'EUR', GERMAN_LOCALE, '1.234,50\u00a0€'],
  [1234.5, 'JPY', US_LOCALE, '¥1,235'],
  [1.2345, 'KWD', US_LOCALE, 'KWD\u00a01.23'],
])('formatMoney formats %d %s', (amount, currency, locale, expectedText) => {
  expect(formatMoney(amount, currency, locale)).toBe(expectedText);
});

test.each([
  [59_999, '0m'],
  [16_260_000, '4h 31m'],
  [1_544_400_000, '17d 21h'],
])('formatDuration formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test('formatRemainingDuration rounds the last seconds up to 1m', () => {
  expect(formatRemainingDuration(1000)).toBe('1m');
});

test('formatDecimalInput uses the locale’s decimal mark', () => {
  expect(formatDecimalInput(1234.5, GERMAN_LOCALE)).toBe('1234,50');
});

test('createTimestamp records the UTC offset in force at the instant', () => {
  expect(createTimestamp(Date.parse('2026-07-01T16:00:00.005Z'))).toBe(
    '2026-07-01T12:00:00.005-04:00',
  );
});

test('formatDateTime shows the time as recorded in another time zone', () => {
  expect(formatDateTime('2027-01-09T00:30:00.000+13:00', GERMAN_LOCALE)).toMatch(
    /^9\. Jan\. 2027, 0?0:30$/,
  );
});

test('formatDate keeps a calendar date in a time zone west of UTC', () => {
  expect(formatDate('2026-01-01', US_LOCALE)).toBe('Jan 1, 2026');
});
