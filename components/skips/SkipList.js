import { FlashList } from '@shopify/flash-list';
import { useStoredValue } from '../../context/DependenciesContext';
import { filterByTarget } from '../../domain/records';
import { sortNewestFirst } from '../../utils/timestamps';
import { GroupHeading } from '../ui/GroupHeading';
import { ListSeparator, UNANCHORED_POSITION } from '../ui/ScreenList';
import { StyledText } from '../ui/StyledText';
import { SkipTile } from './SkipTile';

export function SkipList({ target }) {
  const skips = sortNewestFirst(filterByTarget(useStoredValue('skips'), target.id), 'at');
  return (
    <>
      <GroupHeading>Skipped treats</GroupHeading>
      {skips.length === 0 ? (
        <StyledText color="muted">
          Walk past a treat, log it, and its price adds to your savings.
        </StyledText>
      ) : (
        <FlashList
          horizontal
          data={skips}
          keyExtractor={(skip) => skip.id}
          renderItem={({ item }) => <SkipTile skip={item} currency={target.currency} />}
          ItemSeparatorComponent={ListSeparator}
          maintainVisibleContentPosition={UNANCHORED_POSITION}
          showsHorizontalScrollIndicator={false}
        />
      )}
    </>
  );
}
