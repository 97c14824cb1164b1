import Lock from 'lucide-react-native/icons/lock';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Timer from 'lucide-react-native/icons/timer';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { usePalette } from '../../context/PaletteContext';
import { SPACING } from '../../design/metrics';
import { IconText } from '../ui/IconText';
import { Column } from '../ui/Layout';
import { StyledText } from '../ui/StyledText';

export function Introduction() {
  const palette = usePalette();
  return (
    <Column gap="lg" style={{ paddingTop: SPACING.xxxl }}>
      <Waves size={48} color={palette.accent} />
      <Column gap="xs">
        <StyledText role="heading" variant="title">
          Welcome to Sugartide
        </StyledText>
        <StyledText color="secondary">Cut back on sugar, one craving at a time.</StyledText>
      </Column>
      <IconText
        icon={Timer}
        title="Ride out cravings"
        detail="90 seconds to pause, breathe and choose."
      />
      <IconText
        icon={PiggyBank}
        title="See it add up"
        detail="Streaks and savings. A slip never erases progress."
      />
      <IconText
        icon={Lock}
        title="Private by design"
        detail="No account. Everything stays on your phone."
      />
    </Column>
  );
}
