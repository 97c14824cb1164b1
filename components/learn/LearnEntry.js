import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { SPACING } from '../../design/metrics';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { StyledText } from '../ui/StyledText';

export function LearnEntry({ entry }) {
  const palette = usePalette();
  return (
    <Card>
      <Column gap="xs">
        <StyledText variant="overline" color="accent">
          Day {entry.dayOffset}
        </StyledText>
        <StyledText role="heading" variant="subheading">
          {entry.title}
        </StyledText>
      </Column>
      <StyledText color="secondary">{entry.body}</StyledText>
      <StyledText variant="caption" color="secondary">
        <StyledText variant="captionStrong">Keep in mind: </StyledText>
        {entry.limit}
      </StyledText>
      <View style={[styles.source, { borderColor: palette.divider }]}>
        <StyledText selectable variant="caption" color="muted">
          Source: {entry.sourceTitle}
        </StyledText>
        <StyledText selectable variant="caption" color="muted">
          {entry.sourceUrl}
        </StyledText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { gap: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: StyleSheet.hairlineWidth },
});
