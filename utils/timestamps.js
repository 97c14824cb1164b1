import { formatRFC3339 } from 'date-fns/formatRFC3339';

/** Returns ISO 8601 with milliseconds and the device's UTC offset at `epochMs`. */
export function createTimestamp(epochMs) {
  return formatRFC3339(epochMs, { fractionDigits: 3 });
}

/** Returns the calendar date (YYYY-MM-DD) in the time zone where `timestamp` was recorded. */
export function getRecordedDate(timestamp) {
  return timestamp.slice(0, 10);
}

/** Returns the hour (0 to 23) in the time zone where `timestamp` was recorded. */
export function getRecordedHour(timestamp) {
  return Number(timestamp.slice(11, 13));
}

/** Returns the calendar date (YYYY-MM-DD) of `epochMs` in the device's time zone. */
export function getLocalDate(epochMs) {
  return getRecordedDate(createTimestamp(epochMs));
}

/** Returns a copy of `records` in descending order of the instant in `timestampField`. */
export function sortNewestFirst(records, timestampField) {
  return records
    .map((record) => ({ record, epochMs: Date.parse(record[timestampField]) }))
    .sort((first, second) => second.epochMs - first.epochMs)
    .map(({ record }) => record);
}
