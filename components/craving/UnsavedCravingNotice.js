import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';

export function UnsavedCravingNotice({ onRetry }) {
  return (
    <>
      <ErrorText message="The timer works, but this craving isn’t saved yet. To record how it ends, free up some space on your phone, then try again." />
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </>
  );
}
