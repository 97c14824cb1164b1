import { useLocalSearchParams } from 'expo-router';
import { MissingPage } from '../../../components/navigation/MissingPage';
import { EditSlipForm } from '../../../components/slips/EditSlipForm';
import { useRecord } from '../../../hooks/useRecord';

export default function EditSlipRoute() {
  const slip = useRecord('slips', useLocalSearchParams().slipId);
  return slip ? <EditSlipForm slip={slip} /> : <MissingPage subject="slip" />;
}
