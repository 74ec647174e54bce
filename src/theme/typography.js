import { StyleSheet } from 'react-native';

const TEXT_VARIANTS = {
  caption: { fontSize: 12, weight: 'Regular' },
  label: { fontSize: 12, weight: 'Bold' },
  small: { fontSize: 14, weight: 'Regular' },
  smallStrong: { fontSize: 14, weight: 'Bold' },
  body: { fontSize: 15, weight: 'Regular' },
  medium: { fontSize: 15, weight: 'SemiBold' },
  strong: { fontSize: 15, weight: 'Bold' },
  code: { fontSize: 15, weight: 'ExtraBold' },
  title: { fontSize: 18, weight: 'ExtraBold' },
  heading: { fontSize: 24, weight: 'ExtraBold' },
  display: { fontSize: 36, weight: 'ExtraBold' },
};

const LATIN_FONT = { family: 'Mulish', lineHeightRatio: 1.34 };
const ARABIC_SCRIPT_FONT = { family: 'Vazirmatn', lineHeightRatio: 1.56 };

/** Largest system font scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.4;

// The weight is part of fontFamily: with fontWeight, Android falls back to the system font.
function createTextStyles({ family, lineHeightRatio }) {
  return Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([variant, { fontSize, weight }]) => [
      variant,
      {
        fontFamily: `${family}-${weight}`,
        fontSize,
        lineHeight: Math.round(fontSize * lineHeightRatio),
      },
    ]),
  );
}

export const latinTextStyles = StyleSheet.create(createTextStyles(LATIN_FONT));
export const arabicScriptTextStyles = StyleSheet.create(
  createTextStyles(ARABIC_SCRIPT_FONT),
);
