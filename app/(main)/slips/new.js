import { useLocalSearchParams } from 'expo-router';
import { MissingPage } from '../../../components/navigation/MissingPage';
import { LogSlipForm } from '../../../components/slips/LogSlipForm';
import { useRecord } from '../../../hooks/useRecord';

export default function LogSlipRoute() {
  const { targetId, cravingId } = useLocalSearchParams();
  const target = useRecord('targets', targetId);
  return target ? (
    <LogSlipForm target={target} cravingId={cravingId} />
  ) : (
    <MissingPage subject="target" />
  );
}
