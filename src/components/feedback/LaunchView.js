import { View } from 'react-native';
import Logo from '../illustrations/Logo';
import { createThemedStyles } from '../../theme';

/** Continues the native launch screen while the cache loads. */
export default function LaunchView() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
