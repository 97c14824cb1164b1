import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import { MAX_REASON_CARD_COUNT } from '../../constants/limits';
import { useStoredValue } from '../../context/DependenciesContext';
import { sortReasonCards } from '../../domain/photos';
import { Button } from '../ui/Button';
import { MessagePanel } from '../ui/MessagePanel';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StyledText } from '../ui/StyledText';
import { ReasonCardList } from './ReasonCardList';

export function ReasonCardsPage({ header }) {
  const cards = sortReasonCards(useStoredValue('reasonCards'));
  return (
    <>
      <ScreenBody>
        {header}
        {cards.length === 0 && (
          <MessagePanel
            icon={Heart}
            title="Remember why"
            message="Add photos of what you’re doing this for. You’ll see them when a craving hits."
          />
        )}
        <ReasonCardList cards={cards} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Add a reason card"
          icon={Plus}
          isDisabled={cards.length >= MAX_REASON_CARD_COUNT}
          onPress={() => router.navigate('/reasons/new')}
        />
        <StyledText variant="caption" color="muted" isCentered>
          {cards.length} of {MAX_REASON_CARD_COUNT} used
        </StyledText>
      </ScreenFooter>
    </>
  );
}
