import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_INSETS = { top: 24, bottom: 12, left: 0, right: 0 };

/** Mirrors the layout with react-native-web's `dir`, and reserves a status bar and a home bar. */
function Root({ isRtl, children }) {
  return (
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <View dir={isRtl ? 'rtl' : 'ltr'} style={styles.root}>
        {children}
      </View>
    </SafeAreaInsetsContext>
  );
}

export const layoutDirection = { apply: async () => {}, Root };

const styles = StyleSheet.create({
  root: { flex: 1 },
});
