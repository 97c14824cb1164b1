import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import {
  BREATH_DURATION_MS,
  INHALE_DURATION_MS,
  ROUND_DURATION_MS,
} from '../../constants/cravings';
import { usePalette } from '../../context/PaletteContext';
import { RADII } from '../../design/metrics';
import { CAPPED_FONT_SCALE } from '../../design/textStyles';
import { useRoundAnimation } from '../../hooks/useRoundAnimation';
import { formatCount, pluralizeNoun } from '../../utils/numberText';
import { StyledText } from '../ui/StyledText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_RING_SIZE = 284;
const MAX_WINDOW_HEIGHT_RATIO = 0.32;
const RING_PROPS = { cx: 50, cy: 50, r: 48, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;
const EXHALED_SCALE = 0.66;

export function BreathingRing({ activeCraving, remainingSec }) {
  const palette = usePalette();
  const size = Math.min(MAX_RING_SIZE, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
  const isMotionReduced = useReducedMotion();
  const elapsedTime = useRoundAnimation(activeCraving);

  const countdownProps = useAnimatedProps(() => ({
    strokeDashoffset: (CIRCUMFERENCE * elapsedTime.get()) / ROUND_DURATION_MS,
  }));
  const breathStyle = useAnimatedStyle(() => {
    const angle = interpolate(
      elapsedTime.get() % BREATH_DURATION_MS,
      [0, INHALE_DURATION_MS, BREATH_DURATION_MS],
      [0, Math.PI, 2 * Math.PI],
    );
    const scale = interpolate(Math.cos(angle), [-1, 1], [1, EXHALED_SCALE]);
    return { transform: [{ scale: isMotionReduced ? 1 : scale }] };
  });

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(remainingSec, 'second')} left`}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING_PROPS} stroke={palette.divider} />
          <AnimatedCircle
            {...RING_PROPS}
            stroke={palette.accent}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={countdownProps}
          />
        </Svg>
      </View>
      <View style={[styles.disc, { opacity: 0.1, backgroundColor: palette.accent }]} />
      <Animated.View
        style={[styles.disc, { opacity: 0.18, backgroundColor: palette.accent }, breathStyle]}
      />
      <StyledText variant="hero" maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
        {remainingSec}
      </StyledText>
      <StyledText color="secondary">{pluralizeNoun(remainingSec, 'second')} left</StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  disc: { position: 'absolute', inset: '10%', borderRadius: RADII.round },
});
