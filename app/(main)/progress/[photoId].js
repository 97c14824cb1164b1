import { useLocalSearchParams } from 'expo-router';
import { MissingPage } from '../../../components/navigation/MissingPage';
import { ProgressPhotoForm } from '../../../components/progress/ProgressPhotoForm';
import { useRecord } from '../../../hooks/useRecord';

export default function EditProgressPhotoRoute() {
  const photo = useRecord('progressPhotos', useLocalSearchParams().photoId);
  return photo ? <ProgressPhotoForm photo={photo} /> : <MissingPage subject="photo" />;
}
