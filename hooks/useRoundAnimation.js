import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { ROUND_DURATION_MS } from '../constants/cravings';
import { subscribeToForeground } from '../context/foreground';
import { calculateTimerState } from '../domain/cravings';

/** Returns a shared value that follows the round's elapsed milliseconds on the UI thread. */
export function useRoundAnimation(activeCraving) {
  const elapsedTime = useSharedValue(0);

  useEffect(() => {
    function synchronizeAnimation() {
      const { elapsedMs } = calculateTimerState(activeCraving, Date.now());
      elapsedTime.set(elapsedMs);
      elapsedTime.set(
        withTiming(ROUND_DURATION_MS, {
          duration: ROUND_DURATION_MS - elapsedMs,
          easing: Easing.linear,
          // The value is a clock: under Reduce Motion the default would jump to the end.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }

    synchronizeAnimation();
    return subscribeToForeground(synchronizeAnimation);
  }, [activeCraving, elapsedTime]);

  return elapsedTime;
}
