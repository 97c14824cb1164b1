// Relative to the document directory.
export const PHOTO_DIRECTORY = 'photos';
// Relative to the cache directory.
export const EXPORT_DIRECTORY = 'exports';
export const MAX_PHOTO_DIMENSION_PX = 1600;
