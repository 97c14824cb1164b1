import { createContext, use, useCallback, useEffect, useState } from 'react';
import { awardBadges } from '../actions/badges';
import { useDependencies, useStoredValue } from './DependenciesContext';
import { subscribeToForeground } from './foreground';

const BadgeAwardsContext = createContext(null);

/** Awards due badges at launch, on return to the foreground, and when targets or slips change. */
export function BadgeAwardsProvider({ children }) {
  const dependencies = useDependencies();
  const targets = useStoredValue('targets');
  const slips = useStoredValue('slips');
  const badges = useStoredValue('badges');
  const [newBadgeIds, setNewBadgeIds] = useState([]);

  const refreshBadges = useCallback(() => {
    awardBadges(dependencies)
      // Badges derive from streaks, so the next evaluation repeats a failed award.
      .catch(() => [])
      .then((awardedBadges) => {
        for (const badge of awardedBadges) {
          setNewBadgeIds((badgeIds) => [...badgeIds, badge.id]);
        }
      });
  }, [dependencies]);

  useEffect(() => {
    refreshBadges();
    return subscribeToForeground(refreshBadges);
  }, [refreshBadges, targets, slips]);

  const value = {
    newBadges: badges.filter((badge) => newBadgeIds.includes(badge.id)),
    dismissNewBadges: () => setNewBadgeIds([]),
    refreshBadges,
  };
  return <BadgeAwardsContext value={value}>{children}</BadgeAwardsContext>;
}

export function useBadgeAwards() {
  return use(BadgeAwardsContext);
}
