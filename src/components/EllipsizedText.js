import { StyleSheet } from 'react-native';
import { hasArabicScript } from '../i18n/bidi';
import AppText from './AppText';

/**
 * One line of user-entered text, for use inside a `Row`. It takes the direction of its own script,
 * so a long Latin name keeps its start in a right-to-left layout.
 */
export default function EllipsizedText({ children, ...textProps }) {
  return (
    <AppText
      {...textProps}
      numberOfLines={1}
      style={[styles.text, !hasArabicScript(children) && styles.latinText]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  latinText: { writingDirection: 'ltr' },
});
