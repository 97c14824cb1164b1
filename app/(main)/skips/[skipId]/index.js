import { useLocalSearchParams } from 'expo-router';
import { MissingPage } from '../../../../components/navigation/MissingPage';
import { EditSkipForm } from '../../../../components/skips/EditSkipForm';
import { useRecord } from '../../../../hooks/useRecord';

export default function EditSkipRoute() {
  const skip = useRecord('skips', useLocalSearchParams().skipId);
  return skip ? <EditSkipForm skip={skip} /> : <MissingPage subject="skip" />;
}
