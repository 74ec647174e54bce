import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n';
import { TOUCH_TARGET, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';

/** A field that shows `valueLabel` and opens a picker when pressed. */
export default function PickerField({
  valueLabel,
  placeholder,
  icon = ChevronDown,
  onPress,
  ref,
  ...frameProps
}) {
  const { joinParts } = useFormatters();
  const isLocked = frameProps.isLocked ?? Boolean(frameProps.lockReason);
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        ref={ref}
        aria-label={joinParts(frameProps.label, valueLabel)}
        disabled={isLocked}
        onPress={onPress}
        style={styles.button}
      >
        <AppText
          color={valueLabel && !isLocked ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {valueLabel || placeholder}
        </AppText>
        {!isLocked && <Icon icon={icon} size={18} color="textSecondary" />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  value: { flex: 1 },
});
