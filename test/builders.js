import { FULL_DAY_MS } from '../constants/time';
import { EMPTY_STATE } from '../domain/emptyState';
import { createTimestamp } from '../utils/timestamps';

// Every test starts at this instant, in America/New_York.
export const NOW_MS = Date.parse('2027-01-08T22:00:00.000-05:00');

export const US_LOCALE = {
  languageTag: 'en-US',
  currency: 'USD',
  decimalSeparator: '.',
  uses24HourClock: false,
  firstWeekday: 0,
};
export const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  currency: 'EUR',
  decimalSeparator: ',',
  uses24HourClock: true,
  firstWeekday: 1,
};

let recordCount = 0;

function createRecordId(prefix) {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
}

/** Returns the timestamp `dayCount` days before NOW_MS. */
export function subtractDays(dayCount) {
  return createTimestamp(NOW_MS - dayCount * FULL_DAY_MS);
}

export function buildTarget(overrides) {
  return {
    id: 'soda',
    name: 'Soda',
    emoji: '🥤',
    unitPrice: 2.5,
    unitsPerDay: 2,
    currency: 'USD',
    startAt: subtractDays(3),
    archived: false,
    createdAt: subtractDays(3),
    pastPrices: [],
    goal: null,
    ...overrides,
  };
}

export function buildSecondTarget(overrides) {
  return buildTarget({
    id: 'cake',
    name: 'Cake',
    emoji: '🍰',
    unitPrice: 4,
    unitsPerDay: 1,
    ...overrides,
  });
}

export function buildSlip(overrides) {
  return {
    id: createRecordId('slip'),
    targetId: 'soda',
    at: subtractDays(1),
    note: null,
    cravingId: null,
    ...overrides,
  };
}

export function buildCraving(overrides) {
  return {
    id: createRecordId('craving'),
    targetId: 'soda',
    startedAt: subtractDays(1),
    durationSec: 90,
    outcome: 'riddenOut',
    place: null,
    feelings: [],
    intensity: null,
    note: null,
    ...overrides,
  };
}

export function buildCravings(count, overrides) {
  return Array.from({ length: count }, () => buildCraving(overrides));
}

/** Returns a craving at each "hh:mm" time of the day before NOW_MS. */
export function buildCravingsAt(...times) {
  return times.map((time) => buildCraving({ startedAt: `2027-01-07T${time}:00.000-05:00` }));
}

export function buildActiveCraving({ elapsedSec = 0, ...overrides } = {}) {
  const startedAt = createTimestamp(NOW_MS - elapsedSec * 1000);
  return {
    id: 'active-craving',
    targetId: 'soda',
    startedAt,
    roundStartedAt: startedAt,
    roundCount: 1,
    ...overrides,
  };
}

export function buildSkip(overrides) {
  return {
    id: createRecordId('skip'),
    targetId: 'soda',
    at: subtractDays(1),
    amount: 3,
    photoPath: null,
    ...overrides,
  };
}

export function buildReasonCards(count, overrides) {
  return Array.from({ length: count }, (_, order) => ({
    id: `card-${order}`,
    photoPath: `photos/card-${order}.jpg`,
    caption: `Caption ${order}`,
    order,
    ...overrides,
  }));
}

export function buildProgressPhoto(overrides) {
  const id = createRecordId('progress');
  return { id, photoPath: `photos/${id}.jpg`, takenAt: '2027-01-01', label: null, ...overrides };
}

export function buildBadge(overrides) {
  return {
    id: createRecordId('badge'),
    targetId: 'soda',
    milestoneDays: 1,
    earnedAt: subtractDays(2),
    ...overrides,
  };
}

/** Returns a state with the disclaimer accepted and the Soda target, unless overridden. */
export function buildState({ settings, ...collections } = {}) {
  return {
    ...EMPTY_STATE,
    targets: [buildTarget()],
    settings: { ...EMPTY_STATE.settings, disclaimerAcceptedAt: subtractDays(3), ...settings },
    ...collections,
  };
}
