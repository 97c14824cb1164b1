import { useLocalSearchParams } from 'expo-router';
import { MissingPage } from '../../../../components/navigation/MissingPage';
import { EditTargetForm } from '../../../../components/targets/EditTargetForm';
import { useRecord } from '../../../../hooks/useRecord';

export default function EditTargetRoute() {
  const target = useRecord('targets', useLocalSearchParams().targetId);
  return target ? <EditTargetForm target={target} /> : <MissingPage subject="target" />;
}
