import { StyleSheet, View, useWindowDimensions } from 'react-native';
import StateIllustration from '../illustrations/StateIllustration';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';

// Below this window height, the large illustration pushes the action out of view.
const MIN_HEIGHT_FOR_LARGE_STATE = 700;

/** An illustration, one sentence and the `action` (`Button` props) that fills the screen. */
export default function EmptyState({
  icon,
  title,
  message,
  action,
  isCompact = false,
}) {
  const { height } = useWindowDimensions();
  const isSmall = isCompact || height < MIN_HEIGHT_FOR_LARGE_STATE;
  return (
    <View style={[styles.state, isSmall && styles.compact]}>
      <StateIllustration icon={icon} size={isSmall ? 88 : 160} />
      <View style={styles.texts}>
        <AppText variant={isCompact ? 'strong' : 'title'} isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" color="textSecondary" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: 48,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  compact: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
  },
  texts: { gap: spacing.sm },
  button: { minWidth: 200, paddingHorizontal: spacing.xl },
});
