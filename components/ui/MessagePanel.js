import { StyleSheet } from 'react-native';
import { SPACING } from '../../design/metrics';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { StyledText } from './StyledText';

/**
 * A centered empty, error or success state. `illustration` replaces the icon; `children` are
 * buttons.
 */
export function MessagePanel({ icon, illustration, title, message, children }) {
  return (
    <Column gap="md" style={styles.panel}>
      {illustration ?? <IconDisc icon={icon} />}
      <StyledText role="heading" variant="metric" isCentered>
        {title}
      </StyledText>
      <StyledText color="secondary" isCentered>
        {message}
      </StyledText>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 360,
    paddingVertical: SPACING.xxl,
  },
  actions: { paddingTop: SPACING.sm },
});
