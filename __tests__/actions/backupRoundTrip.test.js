import * as fc from 'fast-check';
import { restoreBackup, shareBackup } from '../../actions/backup';
import { createPickedFile, ignoreProgress, inlinePhotos } from '../../test/backupFiles';
import {
  buildBadge,
  buildCraving,
  buildProgressPhoto,
  buildReasonCards,
  buildSkip,
  buildSlip,
  buildTarget,
  NOW_MS,
} from '../../test/builders';
import { COMPLETE_RECORDS } from '../../test/completeRecords';
import { createTestDependencies, readStoredState } from '../../test/fakeServices';
import { readSharedFile } from '../../test/sharedFiles';
import { createTimestamp } from '../../utils/timestamps';

const text = fc
  .string({ unit: 'binary', maxLength: 40 })
  .map((value) => value.trim() || 'a"\\\n\u2028b');
const optionalText = fc.option(text);
const amount = fc.integer({ min: 1, max: 999_999 }).map((centCount) => centCount / 100);
// Includes times after NOW_MS, which a restore must accept.
const timestamp = fc.integer({ min: 0, max: 2 * NOW_MS }).map(createTimestamp);

function createRecordsArbitrary(buildRecord, fieldArbitraries) {
  return fc.array(fc.record(fieldArbitraries).map(buildRecord));
}

const stateArbitrary = fc.record({
  targets: fc
    .record({
      name: text,
      unitPrice: amount,
      startAt: timestamp,
      archived: fc.boolean(),
      pastPrices: fc.array(
        fc.record({ unitPrice: amount, unitsPerDay: fc.nat(50), endAt: timestamp }),
      ),
      goal: fc.option(fc.record({ name: text, amount })),
    })
    .map((fields) => [buildTarget(fields)]),
  slips: createRecordsArbitrary(buildSlip, { at: timestamp, note: optionalText }),
  cravings: createRecordsArbitrary(buildCraving, {
    startedAt: timestamp,
    outcome: fc.constantFrom('riddenOut', 'slipped', 'abandoned'),
    place: optionalText,
    feelings: fc.shuffledSubarray(['hungry', 'upset', 'lonely', 'tired']),
    intensity: fc.option(fc.integer({ min: 1, max: 5 })),
    note: optionalText,
  }),
  skips: createRecordsArbitrary(buildSkip, {
    at: timestamp,
    amount,
    photoPath: fc.option(fc.uuid().map((id) => `photos/${id}.jpg`)),
  }),
  reasonCards: fc.nat(5).map((count) => buildReasonCards(count)),
  progressPhotos: createRecordsArbitrary(buildProgressPhoto, { label: optionalText }),
  badges: createRecordsArbitrary(buildBadge, { earnedAt: timestamp }),
  settings: fc.record({
    appearance: fc.constantFrom('system', 'light', 'dark'),
    tonesEnabled: fc.boolean(),
  }),
});

async function transferBackup(source, destination) {
  await shareBackup(source, ignoreProgress);
  await restoreBackup(
    destination,
    createPickedFile(readSharedFile(source.services)),
    ignoreProgress,
  );
}

test('restoring a backup returns the same records and the same photo bytes', async () => {
  await fc.assert(
    fc.asyncProperty(stateArbitrary, fc.gen(), async (stateOverrides, generateValue) => {
      const source = await createTestDependencies(stateOverrides);
      const { files } = source.services.documentFiles;
      for (const path of files.keys()) {
        files.set(path, Buffer.from(generateValue(fc.uint8Array, { size: 'large' })));
      }
      const destination = await createTestDependencies(COMPLETE_RECORDS);

      await transferBackup(source, destination);

      expect(
        inlinePhotos(await readStoredState(destination.services), destination.services),
      ).toEqual(inlinePhotos(source.store.getState(), source.services));
    }),
  );
});

test('a record whose photo file is missing is backed up and restored', async () => {
  const source = await createTestDependencies({ reasonCards: buildReasonCards(2) });
  source.services.documentFiles.files.delete('photos/card-0.jpg');
  const destination = await createTestDependencies();

  await transferBackup(source, destination);

  expect(destination.store.getState().reasonCards).toHaveLength(2);
});
