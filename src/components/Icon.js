import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

const DIRECTIONAL_ICONS = new Set([
  ArrowLeft,
  ArrowRight,
  ChevronLeft,
  ChevronRight,
  LogOut,
  Send,
  Truck,
  Undo2,
]);

/** Draws a lucide icon, mirrored in right-to-left layouts when it points somewhere. */
export default function Icon({ icon: Glyph, size = 20, color = 'text', tone }) {
  const { colors, tones, isRtl } = useTheme();
  return (
    <View
      aria-hidden
      style={isRtl && DIRECTIONAL_ICONS.has(Glyph) && styles.mirrored}
    >
      <Glyph size={size} color={tone ? tones[tone].text : colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
