import { FULL_DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { formatCount } from './numberText';

export function splitDuration(durationMs) {
  return {
    days: Math.floor(durationMs / FULL_DAY_MS),
    hours: Math.floor((durationMs % FULL_DAY_MS) / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
  };
}

/** Formats the two largest units, rounded down: "17d 21h", "4h 31m" or "8m". */
export function formatDuration(durationMs) {
  const { days, hours, minutes } = splitDuration(durationMs);
  if (days > 0) {
    return `${days}d ${hours}h`;
  }
  return hours > 0 ? `${hours}h ${minutes}m` : `${minutes}m`;
}

/** Rounds up to the minute, so that a pending event never reads "0m". */
export function formatRemainingDuration(remainingMs) {
  return formatDuration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS);
}

export function formatSpokenDuration(durationMs) {
  const { days, hours, minutes } = splitDuration(durationMs);
  return `${formatCount(days, 'day')} ${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`;
}

export function formatMilestone(milestoneDays) {
  return milestoneDays === 365 ? '1 year' : formatCount(milestoneDays, 'day');
}
