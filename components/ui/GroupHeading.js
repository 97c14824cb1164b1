import { SPACING } from '../../design/metrics';
import { StyledText } from './StyledText';

export function GroupHeading({ children }) {
  return (
    <StyledText
      role="heading"
      variant="overline"
      color="secondary"
      style={{ paddingTop: SPACING.md }}
    >
      {children}
    </StyledText>
  );
}
