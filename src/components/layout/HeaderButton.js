import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, spacing } from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

/** A header action: an icon, or its `label` as text when it has no icon. */
export default function HeaderButton({ icon, label, ...buttonProps }) {
  if (icon) {
    return (
      <IconButton icon={icon} label={label} color="onHeader" {...buttonProps} />
    );
  }
  return (
    <Touchable style={styles.textButton} {...buttonProps}>
      <AppText variant="smallStrong" color="onHeader">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  textButton: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
