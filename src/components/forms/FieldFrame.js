import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** A field's label and box, with its error, lock reason or hint under it. */
export default function FieldFrame({
  label,
  error,
  hint,
  lockReason,
  isLocked = Boolean(lockReason),
  isFocused = false,
  frameRef,
  style,
  children,
}) {
  const styles = useStyles();
  const note = lockReason ?? hint;
  return (
    <View ref={frameRef} style={[styles.field, style]}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error && styles.invalidBox,
          isLocked && styles.lockedBox,
        ]}
      >
        {children}
        {isLocked && (
          <View style={styles.lock}>
            <Icon icon={Lock} size={16} color="textSecondary" />
          </View>
        )}
      </View>
      {error ? (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      {note && !error ? (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focusedBox: { borderColor: colors.primary, backgroundColor: colors.card },
  invalidBox: { borderColor: colors.danger },
  lockedBox: { backgroundColor: colors.tint },
  lock: { paddingEnd: spacing.md },
}));
