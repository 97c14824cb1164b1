import { StyleSheet } from 'react-native';
import { SPACING } from '../../design/metrics';
import { Column, Row } from './Layout';
import { StyledText } from './StyledText';

export function TabHeader({ title, subtitle, children }) {
  return (
    <Row gap="sm" isWrapping style={styles.header}>
      <Column style={styles.titles}>
        <StyledText role="heading" variant="title">
          {title}
        </StyledText>
        <StyledText color="secondary">{subtitle}</StyledText>
      </Column>
      {children && <Row gap="sm">{children}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  titles: { flexGrow: 1, maxWidth: '100%' },
});
