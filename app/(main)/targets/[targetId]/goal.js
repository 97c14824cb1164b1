import { useLocalSearchParams } from 'expo-router';
import { GoalForm } from '../../../../components/goals/GoalForm';
import { MissingPage } from '../../../../components/navigation/MissingPage';
import { useRecord } from '../../../../hooks/useRecord';

export default function GoalRoute() {
  const target = useRecord('targets', useLocalSearchParams().targetId);
  return target ? <GoalForm target={target} /> : <MissingPage subject="target" />;
}
