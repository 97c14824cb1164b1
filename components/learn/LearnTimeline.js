import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment } from 'react';
import LEARN_ENTRIES from '../../constants/learnEntries.json';
import { useStoredValue } from '../../context/DependenciesContext';
import { countDaysSinceFirstStart } from '../../domain/targets';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { LearnEntry } from './LearnEntry';

export function LearnTimeline() {
  const currentDay = countDaysSinceFirstStart(useStoredValue('targets'), useCurrentTime());
  const latestReachedEntry = LEARN_ENTRIES.findLast((entry) => entry.dayOffset <= currentDay);
  return LEARN_ENTRIES.map((entry) => (
    <Fragment key={entry.id}>
      <LearnEntry entry={entry} />
      {entry === latestReachedEntry && (
        <Card isTinted>
          <IconText
            icon={MapPin}
            title={`You’re here: day ${currentDay}`}
            detail="The days suggest when to read, not when your body changes. Read ahead if you like."
          />
        </Card>
      )}
    </Fragment>
  ));
}
