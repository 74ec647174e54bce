import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createThemedStyles, radius, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

const TOAST_KINDS = {
  success: { icon: CircleCheck, color: 'toastSuccess', duration: 2500 },
  info: { icon: Info, color: 'toastInfo', duration: 5000 },
  danger: { icon: CircleAlert, color: 'toastDanger', duration: 6000 },
};

// Above the footer, so that a toast covers neither the header's nor the footer's buttons.
const FOOTER_CLEARANCE = 88;

/** `tone` is 'success', 'info' or 'danger'. */
export function showToast(message, tone = 'success') {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone },
    visibilityTime: TOAST_KINDS[tone].duration,
  });
}

export function hideToast() {
  Toast.hide();
}

function ToastMessage({ message, tone, isVisible }) {
  const styles = useStyles();
  const { icon, color } = TOAST_KINDS[tone];
  return (
    <View role="status" aria-hidden={!isVisible} style={styles.toast}>
      <Icon icon={icon} color={color} />
      <AppText variant="smallStrong" color="onHeader" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const toastConfig = {
  message: ({ text1, props, isVisible }) => (
    <ToastMessage message={text1} tone={props.tone} isVisible={isVisible} />
  ),
  // The library renders this type before the first toast.
  success: () => null,
};

export default function Toaster() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={styles.layer}>
      <Toast
        config={toastConfig}
        position="bottom"
        bottomOffset={insets.bottom + FOOTER_CLEARANCE}
        swipeable={false}
        // `KeyboardFrame` avoids the keyboard; the library does so on iOS only.
        avoidKeyboard={false}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadowStrong}`,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
