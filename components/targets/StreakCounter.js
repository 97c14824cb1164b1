import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../design/metrics';
import { CAPPED_FONT_SCALE, TEXT_STYLES } from '../../design/textStyles';
import { formatSpokenDuration, splitDuration } from '../../utils/durationText';
import { Row } from '../ui/Layout';
import { StyledText } from '../ui/StyledText';

// Widths in em of one digit, and of the three units with their gaps.
const DIGIT_WIDTH_EM = 0.65;
const UNITS_WIDTH_EM = 1.55;

/** Returns the largest text style that keeps the counter on one line at any hour and minute. */
function selectNumberVariant(dayCount, availableWidth, isProminent) {
  const widthEm = `${dayCount}2359`.length * DIGIT_WIDTH_EM + UNITS_WIDTH_EM;
  const variants = isProminent ? ['hero', 'streak'] : ['streak'];
  return (
    variants.find((variant) => TEXT_STYLES[variant].fontSize * widthEm <= availableWidth) ?? 'title'
  );
}

/** A prominent counter spans the screen; otherwise it sits in a card. */
export function StreakCounter({ durationMs, isProminent }) {
  const { width } = useWindowDimensions();
  const { days, hours, minutes } = splitDuration(durationMs);
  const contentWidth = width - (isProminent ? 2 : 4) * SPACING.xl;
  const variant = selectNumberVariant(days, contentWidth, isProminent);
  return (
    <Row
      accessible
      role="timer"
      aria-label={`Current streak: ${formatSpokenDuration(durationMs)}`}
      isWrapping
      style={styles.counter}
    >
      {Object.entries({ d: days, h: hours, m: minutes }).map(([unit, count]) => (
        <Row key={unit} style={styles.part}>
          <StyledText variant={variant} maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
            {count}
          </StyledText>
          <StyledText variant={variant === 'hero' ? 'metric' : 'subheading'} color="secondary">
            {unit}
          </StyledText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: { rowGap: 0 },
  part: { alignItems: 'baseline', gap: 2 },
});
