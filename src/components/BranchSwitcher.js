import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { TOUCH_TARGET, createThemedStyles, radius, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import useBranchSwitcher from './useBranchSwitcher';

/** The administrator's choice of branch, as a child of `Header`. */
export default function BranchSwitcher() {
  const styles = useStyles();
  const { label, openSwitcher } = useBranchSwitcher();
  return (
    <Touchable onPress={openSwitcher} style={styles.field}>
      <Icon icon={MapPin} size={18} color="onHeaderSecondary" />
      <AppText
        variant="strong"
        color="onHeader"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon icon={ChevronDown} size={18} color="onHeader" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.headerField,
  },
  label: { flex: 1 },
}));
