import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '../design/metrics';
import { clampNumber } from '../utils/clampNumber';

const MIN_SCALE = 1;
const MAX_SCALE = 4;

/** Limits `offset` so that content of `length` points at `scale` still covers its frame. */
function clampOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clampNumber(offset, -maxOffset, maxOffset);
}

/** Returns a pinch and pan gesture and the transform it drives, for frames of the given size. */
export function usePhotoZoom(frameWidth, frameHeight) {
  const scale = useSharedValue(MIN_SCALE);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const [settledScale, setSettledScale] = useState(MIN_SCALE);

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clampNumber(scale.get() * scaleChange, MIN_SCALE, MAX_SCALE));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setSettledScale, scale.get());
    },
  });
  const panGesture = usePanGesture({
    enabled: settledScale > MIN_SCALE,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, frameWidth, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, frameHeight, scale.get()));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), frameWidth, scale.get()) },
      { translateY: clampOffset(offsetY.get(), frameHeight, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  function changeScale(scaleDelta) {
    const nextScale = clampNumber(settledScale + scaleDelta, MIN_SCALE, MAX_SCALE);
    scale.set(withTiming(nextScale, { duration: TRANSITION_DURATION_MS }));
    setSettledScale(nextScale);
  }

  return {
    gesture,
    zoomStyle,
    changeScale,
    canZoomIn: settledScale < MAX_SCALE,
    canZoomOut: settledScale > MIN_SCALE,
  };
}
