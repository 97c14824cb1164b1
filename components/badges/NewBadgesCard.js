import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useBadgeAwards } from '../../context/BadgeAwardsContext';
import { useStoredValue } from '../../context/DependenciesContext';
import { filterByTarget } from '../../domain/records';
import { formatMilestone } from '../../utils/durationText';
import { Card } from '../ui/Card';
import { Celebration } from '../ui/Celebration';
import { Column, Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { StyledText } from '../ui/StyledText';
import { BadgeArt } from './BadgeArt';

function describeBadges(targets, badges) {
  const lines = [];
  for (const target of targets) {
    const milestones = filterByTarget(badges, target.id).map((badge) =>
      formatMilestone(badge.milestoneDays),
    );
    if (milestones.length > 0) {
      lines.push(`${target.name}: ${milestones.join(', ')}`);
    }
  }
  return lines.join('\n');
}

/** One inline celebration for all new badges. It waits until its screen has focus. */
export function NewBadgesCard() {
  const { newBadges, dismissNewBadges } = useBadgeAwards();
  const targets = useStoredValue('targets');
  const isFocused = useIsFocused();

  if (newBadges.length === 0 || !isFocused) {
    return null;
  }
  const title =
    newBadges.length === 1 ? 'New badge earned' : `${newBadges.length} new badges earned`;
  const highestMilestoneDays = Math.max(...newBadges.map((badge) => badge.milestoneDays));
  return (
    <Card>
      <Row>
        <Celebration announcement={title} radius={52}>
          <BadgeArt milestoneDays={highestMilestoneDays} isEarned size={64} />
        </Celebration>
        <Column isFlexible>
          <StyledText variant="heading">{title}</StyledText>
        </Column>
        <RoundButton label="Dismiss" icon={X} isPlain onPress={dismissNewBadges} />
      </Row>
      <StyledText variant="caption" color="secondary">
        {describeBadges(targets, newBadges)}
      </StyledText>
    </Card>
  );
}
