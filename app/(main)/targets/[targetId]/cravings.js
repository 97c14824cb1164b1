import { useLocalSearchParams } from 'expo-router';
import { CravingHistory } from '../../../../components/craving/CravingHistory';
import { MissingPage } from '../../../../components/navigation/MissingPage';
import { useRecord } from '../../../../hooks/useRecord';

export default function CravingHistoryRoute() {
  const target = useRecord('targets', useLocalSearchParams().targetId);
  return target ? <CravingHistory target={target} /> : <MissingPage subject="target" />;
}
