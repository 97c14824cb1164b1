import { useLocalSearchParams } from 'expo-router';
import { MissingPage } from '../../../components/navigation/MissingPage';
import { PhotoComparison } from '../../../components/progress/PhotoComparison';
import { useStoredValue } from '../../../context/DependenciesContext';
import { sortProgressPhotos } from '../../../domain/photos';

export default function ComparePhotosRoute() {
  const { firstId, secondId } = useLocalSearchParams();
  const photos = useStoredValue('progressPhotos').filter(
    ({ id }) => id === firstId || id === secondId,
  );
  const [beforePhoto, afterPhoto] = sortProgressPhotos(photos);
  return afterPhoto ? (
    <PhotoComparison beforePhoto={beforePhoto} afterPhoto={afterPhoto} />
  ) : (
    <MissingPage subject="photo" />
  );
}
