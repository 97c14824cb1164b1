import { DISCLAIMER_PARAGRAPHS } from '../../constants/disclaimer';
import { Card } from '../ui/Card';
import { StyledText } from '../ui/StyledText';

export function DisclaimerText() {
  return DISCLAIMER_PARAGRAPHS.map((paragraph) => (
    <StyledText key={paragraph} color="secondary">
      {paragraph}
    </StyledText>
  ));
}

export function DisclaimerCard() {
  return (
    <Card title="Your health comes first">
      <DisclaimerText />
    </Card>
  );
}
