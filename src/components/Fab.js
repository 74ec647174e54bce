import Plus from 'lucide-react-native/icons/plus';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

export const FAB_SIZE = 58;

export default function Fab({ label, onPress }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.fab, { bottom: insets.bottom + spacing.lg }]}
    >
      <Icon icon={Plus} size={26} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fab: {
    position: 'absolute',
    end: spacing.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.shadowStrong}`,
  },
}));
