import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { images } from '../../services/images';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: jest.requireActual('expo-image-manipulator').SaveFormat,
  ImageManipulator: { manipulate: jest.fn() },
}));

const image = { saveAsync: jest.fn(), release: jest.fn() };
const context = { renderAsync: async () => image, release: jest.fn() };

beforeEach(() => {
  ImageManipulator.manipulate.mockReturnValue(context);
  image.saveAsync.mockResolvedValue({ uri: 'file:///encoded.jpg' });
});

test('encodeJpeg decodes at no more than 1600 px', async () => {
  await images.encodeJpeg('file:///source.heic');

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///source.heic', {
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

test('encodeJpeg returns the URI of a JPEG', async () => {
  expect(await images.encodeJpeg('file:///source.heic')).toBe('file:///encoded.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('encodeJpeg releases the native bitmaps when saving fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(images.encodeJpeg('file:///source.heic')).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('clearCaches clears the memory and disk caches', async () => {
  await images.clearCaches();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
