import { useLocalSearchParams } from 'expo-router';
import { MissingPage } from '../../../../components/navigation/MissingPage';
import { TargetDetail } from '../../../../components/targets/TargetDetail';
import { useRecord } from '../../../../hooks/useRecord';

export default function TargetDetailRoute() {
  const { targetId, loggedSlipId } = useLocalSearchParams();
  const target = useRecord('targets', targetId);
  return target ? (
    <TargetDetail target={target} loggedSlipId={loggedSlipId} />
  ) : (
    <MissingPage subject="target" />
  );
}
