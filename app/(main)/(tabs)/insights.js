import ChartColumn from 'lucide-react-native/icons/chart-column';
import { CravingPatterns } from '../../../components/insights/CravingPatterns';
import { WeeklyTrendCard } from '../../../components/insights/WeeklyTrendCard';
import { listTargetOptions } from '../../../components/targets/TargetField';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { DeferredContent } from '../../../components/ui/DeferredContent';
import { MessagePanel } from '../../../components/ui/MessagePanel';
import { Screen, ScreenBody } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { TabHeader } from '../../../components/ui/TabHeader';
import { MIN_PATTERN_CRAVING_COUNT } from '../../../domain/patterns';
import { useInsights } from '../../../hooks/useInsights';
import { formatCount } from '../../../utils/numberText';

const PERIOD_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: null, label: 'All' },
];

export default function InsightsRoute() {
  const { targets, target, targetId, setTargetId, periodDays, setPeriodDays, summary } =
    useInsights();
  return (
    <Screen isTab>
      <ScreenBody>
        <TabHeader
          title="Insights"
          subtitle={`${formatCount(summary.totalCount, 'craving')}, ${target?.name ?? 'all targets'}`}
        />
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={periodDays}
          onChange={setPeriodDays}
        />
        {targets.length > 1 && (
          <ChipGroup
            label="Target"
            options={[{ value: null, label: 'All targets' }, ...listTargetOptions(targets)]}
            value={targetId}
            onChange={setTargetId}
          />
        )}
        {summary.totalCount >= MIN_PATTERN_CRAVING_COUNT ? (
          <CravingPatterns summary={summary} />
        ) : (
          <MessagePanel
            icon={ChartColumn}
            title={`Log at least ${MIN_PATTERN_CRAVING_COUNT} cravings to see patterns`}
            message={
              periodDays === null
                ? 'Each time you tap “Craving now” counts, however it ends.'
                : 'There aren’t that many in this period. Try a longer one.'
            }
          />
        )}
        <DeferredContent>
          <WeeklyTrendCard key={targetId} targetId={targetId} />
        </DeferredContent>
      </ScreenBody>
    </Screen>
  );
}
