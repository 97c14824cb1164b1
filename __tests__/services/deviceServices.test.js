// These tests run expo-file-system's JavaScript over the in-memory native mock that it ships.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Appearance, Platform } from 'react-native';
import { createDeviceServices } from '../../services/deviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const nativeModule = { writeWidgetSnapshot: jest.fn(), excludeFromBackup: jest.fn() };
const EXPECTED_EXCLUSIONS = Platform.select({
  ios: [[expect.stringMatching(/\/document\/photos\/?$/)]],
  android: [],
});

let services;

beforeEach(() => {
  services = createDeviceServices(nativeModule);
});

afterEach(() => services.documentFiles.deleteDirectory('photos'));

async function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  await file.write(text);
  return file;
}

describe('files', () => {
  test('copies a file into a directory that does not exist yet', async () => {
    await services.documentFiles.copyFile(
      (await writeCacheFile('source.jpg', 'abc')).uri,
      'photos/a.jpg',
    );

    expect(await services.documentFiles.readBase64('photos/a.jpg')).toBe('YWJj');
  });

  test('decodes base64 when writing', async () => {
    await services.documentFiles.writeBase64('photos/a.jpg', 'YWJj');

    expect(services.documentFiles.getSize('photos/a.jpg')).toBe(3);
  });

  test('lists files by relative path', async () => {
    await services.documentFiles.writeBase64('photos/a.jpg', 'YWJj');

    expect(await services.documentFiles.listFiles('photos')).toEqual(['photos/a.jpg']);
  });

  test('lists a missing directory as empty', async () => {
    expect(await services.documentFiles.listFiles('missing')).toEqual([]);
  });

  test('deletes a file, and accepts a second deletion', async () => {
    await services.documentFiles.writeBase64('photos/a.jpg', 'YWJj');

    await services.documentFiles.deleteFile('photos/a.jpg');
    await services.documentFiles.deleteFile('photos/a.jpg');

    expect(services.documentFiles.hasFile('photos/a.jpg')).toBe(false);
  });

  test('a writer replaces a longer file', async () => {
    const file = await writeCacheFile('export.csv', 'previous content');

    const fileWriter = await services.cacheFiles.openWriter('export.csv');
    await fileWriter.writeBytes(Uint8Array.of(97));
    await fileWriter.writeBytes(Uint8Array.of(98));
    fileWriter.close();

    expect(await file.text()).toBe('ab');
  });

  test('shares a cache file by its URI', async () => {
    await services.shareCacheFile('exports/a.zip', { mimeType: 'application/zip' });

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/exports/a.zip', {
      mimeType: 'application/zip',
    });
  });
});

describe('pickFile', () => {
  async function pickText(text) {
    const result = await writeCacheFile('picked.jsonl', text);
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result });
    return { nativeFile: result, pickedFile: await services.pickFile() };
  }

  test('reads the file in parts', async () => {
    const reader = (await pickText('abc')).pickedFile.openReader();

    const parts = [await reader.readBytes(2), await reader.readBytes(2), await reader.readBytes(2)];

    expect(parts.map((bytes) => [...bytes])).toEqual([[97, 98], [99], []]);
  });

  test('deletes the temporary copy on iOS, and never the user’s file on Android', async () => {
    const { nativeFile, pickedFile } = await pickText('abc');

    pickedFile.release();

    expect(nativeFile.exists).toBe(Platform.OS === 'android');
  });

  test('resolves to null when cancelled', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

    expect(await services.pickFile()).toBeNull();
  });
});

describe('iCloud backup', () => {
  test('excludes the photo directory at launch, on iOS only', () => {
    expect(nativeModule.excludeFromBackup.mock.calls).toEqual(EXPECTED_EXCLUSIONS);
  });

  test('excludes the photo directory when it is created, on iOS only', async () => {
    nativeModule.excludeFromBackup.mockClear();

    await services.documentFiles.writeBase64('photos/a.jpg', 'YWJj');

    expect(nativeModule.excludeFromBackup.mock.calls).toEqual(EXPECTED_EXCLUSIONS);
  });
});

test.each([
  [{ targetId: 'soda' }, '{"targetId":"soda"}'],
  [null, null],
])('passes the widget snapshot %j to the native module as %j', (snapshot, expectedArgument) => {
  services.writeWidgetSnapshot(snapshot);

  expect(nativeModule.writeWidgetSnapshot).toHaveBeenCalledWith(expectedArgument);
});

test.each([
  ['system', 'auto'],
  ['dark', 'dark'],
])('applies the appearance %s as the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  services.applyAppearance(appearance, '#0D1012');

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
