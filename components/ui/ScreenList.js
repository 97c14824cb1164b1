import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../design/metrics';

// FlashList anchors the scroll position by default, which hides rows inserted at the top.
export const UNANCHORED_POSITION = { disabled: true };

export function ListSeparator() {
  return <View style={styles.separator} />;
}

/** The virtualized counterpart of ScreenBody. `header` scrolls with the rows. */
export function ScreenList({ header, ...listProps }) {
  return (
    <View style={styles.list}>
      <FlashList
        keyExtractor={(record) => record.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={UNANCHORED_POSITION}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, flex: 1, paddingHorizontal: 0 },
  content: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xxl },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  separator: { width: SPACING.sm, height: SPACING.sm },
});
