import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MAX_PHOTO_DIMENSION_PX } from '../constants/files';

const JPEG_QUALITY = 0.8;

/** Resolves to the URI of an upright, downscaled copy. Re-encoding drops EXIF, GPS included. */
async function encodeJpeg(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_DIMENSION_PX,
    maxHeight: MAX_PHOTO_DIMENSION_PX,
  });
  let image;
  try {
    image = await context.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image?.release();
    context.release();
  }
}

function clearCaches() {
  return Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const images = { encodeJpeg, clearCaches };
