import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext';
import { CELEBRATION_DURATION_MS, RADII } from '../../design/metrics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFeedbackCue } from '../../hooks/useFeedbackCue';

const PARTICLE_COUNT = 14;

function Particle({ index, radius, progress }) {
  const palette = usePalette();
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = index % 2 === 0 ? radius : radius * 0.78;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
    ],
  }));
  return (
    <Animated.View style={[styles.particle, { backgroundColor: palette.accent }, animatedStyle]} />
  );
}

/**
 * Scales `children` in amid particles that travel `radius` points, plays the success haptic and
 * speaks `announcement`. Under Reduce Motion the animation jumps to its still last frame.
 */
export function Celebration({ announcement, radius, children }) {
  const progress = useSharedValue(0);
  useFeedbackCue('success');
  useAnnouncement(announcement);

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: CELEBRATION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.6, 1], [0.4, 1.12, 1]) }],
  }));

  return (
    <View aria-hidden testID="celebration" style={styles.container}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} radius={radius} progress={progress} />
      ))}
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 8, borderRadius: RADII.round },
});
