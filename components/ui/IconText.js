import { usePalette } from '../../context/PaletteContext';
import { Column, Row } from './Layout';
import { StyledText } from './StyledText';

export function IconText({ icon: Icon, title, detail }) {
  const palette = usePalette();
  return (
    <Row>
      <Icon size={24} color={palette.accent} />
      <Column isFlexible>
        <StyledText variant="heading">{title}</StyledText>
        <StyledText variant="caption" color="secondary">
          {detail}
        </StyledText>
      </Column>
    </Row>
  );
}
