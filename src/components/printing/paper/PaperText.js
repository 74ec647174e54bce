import { StyleSheet } from 'react-native';
import { arabicScriptTextStyles } from '../../../theme';
import AppText from '../../AppText';
import { convertDotsToDp } from './dots';

// Regular weight is absent: its thin strokes break up on a one-bit print head.
const PAPER_VARIANTS = {
  small: { fontDots: 19, variant: 'medium' },
  body: { fontDots: 22, variant: 'medium' },
  strong: { fontDots: 22, variant: 'strong' },
  title: { fontDots: 27, variant: 'strong' },
  heading: { fontDots: 32, variant: 'code' },
  code: { fontDots: 38, variant: 'code' },
};

/** Black Vazirmatn in every language, at a size that ignores the system's font scale. */
export default function PaperText({ variant = 'body', ...textProps }) {
  const { fontDots, variant: screenVariant } = PAPER_VARIANTS[variant];
  const fontStyle = {
    fontFamily: arabicScriptTextStyles[screenVariant].fontFamily,
    fontSize: convertDotsToDp(fontDots),
    lineHeight: convertDotsToDp(Math.round(fontDots * 1.5)),
  };
  return (
    <AppText
      {...textProps}
      variant={screenVariant}
      color="ink"
      allowFontScaling={false}
      style={[fontStyle, styles.text]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
