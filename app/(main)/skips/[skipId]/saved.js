import { useLocalSearchParams } from 'expo-router';
import { MissingPage } from '../../../../components/navigation/MissingPage';
import { SkipConfirmation } from '../../../../components/skips/SkipConfirmation';
import { useRecord } from '../../../../hooks/useRecord';

export default function SkipSavedRoute() {
  const skip = useRecord('skips', useLocalSearchParams().skipId);
  return skip ? <SkipConfirmation skip={skip} /> : <MissingPage subject="skip" />;
}
