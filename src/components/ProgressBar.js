import { View } from 'react-native';
import { createThemedStyles, radius, useTheme } from '../theme';

/** `ratio` is 0 to 1. The figure beside the bar carries the meaning for screen readers. */
export default function ProgressBar({ ratio, tone = 'success', style }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const fillStyle = {
    width: `${Math.min(ratio || 0, 1) * 100}%`,
    backgroundColor: tones[tone].text,
  };
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radius.pill },
}));
