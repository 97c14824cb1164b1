import { screen } from '@testing-library/react-native';
import { createBackupText, createPickedFile } from '../../test/backupFiles';
import { buildSecondTarget } from '../../test/builders';
import { COMPLETE_RECORDS } from '../../test/completeRecords';
import { readStoredState } from '../../test/fakeServices';
import { failStorageWrites } from '../../test/faults';
import { launchApp, renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';

function renderSettings() {
  return renderApp({ targets: [buildSecondTarget()] }, '/settings');
}

async function pickBackup(services, changeText = (text) => text) {
  const file = createPickedFile(changeText(await createBackupText(COMPLETE_RECORDS)));
  services.pickFile.mockResolvedValue(file);
  await pressButton('Restore a backup');
  return file;
}

describe('saving', () => {
  test('opens the share sheet with one dated file', async () => {
    const services = await renderSettings();

    await pressButton(/Save a backup/);

    expect(services.shareCacheFile).toHaveBeenCalledWith(
      'exports/sugartide-backup-2027-01-08.jsonl',
      {
        mimeType: 'application/octet-stream',
        UTI: 'public.data',
      },
    );
  });

  test('shows progress while photos are read', async () => {
    const services = await renderApp(COMPLETE_RECORDS, '/settings');
    jest.spyOn(services.documentFiles, 'readBase64').mockReturnValue(new Promise(() => {}));

    await pressButton(/Save a backup/);

    expect(screen.getByRole('progressbar')).toHaveTextContent('Preparing your backup: 29%');
  });

  test('names the limit that a backup would exceed', async () => {
    const services = await renderApp(COMPLETE_RECORDS, '/settings');
    jest.spyOn(services.documentFiles, 'getSize').mockReturnValue(20_000_000);

    await pressButton(/Save a backup/);

    expect(screen.getByRole('alert')).toHaveTextContent(/16 MB/);
  });
});

describe('restoring', () => {
  test('previews what the backup holds', async () => {
    await pickBackup(await renderSettings());

    for (const text of ['1 target', '1 slip', '1 craving', '1 skipped treat', '4 photos']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('changes nothing when the preview is cancelled', async () => {
    const services = await renderSettings();
    await pickBackup(services);

    await pressButton('Cancel');

    expect((await readStoredState(services)).targets).toMatchObject([{ name: 'Cake' }]);
    expect(services.documentFiles.files.size).toBe(0);
  });

  test('releases the picked file when the dialog closes', async () => {
    const file = await pickBackup(await renderSettings());

    await pressButton('Cancel');

    expect(file.release).toHaveBeenCalledTimes(1);
  });

  test('shows progress while photos are written', async () => {
    const services = await renderSettings();
    jest.spyOn(services.documentFiles, 'writeBase64').mockReturnValue(new Promise(() => {}));
    await pickBackup(services);

    await pressButton('Replace and restore');

    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  test('replaces the targets on Home', async () => {
    await pickBackup(await renderSettings());

    await pressButton('Replace and restore');
    await pressButton('OK');
    await pressButton('Back');

    expect(screen.getByText('Soda')).toBeVisible();
    expect(screen.queryByText('Cake')).toBeNull();
  });

  test('updates the widget', async () => {
    const services = await renderSettings();
    await pickBackup(services);

    await pressButton('Replace and restore');

    expect(services.writeWidgetSnapshot.mock.lastCall).toMatchObject([{ targetName: 'Soda' }]);
  });

  test('leads from First launch to Home', async () => {
    await pickBackup(await launchApp());

    await pressButton('Replace and restore');

    expect(screen.getByText('Soda')).toBeVisible();
  });

  test.each([
    [/cut short/, (text) => text.slice(0, 900)],
    [/is empty/, () => ''],
    [/isn’t a Sugartide backup/, () => 'Hello'],
    [/newer Sugartide/, (text) => text.replace('"formatVersion":1', '"formatVersion":9')],
    [/“unitPrice” on line 2/, (text) => text.replace('2.5', '"2,50"')],
  ])('explains a bad file with %s', async (expectedMessage, changeText) => {
    await pickBackup(await renderSettings(), changeText);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('reports a restore that cannot be saved', async () => {
    const services = await renderSettings();
    await pickBackup(services);
    failStorageWrites(services);

    await pressButton('Replace and restore');

    expect(screen.getByText('Nothing was changed')).toBeVisible();
  });

  test('shows no dialog when the picker is cancelled', async () => {
    await renderSettings();

    await pressButton('Restore a backup');

    expect(screen.queryByRole('heading', { name: /backup\?|your backup|Nothing/ })).toBeNull();
  });
});
