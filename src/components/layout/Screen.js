import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

/** The root of every screen. */
export default function Screen({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.screen, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
