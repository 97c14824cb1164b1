import { useState } from 'react';
import { useDependencies } from '../context/DependenciesContext';

/**
 * Returns expo-image props for a stored photo, or null when its file is missing or cannot be
 * decoded.
 */
export function usePhotoSource(photoPath) {
  const { documentFiles } = useDependencies().services;
  // Holds a path rather than a flag, because FlashList reuses a row for other photos.
  const [undecodablePath, setUndecodablePath] = useState(null);

  if (photoPath === undecodablePath || !documentFiles.hasFile(photoPath)) {
    return null;
  }
  return {
    source: { uri: documentFiles.getUri(photoPath) },
    // The default disk cache would keep a copy after the photo is deleted.
    cachePolicy: 'memory',
    recyclingKey: photoPath,
    onError: () => setUndecodablePath(photoPath),
  };
}
