import { Card } from '../ui/Card';
import { StyledText } from '../ui/StyledText';

export function PrivacyCard() {
  return (
    <Card title="Your privacy">
      <StyledText color="secondary">
        Sugartide has no account, ads or analytics, and uploads nothing. Your records and photos
        stay on this phone and out of its cloud backup. They leave only in files that you choose to
        share.
      </StyledText>
    </Card>
  );
}
