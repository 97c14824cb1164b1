import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../design/metrics';

/** Returns a photo card's minimum height. An aspect ratio would clip large text inside the card. */
export function usePhotoHeight() {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) / 2;
}
