import { KeyboardAvoidingView, View } from 'react-native';
import { createThemedStyles } from '../../theme';

/**
 * Keeps every screen, sheet and toast above the keyboard, for which edge-to-edge Android does not
 * resize. It stays mounted, because a `KeyboardAvoidingView` ignores a keyboard that is already open.
 */
export default function KeyboardFrame({ children }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView
      testID="keyboard-frame"
      behavior="padding"
      style={styles.frame}
    >
      {/* An absolute child would cover its parent's padding. */}
      <View style={styles.content}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
