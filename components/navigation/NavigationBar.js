import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from '../../design/metrics';
import { Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { StyledText } from '../ui/StyledText';
import { navigateBack } from './routerActions';

/** `children` is an optional trailing button. */
export function NavigationBar({ title, isModal, onExit = navigateBack, children }) {
  return (
    <Row style={styles.bar}>
      <RoundButton
        label={isModal ? 'Close' : 'Back'}
        icon={isModal ? X : ChevronLeft}
        onPress={onExit}
      />
      <StyledText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </StyledText>
      <View style={styles.trailing}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { ...CONTENT_COLUMN, paddingVertical: SPACING.md },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
