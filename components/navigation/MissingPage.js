import Compass from 'lucide-react-native/icons/compass';
import { Button } from '../ui/Button';
import { MessagePanel } from '../ui/MessagePanel';
import { Screen, ScreenBody } from '../ui/Screen';
import { navigateHome } from './routerActions';

/** Shown for an unknown route and for a link to a deleted record. */
export function MissingPage({ subject = 'page' }) {
  return (
    <Screen>
      <ScreenBody>
        <MessagePanel
          icon={Compass}
          title={`This ${subject} isn’t here`}
          message="It may have been deleted, or the link is out of date."
        >
          <Button label="Go to Home" onPress={navigateHome} />
        </MessagePanel>
      </ScreenBody>
    </Screen>
  );
}
