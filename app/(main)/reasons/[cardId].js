import { useLocalSearchParams } from 'expo-router';
import { MissingPage } from '../../../components/navigation/MissingPage';
import { ReasonCardForm } from '../../../components/reasons/ReasonCardForm';
import { useRecord } from '../../../hooks/useRecord';

export default function EditReasonCardRoute() {
  const card = useRecord('reasonCards', useLocalSearchParams().cardId);
  return card ? <ReasonCardForm card={card} /> : <MissingPage subject="card" />;
}
