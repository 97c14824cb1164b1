import { useMemo, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../constants/time';
import { subscribeToForeground } from '../context/foreground';

function createClock(intervalMs, originMs) {
  let nowMs = Date.now();

  function subscribe(listener) {
    let timeoutId;

    function scheduleUpdate() {
      const intervalCount = Math.floor((nowMs - originMs) / intervalMs) + 1;
      timeoutId = setTimeout(updateTime, originMs + intervalCount * intervalMs - Date.now());
    }

    function updateTime() {
      clearTimeout(timeoutId);
      nowMs = Date.now();
      scheduleUpdate();
      listener();
    }

    scheduleUpdate();
    const unsubscribeFromForeground = subscribeToForeground(updateTime);
    return () => {
      clearTimeout(timeoutId);
      unsubscribeFromForeground();
    };
  }

  return { subscribe, getTime: () => nowMs };
}

/**
 * Returns the current epoch milliseconds. It updates at each multiple of `intervalMs` after
 * `originMs`, and on return to the foreground, because timers stop in the background.
 */
export function useCurrentTime(intervalMs = MINUTE_MS, originMs = 0) {
  const clock = useMemo(() => createClock(intervalMs, originMs), [intervalMs, originMs]);
  return useSyncExternalStore(clock.subscribe, clock.getTime);
}
