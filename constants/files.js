// Relative to the document directory.
export const PHOTO_DIRECTORY = 'photos';
export const MAX_PHOTO_DIMENSION_PX = 1600;
