import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { RestoreButton } from '../backup/RestoreButton';
import { DeleteAllButton } from '../settings/DeleteAllButton';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { MessagePanel } from '../ui/MessagePanel';
import { Screen, ScreenBody } from '../ui/Screen';
import { ContinueButton } from './ContinueButton';

const UNREADABLE_TEXT = {
  title: 'Your records couldn’t be read',
  message:
    'Nothing has been changed or deleted. Close Sugartide completely and open it again: that usually fixes it.',
};
const NEWER_VERSION_TEXT = {
  title: 'Your records need a newer Sugartide',
  message:
    'They were saved by a later version, and nothing has been changed. Update the app to open them.',
};

export function UnreadableDataScreen({ status }) {
  const { store } = useDependencies();
  const [hasRetried, setHasRetried] = useState(false);

  async function retryLoad() {
    setHasRetried(false);
    await store.loadState();
    setHasRetried(true);
  }

  return (
    <Screen>
      <ScreenBody>
        <MessagePanel
          icon={LifeBuoy}
          {...(status === 'newerVersion' ? NEWER_VERSION_TEXT : UNREADABLE_TEXT)}
        >
          <Button label="Try again" onPress={retryLoad} />
          {hasRetried && <ErrorText message="Your records still can’t be opened." />}
          {status === 'unreadable' && <ContinueButton />}
          {status !== 'unavailable' && (
            <>
              <RestoreButton variant="secondary" />
              <DeleteAllButton label="Start over" />
            </>
          )}
        </MessagePanel>
      </ScreenBody>
    </Screen>
  );
}
