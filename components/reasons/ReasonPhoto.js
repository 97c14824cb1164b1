import { router } from 'expo-router';
import { usePhotoHeight } from '../../hooks/usePhotoHeight';
import { StoredPhoto } from '../photos/StoredPhoto';

export function openReasonCard(card) {
  router.navigate(`/reasons/${card.id}`);
}

export function ReasonPhoto({ card, style }) {
  const minHeight = usePhotoHeight();
  return (
    <StoredPhoto
      photoPath={card.photoPath}
      label={`Reason card ${card.order + 1}`}
      caption={card.caption}
      contentFit="adaptive"
      onReplace={() => openReasonCard(card)}
      style={[{ minHeight }, style]}
    />
  );
}
