import { router } from 'expo-router';
import { useLocale } from '../../context/LocaleContext';
import { calculateGoalProgress } from '../../domain/goals';
import { formatDate } from '../../utils/dateText';
import { formatMoney } from '../../utils/numberText';
import { ProgressCard } from '../ui/ProgressCard';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';

function describeForecast({ isReached, expectedDate }, locale) {
  if (isReached) {
    return 'Goal reached. Enjoy it!';
  }
  return expectedDate
    ? `Expected by ${formatDate(expectedDate, locale)}`
    : 'Every skipped treat brings it closer.';
}

export function GoalCard({ target, savedTotal, nowMs }) {
  const locale = useLocale();
  const { goal, currency } = target;
  const goalProgress = calculateGoalProgress(target, savedTotal, nowMs);
  return (
    <Touchable onPress={() => router.navigate(`/targets/${target.id}/goal`)}>
      <ProgressCard
        title={goal.name}
        valueText={`${formatMoney(savedTotal, currency, locale)} of ${formatMoney(goal.amount, currency, locale)}`}
        progress={goalProgress.progress}
      >
        <StyledText variant="caption" color="secondary">
          {describeForecast(goalProgress, locale)}
        </StyledText>
      </ProgressCard>
    </Touchable>
  );
}
