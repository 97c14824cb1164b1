import { DAYS_PER_WEEK } from '../constants/time';
import { getDateTimeFormat } from './intlFormats';
import { getRecordedDate } from './timestamps';

const MEDIUM_DATE = { year: 'numeric', month: 'short', day: 'numeric' };

// Reading and formatting the recorded fields as UTC keeps the device's time zone out of the result.
function formatRecordedFields(dateTimeText, locale, options) {
  const format = getDateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  return format.format(Date.parse(`${dateTimeText}Z`));
}

/** Formats the recorded date of a timestamp or of a YYYY-MM-DD date. */
export function formatDate(timestamp, locale, options = MEDIUM_DATE) {
  return formatRecordedFields(`${getRecordedDate(timestamp)}T00:00:00`, locale, options);
}

function formatTime(timestamp, locale) {
  return formatRecordedFields(timestamp.slice(0, 19), locale, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
  });
}

export function formatDateTime(timestamp, locale) {
  return `${formatDate(timestamp, locale)}, ${formatTime(timestamp, locale)}`;
}

/** Formats an hour of the day (0 to 23) for use in an English sentence: "9 pm" or "21:00". */
export function formatHour(hour, locale) {
  if (locale.uses24HourClock) {
    return `${String(hour).padStart(2, '0')}:00`;
  }
  return `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Returns the seven weekday initials, starting at the locale's first weekday. */
export function listWeekdayInitials(locale) {
  const format = getDateTimeFormat(locale, { weekday: 'narrow', timeZone: 'UTC' });
  // 1 January 2023 was a Sunday.
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    format.format(Date.UTC(2023, 0, 1 + locale.firstWeekday + index)),
  );
}
