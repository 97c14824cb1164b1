import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { moveReasonCard } from '../../actions/reasonCards';
import { useDependencies } from '../../context/DependenciesContext';
import { SPACING } from '../../design/metrics';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { Card } from '../ui/Card';
import { SaveErrorText } from '../ui/ErrorText';
import { Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { StyledText } from '../ui/StyledText';
import { openReasonCard, ReasonPhoto } from './ReasonPhoto';

export function ReasonCardList({ cards }) {
  const dependencies = useDependencies();
  const { runTask, error } = useAsyncTask();

  function moveCard(card, destinationIndex) {
    runTask(async () => {
      await moveReasonCard(dependencies, card.id, destinationIndex);
      AccessibilityInfo.announceForAccessibility(
        `Now card ${destinationIndex + 1} of ${cards.length}`,
      );
    });
  }

  return (
    <>
      {error && <SaveErrorText />}
      {cards.map((card, index) => (
        <Card key={card.id} isUnpadded>
          <ReasonPhoto card={card} />
          <Row gap="xs" style={styles.controls}>
            <StyledText variant="caption" color="muted" style={styles.position}>
              Card {index + 1}
            </StyledText>
            <RoundButton
              label={`Move card ${index + 1} up`}
              icon={ArrowUp}
              isPlain
              isDisabled={index === 0}
              onPress={() => moveCard(card, index - 1)}
            />
            <RoundButton
              label={`Move card ${index + 1} down`}
              icon={ArrowDown}
              isPlain
              isDisabled={index === cards.length - 1}
              onPress={() => moveCard(card, index + 1)}
            />
            <RoundButton
              label={`Edit card ${index + 1}`}
              icon={Pencil}
              isPlain
              onPress={() => openReasonCard(card)}
            />
          </Row>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACING.xs, paddingLeft: SPACING.lg },
  position: { flex: 1 },
});
