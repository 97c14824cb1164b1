import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useStoredValue } from '../../context/DependenciesContext';
import { filterByTarget } from '../../domain/records';
import { formatTargetTitle } from '../../domain/targets';
import { useNewSlip } from '../../hooks/useNewSlip';
import { sortNewestFirst } from '../../utils/timestamps';
import { MonthCalendar } from '../calendar/MonthCalendar';
import { NavigationBar } from '../navigation/NavigationBar';
import { AddSkipButton } from '../skips/AddSkipButton';
import { SkipList } from '../skips/SkipList';
import { SlipRow } from '../slips/SlipRow';
import { UndoSlipNotice } from '../slips/UndoSlipNotice';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { DeferredContent } from '../ui/DeferredContent';
import { GroupHeading } from '../ui/GroupHeading';
import { RoundButton } from '../ui/RoundButton';
import { Screen, ScreenFooter } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { StyledText } from '../ui/StyledText';
import { TargetOptions } from './TargetOptions';
import { TargetSummary } from './TargetSummary';

// FlashList mounts a screenful of rows even when the header pushes them all out of view, so it gets
// only this many until the user scrolls near them.
const INITIAL_SLIP_COUNT = 3;

export function TargetDetail({ target }) {
  const [hasReachedSlips, setHasReachedSlips] = useState(false);
  const newSlip = useNewSlip(target.id);
  const slips = sortNewestFirst(filterByTarget(useStoredValue('slips'), target.id), 'at');
  return (
    <Screen>
      <NavigationBar title={formatTargetTitle(target)}>
        <RoundButton
          label="Edit target"
          icon={Pencil}
          onPress={() => router.navigate(`/targets/${target.id}/edit`)}
        />
      </NavigationBar>
      <ScreenList
        data={hasReachedSlips ? slips : slips.slice(0, INITIAL_SLIP_COUNT)}
        onEndReached={() => setHasReachedSlips(true)}
        renderItem={({ item, index }) => (
          <SlipRow slip={item} streakStartAt={slips[index + 1]?.at ?? target.startAt} />
        )}
        header={
          <>
            <TargetSummary target={target} />
            <MonthCalendar target={target} targetSlips={slips} />
            <TargetOptions target={target} />
            <DeferredContent>
              <SkipList target={target} />
            </DeferredContent>
            <GroupHeading>Slips</GroupHeading>
            {slips.length === 0 && (
              <StyledText color="muted">
                No slips logged. If one happens, your progress stays.
              </StyledText>
            )}
          </>
        }
      />
      <ScreenFooter hasDivider>
        {newSlip && <UndoSlipNotice key={newSlip.id} slipId={newSlip.id} />}
        <ButtonRow>
          <Button
            label="Log slip"
            variant="secondary"
            onPress={() => router.navigate(`/slips/new?targetId=${target.id}`)}
          />
          <AddSkipButton targetId={target.id} />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
