import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { ICON_SIZE, RADII, SPACING } from '../../design/metrics';
import { useTargetProgress } from '../../hooks/useTargetProgress';
import { formatRemainingDuration } from '../../utils/durationText';
import { formatMoney, pluralizeNoun } from '../../utils/numberText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';
import { StreakCounter } from './StreakCounter';

function InlineMetric({ value, label }) {
  return (
    <StyledText color="secondary">
      <StyledText variant="heading">{value}</StyledText> {label}
    </StyledText>
  );
}

export function TargetCard({ target }) {
  const palette = usePalette();
  const locale = useLocale();
  const { currentStreakMs, savedTotal, riddenOutCount, nextMilestone } = useTargetProgress(target);
  return (
    <Touchable onPress={() => router.navigate(`/targets/${target.id}`)}>
      <Card isTinted>
        <Row>
          <View aria-hidden style={[styles.emoji, { backgroundColor: palette.card }]}>
            <StyledText variant="metric">{target.emoji}</StyledText>
          </View>
          <Column isFlexible>
            <StyledText variant="heading">{target.name}</StyledText>
            <StyledText variant="caption" color="muted">
              {nextMilestone
                ? `${nextMilestone.milestoneDays}-day badge in ${formatRemainingDuration(nextMilestone.remainingMs)}`
                : 'Every badge earned'}
            </StyledText>
          </Column>
          <ChevronRight size={ICON_SIZE} color={palette.muted} />
        </Row>
        <StreakCounter durationMs={currentStreakMs} />
        <ProgressBar progress={nextMilestone?.progress ?? 1} />
        <Row isWrapping style={styles.metrics}>
          <InlineMetric value={formatMoney(savedTotal, target.currency, locale)} label="saved" />
          <InlineMetric
            value={riddenOutCount}
            label={`${pluralizeNoun(riddenOutCount, 'craving')} ridden out`}
          />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  emoji: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 46,
    minHeight: 46,
    borderRadius: RADII.button,
  },
  metrics: { rowGap: 0, columnGap: SPACING.lg },
});
