import { useEffect, useState } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { subscribeToForeground } from '../context/foreground';

/**
 * Returns whether the camera permission is denied, and checks again on return from system settings.
 */
export function useCameraDenial() {
  const { photoPicker } = useDependencies().services;
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    function checkPermission() {
      photoPicker.isCameraDenied().then(setIsDenied);
    }

    checkPermission();
    return subscribeToForeground(checkPermission);
  }, [photoPicker]);

  return isDenied;
}
