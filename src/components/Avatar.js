import { StyleSheet, View } from 'react-native';
import { hasArabicScript } from '../i18n/bidi';
import { radius, useTheme } from '../theme';
import AppText from './AppText';

function getInitials(name) {
  // Two Arabic-script letters would join into a word.
  const letterCount = hasArabicScript(name) ? 1 : 2;
  return name
    .split(/\s+/)
    .slice(0, letterCount)
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();
}

export default function Avatar({ name, size = 40, isOnHeader = false }) {
  const { colors } = useTheme();
  const circleStyle = {
    width: size,
    height: size,
    backgroundColor: isOnHeader ? colors.onHeader : colors.tint,
  };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <AppText
        variant={size > 48 ? 'title' : 'label'}
        color={isOnHeader ? 'header' : 'primary'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
