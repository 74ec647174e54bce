import { StyleSheet, TextInput } from 'react-native';
import { hasArabicScript } from '../../i18n/bidi';
import {
  MAX_FONT_SCALE,
  TOUCH_TARGET,
  arabicScriptTextStyles,
  latinTextStyles,
  spacing,
  useTheme,
} from '../../theme';

/** A bare text input in the app's fonts. `isLtr` keeps phones and codes in order in any layout. */
export default function AppTextInput({
  variant = 'body',
  color = 'text',
  isLtr = false,
  style,
  ...inputProps
}) {
  const { colors, isDark, isRtl } = useTheme();
  const textStyles =
    isRtl || hasArabicScript(inputProps.value)
      ? arabicScriptTextStyles
      : latinTextStyles;
  // A lineHeight shifts single-line input text off centre on iOS.
  const { fontFamily, fontSize } = textStyles[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      autoCorrect={false}
      {...inputProps}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors[color] },
        isRtl && styles.rtlLayout,
        isRtl && !isLtr ? styles.rtl : styles.ltr,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    // The field's frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Unlike Text, TextInput does not mirror textAlign.
  rtlLayout: { textAlign: 'right' },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});
