import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useStoredValue } from '../../context/DependenciesContext';
import { filterByTarget } from '../../domain/records';
import { formatTargetTitle } from '../../domain/targets';
import { formatCount } from '../../utils/numberText';
import { sortNewestFirst } from '../../utils/timestamps';
import { NavigationBar } from '../navigation/NavigationBar';
import { MessagePanel } from '../ui/MessagePanel';
import { Screen, ScreenBody } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { StyledText } from '../ui/StyledText';
import { CravingRow } from './CravingRow';

export function CravingHistory({ target }) {
  const cravings = sortNewestFirst(
    filterByTarget(useStoredValue('cravings'), target.id),
    'startedAt',
  );
  return (
    <Screen>
      <NavigationBar title="Craving history" />
      {cravings.length === 0 ? (
        <ScreenBody>
          <MessagePanel
            icon={Waves}
            title="No cravings yet"
            message="When one comes, tap “Craving now” on Home and it will be listed here."
          />
        </ScreenBody>
      ) : (
        <ScreenList
          data={cravings}
          renderItem={({ item }) => <CravingRow craving={item} />}
          header={
            <StyledText color="secondary">
              {formatTargetTitle(target)}: {formatCount(cravings.length, 'craving')}
            </StyledText>
          }
        />
      )}
    </Screen>
  );
}
