import { useState } from 'react';
import { BadgeAlbum } from '../../../components/badges/BadgeAlbum';
import { NextBadgeCard } from '../../../components/badges/NextBadgeCard';
import { NoTargetsPanel } from '../../../components/targets/NoTargetsPanel';
import { listTargetOptions } from '../../../components/targets/TargetField';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Screen, ScreenBody } from '../../../components/ui/Screen';
import { TabHeader } from '../../../components/ui/TabHeader';
import { MILESTONE_DAYS } from '../../../constants/milestones';
import { useStoredValue } from '../../../context/DependenciesContext';
import { filterByTarget, findById } from '../../../domain/records';
import { getActiveTargets } from '../../../domain/targets';

export default function BadgesRoute() {
  const targets = useStoredValue('targets');
  const [selectedTargetId, setSelectedTargetId] = useState(null);
  const target = findById(targets, selectedTargetId) ?? getActiveTargets(targets)[0] ?? targets[0];
  const badges = filterByTarget(useStoredValue('badges'), target?.id);
  return (
    <Screen isTab>
      <ScreenBody>
        <TabHeader
          title="Badges"
          subtitle={`${badges.length} of ${MILESTONE_DAYS.length} earned. They’re yours to keep.`}
        />
        {targets.length > 1 && (
          <ChipGroup
            label="Target"
            options={listTargetOptions(targets)}
            value={target.id}
            onChange={setSelectedTargetId}
          />
        )}
        {target ? (
          <>
            <BadgeAlbum targetId={target.id} badges={badges} />
            <NextBadgeCard target={target} />
          </>
        ) : (
          <NoTargetsPanel />
        )}
      </ScreenBody>
    </Screen>
  );
}
