import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { StyledText } from './StyledText';

export function ProgressCard({ title, valueText, progress, children }) {
  return (
    <Card isTinted>
      <Row isWrapping style={styles.header}>
        <StyledText variant="heading" style={styles.text}>
          {title}
        </StyledText>
        <StyledText variant="caption" color="muted" style={styles.text}>
          {valueText}
        </StyledText>
      </Row>
      <ProgressBar progress={progress} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', rowGap: 0 },
  text: { maxWidth: '100%' },
});
