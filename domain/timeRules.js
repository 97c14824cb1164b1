import { startOfMinute } from 'date-fns/startOfMinute';
import { formatDateTime } from '../utils/dateText';
import { sortNewestFirst } from '../utils/timestamps';
import { filterByTarget } from './records';
import { InputError } from './validation';

/** Applies only to a time that the user set: a stored time may lie ahead of a wrong clock. */
export function assertNotInFuture(fieldName, timestamp, nowMs) {
  if (Date.parse(timestamp) > nowMs) {
    throw new InputError({ [fieldName]: 'Pick a time that isn’t in the future.' });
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
 * Returns the time to store for a slip. Pickers drop seconds, so a time in the start's own minute
 * becomes startAt; an earlier one throws an InputError.
 */
export function resolveSlipTime(timestamp, target, locale) {
  const slipMs = Date.parse(timestamp);
  const startMs = Date.parse(target.startAt);
  if (slipMs < startOfMinute(startMs).getTime()) {
    const startTime = formatDateTime(target.startAt, locale);
    throw new InputError({
      at: `${target.name} started on ${startTime}. A slip can’t be earlier than that.`,
    });
  }
  return slipMs < startMs ? target.startAt : timestamp;
}
