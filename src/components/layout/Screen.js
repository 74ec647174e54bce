import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView } from 'react-native';
import { createThemedStyles } from '../../theme';

/** The root of every screen. Edge-to-edge Android does not resize for the keyboard, so both platforms pad. */
export default function Screen({ style, children }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isFocused}
      style={[styles.screen, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
