import { useLocalSearchParams } from 'expo-router';
import { TriggerForm } from '../../../../components/craving/TriggerForm';
import { MissingPage } from '../../../../components/navigation/MissingPage';
import { useRecord } from '../../../../hooks/useRecord';

export default function TriggerLogRoute() {
  const craving = useRecord('cravings', useLocalSearchParams().cravingId);
  return craving ? <TriggerForm craving={craving} /> : <MissingPage subject="craving" />;
}
