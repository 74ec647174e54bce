import { View } from 'react-native';
import { createThemedStyles } from '../../../theme';
import { convertDotsToDp } from './dots';

/** A block of lines under a horizontal rule. `isMinor` draws a thinner rule. */
export default function PaperSection({ isMinor = false, children }) {
  const styles = useStyles();
  return (
    <View>
      <View style={[styles.rule, isMinor && styles.minorRule]} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rule: { height: convertDotsToDp(3), backgroundColor: colors.ink },
  minorRule: { height: convertDotsToDp(1) },
  content: { paddingVertical: convertDotsToDp(8) },
}));
