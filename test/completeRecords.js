import {
  buildBadge,
  buildCraving,
  buildProgressPhoto,
  buildReasonCards,
  buildSkip,
  buildSlip,
  buildTarget,
  subtractDays,
} from './builders';

// Every entity with every optional field set, and no badge due at NOW_MS.
export const COMPLETE_RECORDS = {
  targets: [
    buildTarget({
      pastPrices: [{ unitPrice: 2, unitsPerDay: 1.5, endAt: subtractDays(2) }],
      goal: { name: 'Bike', amount: 400 },
    }),
  ],
  slips: [buildSlip({ id: 'slip', note: 'Party', cravingId: 'craving' })],
  cravings: [
    buildCraving({
      id: 'craving',
      outcome: 'slipped',
      place: 'Café',
      feelings: ['upset', 'tired'],
      intensity: 4,
      note: 'Late 🌙',
    }),
  ],
  skips: [buildSkip({ id: 'skip', amount: 3.25, photoPath: 'photos/skip.jpg' })],
  reasonCards: buildReasonCards(1),
  progressPhotos: [
    buildProgressPhoto({
      id: 'before',
      photoPath: 'photos/before.jpg',
      takenAt: '2026-12-01',
      label: 'Day one',
    }),
    buildProgressPhoto({ id: 'after', photoPath: 'photos/after.jpg' }),
  ],
  badges: [buildBadge({ id: 'badge' })],
};
