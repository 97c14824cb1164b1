import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ICON_SIZE, MIN_TOUCH_SIZE, RADII } from '../../design/metrics';
import { OVERLAY_COLORS } from '../../design/palettes';
import { clampNumber } from '../../utils/clampNumber';

const INITIAL_PERCENT = 50;
const ACTION_PERCENT_DELTAS = { increment: 10, decrement: -10 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_PERCENT_DELTAS).map((name) => ({ name }));

/** Shows `before` to the left of a draggable divider and `after` to its right. */
export function ComparisonSlider({ width, before, after }) {
  const percent = useSharedValue(INITIAL_PERCENT);
  const [settledPercent, setSettledPercent] = useState(INITIAL_PERCENT);

  const dragGesture = usePanGesture({
    // Activates before the zoom pan and the scroll view around it.
    minDistance: 0,
    onUpdate: ({ changeX }) => {
      'worklet';
      percent.set(clampNumber(percent.get() + (100 * changeX) / width, 0, 100));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setSettledPercent, Math.round(percent.get()));
    },
  });

  function stepDivider({ nativeEvent: { actionName } }) {
    const nextPercent = clampNumber(settledPercent + ACTION_PERCENT_DELTAS[actionName], 0, 100);
    percent.set(nextPercent);
    setSettledPercent(nextPercent);
  }

  // The clip moves right and its content moves back, so that dragging needs no layout pass.
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (width * percent.get()) / 100 }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (-width * percent.get()) / 100 }],
  }));

  return (
    <View style={styles.layer}>
      {before}
      <Animated.View style={[styles.layer, dividerStyle]}>
        <Animated.View style={[styles.layer, contentStyle]}>{after}</Animated.View>
      </Animated.View>
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          accessible
          // On iOS, role="slider" does not set the adjustable trait that VoiceOver's swipes need.
          accessibilityRole="adjustable"
          aria-label="Comparison divider"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={settledPercent}
          aria-valuetext={`${settledPercent}% of the earlier photo`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepDivider}
          style={[styles.divider, dividerStyle]}
        >
          <View style={styles.line} />
          <View style={styles.handle}>
            <MoveHorizontal size={ICON_SIZE} color={OVERLAY_COLORS.scrim} />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: OVERLAY_COLORS.foreground,
  },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.round,
    backgroundColor: OVERLAY_COLORS.foreground,
  },
});
