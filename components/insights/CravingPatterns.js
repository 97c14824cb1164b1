import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { OUTCOME_LABELS } from '../../constants/cravings';
import { useLocale } from '../../context/LocaleContext';
import { describeTimePattern } from '../../domain/patternText';
import { formatPercent } from '../../utils/numberText';
import { Card } from '../ui/Card';
import { DeferredContent } from '../ui/DeferredContent';
import { IconText } from '../ui/IconText';
import { MetricGrid } from '../ui/MetricGrid';
import { CountsCard } from './CountsCard';
import { HourChart } from './HourChart';

function getPatternIcon({ startHour }) {
  return startHour >= 6 && startHour < 18 ? Sun : Moon;
}

export function CravingPatterns({ summary }) {
  const locale = useLocale();
  const { totalCount, hourCounts, outcomeCounts, timePatterns } = summary;
  return (
    <>
      <Card isTinted>
        {timePatterns.map((pattern) => (
          <IconText
            key={pattern.startHour}
            icon={getPatternIcon(pattern)}
            {...describeTimePattern(pattern, totalCount, locale)}
          />
        ))}
        {timePatterns.length === 0 && (
          <IconText
            icon={Sun}
            title="No time of day stands out"
            detail="Your cravings are spread across the day."
          />
        )}
      </Card>
      <MetricGrid
        metrics={[
          { label: 'Ride-out rate', value: formatPercent(outcomeCounts.riddenOut / totalCount) },
          { label: 'Ridden out', value: `${outcomeCounts.riddenOut} of ${totalCount}` },
        ]}
      />
      <Card title="Time of day">
        <HourChart hourCounts={hourCounts} timePatterns={timePatterns} />
      </Card>
      <CountsCard title="Feelings" entries={summary.feelingCounts} />
      <DeferredContent>
        <CountsCard title="Places" entries={summary.placeCounts} />
        <CountsCard
          title="How they ended"
          entries={Object.entries(OUTCOME_LABELS).map(([outcome, label]) => ({
            label,
            count: outcomeCounts[outcome],
          }))}
        />
      </DeferredContent>
    </>
  );
}
