import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import Divider from './Divider';

/** One row of a card that spans many rows of a `List` with `hasRowGaps={false}`. */
export default function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderStartWidth: 1,
    borderEndWidth: 1,
  },
  first: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.lg,
    borderBottomEndRadius: radius.lg,
  },
}));
