import { DisclaimerCard } from '../../../components/about/DisclaimerCard';
import { LearnTimeline } from '../../../components/learn/LearnTimeline';
import { Screen, ScreenBody } from '../../../components/ui/Screen';
import { TabHeader } from '../../../components/ui/TabHeader';

export default function LearnRoute() {
  return (
    <Screen isTab>
      <ScreenBody>
        <TabHeader title="Learn" subtitle="What research says, and what it doesn’t." />
        <DisclaimerCard />
        <LearnTimeline />
      </ScreenBody>
    </Screen>
  );
}
