const NAME = 'Double chocolate marshmallow milkshakes!';
const NOTE = 'A long note. '.repeat(22).slice(0, 280);

function subtractDays(dayCount) {
  return new Date(Date.now() - dayCount * 86_400_000).toISOString();
}

const TARGET = {
  id: 'soda',
  name: NAME,
  emoji: '🥤',
  unitPrice: 9999.99,
  unitsPerDay: 50,
  currency: 'CHF',
  startAt: subtractDays(3650),
  archived: false,
  createdAt: subtractDays(3650),
  goal: { name: NAME, amount: 99_999_999 },
};
const CRAVING = {
  targetId: 'soda',
  durationSec: 90,
  outcome: 'riddenOut',
  place: NAME,
  feelings: ['hungry', 'upset', 'lonely', 'tired'],
  intensity: 5,
  note: NOTE,
};

// The longest text, a 1,000-day streak and the largest amounts, under the ids of listRouteUrls.
const EXTREME_RECORDS = {
  settings: { disclaimerAcceptedAt: subtractDays(3650) },
  targets: [TARGET, { ...TARGET, id: 'archived', name: 'W'.repeat(40), archived: true }],
  slips: [{ id: 'slip', targetId: 'soda', at: subtractDays(1000.99), note: NOTE }],
  cravings: Array.from({ length: 1200 }, (_, index) => ({
    ...CRAVING,
    id: index === 0 ? 'craving' : `craving-${index}`,
    startedAt: subtractDays(index / 7),
  })),
  skips: [
    {
      id: 'skip',
      targetId: 'soda',
      at: subtractDays(1),
      amount: 9999.99,
      photoPath: 'photos/missing.jpg',
    },
  ],
  reasonCards: [0, 1].map((order) => ({
    id: `card-${order}`,
    photoPath: 'photos/missing.jpg',
    caption: NOTE.slice(0, 80),
    order,
  })),
  progressPhotos: [
    { id: 'before', photoPath: 'photos/missing.jpg', takenAt: '2016-12-28', label: NAME },
    { id: 'after', photoPath: 'photos/missing.jpg', takenAt: '2026-12-28', label: NAME },
  ],
};

module.exports = { EXTREME_RECORDS };
