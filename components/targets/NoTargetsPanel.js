import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useStoredValue } from '../../context/DependenciesContext';
import { Button } from '../ui/Button';
import { MessagePanel } from '../ui/MessagePanel';

export function NoTargetsPanel() {
  const hasTargets = useStoredValue('targets').length > 0;
  return (
    <MessagePanel
      icon={Waves}
      title="What will you cut back on?"
      message="Soda, sweets or any treat. Name it, and your streak starts."
    >
      <Button
        label={hasTargets ? 'Add a target' : 'Add your first target'}
        icon={Plus}
        onPress={() => router.navigate('/targets/new')}
      />
    </MessagePanel>
  );
}
