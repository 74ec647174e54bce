import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';
import { FAB_SIZE } from '../Fab';
import useRefreshControl from './useRefreshControl';

const getId = item => item.id;

// Without this, a record that arrives at the top stays above the visible area.
const NO_SCROLL_ANCHORING = { disabled: true };

// The default measures two rows a render until the screen is full.
const FIRST_RENDER = { initialDrawBatchSize: 8 };

function RowGap() {
  return <View style={styles.rowGap} />;
}

/**
 * The padded, virtualized body of a list screen. `header` scrolls with the rows, and `placeholder`
 * (a skeleton, empty state or error state) shows when there are none.
 */
export default function List({
  header,
  placeholder,
  footer,
  hasFab = false,
  hasRowGaps = true,
  isLoadingMore = false,
  onRefresh,
  ...listProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomSpace =
    insets.bottom + spacing.lg + (hasFab ? FAB_SIZE + spacing.lg : 0);
  return (
    <FlashList
      keyExtractor={getId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      overrideProps={FIRST_RENDER}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={hasRowGaps ? RowGap : undefined}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Adds the gap under the header only when the header draws something. */}
          <View />
        </View>
      }
      ListEmptyComponent={placeholder}
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom: bottomSpace }]}>
          {isLoadingMore && <ActivityIndicator color={colors.primary} />}
          {footer}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.md },
  rowGap: { height: 10 },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
