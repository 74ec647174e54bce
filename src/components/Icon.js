import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

const DIRECTIONAL_ICONS = new Set([
  ArrowLeft,
  ArrowRight,
  ChevronLeft,
  ChevronRight,
  LogOut,
  Truck,
  Undo2,
]);

/** Draws a lucide icon, mirrored in right-to-left layouts when it points somewhere. */
function Icon({ icon: Glyph, size = 20, color = 'text', tone }) {
  const { colors, tones, isRtl } = useTheme();
  const glyph = (
    <Glyph
      aria-hidden
      size={size}
      color={tone ? tones[tone].text : colors[color]}
      style={styles.glyph}
    />
  );
  // react-native-svg applies a transform in `style` to both its view and its drawing.
  return isRtl && DIRECTIONAL_ICONS.has(Glyph) ? (
    <View style={styles.mirrored}>{glyph}</View>
  ) : (
    glyph
  );
}

export default memo(Icon);

const styles = StyleSheet.create({
  glyph: { flexShrink: 0 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
