import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

/** While `isEnabled`, holds a close button, Android back or iOS swipe until the user confirms. */
export function useExitGuard(isEnabled) {
  const [isReleased, setIsReleased] = useState(false);
  const [blockedExit, setBlockedExit] = useState(null);
  const disablePrevention = usePreventRemove(isEnabled && !isReleased, setBlockedExit);

  function cancelExit() {
    setBlockedExit(null);
  }

  function releaseGuard() {
    setIsReleased(true);
    disablePrevention();
  }

  function confirmExit() {
    setBlockedExit(null);
    releaseGuard();
    blockedExit.repeat();
  }

  return { isExitBlocked: blockedExit !== null, cancelExit, confirmExit, releaseGuard };
}
