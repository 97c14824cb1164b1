import { useLocale } from '../../context/LocaleContext';
import { useTargetProgress } from '../../hooks/useTargetProgress';
import { formatDuration } from '../../utils/durationText';
import { formatMoney } from '../../utils/numberText';
import { GoalCard } from '../goals/GoalCard';
import { GroupHeading } from '../ui/GroupHeading';
import { MetricGrid } from '../ui/MetricGrid';
import { StreakCounter } from './StreakCounter';

export function TargetSummary({ target }) {
  const locale = useLocale();
  const progress = useTargetProgress(target);
  const skipTotalText = formatMoney(progress.skipTotal, target.currency, locale);
  return (
    <>
      <GroupHeading>Current streak</GroupHeading>
      <StreakCounter durationMs={progress.currentStreakMs} isProminent />
      <MetricGrid
        metrics={[
          { label: 'Longest streak', value: formatDuration(progress.longestStreakMs) },
          { label: 'Total clean time', value: formatDuration(progress.totalCleanMs) },
          {
            label: 'Saved',
            value: formatMoney(progress.savedTotal, target.currency, locale),
            detail: progress.skipTotal > 0 ? `with ${skipTotalText} in skips` : null,
          },
          { label: 'Cravings ridden out', value: progress.riddenOutCount },
        ]}
      />
      {target.goal && (
        <GoalCard target={target} savedTotal={progress.savedTotal} nowMs={progress.nowMs} />
      )}
    </>
  );
}
