import { StyleSheet, useWindowDimensions } from 'react-native';
import { CAPPED_FONT_SCALE } from '../../design/textStyles';
import { formatSpokenDuration, splitDuration } from '../../utils/durationText';
import { Row } from '../ui/Layout';
import { StyledText } from '../ui/StyledText';

// The hero size fits one line up to this day count, in a window at least this wide.
const MAX_HERO_DAY_COUNT = 99;
const MIN_HERO_WINDOW_WIDTH = 360;

export function StreakCounter({ durationMs, isProminent }) {
  const { width } = useWindowDimensions();
  const { days, hours, minutes } = splitDuration(durationMs);
  const isHero = isProminent && days <= MAX_HERO_DAY_COUNT && width >= MIN_HERO_WINDOW_WIDTH;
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
          <StyledText
            variant={isHero ? 'hero' : 'streak'}
            maxFontSizeMultiplier={CAPPED_FONT_SCALE}
          >
            {count}
          </StyledText>
          <StyledText variant={isHero ? 'metric' : 'subheading'} color="secondary">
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
