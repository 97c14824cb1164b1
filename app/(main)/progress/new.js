import { ProgressPhotoForm } from '../../../components/progress/ProgressPhotoForm';

export default function AddProgressPhotoRoute() {
  return <ProgressPhotoForm />;
}
