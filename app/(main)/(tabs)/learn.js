import { DisclaimerCard } from '../../../components/about/DisclaimerCard';
import { LearnTimeline } from '../../../components/learn/LearnTimeline';
import { Screen, ScreenBody } from '../../../components/ui/Screen';
import { TabHeader } from '../../../components/ui/TabHeader';

export default function LearnRoute() {
  return (
    <Screen isTab>
      {/* The page has no control, so a keyboard needs the scroll view itself to take focus. */}
      <ScreenBody tabIndex={0}>
        <TabHeader title="Learn" subtitle="What research says, and what it doesn’t." />
        <DisclaimerCard />
        <LearnTimeline />
      </ScreenBody>
    </Screen>
  );
}
