import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { FULL_DAY_MS } from '../../constants/time';
import { RADII, SPACING } from '../../design/metrics';
import { usePhotoZoom } from '../../hooks/usePhotoZoom';
import { formatCount } from '../../utils/numberText';
import { Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { StyledText } from '../ui/StyledText';
import { ComparisonSlider } from './ComparisonSlider';
import { ProgressPhoto, ProgressPhotoLabel } from './ProgressPhoto';

function ZoomedPhoto({ photo, zoomStyle }) {
  return (
    <View style={styles.frame}>
      <Animated.View style={[styles.frame, zoomStyle]}>
        <ProgressPhoto photo={photo} contentFit="contain" style={styles.frame} />
      </Animated.View>
    </View>
  );
}

/** Shows two photos under one zoom, side by side or behind a slider. */
export function ComparisonViewer({ beforePhoto, afterPhoto, hasSlider }) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const zoom = usePhotoZoom(hasSlider ? width : width / 2, height);
  const before = <ZoomedPhoto photo={beforePhoto} zoomStyle={zoom.zoomStyle} />;
  const after = <ZoomedPhoto photo={afterPhoto} zoomStyle={zoom.zoomStyle} />;
  const dayCount = (Date.parse(afterPhoto.takenAt) - Date.parse(beforePhoto.takenAt)) / FULL_DAY_MS;

  return (
    <>
      <GestureDetector gesture={zoom.gesture}>
        <View
          onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
          style={[styles.viewer, { aspectRatio: hasSlider ? 3 / 4 : 3 / 2 }]}
        >
          {hasSlider ? (
            <ComparisonSlider width={width} before={before} after={after} />
          ) : (
            <>
              {before}
              {after}
            </>
          )}
        </View>
      </GestureDetector>
      <Row style={styles.labels}>
        <ProgressPhotoLabel photo={beforePhoto} />
        <ProgressPhotoLabel photo={afterPhoto} textAlign="right" />
      </Row>
      <Row>
        <RoundButton
          label="Zoom out"
          icon={ZoomOut}
          isDisabled={!zoom.canZoomOut}
          onPress={() => zoom.changeScale(-1)}
        />
        <StyledText variant="metric" isCentered style={styles.dayCount}>
          {dayCount === 0 ? 'Same day' : `${formatCount(dayCount, 'day')} apart`}
        </StyledText>
        <RoundButton
          label="Zoom in"
          icon={ZoomIn}
          isDisabled={!zoom.canZoomIn}
          onPress={() => zoom.changeScale(1)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flexDirection: 'row', gap: SPACING.xs, borderRadius: RADII.card, overflow: 'hidden' },
  frame: { flex: 1, overflow: 'hidden' },
  labels: { alignItems: 'flex-start' },
  dayCount: { flex: 1 },
});
