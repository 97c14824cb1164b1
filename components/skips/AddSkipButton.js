import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { Button } from '../ui/Button';

export function AddSkipButton({ targetId, variant }) {
  return (
    <Button
      label="I skipped a treat"
      icon={Camera}
      variant={variant}
      onPress={() => router.navigate(`/skips/new?targetId=${targetId}`)}
    />
  );
}
