import { useIsFocused } from 'expo-router';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column } from '../ui/Layout';
import { StyledText } from '../ui/StyledText';

export function CravingPrompt({ title, message }) {
  useAnnouncement(useIsFocused() ? title : null);
  return (
    <Column>
      <StyledText role="heading" variant="title" isCentered>
        {title}
      </StyledText>
      <StyledText color="secondary" isCentered>
        {message}
      </StyledText>
    </Column>
  );
}
