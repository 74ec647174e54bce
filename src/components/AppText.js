import { StyleSheet, Text } from 'react-native';
import { hasArabicScript } from '../i18n/bidi';
import {
  MAX_FONT_SCALE,
  arabicScriptTextStyles,
  latinTextStyles,
  useTheme,
} from '../theme';

/** `color` names a theme colour. `tone` names a status or meaning and takes precedence. */
export default function AppText({
  variant = 'body',
  color = 'text',
  tone,
  isCentered = false,
  style,
  children,
  ...textProps
}) {
  const { colors, tones, isRtl } = useTheme();
  const textStyles =
    isRtl || hasArabicScript(children)
      ? arabicScriptTextStyles
      : latinTextStyles;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textStyles[variant],
        { color: tone ? tones[tone].text : colors[color] },
        isRtl ? styles.rtl : styles.ltr,
        isCentered && styles.centered,
        style,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The layout's direction aligns the text, whatever script a name is written in.
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
