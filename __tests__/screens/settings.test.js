import { screen } from '@testing-library/react-native';
import { EMPTY_STATE } from '../../domain/emptyState';
import { COMPLETE_RECORDS } from '../../test/completeRecords';
import { readStoredState } from '../../test/fakeServices';
import { failStorageWrites } from '../../test/faults';
import { renderApp } from '../../test/renderApp';
import { openLink, pressButton, pressControl, typeText } from '../../test/userActions';

let services;

beforeEach(async () => {
  services = await renderApp(COMPLETE_RECORDS, '/settings');
});

test('uses the chosen currency for new targets', async () => {
  await pressButton(/Currency/);
  await pressControl('radio', /AED/);

  await openLink('/targets/new');

  expect(screen.getByRole('button', { name: 'Currency: AED' })).toBeVisible();
});

test('applies a forced appearance to the app and to native views', async () => {
  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F3F6F6' });
  expect(services.applyAppearance).toHaveBeenLastCalledWith('dark', '#0D1012');
});

test.each([
  [/Haptics/, { hapticsEnabled: false }],
  [/Tones/, { tonesEnabled: true }],
])('stores the switch %s', async (switchName, expectedSettings) => {
  await pressControl('switch', switchName);

  expect((await readStoredState(services)).settings).toMatchObject(expectedSettings);
});

test('reports a setting that cannot be saved', async () => {
  failStorageWrites(services);

  await pressControl('switch', /Tones/);

  expect(screen.getByRole('alert')).toHaveTextContent(/didn’t save/);
});

describe('delete all', () => {
  async function confirmDeletion(typedText = 'DELETE') {
    await pressButton('Delete all data');
    await typeText('Type DELETE to confirm', typedText);
    await pressButton('Delete everything');
  }

  test.each(['DELETE', 'delete', 'Delete '])(
    'returns to First launch after typing "%s"',
    async (typedText) => {
      await confirmDeletion(typedText);

      expect(screen.getByText('Welcome to Sugartide')).toBeVisible();
    },
  );

  test('deletes nothing without the confirmation word', async () => {
    await confirmDeletion('delet');

    expect(await readStoredState(services)).toMatchObject(COMPLETE_RECORDS);
  });

  test('leaves no record in storage', async () => {
    await confirmDeletion();

    expect(await readStoredState(services)).toEqual(EMPTY_STATE);
    expect([...services.keyValueStore.values.values()].join()).not.toContain('"id"');
  });

  test('leaves no photo, export or cached image', async () => {
    await pressButton(/Export to CSV/);

    await confirmDeletion();

    expect([...services.documentFiles.files, ...services.cacheFiles.files]).toEqual([]);
    expect(services.images.clearCaches).toHaveBeenCalled();
  });

  test('keeps the photos when the records cannot be deleted', async () => {
    failStorageWrites(services);

    await confirmDeletion();

    expect(services.documentFiles.files.size).toBe(4);
  });

  test('leads to an empty Home after the disclaimer is accepted again', async () => {
    await confirmDeletion();

    await pressButton('I understand');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Add your first target' })).toBeVisible();
  });
});
