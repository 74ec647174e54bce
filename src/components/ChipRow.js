import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';

/** Scrolls its chips edge to edge across the padding of `ScrollContent` or `List`. */
export default function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative vertical margin offsets the invisible part of each chip's touch target.
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -6,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
