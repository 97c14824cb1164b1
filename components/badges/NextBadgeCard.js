import { useTargetProgress } from '../../hooks/useTargetProgress';
import { formatMilestone, formatRemainingDuration } from '../../utils/durationText';
import { ProgressCard } from '../ui/ProgressCard';

export function NextBadgeCard({ target }) {
  const { nextMilestone } = useTargetProgress(target);
  if (!nextMilestone) {
    return <ProgressCard title="Album complete" valueText="A whole year" progress={1} />;
  }
  return (
    <ProgressCard
      title={`Next: ${formatMilestone(nextMilestone.milestoneDays)}`}
      valueText={`${formatRemainingDuration(nextMilestone.remainingMs)} to go`}
      progress={nextMilestone.progress}
    />
  );
}
