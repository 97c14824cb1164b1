import { startOfMinute } from 'date-fns/startOfMinute';
import { formatDateTime } from '../utils/dateText';
import { getLocalDate, sortNewestFirst } from '../utils/timestamps';
import { filterByTarget, requireById } from './records';
import { InputError } from './validation';

/** Applies only to a time that the user set: a stored time may lie ahead of a wrong clock. */
export function assertNotInFuture(fieldName, timestamp, nowMs) {
  if (Date.parse(timestamp) > nowMs) {
    throw new InputError({ [fieldName]: 'Pick a time that isn’t in the future.' });
  }
}

export function assertDateNotInFuture(fieldName, date, nowMs) {
  if (date > getLocalDate(nowMs)) {
    throw new InputError({ [fieldName]: 'Pick a date that isn’t in the future.' });
  }
}

export function assertStartPrecedesSlips(target, slips, locale) {
  const earliestSlip = sortNewestFirst(filterByTarget(slips, target.id), 'at').at(-1);
  if (earliestSlip && Date.parse(target.startAt) > Date.parse(earliestSlip.at)) {
    const slipTime = formatDateTime(earliestSlip.at, locale);
    throw new InputError({
      startAt: `Pick a start no later than your first slip, on ${slipTime}.`,
    });
  }
}

/**
 * Returns the time to store for a slip or skip. Pickers drop seconds, so a time in the start's own
 * minute becomes startAt; an earlier one throws an InputError for `fieldName`.
 */
export function resolveRecordTime(fieldName, timestamp, target, locale) {
  const slipMs = Date.parse(timestamp);
  const startMs = Date.parse(target.startAt);
  if (slipMs < startOfMinute(startMs).getTime()) {
    const startTime = formatDateTime(target.startAt, locale);
    throw new InputError({
      [fieldName]: `${target.name} started on ${startTime}, so it can’t have anything from before then.`,
    });
  }
  return slipMs < startMs ? target.startAt : timestamp;
}

/** Returns the time to store for an edited slip or skip, checking only what the user changed. */
export function resolveEditedTime(storedRecord, { at, targetId }, { targets, nowMs, locale }) {
  const target = requireById(targets, targetId);
  if (at !== storedRecord.at) {
    assertNotInFuture('at', at, nowMs);
    return resolveRecordTime('at', at, target, locale);
  }
  if (targetId !== storedRecord.targetId) {
    return resolveRecordTime('targetId', at, target, locale);
  }
  return at;
}
