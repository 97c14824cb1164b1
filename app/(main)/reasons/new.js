import { ReasonCardForm } from '../../../components/reasons/ReasonCardForm';

export default function AddReasonCardRoute() {
  return <ReasonCardForm />;
}
