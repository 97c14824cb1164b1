import { useAnnouncement } from '../../hooks/useAnnouncement';
import { StyledText } from './StyledText';

export function ErrorText({ message }) {
  useAnnouncement(message);
  return (
    <StyledText role="alert" variant="caption" color="danger">
      {message}
    </StyledText>
  );
}

export function SaveErrorText() {
  return (
    <ErrorText message="That didn’t save, and nothing was lost. Check that your phone has free space, then try again." />
  );
}

export function ShareErrorText() {
  return (
    <ErrorText message="The file couldn’t be shared. Check that your phone has free space, then try again." />
  );
}
