import { StyleSheet, Text } from 'react-native';
import {
  hasArabicScript,
  splitByScript,
  startsWithArabicScript,
} from '../i18n/bidi';
import {
  MAX_FONT_SCALE,
  arabicScriptTextStyles,
  latinTextStyles,
  useTheme,
} from '../theme';

const stylesByColor = new Map();

/** All texts of one `color` share a style. */
function getColorStyle(color) {
  if (!stylesByColor.has(color)) {
    stylesByColor.set(color, StyleSheet.create({ text: { color } }).text);
  }
  return stylesByColor.get(color);
}

/** Mulish has no Arabic letters, so a Dari name in an English line is set in Vazirmatn. */
function applyScriptFonts(text, variant) {
  const { fontFamily } = arabicScriptTextStyles[variant];
  return splitByScript(text).map((run, index) =>
    hasArabicScript(run) ? (
      <Text key={index} style={{ fontFamily }}>
        {run}
      </Text>
    ) : (
      run
    ),
  );
}

/** Returns the props that shrink a one-word `label` in a narrow column, where it would break in two. */
export function fitWholeWords(label) {
  return label.includes(' ')
    ? {}
    : { numberOfLines: 1, adjustsFontSizeToFit: true };
}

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
  const textStyles = isRtl ? arabicScriptTextStyles : latinTextStyles;
  const isMixed =
    !isRtl && typeof children === 'string' && hasArabicScript(children);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textStyles[variant],
        isMixed && { lineHeight: arabicScriptTextStyles[variant].lineHeight },
        getColorStyle(tone ? tones[tone].text : colors[color]),
        isRtl ? styles.rtl : styles.ltr,
        isMixed && startsWithArabicScript(children) && styles.rtlInLtrLayout,
        isCentered && styles.centered,
        style,
      ]}
    >
      {isMixed ? applyScriptFonts(children, variant) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The layout's direction aligns the text, whatever script a name is written in.
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  rtlInLtrLayout: { writingDirection: 'rtl', textAlign: 'left' },
  centered: { textAlign: 'center' },
});
