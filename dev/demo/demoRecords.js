import { FULL_DAY_MS } from '../../constants/time';
import { createTimestamp, getRecordedDate } from '../../utils/timestamps';
import { createRandom } from './random';
import { createRandomCraving } from './randomCraving';

const TARGETS = [
  { id: 'soda', name: 'Soda', emoji: '🥤', unitPrice: 2.5, unitsPerDay: 2, ageDays: 96.1 },
  {
    id: 'chocolate',
    name: 'Evening chocolate',
    emoji: '🍫',
    unitPrice: 1.8,
    unitsPerDay: 1,
    ageDays: 41.3,
  },
];
const SLIPS = [
  { targetId: 'soda', ageDays: 91.4, note: null },
  { targetId: 'soda', ageDays: 80.2, note: 'Road trip' },
  { targetId: 'soda', ageDays: 57.6, note: null },
  { targetId: 'soda', ageDays: 30.1, note: 'Birthday dinner' },
  { targetId: 'soda', ageDays: 12.19, note: null },
  { targetId: 'chocolate', ageDays: 22.3, note: null },
  { targetId: 'chocolate', ageDays: 3.92, note: 'Finished the holiday box' },
];
const SKIPS = [
  { targetId: 'soda', ageDays: 19.3, amount: 2.5, photoPath: null },
  { targetId: 'soda', ageDays: 8.4, amount: 4, photoPath: 'photos/soda.jpg' },
  { targetId: 'soda', ageDays: 2.3, amount: 6.5, photoPath: 'photos/tea.jpg' },
];
const REASON_CARDS = [
  { id: 'hike', photoPath: 'photos/hike.jpg', caption: 'Keep up on the summer hike', order: 0 },
  { id: 'coast', photoPath: 'photos/coast.jpg', caption: 'A week by the sea', order: 1 },
];
const PROGRESS_PHOTOS = [
  { id: 'first', photoPath: 'photos/first.jpg', ageDays: 96, label: 'Day one' },
  { id: 'latest', photoPath: 'photos/latest.jpg', ageDays: 6, label: 'Three months in' },
];
const CRAVINGS_PER_DAY = 0.7;

export function createDemoRecords(nowMs) {
  const getRandomNumber = createRandom(11);
  const createPastTimestamp = (ageDays) =>
    createTimestamp(Math.round(nowMs - ageDays * FULL_DAY_MS));

  function createCravings({ id: targetId, ageDays }) {
    return Array.from({ length: Math.round(ageDays * CRAVINGS_PER_DAY) }, (_, index) => {
      // The exponent makes cravings rarer toward the present.
      const cravingAgeDays = 1 + (ageDays - 2) * getRandomNumber() ** 0.7;
      const dayMs = nowMs - cravingAgeDays * FULL_DAY_MS;
      return createRandomCraving(getRandomNumber, {
        id: `${targetId}-craving-${index}`,
        targetId,
        dayMs,
      });
    });
  }

  function createDatedRecords(idPrefix, templates) {
    return templates.map(({ ageDays, ...fields }, index) => ({
      id: `${idPrefix}-${index}`,
      ...fields,
      at: createPastTimestamp(ageDays),
    }));
  }

  return {
    settings: { disclaimerAcceptedAt: createPastTimestamp(TARGETS[0].ageDays) },
    targets: TARGETS.map(({ ageDays, ...target }) => ({
      ...target,
      currency: 'USD',
      startAt: createPastTimestamp(ageDays),
      archived: false,
      createdAt: createPastTimestamp(ageDays),
    })),
    slips: createDatedRecords('slip', SLIPS),
    skips: createDatedRecords('skip', SKIPS),
    reasonCards: REASON_CARDS,
    progressPhotos: PROGRESS_PHOTOS.map(({ ageDays, ...photo }) => ({
      ...photo,
      takenAt: getRecordedDate(createPastTimestamp(ageDays)),
    })),
    cravings: TARGETS.flatMap(createCravings),
  };
}
