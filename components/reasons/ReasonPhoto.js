import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../../design/metrics';
import { StoredPhoto } from '../photos/StoredPhoto';

const HEIGHT_TO_WIDTH_RATIO = 0.56;

export function openReasonCard(card) {
  router.navigate(`/reasons/${card.id}`);
}

export function ReasonPhoto({ card, style }) {
  const minHeight =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) * HEIGHT_TO_WIDTH_RATIO;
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
