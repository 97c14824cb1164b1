import { screen } from '@testing-library/react-native';
import { COMPLETE_RECORDS } from '../../test/completeRecords';
import { renderApp, restartApp } from '../../test/renderApp';
import { parseCsv, parseCsvArchive, readSharedFile } from '../../test/sharedFiles';
import { pressButton } from '../../test/userActions';

const JANUARY_5 = '2027-01-05T22:00:00.000-05:00';
const JANUARY_6 = '2027-01-06T22:00:00.000-05:00';
const JANUARY_7 = '2027-01-07T22:00:00.000-05:00';

// prettier-ignore
const EXPECTED_FILES = {
  'targets.csv': [
    ['id', 'name', 'emoji', 'unitPrice', 'unitsPerDay', 'currency', 'startAt', 'archived', 'createdAt', 'goalName', 'goalAmount'],
    ['soda', 'Soda', '🥤', '2.5', '2', 'USD', JANUARY_5, 'false', JANUARY_5, 'Bike', '400'],
  ],
  'past-prices.csv': [
    ['targetId', 'targetName', 'unitPrice', 'unitsPerDay', 'currency', 'endAt'],
    ['soda', 'Soda', '2', '1.5', 'USD', JANUARY_6],
  ],
  'slips.csv': [
    ['id', 'targetId', 'targetName', 'at', 'note', 'cravingId'],
    ['slip', 'soda', 'Soda', JANUARY_7, 'Party', 'craving'],
  ],
  'cravings.csv': [
    ['id', 'targetId', 'targetName', 'startedAt', 'durationSec', 'outcome', 'place', 'feelings', 'intensity', 'note'],
    ['craving', 'soda', 'Soda', JANUARY_7, '90', 'slipped', 'Café', 'upset,tired', '4', 'Late 🌙'],
  ],
  'skips.csv': [
    ['id', 'targetId', 'targetName', 'at', 'amount'],
    ['skip', 'soda', 'Soda', JANUARY_7, '3.25'],
  ],
  'reason-cards.csv': [
    ['id', 'caption', 'order'],
    ['card-0', 'Caption 0', '0'],
  ],
  'progress-photos.csv': [
    ['id', 'takenAt', 'label'],
    ['before', '2026-12-01', 'Day one'],
    ['after', '2027-01-01', ''],
  ],
  'badges.csv': [
    ['id', 'targetId', 'targetName', 'milestoneDays', 'earnedAt'],
    ['badge', 'soda', 'Soda', '1', JANUARY_6],
  ],
  'settings.csv': [
    ['disclaimerAcceptedAt', 'defaultCurrency', 'appearance', 'hapticsEnabled', 'tonesEnabled', 'widgetTargetId'],
    [JANUARY_5, 'USD', 'system', 'true', 'false', ''],
  ],
};

let services;

beforeEach(async () => {
  services = await renderApp(COMPLETE_RECORDS);
  await pressButton('Settings');
});

test('opens the share sheet with a ZIP file', async () => {
  await pressButton(/Export to CSV/);

  expect(services.shareCacheFile).toHaveBeenCalledWith('exports/sugartide-export-2027-01-08.zip', {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});

test('writes a header row and every record to each file', async () => {
  await pressButton(/Export to CSV/);

  expect(parseCsvArchive(readSharedFile(services))).toEqual(EXPECTED_FILES);
});

test('shares a single CSV', async () => {
  await pressButton('Export a single CSV');

  await pressButton('Slips');

  expect(parseCsv(readSharedFile(services))).toEqual(EXPECTED_FILES['slips.csv']);
});

test('shows no message when the share sheet closes', async () => {
  await pressButton(/Export to CSV/);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows a message when sharing fails', async () => {
  services.shareCacheFile.mockRejectedValue(new Error('No activity'));

  await pressButton(/Export to CSV/);

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be shared/);
});

test('ignores a second tap while the share sheet is open', async () => {
  services.shareCacheFile.mockReturnValue(new Promise(() => {}));

  await pressButton(/Export to CSV/);
  await pressButton(/Export to CSV/);

  expect(services.shareCacheFile).toHaveBeenCalledTimes(1);
});

test('deletes the exported file at the next launch', async () => {
  await pressButton(/Export to CSV/);

  await restartApp(services);

  expect(services.cacheFiles.files.size).toBe(0);
});
