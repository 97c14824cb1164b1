import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useStoredValue } from '../../context/DependenciesContext';
import { usePalette } from '../../context/PaletteContext';
import { RADII, SPACING } from '../../design/metrics';
import { sortReasonCards } from '../../domain/photos';
import { clampNumber } from '../../utils/clampNumber';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { ReasonPhoto } from './ReasonPhoto';

function PageIndicator({ pageCount, pageIndex, onPress }) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`Next reason card. Showing ${pageIndex + 1} of ${pageCount}`}
      onPress={onPress}
      style={styles.indicator}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex
              ? { width: 18, backgroundColor: palette.text }
              : { backgroundColor: palette.border },
          ]}
        />
      ))}
    </Touchable>
  );
}

export function ReasonCarousel() {
  const cards = sortReasonCards(useStoredValue('reasonCards'));
  const scrollViewRef = useRef(null);
  const windowWidth = useWindowDimensions().width;
  const [pageWidth, setPageWidth] = useState(windowWidth - 2 * SPACING.xl);
  const [pageIndex, setPageIndex] = useState(0);

  function updatePageIndex({ nativeEvent }) {
    setPageIndex(
      clampNumber(Math.round(nativeEvent.contentOffset.x / pageWidth), 0, cards.length - 1),
    );
  }

  function showNextPage() {
    scrollViewRef.current.scrollTo({ x: ((pageIndex + 1) % cards.length) * pageWidth });
  }

  if (cards.length === 0) {
    return (
      <ListRow
        role="link"
        icon={Heart}
        label="Add a reason card"
        description="A photo of why you’re doing this. The timer keeps running."
        onPress={() => router.navigate('/reasons/new')}
      />
    );
  }
  return (
    <View
      style={styles.carousel}
      onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={updatePageIndex}
        tabIndex={0}
        style={styles.pages}
      >
        {cards.map((card) => (
          <ReasonPhoto key={card.id} card={card} style={{ flexGrow: 1, width: pageWidth }} />
        ))}
      </ScrollView>
      {cards.length > 1 && (
        <PageIndicator pageCount={cards.length} pageIndex={pageIndex} onPress={showNextPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 1 },
  pages: { borderRadius: RADII.card },
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.round },
});
