import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Button } from '../ui/Button';
import { MessagePanel } from '../ui/MessagePanel';
import { Screen, ScreenBody } from '../ui/Screen';

export function CrashScreen({ retry }) {
  return (
    <Screen>
      <ScreenBody>
        <MessagePanel
          icon={LifeBuoy}
          title="Something went wrong"
          message="Your saved records are safe. If this keeps happening, close Sugartide and open it again."
        >
          <Button label="Try again" onPress={retry} />
        </MessagePanel>
      </ScreenBody>
    </Screen>
  );
}
