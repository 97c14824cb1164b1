import { useLocalSearchParams } from 'expo-router';
import { MissingPage } from '../../../../components/navigation/MissingPage';
import { TargetDetail } from '../../../../components/targets/TargetDetail';
import { useRecord } from '../../../../hooks/useRecord';

export default function TargetDetailRoute() {
  const target = useRecord('targets', useLocalSearchParams().targetId);
  return target ? <TargetDetail target={target} /> : <MissingPage subject="target" />;
}
