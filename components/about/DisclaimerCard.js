import { Card } from '../ui/Card';
import { StyledText } from '../ui/StyledText';

export function DisclaimerCard() {
  return (
    <Card title="Your health comes first">
      <StyledText color="secondary">
        Sugartide is a tracking and motivation tool, not medical advice.
      </StyledText>
      <StyledText color="secondary">
        If you have diabetes or an eating disorder, or you’re pregnant, talk to a doctor before you
        change what you eat.
      </StyledText>
      <StyledText color="secondary">
        Never wait out low blood sugar. Treat it straight away: treating a low is not a slip.
      </StyledText>
    </Card>
  );
}
