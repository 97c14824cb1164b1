import { screen } from '@testing-library/react-native';
import { createBackupText, createPickedFile } from '../../test/backupFiles';
import { COMPLETE_RECORDS } from '../../test/completeRecords';
import { createTestDependencies } from '../../test/fakeServices';
import { truncateChunk } from '../../test/faults';
import { launchApp, restartApp } from '../../test/renderApp';
import { pressButton, typeText } from '../../test/userActions';

async function launchWithUnreadable(collectionName) {
  const { services } = await createTestDependencies(COMPLETE_RECORDS);
  const unreadableKey = truncateChunk(services.keyValueStore, collectionName);
  await launchApp(services);
  return { services, unreadableKey };
}

async function continueWithReadableRecords() {
  await pressButton('Continue with readable records');
  await pressButton('Continue');
}

test('continues to Home with the readable records', async () => {
  await launchWithUnreadable('slips');

  await continueWithReadableRecords();

  expect(screen.getByText('Soda')).toBeVisible();
});

test('keeps an unreadable value and its photos through a restart', async () => {
  const { services, unreadableKey } = await launchWithUnreadable('skips');
  const expectedValue = services.keyValueStore.values.get(unreadableKey);
  await continueWithReadableRecords();

  await restartApp(services);

  expect(services.keyValueStore.values.get(unreadableKey)).toBe(expectedValue);
  expect(services.documentFiles.hasFile('photos/skip.jpg')).toBe(true);
});

test('keeps the records of an unreadable target under a substitute', async () => {
  await launchWithUnreadable('targets');
  await continueWithReadableRecords();

  await pressButton(/Recovered target 1/);

  expect(screen.getByText('After a streak of 2d 0h')).toBeOnTheScreen();
});

test('restores a backup over unreadable data', async () => {
  const { services } = await launchWithUnreadable('targets');
  services.pickFile.mockResolvedValue(createPickedFile(await createBackupText()));

  await pressButton('Restore a backup');
  await pressButton('Replace and restore');

  expect(screen.getByText('$15.00 saved')).toBeVisible();
});

test('starts over after a typed confirmation, removing the unreadable value', async () => {
  const { services, unreadableKey } = await launchWithUnreadable('slips');

  await pressButton('Start over');
  await typeText('Type DELETE to confirm', 'delete');
  await pressButton('Delete everything');

  expect(screen.getByText('Welcome to Sugartide')).toBeVisible();
  expect(services.keyValueStore.values.has(unreadableKey)).toBe(false);
});
