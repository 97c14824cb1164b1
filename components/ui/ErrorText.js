import { useAnnouncement } from '../../hooks/useAnnouncement';
import { StyledText } from './StyledText';

export const SHARE_ERROR_MESSAGE =
  'The file couldn’t be shared. Check that your phone has free space, then try again.';

export function ErrorText({ message, variant = 'caption' }) {
  useAnnouncement(message);
  return (
    <StyledText role="alert" variant={variant} color="danger">
      {message}
    </StyledText>
  );
}

export function SaveErrorText() {
  return (
    <ErrorText message="That didn’t save, and nothing was lost. Check that your phone has free space, then try again." />
  );
}
