import { useLocalSearchParams } from 'expo-router';
import { CravingOutcome } from '../../../../components/craving/CravingOutcome';
import { MissingPage } from '../../../../components/navigation/MissingPage';
import { useRecord } from '../../../../hooks/useRecord';

export default function CravingOutcomeRoute() {
  const craving = useRecord('cravings', useLocalSearchParams().cravingId);
  return craving ? <CravingOutcome craving={craving} /> : <MissingPage subject="craving" />;
}
