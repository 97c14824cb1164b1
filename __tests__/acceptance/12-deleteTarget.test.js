import { screen } from '@testing-library/react-native';
import { COMPLETE_RECORDS } from '../../test/completeRecords';
import { readStoredState } from '../../test/fakeServices';
import { renderApp } from '../../test/renderApp';
import { parseCsvArchive, readSharedFile } from '../../test/sharedFiles';
import { pressButton } from '../../test/userActions';

let services;

beforeEach(async () => {
  services = await renderApp(COMPLETE_RECORDS);
  await pressButton(/Soda/);
  await pressButton('Edit target');
  await pressButton('Delete target');
  await pressButton('Delete');
});

test('returns to the empty Home', () => {
  expect(screen.getByRole('button', { name: 'Add your first target' })).toBeVisible();
});

test('removes the target and its records', async () => {
  expect(await readStoredState(services)).toMatchObject({
    targets: [],
    slips: [],
    cravings: [],
    skips: [],
    badges: [],
  });
});

test('deletes its skips’ photos and no others', () => {
  expect([...services.documentFiles.files.keys()]).toEqual([
    'photos/card-0.jpg',
    'photos/before.jpg',
    'photos/after.jpg',
  ]);
});

test('leaves the target out of the export', async () => {
  await pressButton('Settings');

  await pressButton(/Export to CSV/);

  expect(JSON.stringify(parseCsvArchive(readSharedFile(services)))).not.toMatch(/soda/i);
});
