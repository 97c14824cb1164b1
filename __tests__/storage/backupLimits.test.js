import { shareBackup } from '../../actions/backup';
import { readBackup } from '../../storage/backup/readBackup';
import { createBackupText, createPickedFile, ignoreProgress } from '../../test/backupFiles';
import { buildCravings, buildProgressPhoto } from '../../test/builders';
import { createTestDependencies } from '../../test/fakeServices';

function readFile(file) {
  return readBackup(file, { onProgress: ignoreProgress });
}

describe('reading', () => {
  test('refuses a file above 2 GB without opening it', async () => {
    await expect(readFile({ byteCount: 2_000_000_001 })).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
  });

  test('refuses a line above 16 MB', async () => {
    await expect(readFile(createPickedFile('{'.repeat(16_000_001)))).rejects.toMatchObject({
      code: 'lineTooLong',
    });
  });

  test('refuses more than 100,000 records', async () => {
    const [headerLine, targetLine] = (await createBackupText()).split('\n');
    const file = createPickedFile(headerLine + `\n${targetLine}`.repeat(100_001));

    await expect(readFile(file)).rejects.toMatchObject({ code: 'tooManyRecords' });
  });
});

describe('writing', () => {
  test.each([
    ['fileTooLarge', 151, 10_000_000],
    ['lineTooLong', 1, 12_000_000],
  ])('refuses with %s for %d photos of %d bytes', async (code, photoCount, byteCount) => {
    const dependencies = await createTestDependencies({
      progressPhotos: Array.from({ length: photoCount }, () => buildProgressPhoto()),
    });
    jest.spyOn(dependencies.services.documentFiles, 'getSize').mockReturnValue(byteCount);

    await expect(shareBackup(dependencies, ignoreProgress)).rejects.toMatchObject({ code });
  });

  test('refuses more than 100,000 records and leaves no file', async () => {
    const dependencies = await createTestDependencies({ cravings: buildCravings(100_000) });

    await expect(shareBackup(dependencies, ignoreProgress)).rejects.toMatchObject({
      code: 'tooManyRecords',
    });

    expect(dependencies.services.cacheFiles.files.size).toBe(0);
  });
});
