import { useLocalSearchParams } from 'expo-router';
import { MissingPage } from '../../../components/navigation/MissingPage';
import { AddSkipForm } from '../../../components/skips/AddSkipForm';
import { useRecord } from '../../../hooks/useRecord';

export default function AddSkipRoute() {
  const target = useRecord('targets', useLocalSearchParams().targetId);
  return target ? <AddSkipForm initialTargetId={target.id} /> : <MissingPage subject="target" />;
}
